import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { generateHistory, seedHistory } from '../../dev/seeds/generateHistory';
import { createEmptyRepositories, exportAndRestore } from '../../test/exportAndRestore';
import fixture from '../../test/fixtures/export-v1.json';
import { createRepositories } from './createRepositories';
import { createExportText, getExportFileName, parseExportFile } from './exportFile';
import { FORMAT_VERSION } from './migrations';
import { validateSections } from './restore';

const text = JSON.stringify(fixture);
const [moodEntry] = fixture.data.moodEntries;
const replaceData = (data) => JSON.stringify({ ...fixture, data: { ...fixture.data, ...data } });

function repeatRecord(record, count) {
  return Array.from({ length: count }, (_, index) => ({ ...record, id: `record-${index}` }));
}

async function checkFile(fileText) {
  const file = await parseExportFile(fileText);
  return 'refusalCause' in file ? file : validateSections(file);
}

describe('reading a file', () => {
  it.each([
    ['no change', text],
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line endings', `${JSON.stringify(fixture, null, 4).replaceAll('\n', '\r\n')}\r\n`],
    ['tab indentation', JSON.stringify(fixture, null, '\t')],
    ['another key order', JSON.stringify({ data: fixture.data, ...fixture })],
    ['escaped characters', text.replaceAll('ç', '\\u00e7').replaceAll('🐕', '\\ud83d\\udc15')],
  ])('opens the version 1 fixture with %s', async (_name, variant) => {
    expect(await parseExportFile(variant)).toEqual(fixture);
  });

  it.each([
    ['an empty file', 'empty', '\uFEFF\n'],
    ['a PDF', 'foreign', '%PDF-1.7'],
    ['the JSON of another app', 'foreign', '{"version":1,"items":[]}'],
    ['a JSON null', 'foreign', 'null'],
    [
      'a newer version',
      'newer_format',
      `{"format":"ao-lado-export","version":${FORMAT_VERSION + 1}}`,
    ],
    [
      'Latin-1',
      'wrong_encoding',
      Buffer.from(text, 'latin1')
        .toString()
        .replace(/[\0-\x1f]/g, ''),
    ],
    ['UTF-16', 'wrong_encoding', Buffer.from(text, 'utf16le').toString()],
    ['a file without data', 'invalid', JSON.stringify({ ...fixture, data: undefined })],
    ['an object in place of a list', 'invalid_section', replaceData({ screeners: {} })],
    ['a list in place of a value', 'invalid_section', replaceData({ companion: [] })],
    ['one invalid record', 'invalid_section', text.replace(/"mood":\d/, '"mood":6')],
    [
      '300,000 empty mood entries',
      'invalid_section',
      replaceData({ moodEntries: Array(300_000).fill({}) }),
    ],
    ['a 10 MB nested array', 'foreign', '['.repeat(5e6) + ']'.repeat(5e6)],
    [
      'a 10 MB nested array in a section',
      'invalid',
      text.replace('"moodEntries":[', `"moodEntries":[${'['.repeat(5e6)}${']'.repeat(5e6)},`),
    ],
  ])('refuses %s as %s', async (_name, refusalCause, variant) => {
    expect(await checkFile(variant)).toMatchObject({ refusalCause });
  });

  it('refuses the file as truncated at every length after its format name', async () => {
    const refusalCauses = new Set();
    for (let length = text.indexOf(','); length < text.length; length += 1) {
      refusalCauses.add((await parseExportFile(text.slice(0, length))).refusalCause);
    }

    expect([...refusalCauses]).toEqual(['truncated']);
  });

  it('reads no record after the first invalid one', async () => {
    const getId = jest.fn();
    const laterEntry = Object.defineProperty({}, 'id', { get: getId, enumerable: true });

    await validateSections({ version: 1, data: { moodEntries: [{}, laterEntry] } });

    expect(getId).not.toHaveBeenCalled();
  });

  it('treats a section that the file lacks as empty', async () => {
    const sections = await checkFile(replaceData({ screeners: undefined }));

    expect(sections.map(({ name }) => name).sort()).toEqual(
      Object.keys(fixture.data)
        .filter((name) => name !== 'screeners')
        .sort(),
    );
  });

  it.each([
    ['moodEntries', 18_000, moodEntry, { maxCount: 1000, isMonthly: true }],
    ['communicationCards', 10_000, { text: 'Oi' }, { maxCount: 1000, isMonthly: false }],
  ])('refuses %s with %d records by naming the limit', async (name, count, record, limit) => {
    expect(await checkFile(replaceData({ [name]: repeatRecord(record, count) }))).toMatchObject({
      refusalCause: 'over_limit',
      limit,
    });
  });
});

describe('writing a file', () => {
  async function exportWithValues(values, failingReadKeys = null) {
    const storage = createFakeStorage();
    const repositories = createRepositories(storage, () => undefined);
    await seedHistory(repositories, 40);
    for (const [key, value] of Object.entries(values)) {
      storage.values.set(`aolado:${key}`, JSON.stringify(value));
    }
    storage.failingReadKeys = failingReadKeys;
    const result = await createExportText(repositories.database, new Date());
    return { problem: result.problem, ...JSON.parse(result.text) };
  }

  it.each([
    ['an invalid record', 'damaged', { 'moodEntries:2026-01': { version: 1, data: [{}] } }],
    ['an invalid field', 'damaged', { companion: { version: 1, data: { fur: 99 } } }],
    ['a damaged copy', 'damaged', { 'damaged:screeners:2026-01:0': '{' }],
    ['a newer value', 'newer_format', { settings: { version: FORMAT_VERSION + 1 }, companion: 0 }],
  ])('reports %s as %s', async (_name, problem, values) => {
    expect(await exportWithValues(values)).toMatchObject({ problem, isComplete: false });
  });

  it('is complete although a damaged seenSituationIds was once rebuilt', async () => {
    expect(await exportWithValues({ 'damaged:seenSituationIds:0': '{' })).toMatchObject({
      problem: null,
      isComplete: true,
    });
  });

  it('contains everything but the keys that cannot be read', async () => {
    const history = generateHistory(40);

    expect(await exportWithValues({}, /moodEntries:2026-12|favoritePerson/)).toMatchObject({
      problem: 'read_failed',
      data: {
        ...history,
        favoritePerson: null,
        moodEntries: history.moodEntries.filter(({ date }) => date >= '2027-01-01'),
      },
    });
  });

  it('contains the other sections when the move journal cannot be read', async () => {
    expect(await exportWithValues({}, /pendingMove/)).toMatchObject({
      problem: 'read_failed',
      data: { screeners: generateHistory(40).screeners },
    });
  });

  it('keeps a replacement character that the user typed', async () => {
    const repositories = createEmptyRepositories();
    const card = { id: 'card-1', text: 'a\uFFFDb' };
    await repositories.communicationCards.saveRecord(card);

    expect(await (await exportAndRestore(repositories)).communicationCards.readAll()).toEqual([
      card,
    ]);
  });

  it('names the file after the local date', () => {
    expect(getExportFileName(new Date('2027-01-12T01:00:00.000Z'))).toBe('ao-lado-2027-01-11.json');
  });
});
