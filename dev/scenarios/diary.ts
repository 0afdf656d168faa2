import { createMoodEntries, createMoodEntry, seedMoodEntries } from '../seeds/sampleDiary';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const seedYear = seedMoodEntries(createMoodEntries(365));
const seedList = seedMoodEntries([...createMoodEntries(4), createMoodEntry(0, 3, 1, '09:30')]);
const listRoute = { name: 'MoodEntries' } as const;
const checkInSteps = [{ press: 'Humor: bom' }, { press: 'Energia: baixa' }];

export const diaryScenarios: Scenario[] = [
  { name: 'check-in-first-tap', steps: [{ press: 'Humor: mais ou menos' }] },
  {
    name: 'check-in-low-mood',
    steps: [{ press: 'Humor: muito ruim' }, { press: 'Energia: muito baixa' }],
  },
  { name: 'check-in-undone', steps: [...checkInSteps, { press: 'Desfazer' }] },
  {
    name: 'check-in-save-failed',
    tab: 'Diary',
    setUp: failWrites,
    steps: checkInSteps,
  },
  { name: 'diary-empty', tab: 'Diary' },
  { name: 'diary-week', tab: 'Diary', setUp: seedYear, steps: checkInSteps },
  { name: 'diary-month', tab: 'Diary', setUp: seedYear, steps: [{ press: '30 dias' }] },
  { name: 'diary-year', tab: 'Diary', setUp: seedYear, steps: [{ press: '1 ano' }] },
  {
    name: 'diary-loading',
    tab: 'Diary',
    setUp({ services: { storage } }) {
      const { getItem } = storage;
      storage.getItem = (key) => (/moodEntries/.test(key) ? new Promise(() => {}) : getItem(key));
    },
  },
  { name: 'diary-read-failed', tab: 'Diary', setUp: failReads(/moodEntries/) },
  { name: 'diary-list', route: listRoute, setUp: seedList },
  { name: 'diary-list-remove', route: listRoute, setUp: seedList, steps: [{ press: 'Apagar' }] },
  { name: 'diary-list-empty', route: listRoute },
  { name: 'diary-list-read-failed', route: listRoute, setUp: failReads(/moodEntries/) },
];
