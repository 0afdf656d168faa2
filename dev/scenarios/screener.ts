import { getScreenerContent } from '../../src/content/screenerContent';
import type { AppContext, AppSetup } from '../prepareApp';
import { createResult } from '../seeds/sampleDiary';
import { failWrites } from '../fakes/simulateFailures';
import type { Scenario, ScenarioStep } from './scenario';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;
const PHQ9_ROUTE: AppSetup['route'] = { name: 'Screener', params: { type: 'PHQ9' } };
const GAD7_ROUTE: AppSetup['route'] = { name: 'Screener', params: { type: 'GAD7' } };
const HISTORY_ROUTE: AppSetup['route'] = { name: 'ScreenerHistory' };

/** Starts the open screener and selects `answers`, with "Próxima" between them. */
function createAnswerSteps(answers: number[]): ScenarioStep[] {
  const { options } = getScreenerContent('PHQ9');
  return answers.flatMap((answer, itemIndex) => [
    { press: itemIndex === 0 ? 'Começar' : 'Próxima' },
    { press: options[answer]?.label ?? '' },
  ]);
}

function seedResults({ repositories }: AppContext): Promise<void> {
  return repositories.screeners.mergeRecords([
    createResult(83, 'PHQ9', '333323220'),
    createResult(49, 'PHQ9', '110100001'),
    createResult(28, 'GAD7', '1121010'),
    createResult(7, 'PHQ9', '223312210'),
  ]);
}

const gad7Steps = [...createAnswerSteps([2, 1, 2, 2, 1, 2, 1]), { press: 'Ver resultado' }];

export const screenerScenarios: Scenario[] = [
  { name: 'screener-list', route: { name: 'Screeners' } },
  { name: 'screener-introduction', route: PHQ9_ROUTE },
  {
    name: 'screener-unfinished',
    route: GAD7_ROUTE,
    steps: [...createAnswerSteps([1]), { press: 'Voltar' }],
  },
  {
    name: 'screener-stale',
    route: { name: 'Screeners' },
    steps: [
      { press: 'Sintomas de ansiedade' },
      ...createAnswerSteps([1]),
      { press: 'Parar' },
      { skipMs: TWO_DAYS_MS },
      { press: 'Sintomas de ansiedade' },
    ],
  },
  {
    name: 'screener-discard-confirmation',
    route: GAD7_ROUTE,
    steps: [...createAnswerSteps([1]), { press: 'Voltar' }, { press: 'Apagar respostas' }],
  },
  {
    name: 'screener-explanation',
    route: GAD7_ROUTE,
    steps: [...createAnswerSteps([1, 2]), { press: 'O que isso quer dizer' }],
  },
  {
    name: 'screener-longest-item',
    route: PHQ9_ROUTE,
    steps: createAnswerSteps([0, 0, 0, 0, 0, 0, 0, 1]),
  },
  {
    name: 'screener-item-9',
    route: PHQ9_ROUTE,
    steps: createAnswerSteps([0, 0, 0, 0, 0, 0, 0, 0, 0]),
  },
  { name: 'screener-result', route: GAD7_ROUTE, steps: gad7Steps },
  { name: 'screener-correction', route: GAD7_ROUTE, steps: [...gad7Steps, { press: 'Corrigir' }] },
  {
    name: 'screener-result-flagged',
    route: PHQ9_ROUTE,
    steps: [...createAnswerSteps([1, 0, 1, 1, 0, 0, 0, 0, 1]), { press: 'Agora não' }],
  },
  {
    name: 'screener-save-failed',
    route: GAD7_ROUTE,
    setUp: failWrites,
    steps: gad7Steps,
  },
  { name: 'screener-history', route: HISTORY_ROUTE, setUp: seedResults },
  { name: 'screener-history-empty', route: HISTORY_ROUTE },
  {
    name: 'screener-history-read-failed',
    route: HISTORY_ROUTE,
    async setUp(context) {
      await seedResults(context);
      context.services.storage.failingReadKeys = /screeners/;
    },
  },
  {
    name: 'screener-past-result',
    route: HISTORY_ROUTE,
    setUp: seedResults,
    steps: [{ press: 'PHQ-9' }, { press: 'Ver minhas respostas' }, { press: 'Apagar este' }],
  },
];
