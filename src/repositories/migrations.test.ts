import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { readExportedData } from '../../test/exportAndRestore';
import exportFixture from '../../test/fixtures/export-v1.json';
import exportFixtureV2 from '../../test/fixtures/export-v2.json';
import storedFixture from '../../test/fixtures/stored-data-v1.json';
import storedFixtureV2 from '../../test/fixtures/stored-data-v2.json';
import { addDays, getMonth } from '../domain/common/dates';
import { groupBy } from '../domain/common/groupBy';
import { createRepositories } from './createRepositories';
import { parseExportFile } from './exportFile';
import { FORMAT_VERSION, migrateData } from './migrations';
import { restoreSections, reviewSections, validateSections } from './restore';

const LOG_NAMES = ['moodEntries', 'screeners', 'selfChecks', 'practiceLogs', 'dailyMissions'];

function openStoredValues(values) {
  const storage = createFakeStorage();
  storage.values = new Map(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const problems = [];
  return {
    storage,
    problems,
    repositories: createRepositories(storage, (problem) => problems.push(problem)),
  };
}

/** Repeats the first format 1 record of each log on every day of ten years. */
function createFormat1History() {
  const dates = Array.from({ length: 3650 }, (_, index) => addDays('2017-01-01', index));
  return Object.fromEntries(
    LOG_NAMES.map((name) => {
      const [record] = exportFixture.data[name];
      const createIdentity = (date) => record.id && { id: date, at: `${date}T12:00:00.000Z` };
      return [name, dates.map((date) => ({ ...record, ...createIdentity(date), date }))];
    }),
  );
}

describe('migrateData', () => {
  const migrations = [
    { cards: (data) => [...data, 'to 2'] },
    {},
    { cards: (data) => [...data, 'to 4'] },
  ];

  it.each([
    [1, ['to 2', 'to 4']],
    [2, ['to 4']],
    [4, []],
  ])('applies, in order, the migrations after version %d', (version, expectedData) => {
    expect(migrateData('cards', [], version, migrations)).toEqual(expectedData);
  });

  it('leaves a kind that no migration names', () => {
    expect(migrateData('phrases', ['a'], 1, migrations)).toEqual(['a']);
  });
});

describe('the format 1 stored-data fixture', () => {
  it('exports as the data of the format 1 export fixture', async () => {
    const { repositories, problems } = openStoredValues(storedFixture);

    expect(await readExportedData(repositories)).toMatchObject(exportFixture.data);
    expect(problems).toEqual([]);
  });

  it('opens the values that an export omits', async () => {
    const { repositories } = openStoredValues(storedFixture);

    expect(await repositories.firstRunCompleted.readValue()).toBe(true);
    expect(await repositories.favoritePerson.readValue()).toMatchObject({ photoId: 'photo-1' });
    expect(await repositories.galleryPhotos.readAll()).toEqual([{ id: 'photo-2' }]);
    expect(await repositories.friendsActivity.readValue()).toMatchObject({ userId: 'user-1' });
    expect(await repositories.seenSituationIds.readValue()).toHaveLength(2);
  });

  it('changes the format of only the key that is written', async () => {
    const { storage, repositories } = openStoredValues(storedFixture);

    await repositories.settings.writeFields({ nickname: 'Bia' });

    const migratedEntries = [...storage.values].filter(
      ([, text]) => JSON.parse(text).version === FORMAT_VERSION,
    );
    expect(migratedEntries.map(([key]) => key)).toEqual(['aolado:settings']);
  });
});

describe('the format 2 fixtures', () => {
  const localKindNames = Object.keys(storedFixtureV2)
    .map((key) => key.split(':')[1])
    .filter((name) => name !== 'pendingMove' && !(name in exportFixtureV2.data));

  it('export from storage as the data of the file', async () => {
    const { repositories, problems } = openStoredValues(storedFixtureV2);

    expect(await readExportedData(repositories)).toMatchObject(exportFixtureV2.data);
    expect(problems).toEqual([]);
  });

  it('restore whole from the file', async () => {
    const { repositories } = openStoredValues({});
    const file = await parseExportFile(JSON.stringify(exportFixtureV2));

    await restoreSections(repositories, await validateSections(file), { isFirstRun: true });

    expect(await readExportedData(repositories)).toMatchObject(exportFixtureV2.data);
  });

  it('have nothing to restore over the data that the file was made from', async () => {
    const { repositories } = openStoredValues(storedFixtureV2);
    const sections = await validateSections(exportFixtureV2);

    const reviews = await reviewSections(repositories, sections, { isFirstRun: false });

    expect(reviews.map(({ name }) => name)).toEqual(Object.keys(exportFixtureV2.data));
    expect(
      reviews.filter(
        ({ counts: { identical, ...others } }) => !identical || Object.values(others).some(Boolean),
      ),
    ).toEqual([]);
  });

  it.each(localKindNames)('open %s, which an export omits', async (name) => {
    const repository = openStoredValues(storedFixtureV2).repositories[name];

    expect(await (repository.readValue ?? repository.readAll)()).toEqual(
      storedFixtureV2[`aolado:${name}`].data,
    );
  });
});

describe('ten years in format 1', () => {
  const history = createFormat1History();

  async function readLogs(repositories) {
    const logs = await Promise.all(
      LOG_NAMES.map(async (name) => [name, await repositories[name].readAll()]),
    );
    return Object.fromEntries(logs);
  }

  it('open whole from storage', async () => {
    const entries = LOG_NAMES.flatMap((name) =>
      [...groupBy(history[name], ({ date }) => getMonth(date))].map(([month, data]) => [
        `aolado:${name}:${month}`,
        { version: 1, data },
      ]),
    );
    const { repositories, problems } = openStoredValues(Object.fromEntries(entries));

    expect(await readLogs(repositories)).toEqual(history);
    expect(problems).toEqual([]);
  });

  it('restore whole from a file, with one write for each key', async () => {
    const { storage, repositories } = openStoredValues({});
    const setItem = jest.spyOn(storage, 'setItem');
    const file = await parseExportFile(JSON.stringify({ ...exportFixture, data: history }));

    await restoreSections(repositories, await validateSections(file), { isFirstRun: true });

    expect(await readLogs(repositories)).toEqual(history);
    expect(setItem).toHaveBeenCalledTimes(storage.values.size);
  });
});
