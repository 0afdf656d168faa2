import type { Screener } from '../../src/schemas/screener';
import type { AppContext } from '../prepareApp';
import { createDailyResults, createMoodEntries, createResult } from '../seeds/sampleDiary';
import { ALL_PARTS_OPTIONS, seedConsultation } from '../seeds/seedConsultation';
import { failReads } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const route = { name: 'Report' } as const;
const results = [createResult(3, 'PHQ9', '111010100'), createResult(3, 'GAD7', '2211101')];
const flaggedResults = [...results, createResult(17, 'PHQ9', '110000001')];

async function seedReport({ repositories }: AppContext, screeners: Screener[]): Promise<void> {
  await repositories.settings.writeFields({ nickname: 'Maria Aparecida Lima' });
  await repositories.moodEntries.mergeRecords(createMoodEntries(90));
  await repositories.screeners.mergeRecords(screeners);
}

async function seedAllParts(context: AppContext): Promise<void> {
  await seedConsultation(context);
  await context.repositories.reportOptions.writeFields(ALL_PARTS_OPTIONS);
}

export const reportScenarios: Scenario[] = [
  { name: 'report', route, setUp: (context) => seedReport(context, results) },
  { name: 'report-empty', route },
  {
    name: 'report-flagged',
    route,
    setUp: (context) => seedReport(context, flaggedResults),
    steps: [{ press: 'Seu apelido' }],
  },
  {
    name: 'report-many-results',
    route,
    setUp: (context) => seedReport(context, createDailyResults(30)),
    steps: [{ press: 'Pergunta 9' }],
  },
  {
    name: 'report-read-failed',
    route,
    setUp: failReads(/screeners/),
  },
  {
    name: 'report-share-failed',
    route,
    setUp(context) {
      context.services.files.isFailing = true;
      return seedReport(context, results);
    },
    steps: [{ press: 'Ver o resumo' }, { press: 'Criar PDF' }],
  },
  { name: 'report-all-parts', route, setUp: seedAllParts },
  { name: 'report-preview', route: { name: 'ReportPreview' }, setUp: seedAllParts },
  { name: 'report-notes', route: { name: 'ReportNotes' }, setUp: seedAllParts },
  { name: 'report-notes-empty', route: { name: 'ReportNotes' } },
  { name: 'report-agenda', route: { name: 'Agenda' }, setUp: seedConsultation },
  { name: 'report-agenda-empty', route: { name: 'Agenda' } },
];
