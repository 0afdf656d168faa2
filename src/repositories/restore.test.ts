import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { generateHistory, seedHistory } from '../../dev/seeds/generateHistory';
import exportFixture from '../../test/fixtures/export-v1.json';
import storedFixture from '../../test/fixtures/stored-data-v1.json';
import { getDefaultCompanion } from '../domain/companion/companion';
import { createRepositories } from './createRepositories';

const { data } = exportFixture;

function createPhone(storedValues = {}) {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(storedValues))
    storage.values.set(key, JSON.stringify(value));
  const repositories = createRepositories(storage, () => undefined);
  const restoreFile = (incoming = data, isFirstRun = false) =>
    mergeUserData(repositories, incoming, { isFirstRun });
  return { storage, repositories, restoreFile };
}

describe('the version 1 stored-data fixture', () => {
  it('reads as the data of the version 1 export fixture', async () => {
    expect(await readUserData(createPhone(storedFixture).storage)).toEqual({ data, problem: null });
  });

  it('opens the values that an export omits', async () => {
    const { repositories } = createPhone(storedFixture);

    expect(await repositories.firstRunCompleted.readValue()).toBe(true);
    expect(await repositories.favoritePerson.readValue()).toMatchObject({ photoId: 'photo-1' });
    expect(await repositories.galleryPhotos.readAll()).toEqual([{ id: 'photo-2' }]);
    expect(await repositories.friendsActivity.readValue()).toMatchObject({ userId: 'user-1' });
    expect(await repositories.seenSituationIds.readValue()).toHaveLength(2);
  });
});

describe('readUserData', () => {
  it.each([
    ['an invalid record', 'damaged', { 'aolado:moodEntries:2026-01': { version: 1, data: [{}] } }],
    ['an invalid field', 'damaged', { 'aolado:companion': { version: 1, data: { fur: 99 } } }],
    ['a value that was set aside', 'damaged', { 'aolado:damaged:screeners:2026-01:0': '{' }],
    ['a newer value', 'newer_format', { 'aolado:settings': { version: 2 }, 'aolado:companion': 0 }],
  ])('reports %s as %s', async (_name, problem, values) => {
    const { storage } = createPhone({ ...storedFixture, ...values });

    expect(await readUserData(storage)).toMatchObject({ problem });
  });
});

describe('mergeUserData', () => {
  it('keeps the records of both the phone and the file', async () => {
    const { repositories, restoreFile } = createPhone();
    const { moodEntries } = await seedHistory(repositories, 40, { seed: 99 });

    await restoreFile();

    expect(new Set(await repositories.moodEntries.readAll())).toEqual(
      new Set([...moodEntries, ...data.moodEntries]),
    );
  });

  it.each([
    ['open', 'done', 'file'],
    ['done', 'open', 'phone'],
    ['done', 'done', 'phone'],
    ['open', 'open', 'phone'],
  ])(
    'resolves a mission that is %s on the phone and %s in the file to the %s',
    async (phoneStatus, fileStatus, expectedText) => {
      const { repositories, restoreFile } = createPhone();
      const mission = data.dailyMissions[0];
      await repositories.dailyMissions.saveRecord({
        ...mission,
        status: phoneStatus,
        customText: 'phone',
      });

      await restoreFile({
        ...data,
        dailyMissions: [{ ...mission, status: fileStatus, customText: 'file' }],
      });

      expect(await repositories.dailyMissions.readAll()).toMatchObject([
        { customText: expectedText },
      ]);
    },
  );

  it.each([
    ['Minha frase', 'Minha frase'],
    [null, 'ação 🐕'],
  ])('joins a phrase that the phone saved with customText %s', async (customText, expectedText) => {
    const { repositories, restoreFile } = createPhone();
    await repositories.savedPhrases.saveRecord({
      ...data.savedPhrases[0],
      id: 'phone-1',
      customText,
    });

    await restoreFile();

    expect(await repositories.savedPhrases.readAll()).toMatchObject([
      { id: 'phone-1', customText: expectedText },
      data.savedPhrases[1],
    ]);
  });

  it('does not repeat a card that the user typed again', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.communicationCards.saveRecord({
      ...data.communicationCards[0],
      id: 'phone-1',
    });

    await restoreFile();

    expect(await repositories.communicationCards.readAll()).toMatchObject([{ id: 'phone-1' }]);
  });

  it('marks the situations of both logs as seen when the phone has no seen ids', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.practiceLogs.saveRecord({
      ...data.practiceLogs[0],
      id: 'phone-1',
      situationId: 'work-001',
    });

    await restoreFile();

    expect(await repositories.seenSituationIds.readValue()).toEqual([
      'work-001',
      ...data.practiceLogs.map(({ situationId }) => situationId),
    ]);
  });

  it('fills only the settings that the phone has not set', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.settings.writeFields({ colorScheme: 'light' });

    await restoreFile();

    expect(await repositories.settings.readFields()).toEqual({
      ...data.settings,
      colorScheme: 'light',
    });
  });

  it("keeps the phone's favourite person and photo", async () => {
    const { repositories, restoreFile } = createPhone();
    const person = { name: 'Bia', phone: '+5521987654321', photoId: 'photo-9' };
    await repositories.favoritePerson.updateValue(() => person);

    await restoreFile();

    expect(await repositories.favoritePerson.readValue()).toEqual(person);
  });

  it.each([
    ['replaces the preselected default', getDefaultCompanion('dog'), true],
    ["replaces the default of the file's species", getDefaultCompanion('cat'), true],
    ['keeps another species that the user chose', getDefaultCompanion('duck'), false],
    ['keeps an edited companion', { ...getDefaultCompanion('dog'), name: 'Thor' }, false],
  ])('%s', async (_name, companion, isReplaced) => {
    const { repositories, restoreFile } = createPhone();
    await repositories.companion.writeFields(companion);

    await restoreFile();

    expect(await repositories.companion.readFields()).toEqual(
      isReplaced ? data.companion : companion,
    );
  });

  it('changes nothing when it is repeated', async () => {
    const { storage, restoreFile } = createPhone();
    await restoreFile();
    const expectedValues = new Map(storage.values);

    await restoreFile();

    expect(storage.values).toEqual(expectedValues);
  });

  it('completes after an interruption at any write, and ends first run only then', async () => {
    const reference = createPhone();
    await reference.restoreFile(data, true);

    for (let writeCount = 0; writeCount < reference.storage.values.size; writeCount += 1) {
      const { storage, repositories, restoreFile } = createPhone();
      Object.defineProperty(storage, 'isFull', {
        get: () => storage.values.size >= writeCount,
        configurable: true,
      });
      await expect(restoreFile(data, true)).rejects.toMatchObject({ code: 'write_failed' });
      expect(await repositories.firstRunCompleted.hasValue()).toBe(false);

      delete storage.isFull;
      await restoreFile(data, true);
      expect(storage.values).toEqual(reference.storage.values);
    }
  });

  it('writes each key of a ten-year history once', async () => {
    const { storage, restoreFile } = createPhone();
    const setItem = jest.spyOn(storage, 'setItem');

    await restoreFile(generateHistory(3650));

    expect(setItem).toHaveBeenCalledTimes(storage.values.size);
  });
});
