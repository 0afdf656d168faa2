import { addDays } from '../../src/domain/common/dates';
import { joinLocalTime } from '../../src/domain/common/localTime';
import { scoreScreener } from '../../src/domain/screeners/screeners';
import { getMissions, getSituations } from '../../src/content/bundledContent';
import type { Repositories } from '../../src/repositories/createRepositories';
import { THEME_IDS } from '../../src/schemas/content';
import type { DatedRecord, LocalDate } from '../../src/schemas/datedRecord';
import { type MoodEntry, SCALE_VALUES } from '../../src/schemas/moodEntry';
import { SCREENER_ITEM_COUNTS, SCREENER_TYPES } from '../../src/schemas/screener';
import { createFakeRandom } from '../fakes/fakeRandom';
import { generateNote, generateTagIds, OWN_TAG } from './generateDiaryDetails';
import { SAMPLE_TODAY } from './sampleDiary';
import { restoreUserData, type UserData } from './userData';

const CHECK_IN_HOURS = [8, 13, 20];
const SITUATIONS_PER_DAY = 10;
const SCREENER_INTERVAL_DAYS = 14;
const SELF_CHECK_INTERVAL_DAYS = 90;
const CUSTOM_TEXT = 'ação 🐕';

interface HistoryOptions {
  /** The default is the day before the fake clock starts. */
  lastDate?: LocalDate;
  /** Later entries have no note. The default is `lastDate`. */
  lastNoteDate?: LocalDate;
  /** Histories with different seeds have no record id in common. */
  seed?: number;
}

/**
 * Returns the data of a user who, on each of `dayCount` days, made 3 check-ins, practised 10
 * situations and had a mission. The day's last entry has tags and a note, which is long once a week.
 * Equal arguments give equal data.
 */
export function generateHistory(
  dayCount: number,
  { lastDate = addDays(SAMPLE_TODAY, -1), lastNoteDate = lastDate, seed = 7 }: HistoryOptions = {},
): UserData {
  const random = createFakeRandom(seed);
  const detailRandom = createFakeRandom(seed + 1);
  const situations = THEME_IDS.flatMap(getSituations);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDays(lastDate, index + 1 - dayCount),
  );

  const pickIndex = (count: number): number => Math.floor(random.getFraction() * count);

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickIndex(items.length)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }

  function createRecord(date: LocalDate, hour: number, minute = 0): DatedRecord {
    const at = new Date(Date.parse(`${date}T00:00:00-03:00`) + (hour * 60 + minute) * 60_000);
    return {
      id: random.createId(),
      at: at.toISOString(),
      date,
      time: joinLocalTime({ hour, minute }),
    };
  }

  function createDetails(date: LocalDate, dayIndex: number): Partial<MoodEntry> {
    const details = { tagIds: generateTagIds(detailRandom), updatedAt: `${date}T23:30:00.000Z` };
    if (date > lastNoteDate) return details;
    return { ...details, note: generateNote(detailRandom, dayIndex % 7 === 0 ? 35 : 5) };
  }

  function selectDates(intervalDays: number): LocalDate[] {
    return dates.filter((_, index) => index % intervalDays === 0);
  }

  return {
    settings: { nickname: 'Ana', isSoundEnabled: false, reminderTime: { hour: 19, minute: 30 } },
    companion: { species: 'cat', fur: 7, accessory: 3, name: 'Paçoca' },
    favoritePerson: { name: 'João', phone: '+5511987654321' },
    communicationCards: [{ id: random.createId(), text: `Preciso de uma pausa. ${CUSTOM_TEXT}` }],
    savedPhrases: situations.slice(0, 2).map(({ id }, index) => ({
      ...createRecord(lastDate, 18, index),
      situationId: id,
      optionIndex: index,
      customText: index === 0 ? CUSTOM_TEXT : null,
    })),
    selfChecks: selectDates(SELF_CHECK_INTERVAL_DAYS).map((date) => ({
      ...createRecord(date, 10),
      seed: 'K7M2QXR4',
      situationIds: THEME_IDS.map((themeId) => pickItem(getSituations(themeId)).id),
      answers: THEME_IDS.map((_, index) => (index < 3 ? 2 : pickIndex(2))),
      topThemes: THEME_IDS.slice(0, 3),
    })),
    screeners: selectDates(SCREENER_INTERVAL_DAYS).flatMap((date) =>
      SCREENER_TYPES.map((type, index) => {
        const answers = Array.from({ length: SCREENER_ITEM_COUNTS[type] }, () => pickIndex(3));
        return { ...createRecord(date, 11, index), ...scoreScreener(type, answers) };
      }),
    ),
    dailyMissions: dates.map((date, index) => {
      const isCustom = index % 7 === 0;
      return {
        date,
        missionId: isCustom ? null : pickItem(getMissions()).id,
        customText: isCustom ? CUSTOM_TEXT : null,
        status: isCustom || pickIndex(3) > 0 ? 'done' : 'open',
        swaps: pickIndex(3),
      };
    }),
    diaryTags: [OWN_TAG],
    moodEntries: dates.flatMap((date, dayIndex) =>
      CHECK_IN_HOURS.map((hour) => ({
        ...createRecord(date, hour),
        mood: pickItem(SCALE_VALUES),
        energy: pickItem(SCALE_VALUES),
        ...(hour === CHECK_IN_HOURS.at(-1) && createDetails(date, dayIndex)),
      })),
    ),
    practiceLogs: dates.flatMap((date) =>
      Array.from({ length: SITUATIONS_PER_DAY }, (_, minute) => ({
        ...createRecord(date, 17, minute),
        situationId: pickItem(situations).id,
        chosenIndex: pickItem([0, 1, 2, null]),
      })),
    ),
  };
}

/** Stores a generated history as a finished first run would, and returns it. */
export async function seedHistory(
  repositories: Repositories,
  dayCount: number,
  options?: HistoryOptions,
): Promise<UserData> {
  const history = generateHistory(dayCount, options);
  await restoreUserData(repositories, history, { isFirstRun: true });
  return history;
}
