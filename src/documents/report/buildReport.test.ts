import {
  createDailyResults,
  createMoodEntries,
  createMoodEntry,
  createResult,
} from '../../../dev/seeds/sampleDiary';
import {
  ALL_PARTS_OPTIONS,
  createNoteEntry,
  createOptionalData,
  createReportData,
} from '../../../dev/seeds/seedConsultation';
import { getScreenerCredit } from '../../content/screenerContent';
import { DEFAULT_REPORT_OPTIONS } from '../../schemas/report';
import { renderDocumentHtml } from '../renderDocumentHtml';
import { buildReport } from './buildReport';

const lowBandPositive = createResult(1, 'PHQ9', '110000001');
const highTotal = createResult(2, 'PHQ9', '333333220');

function buildHtml({ options = {}, nickname = '', ...fields }) {
  return renderDocumentHtml(
    buildReport(createReportData(fields), { ...DEFAULT_REPORT_OPTIONS, ...options }, nickname),
  );
}

function listRows(html) {
  return [...html.matchAll(/<tr>(<td.*?)<\/tr>/g)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/g)].map(([, cell]) => cell),
  );
}

describe('buildReport', () => {
  it('prints the date, band and total of a result, with the screening note and credit', () => {
    const html = buildHtml({ screeners: [createResult(0, 'GAD7', '2222200')] });

    expect(listRows(html)).toEqual([['GAD-7', '11/01/2027', 'Moderada', '10 de 21', '']]);
    expect(html).toContain('não são um diagnóstico');
    expect(html).toContain(getScreenerCredit());
  });

  it('prints a positive item 9 and a high total beside their totals', () => {
    expect(listRows(buildHtml({ screeners: [highTotal, lowBandPositive] }))).toEqual([
      ['PHQ-9', '10/01/2027', 'Mínima', '3 de 27', 'Item 9: Vários dias'],
      ['PHQ-9', '09/01/2027', 'Grave', '22 de 27', 'Total de 20 ou mais'],
    ]);
  });

  it('prints a positive item 9 whose stored flag is false', () => {
    const html = buildHtml({ screeners: [{ ...lowBandPositive, crisisFlag: false }] });

    expect(listRows(html)[0].at(-1)).toBe('Item 9: Vários dias');
  });

  it('never mentions item 9 when it is excluded, and prints no flagged band alone', () => {
    const screeners = createDailyResults(365).filter(({ type }) => type === 'PHQ9');

    const html = buildHtml({ screeners, options: { itemNine: false } });

    expect(html).not.toMatch(/item 9|ferir/i);
    expect(new Set(listRows(html).map((row) => row.at(-1)))).toEqual(
      new Set(['Conversar sobre este resultado']),
    );
  });

  it('prefers an old flagged result to newer results when the table is full', () => {
    const newerResults = Array.from({ length: 60 }, (_, daysAgo) =>
      createResult(daysAgo, 'PHQ9', '100000000'),
    );

    const html = buildHtml({
      screeners: [...newerResults, createResult(300, 'PHQ9', '000000003')],
    });

    expect(listRows(html).at(-1).at(-1)).toBe('Item 9: Quase todos os dias');
    expect(html).toContain(`PHQ-9: ${61 - listRows(html).length} resultados não couberam`);
  });

  it('counts every flagged result that does not fit, and keeps the latest GAD-7', () => {
    const html = buildHtml({ screeners: createDailyResults(365) });

    const rows = listRows(html);
    const flaggedRowCount = rows.filter((row) => row.at(-1)).length;
    expect(html).toContain(`com aviso de atenção: ${365 - flaggedRowCount}.`);
    expect(html).toContain('positivo em 243 resultados');
    expect(rows.at(-1).slice(0, 2)).toEqual(['GAD-7', '11/01/2027']);
  });

  it('leaves out the parts that are switched off', () => {
    const html = buildHtml({
      entries: createMoodEntries(7),
      screeners: [lowBandPositive, createResult(0, 'GAD7', '0000000')],
      options: { mood: false, PHQ9: false },
      nickname: 'Ana',
    });

    expect(listRows(html).map(([name]) => name)).toEqual(['GAD-7']);
    expect(html).not.toMatch(/<svg|Humor|item 9|\bAna\b/i);
  });

  it('escapes the nickname', () => {
    const html = buildHtml({ nickname: `<b>"A" & 'B'`, options: { nickname: true } });

    expect(html).toContain('&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;');
    expect(html).not.toContain('<b>');
  });

  it('states that an included part has no data', () => {
    const html = buildHtml({});

    expect(html).toContain('Nenhum registro neste período.');
    expect(html).toContain('Nenhum resultado do PHQ-9 neste período.');
  });
});

describe('the averages of a report', () => {
  it.each([
    ['3.05', [...Array(19).fill(3), 4], '3,1'],
    ['2.25', [2, 2, 2, 3], '2,3'],
    ['1.15', [...Array(17).fill(1), 2, 2, 2], '1,2'],
    ['3.04', [...Array(24).fill(3), 4], '3,0'],
  ])('round %s half up', (_average, moods, expectedText) => {
    const entries = moods.map((mood, daysAgo) => createMoodEntry(daysAgo, mood, 3));

    expect(buildHtml({ entries })).toContain(`Humor: média ${expectedText} `);
  });

  it('count "Não sei" apart from the average, the minimum and the maximum', () => {
    const entries = [
      createMoodEntry(0, 5, null),
      createMoodEntry(1, 4, null),
      createMoodEntry(2, null, null),
    ];

    const html = buildHtml({ entries });

    expect(html).toContain('Humor: média 4,5 (mínimo 4, máximo 5); 1 “não sei”');
    expect(html).toContain('Energia: 3 “não sei”');
  });
});

describe('the optional parts of a report', () => {
  it('print no markup that the user typed', () => {
    const text = '<img src=x> %{page}';
    const optionalData = createOptionalData();

    const html = buildHtml({
      agenda: [text],
      notes: [createNoteEntry(2, text)],
      aboutMe: { ...optionalData.aboutMe, name: text, allergies: text, pain: [text] },
      options: ALL_PARTS_OPTIONS,
    });

    expect(html.split('&#60;img src=x&#62; %{page}')).toHaveLength(6);
    expect(html).not.toContain('<img');
  });

  it('print no heading while they are empty', () => {
    const html = buildHtml({ options: ALL_PARTS_OPTIONS });

    expect(html).not.toMatch(/Quero falar|Sobre mim|para rever|Padrões|Notas/);
  });

  it('keep every line of a note that spans pages, in order', () => {
    const lines = Array.from({ length: 200 }, (_, index) => `linha ${index}`);

    const html = buildHtml({
      notes: [createNoteEntry(2, lines.join('\n'))],
      options: ALL_PARTS_OPTIONS,
    });

    expect(html.match(/linha \d+/g)).toEqual(lines);
    expect(html).toContain('Página 2 de');
  });

  it('do not report unreadable data of a part that is excluded', () => {
    expect(buildHtml({ incompleteSources: ['agenda'] })).not.toContain('incompleto');
  });
});
