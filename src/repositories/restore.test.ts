import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { seedHistory } from '../../dev/seeds/generateHistory';
import { restoreUserData } from '../../dev/seeds/userData';
import { exportAndRestore } from '../../test/exportAndRestore';
import exportFixture from '../../test/fixtures/export-v1.json';
import { getDefaultCompanion } from '../domain/companion/companion';
import { createRepositories } from './createRepositories';

const { data } = exportFixture;
const EARLIER = '2027-01-10T12:00:00.000Z';
const LATER = '2027-01-10T10:00:00-03:00';

function createPhone() {
  const storage = createFakeStorage();
  const repositories = createRepositories(storage, () => undefined);
  const restoreFile = (incoming = data, selections = {}) =>
    restoreUserData(repositories, incoming, { isFirstRun: false, selections });
  return { storage, repositories, restoreFile };
}

describe.each([
  ['communicationCards', 'text', { id: 'card-1' }],
  ['savedPhrases', 'customText', data.savedPhrases[0]],
])('a record of %s whose text differs', (name, textField, record) => {
  const createVersion = (text, updatedAt) => ({ ...record, [textField]: text, updatedAt });

  async function restoreOverPhone(phoneUpdatedAt, fileUpdatedAt) {
    const phone = createPhone();
    await phone.repositories[name].saveRecord(createVersion('phone', phoneUpdatedAt));
    const file = { [name]: [createVersion('file', fileUpdatedAt)] };
    const [result] = await phone.restoreFile(file);
    const readTexts = async () =>
      (await phone.repositories[name].readAll()).map((item) => item[textField]);
    return { ...phone, file, result, readTexts };
  }

  it.each([
    [EARLIER, LATER, ['file']],
    [LATER, EARLIER, ['phone']],
    [LATER, LATER, ['phone', 'file']],
    [undefined, LATER, ['phone', 'file']],
    [LATER, undefined, ['phone', 'file']],
    [undefined, undefined, ['phone', 'file']],
  ])(
    'edited at %s on the phone and at %s in the file keeps %j',
    async (phoneTime, fileTime, texts) => {
      const { readTexts } = await restoreOverPhone(phoneTime, fileTime);

      expect(await readTexts()).toEqual(texts);
    },
  );

  it('is quoted when it is skipped', async () => {
    const { result } = await restoreOverPhone(LATER, EARLIER);

    expect(result.skippedTexts).toEqual(['file']);
  });

  it('gets no second copy from a repeated restore', async () => {
    const { restoreFile, file, readTexts } = await restoreOverPhone();

    await restoreFile(file);

    expect(await readTexts()).toEqual(['phone', 'file']);
  });

  it('reaches a third phone with both versions', async () => {
    const { repositories } = await restoreOverPhone();

    const thirdPhone = await exportAndRestore(repositories);

    expect(await thirdPhone[name].readAll()).toEqual(await repositories[name].readAll());
  });
});

