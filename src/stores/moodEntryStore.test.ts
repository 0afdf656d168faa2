import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { generateHistory } from '../../dev/seeds/generateHistory';
import { OWN_TAG } from '../../dev/seeds/generateDiaryDetails';
import { createMoodEntry } from '../../dev/seeds/sampleDiary';
import { exportAndRestore } from '../../test/exportAndRestore';
import { NOTE_MAX_LENGTH } from '../constants/limits';
import { listMonthDates } from '../domain/diary/calendar';
import { createStores } from './createStores';
import { createMoodEntryStore } from './moodEntryStore';

const MONTH_KEY = 'aolado:moodEntries:2027-01';
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

function openStore() {
  const services = createFakeServices();
  const stores = createStores(services, () => undefined);
  return {
    ...stores.getStore(createMoodEntryStore).getState(),
    repositories: stores.repositories,
    getMonthByteCount: () => Buffer.byteLength(services.storage.values.get(MONTH_KEY)),
  };
}

describe('the size of a month', () => {
  it('is at most 16 KB with three check-ins a day, tags on one of them and no notes', async () => {
    const { repositories, saveEntry, getMonthByteCount } = openStore();
    const { moodEntries } = generateHistory(31, {
      lastDate: '2027-01-31',
      lastNoteDate: '2026-12-31',
    });
    await repositories.moodEntries.mergeRecords(moodEntries);

    await saveEntry(createMoodEntry(0, 3, 3));

    expect(getMonthByteCount()).toBeLessThanOrEqual(16_000);
  });

  it.each([
    [146, undefined],
    [93, ['meeting']],
    [83, ['meeting', 'badSleep', 'headache']],
  ])('is at most 16 KB with %d entries that have the tags %j', async (entryCount, tagIds) => {
    const { saveEntry, getMonthByteCount } = openStore();

    for (let index = 0; index < entryCount; index += 1) {
      const entry = { ...createMoodEntry(0, 3, 3), id: String(index).padStart(12, '0') };
      await saveEntry(entry);
      if (tagIds) await saveEntry({ ...entry, tagIds }, entry);
    }

    expect(getMonthByteCount()).toBeLessThanOrEqual(16_000);
  });

  it('stays clear of the Android limit with five notes of four-byte characters a day', async () => {
    const { repositories, getMonthByteCount } = openStore();
    const note = '🐕'.repeat(NOTE_MAX_LENGTH);

    await repositories.moodEntries.mergeRecords(
      listMonthDates('2027-01').flatMap((date) =>
        Array.from({ length: 5 }, (_, index) => ({
          ...createMoodEntry(0, 3, 3),
          id: date + index,
          date,
          note,
        })),
      ),
    );

    expect(getMonthByteCount()).toBeLessThan(0.7 * ANDROID_VALUE_LIMIT_BYTES);
  });
});

describe('export and restore', () => {
  it('keeps nulls, tags, notes and local times', async () => {
    const { repositories } = openStore();
    const { mood: _mood, energy: _energy, ...record } = createMoodEntry(1, 3, 3);
    const entries = [
      { ...record, note: 'Só uma\nanotação' },
      { ...createMoodEntry(0, null, 2), tagIds: ['noise', OWN_TAG.id] },
    ];
    const tags = [OWN_TAG, { id: 'noise', group: 'event', name: null, isHidden: true }];
    await repositories.moodEntries.mergeRecords(entries);
    await repositories.diaryTags.mergeRecords(tags);

    const restored = await exportAndRestore(repositories);

    expect(await restored.moodEntries.readAll()).toEqual(entries);
    expect(await restored.diaryTags.readAll()).toEqual(tags);
  });

  it('does not double an entry that moved to another month after the export', async () => {
    const [source, target] = [openStore(), openStore()];
    const entry = createMoodEntry(0, 3, 3);
    await source.saveEntry(entry);
    await target.saveEntry(entry);
    await target.saveEntry({ ...entry, date: '2026-12-24' }, entry);

    await exportAndRestore(source.repositories, target.repositories);

    expect(await target.repositories.moodEntries.readAll()).toMatchObject([{ date: '2026-12-24' }]);
  });
});
