import { readFile } from 'node:fs/promises';

import {
  createDailyResults,
  createMoodEntries,
  createResult,
  SAMPLE_TODAY,
} from '../dev/seeds/sampleDiary';
import { addDays } from '../src/domain/common/dates';
import { DEFAULT_REPORT_OPTIONS } from '../src/domain/report/report';
import { buildReportHtml } from '../src/documents/report/buildReportHtml';
import * as wording from '../src/content/screenerContent';
import { completeFirstRun, expect, test } from './fixtures';

/** Android lays A4 out 794 CSS pixels wide. WebKit uses 1.25 pixels a point, which is 744. */
const PRINT_SCALES = { android: 1, ios: 794 / 744 };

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
];

async function countPrintedPages(page, html, pdfOptions = {}) {
  await page.setContent(html);
  const pdf = await page.pdf({ format: 'A4', ...pdfOptions });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g).length;
}

for (const { name, dayCount, entries, screeners, options, pageCount } of REPORTS) {
  test(`the ${name} report has a page count of ${pageCount}`, async ({ page }, testInfo) => {
    const html = buildReportHtml({
      data: {
        firstDate: addDays(SAMPLE_TODAY, 1 - dayCount),
        lastDate: SAMPLE_TODAY,
        entries: entries ?? createMoodEntries(dayCount),
        screeners,
      },
      options: { ...DEFAULT_REPORT_OPTIONS, ...options },
      nickname: '',
      wording,
    });

    for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
      const path = testInfo.outputPath(`${name}.${platform}.pdf`);
      expect(await countPrintedPages(page, html, { scale, path }), platform).toBe(pageCount);
    }
  });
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
  await page.getByRole('radio', { name: 'Humor: bom' }).click();
  await page.getByRole('radio', { name: 'Energia: baixa' }).click();
  await expect(page.getByText(/^Salvo às/)).toBeVisible();
  await page.getByRole('tab', { name: 'Diário' }).click();
  await page.getByRole('button', { name: 'Consulta' }).click();
  await page.getByRole('switch', { name: 'Seu apelido' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Criar PDF' }).click();
  const html = await readFile(await (await download).path(), 'utf8');

  const printPage = await page.context().newPage();
  expect(await countPrintedPages(printPage, html)).toBe(1);
  await expect(printPage.getByText('Nome: <b>Ana</b> & cia')).toBeVisible();
  await expect(printPage.locator('b')).toHaveCount(0);
  await expect(printPage.getByText('Humor: média 4,0')).toBeVisible();
});