describe('a list', () => {
  it('gives the rewrite to a phrase that the phone saved under another id', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.savedPhrases.saveRecord({
      ...data.savedPhrases[0],
      id: 'phone-1',
      customText: null,
    });

    await restoreFile();

    expect(await repositories.savedPhrases.readAll()).toMatchObject([
      { id: 'phone-1', customText: 'ação 🐕' },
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

  it('is left out when the phone and the file together exceed its limit', async () => {
    const { repositories, restoreFile } = createPhone();
    const createCards = (prefix) =>
      Array.from({ length: 600 }, (_, index) => ({ id: prefix + index, text: prefix + index }));
    await repositories.communicationCards.mergeRecords(createCards('phone'));

    const [result] = await restoreFile({ communicationCards: createCards('file') });

    expect(result).toMatchObject({ selection: 'omitted', exceededLimit: { maxCount: 1000 } });
    expect(await repositories.communicationCards.readAll()).toHaveLength(600);
  });

  it('is left out when its records exceed the size limit of a key', async () => {
    const { storage, restoreFile } = createPhone();
    const savedPhrases = Array.from({ length: 2500 }, (_, index) => ({
      ...data.savedPhrases[0],
      id: `phrase-${index}`,
      customText: '🐕'.repeat(200),
    }));

    const [result] = await restoreFile({ savedPhrases });

    expect(result.selection).toBe('omitted');
    expect(storage.values.size).toBe(0);
  });
});

describe('a log', () => {
  it('keeps the records of both the phone and the file', async () => {
    const { repositories, restoreFile } = createPhone();
    const { moodEntries } = await seedHistory(repositories, 40, { seed: 99 });

    await restoreFile();

    expect(new Set(await repositories.moodEntries.readAll())).toEqual(
      new Set([...moodEntries, ...data.moodEntries]),
    );
  });

  it.each(['phone', 'file'])(
    'keeps one mood entry that was moved to another month on the %s',
    async (side) => {
      const { repositories, restoreFile } = createPhone();
      const [entry] = data.moodEntries;
      const movedEntry = { ...entry, date: '2026-03-05', updatedAt: LATER };
      await repositories.moodEntries.saveRecord(side === 'phone' ? movedEntry : entry);

      await restoreFile({ moodEntries: [side === 'phone' ? entry : movedEntry] });

      expect(await repositories.moodEntries.readAll()).toEqual([movedEntry]);
    },
  );

  const open = { status: 'open', customText: null, swaps: 1 };
  const done = { status: 'done', customText: null, swaps: 2 };
  const own = { status: 'done', customText: 'Liguei', swaps: 3 };

  it.each([
    [open, done, done, []],
    [done, open, done, []],
    [open, { ...open, swaps: 5 }, open, []],
    [done, own, own, []],
    [own, done, own, []],
    [own, { ...own, customText: 'Escrevi' }, own, ['Escrevi']],
  ])(
    'resolves the mission %j and the file’s %j',
    async (stored, incoming, expected, skippedTexts) => {
      const { repositories, restoreFile } = createPhone();
      const [mission] = data.dailyMissions;
      await repositories.dailyMissions.saveRecord({ ...mission, ...stored });

      const [result] = await restoreFile({ dailyMissions: [{ ...mission, ...incoming }] });

      expect(await repositories.dailyMissions.readAll()).toMatchObject([expected]);
      expect(result.skippedTexts).toEqual(skippedTexts);
    },
  );

  it('derives the total and band of a screener from its answers', async () => {
    const { repositories, restoreFile } = createPhone();
    const answers = [2, 2, 2, 2, 2, 2, 2, 2, 0];

    await restoreFile({
      screeners: [{ ...data.screeners[0], type: 'PHQ9', answers, total: 0, band: 'minimal' }],
    });

    expect(await repositories.screeners.readAll()).toMatchObject([
      { total: 16, band: 'moderatelySevere' },
    ]);
  });

  it('derives the suggested themes of a self-check from its answers', async () => {
    const { repositories, restoreFile } = createPhone();

    await restoreFile({
      selfChecks: [{ ...data.selfChecks[0], topThemes: ['dating', 'dating', 'money'] }],
    });

    expect(await repositories.selfChecks.readAll()).toMatchObject([
      { topThemes: ['street', 'friends', 'work'] },
    ]);
  });

  it.each(['2026-11-03T09:00:00-03:00', '2026-11-03T09:00:00-0300', '2026-11-03 09:00:00-03:00'])(
    'accepts the instant %s',
    async (at) => {
      const { repositories, restoreFile } = createPhone();

      await restoreFile({ moodEntries: [{ ...data.moodEntries[0], at, date: '2026-11-03' }] });

      expect(await repositories.moodEntries.readAll()).toMatchObject([
        { at: '2026-11-03T09:00:00-03:00' },
      ]);
    },
  );

  it('marks the situations of both logs as seen when the phone has no seen ids', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.practiceLogs.saveRecord({
      ...data.practiceLogs[0],
      id: 'phone-1',
      situationId: 'work-001',
    });

    await restoreFile();

    expect(new Set(await repositories.seenSituationIds.readValue())).toEqual(
      new Set(['work-001', ...data.practiceLogs.map(({ situationId }) => situationId)]),
    );
  });
});

describe('settings', () => {
  it.each([
    ['phone', 'light'],
    ['file', 'dark'],
  ])('are joined, and the %s wins where both are set', async (selection, colorScheme) => {
    const { repositories, restoreFile } = createPhone();
    await repositories.settings.writeFields({ colorScheme: 'light', textScale: 1.5 });

    await restoreFile(
      { settings: { colorScheme: 'dark', nickname: 'Ana' } },
      { settings: selection },
    );

    expect(await repositories.settings.readFields()).toEqual({
      colorScheme,
      textScale: 1.5,
      nickname: 'Ana',
    });
  });

  it('keep the default time of a reminder that is on', async () => {
    const { repositories, restoreFile } = createPhone();
    await repositories.settings.writeFields({ isReminderEnabled: true });

    await restoreFile({ settings: { reminderTime: { hour: 19, minute: 5 } } });

    expect(await repositories.settings.readFields()).toMatchObject({
      reminderTime: { hour: 9, minute: 0 },
    });
  });

  it('get a damaged field repaired', async () => {
    const { storage, repositories, restoreFile } = createPhone();
    storage.values.set(
      'aolado:settings',
      '{"version":1,"data":{"nickname":"Ana","textScale":"huge"}}',
    );

    await restoreFile({ settings: { nickname: 'Ana', textScale: 1.5 } });

    expect(await repositories.settings.readFields()).toEqual({ nickname: 'Ana', textScale: 1.5 });
  });
});

describe('the favourite person', () => {
  const person = { name: 'João', phone: '+5521987654321', photoId: 'photo-9' };

  it.each([
    ['stays by default', person, undefined, person],
    [
      'takes a changed number and keeps the photo',
      person,
      'file',
      { ...person, ...data.favoritePerson },
    ],
    [
      'loses the photo of another person',
      { ...person, name: 'Bia' },
      'file',
      { ...data.favoritePerson, photoId: null },
    ],
  ])('%s', async (_name, stored, selection, expectedPerson) => {
    const { repositories, restoreFile } = createPhone();
    await repositories.favoritePerson.updateValue(() => stored);

    await restoreFile(data, { favoritePerson: selection });

    expect(await repositories.favoritePerson.readValue()).toEqual(expectedPerson);
  });

  it('takes no photo id from a file', async () => {
    const { repositories, restoreFile } = createPhone();

    await restoreFile({ favoritePerson: person });

    expect(await repositories.favoritePerson.readValue()).toEqual({ ...person, photoId: null });
  });
});

it.each([
  ['replaces the preselected companion', getDefaultCompanion('dog'), true],
  ["replaces the default companion of the file's species", getDefaultCompanion('cat'), true],
  ['keeps another species that the user chose', getDefaultCompanion('duck'), false],
  ['keeps an edited companion', { ...getDefaultCompanion('dog'), name: 'Thor' }, false],
])('by default %s', async (_name, companion, isReplaced) => {
  const { repositories, restoreFile } = createPhone();
  await repositories.companion.writeFields(companion);

  await restoreFile();

  expect(await repositories.companion.readFields()).toEqual(
    isReplaced ? data.companion : companion,
  );
});

it('ignores a section of a kind that is not exported', async () => {
  const { storage, restoreFile } = createPhone();

  await restoreFile({ pendingDeletion: 'phoneAndServer', galleryPhotos: [{ id: 'photo-1' }] });

  expect(storage.values.size).toBe(0);
});

it('changes nothing when it is repeated', async () => {
  const { storage, restoreFile } = createPhone();
  await restoreFile();
  const expectedValues = new Map(storage.values);

  await restoreFile();

  expect(storage.values).toEqual(expectedValues);
});
