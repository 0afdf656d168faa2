import type { MoodEntry } from '../../src/schemas/moodEntry';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { AppContext } from '../prepareApp';
import { OWN_TAG } from '../seeds/generateDiaryDetails';
import {
  createMoodEntries,
  createMoodEntry,
  createResult,
  createTaggedEntries,
  DONE_MISSION,
  SAMPLE_TODAY,
  seedMoodEntries,
} from '../seeds/sampleDiary';
import type { Scenario } from './scenario';

const taggedEntry: MoodEntry = {
  ...createMoodEntry(1, null, 2, '18:30'),
  tagIds: ['noise', 'meeting', 'headache'],
};
const notedEntry: MoodEntry = {
  ...createMoodEntry(0, 3, 2, '09:30'),
  tagIds: ['meeting', 'badSleep', OWN_TAG.id],
  note: 'A reunião passou do horário e ninguém avisou.\nDepois fiquei no escuro por meia hora e melhorou.',
};
const results = [
  ...['222221110', '221211100', '112111000', '111101000'].map((answers, index) =>
    createResult((3 - index) * 9, 'PHQ9', answers),
  ),
  ...['2222111', '2111110'].map((answers, index) => createResult(20 - index * 14, 'GAD7', answers)),
];

async function seedDiary({ repositories }: AppContext): Promise<void> {
  await repositories.moodEntries.mergeRecords([
    ...createMoodEntries(365).slice(2),
    taggedEntry,
    notedEntry,
  ]);
  await repositories.diaryTags.saveRecord(OWN_TAG);
  await repositories.screeners.mergeRecords(results);
  await repositories.dailyMissions.saveRecord(DONE_MISSION);
}

function createRouteScenario(route: Scenario['route']): Pick<Scenario, 'tab' | 'route' | 'setUp'> {
  return { tab: 'Diary', route, setUp: seedDiary };
}

const diary = createRouteScenario(undefined);
const editor = createRouteScenario({ name: 'MoodEntry', params: { entry: taggedEntry } });
const search = createRouteScenario({ name: 'DiarySearch', params: {} });
const chart = createRouteScenario({ name: 'MoodChart' });
const year = createRouteScenario({ name: 'DiaryYear', params: { year: '2026' } });
const checkInRoute = { name: 'CheckIn', params: {} } as const;
const patternsRoute = { name: 'Patterns' } as const;
const guidedNoteRoute = { name: 'GuidedNote' } as const;
const checkInSteps = [{ press: 'Humor: bom' }, { press: 'Energia: baixa' }];

export const diaryScenarios: Scenario[] = [
  { name: 'check-in-first-tap', steps: [{ press: 'Humor: mais ou menos' }] },
  {
    name: 'check-in-low-mood',
    steps: [{ press: 'Humor: muito ruim' }, { press: 'Energia: muito baixa' }],
  },
  { name: 'check-in-undone', steps: [...checkInSteps, { press: 'Desfazer' }] },
  {
    name: 'check-in-choice',
    steps: [...checkInSteps, { skipMs: 300_000 }, { press: 'Humor: ruim' }],
  },
  {
    name: 'check-in-after-midnight',
    setUp: ({ services }) => services.clock.setNow(`${SAMPLE_TODAY}T00:20:00-03:00`),
    steps: [{ press: 'Humor: não sei' }, { press: 'Energia: baixa' }, { press: 'Ontem' }],
  },
  { name: 'check-in-save-failed', setUp: failWrites, steps: checkInSteps },
  { name: 'check-in-screen', route: checkInRoute },
  {
    name: 'check-in-past-day',
    route: { name: 'CheckIn', params: { pastDate: '2027-01-04' } },
    steps: checkInSteps,
  },
  { name: 'diary-empty', tab: 'Diary' },
  { name: 'diary-month', ...diary },
  {
    name: 'diary-month-energy',
    ...diary,
    steps: [{ press: 'Mês anterior' }, { press: 'Energia' }],
  },
  { name: 'diary-day', ...diary, steps: [{ press: 'Mês anterior' }, { press: '24 de dezembro' }] },
  {
    name: 'diary-loading',
    tab: 'Diary',
    setUp({ services: { storage } }) {
      const { getItem } = storage;
      storage.getItem = (key) => (/moodEntries/.test(key) ? new Promise(() => {}) : getItem(key));
    },
  },
  { name: 'diary-read-failed', tab: 'Diary', setUp: failReads(/moodEntries/) },
  { name: 'diary-year', ...year },
  { name: 'diary-entry', ...editor },
  {
    name: 'diary-entry-note',
    ...createRouteScenario({ name: 'MoodEntry', params: { entry: notedEntry } }),
  },
  { name: 'diary-entry-move', ...editor, steps: [{ press: 'Mudar' }] },
  {
    name: 'diary-entry-future',
    ...editor,
    steps: [{ press: 'Mudar' }, { press: 'Hoje' }, { press: 'Concluir' }],
  },
  { name: 'diary-entry-new-tag', ...editor, steps: [{ press: 'Ver todas' }, { press: 'Outro' }] },
  { name: 'diary-entry-remove', ...editor, steps: [{ press: 'Apagar registro' }] },
  { name: 'diary-tags', ...createRouteScenario({ name: 'DiaryTags' }) },
  { name: 'diary-search', ...search, steps: [{ fill: 'Palavras', text: 'escuro' }] },
  { name: 'diary-search-tags', ...search, steps: [{ press: 'Filtrar' }] },
  { name: 'diary-search-empty', route: search.route },
  { name: 'diary-chart-month', ...chart },
  { name: 'diary-chart-week', ...chart, steps: [{ press: '7 dias' }] },
  { name: 'diary-chart-year', ...chart, steps: [{ press: '1 ano' }] },
  { name: 'diary-chart-empty', route: chart.route },
  { name: 'diary-chart-results', ...createRouteScenario({ name: 'ScreenerHistory' }) },
  { name: 'diary-patterns', route: patternsRoute, setUp: seedMoodEntries(createTaggedEntries(90)) },
  {
    name: 'diary-patterns-few-days',
    route: patternsRoute,
    setUp: seedMoodEntries(createTaggedEntries(8)),
  },
  { name: 'diary-guided-note', route: guidedNoteRoute },
  {
    name: 'diary-guided-note-saved',
    route: guidedNoteRoute,
    steps: [{ fill: 'O que aconteceu', text: 'Ela não respondeu.' }, { press: 'Salvar nota' }],
  },
];
