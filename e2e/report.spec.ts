import { readFile } from 'node:fs/promises';

import {
  createDailyResults,
  createMoodEntries,
  createResult,
  SAMPLE_TODAY,
} from '../dev/seeds/sampleDiary';
import {
  ABOUT_ME,
  ALL_PARTS_OPTIONS,
  createFillerText,
  createLargestAboutMe,
  createNoteEntry,
  createOptionalData,
  createReportData,
} from '../dev/seeds/seedConsultation';
import {
  AGENDA_ITEM_MAX_COUNT,
  AGENDA_ITEM_MAX_LENGTH,
  REPORT_NOTE_MAX_COUNT,
} from '../src/constants/consultationLimits';
import { NOTE_MAX_LENGTH } from '../src/constants/limits';
import { getSituations, getThemes } from '../src/content/bundledContent';
import { buildAboutMeDocument } from '../src/documents/buildAboutMe';
import { renderDocumentHtml } from '../src/documents/renderDocumentHtml';
import { buildReport } from '../src/documents/report/buildReport';
import { addDays } from '../src/domain/common/dates';
import { getAboutMeContent } from '../src/i18n/formatAboutMe';
import { EMPTY_ABOUT_ME } from '../src/schemas/aboutMe';
import { DEFAULT_REPORT_OPTIONS } from '../src/schemas/report';
import { completeFirstRun, expect, pressControl, test } from './fixtures';
import { countPrintedPages, PRINT_SCALES } from './printedPages';

const flaggedResults = [
  createResult(2, 'PHQ9', '110000001'),
  createResult(16, 'PHQ9', '333333220'),
  createResult(28, 'PHQ9', '222221122'),
  createResult(2, 'GAD7', '2211101'),
];

const REPORTS = [
  { name: 'empty', dayCount: 30, entries: [], screeners: [], pageCount: 1 },
  { name: 'week', dayCount: 7, screeners: [createResult(1, 'GAD7', '1100101')], pageCount: 1 },
  { name: 'flagged', dayCount: 30, screeners: flaggedResults, pageCount: 1 },
  { name: 'full-page', dayCount: 90, screeners: createDailyResults(4), pageCount: 1 },
  { name: 'year', dayCount: 365, screeners: createDailyResults(365), pageCount: 2 },
  {
    name: 'year-without-chart',
    dayCount: 365,
    screeners: createDailyResults(365),
    options: { mood: false },
    pageCount: 2,
  },
  {
    name: 'full-page-without-chart',
    dayCount: 30,
    screeners: createDailyResults(11).slice(0, 21),
    options: { mood: false },
    pageCount: 1,
  },
  {
    name: 'all-parts',
    dayCount: 90,
    screeners: flaggedResults,
    options: ALL_PARTS_OPTIONS,
    extraData: createOptionalData(),
    pageCount: 3,
  },
];

const TEXT_SAMPLES = {
  prose: 'Preciso de mais tempo para responder quando mudam a sala. ',
  capitals: 'NÃO ME TOQUE SEM AVISAR COM ANTECEDÊNCIA. ',
  'the widest letter': 'W',
};

/** Prints `document` at each platform's scale, and keeps the PDFs among the test's results. */
async function expectPageCount(page, testInfo, document, pageCount) {
  const html = renderDocumentHtml(document);
  for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
    const path = testInfo.outputPath(`${platform}.pdf`);
    expect(await countPrintedPages(page, html, { scale, path }), platform).toBe(pageCount);
  }
}

for (const { name, dayCount, entries, screeners, options, extraData, pageCount } of REPORTS) {
  test(`the ${name} report has a page count of ${pageCount}`, async ({ page }, testInfo) => {
    const data = createReportData({
      firstDate: addDays(SAMPLE_TODAY, 1 - dayCount),
      entries: entries ?? createMoodEntries(dayCount),
      screeners,
      ...extraData,
    });
    const document = buildReport(data, { ...DEFAULT_REPORT_OPTIONS, ...options }, '');

    expect(document.pages).toHaveLength(pageCount);
    await expectPageCount(page, testInfo, document, pageCount);
  });
}

for (const [name, sample] of Object.entries(TEXT_SAMPLES)) {
  test(`the largest Sobre mim in ${name} has one page`, async ({ page }, testInfo) => {
    const content = getAboutMeContent(createLargestAboutMe(sample));

    await expectPageCount(page, testInfo, buildAboutMeDocument(content, SAMPLE_TODAY), 1);
  });

  test(`the largest report in ${name} prints the pages that it numbers`, async ({
    page,
  }, testInfo) => {
    const notes = Array.from({ length: REPORT_NOTE_MAX_COUNT }, (_, daysAgo) =>
      createNoteEntry(
        daysAgo,
        createFillerText(daysAgo > 0 ? sample : `${sample}\n`, NOTE_MAX_LENGTH),
      ),
    );
    const data = createReportData({
      ...createOptionalData(),
      entries: createMoodEntries(365),
      screeners: createDailyResults(365),
      agenda: Array(AGENDA_ITEM_MAX_COUNT).fill(createFillerText(sample, AGENDA_ITEM_MAX_LENGTH)),
      aboutMe: createLargestAboutMe(sample),
      reviewIds: getThemes().flatMap(({ id }) =>
        getSituations(id).map((situation) => situation.id),
      ),
      incompleteSources: ['diary'],
      notes,
    });
    const options = { ...ALL_PARTS_OPTIONS, noteIds: notes.map(({ id }) => id) };
    const document = buildReport(data, options, '');

    await expectPageCount(page, testInfo, document, document.pages.length);
  });
}

for (const [name, aboutMe] of Object.entries({
  smallest: { ...EMPTY_ABOUT_ME, pain: ABOUT_ME.pain },
  typical: ABOUT_ME,
})) {
  test(`the ${name} Sobre mim has one page`, async ({ page }, testInfo) => {
    const document = buildAboutMeDocument(getAboutMeContent(aboutMe), SAMPLE_TODAY);

    await expectPageCount(page, testInfo, document, 1);
  });
}

async function saveCheckIn(page) {
  await page.getByRole('radio', { name: 'Humor: bom' }).click();
  await page.getByRole('radio', { name: 'Energia: baixa' }).click();
  await expect(page.getByText(/^Salvo às/)).toBeVisible();
}

test('an offline check-in reaches the report, where markup in the nickname is text', async ({
  page,
  previewUrl,
}) => {
  await page.route(
    (url) => url.origin !== previewUrl,
    (route) => route.abort(),
  );
  await completeFirstRun(page, previewUrl, '<b>Ana</b> & cia');
  await saveCheckIn(page);
  await pressControl(page, 'Diário', 'tab');
  await pressControl(page, 'Consulta');
  await page.getByRole('switch', { name: 'Seu apelido' }).click();
  await pressControl(page, 'Ver o resumo');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Criar PDF' }).click();
  const html = await readFile(await (await download).path(), 'utf8');

  const printPage = await page.context().newPage();
  expect(await countPrintedPages(printPage, html)).toBe(1);
  await expect(printPage.getByText('Nome: <b>Ana</b> & cia')).toBeVisible();
  await expect(printPage.locator('b')).toHaveCount(0);
  await expect(printPage.getByText('Humor: média 4,0')).toBeVisible();
});
