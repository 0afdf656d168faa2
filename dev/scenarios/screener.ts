import { scoreScreener } from '../../src/domain/screeners';
import { getScreenerContent } from '../../src/repositories/screenerContent';
import type { Screener, ScreenerType } from '../../src/schemas/screener';
import type { AppContext, AppSetup } from '../prepareApp';
import type { Scenario, ScenarioStep } from './scenario';

const PHQ9_ROUTE: AppSetup['route'] = { name: 'Screener', params: { type: 'PHQ9' } };
const GAD7_ROUTE: AppSetup['route'] = { name: 'Screener', params: { type: 'GAD7' } };
const HISTORY_ROUTE: AppSetup['route'] = { name: 'ScreenerHistory' };

function createScreener(date: string, type: ScreenerType, answers: number[]): Screener {
  const at = `${date}T15:00:00.000Z`;
  return { id: `${type}-${date}`, at, date, ...scoreScreener(type, answers) };
}

/** Starts the open screener and selects `answers`, with "Próxima" between them. */
function createAnswerSteps(answers: number[]): ScenarioStep[] {
  const { options } = getScreenerContent('PHQ9');
  return answers.flatMap((answer, itemIndex) => [
    { press: itemIndex === 0 ? 'Começar' : 'Próxima' },
    { press: options[answer]?.label ?? '' },
  ]);
}

function seedResults({ repositories }: AppContext): Promise<void> {
  return repositories.screeners.merge([
    createScreener('2026-10-20', 'PHQ9', [3, 3, 3, 3, 2, 3, 2, 2, 0]),
    createScreener('2026-11-23', 'PHQ9', [1, 1, 0, 1, 0, 0, 0, 0, 1]),
    createScreener('2026-12-14', 'GAD7', [1, 1, 2, 1, 0, 1, 0]),
    createScreener('2027-01-04', 'PHQ9', [2, 2, 3, 3, 1, 2, 2, 1, 0]),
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
  {
    name: 'screener-result-flagged',
    route: PHQ9_ROUTE,
    steps: [...createAnswerSteps([1, 0, 1, 1, 0, 0, 0, 0, 1]), { press: 'Agora não' }],
  },
  {
    name: 'screener-save-failed',
    route: GAD7_ROUTE,
    setUp: ({ services }) => (services.storage.isFull = true),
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
