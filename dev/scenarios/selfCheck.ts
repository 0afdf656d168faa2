import { findSituation } from '../../src/content/bundledContent';
import { getThemeId } from '../../src/domain/practice/practice';
import { selectTopThemes } from '../../src/domain/selfCheck/selfCheck';
import { createSeed } from '../../src/domain/selfCheck/selfCheckSeed';
import { getSeedSituationIds } from '../../src/content/selfCheckPools';
import type { ThemeId } from '../../src/schemas/content';
import type { SelfCheckResult } from '../../src/schemas/selfCheck';
import { createDatedRecord } from '../../src/stores/createDatedRecord';
import { createFakeRandom } from '../fakes/fakeRandom';
import type { AppContext } from '../prepareApp';
import { failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const SEED_SAMPLE_SIZE = 20;

const seed = createSeed(1, createFakeRandom().getFraction);
const situationIds = getSeedSituationIds(seed);

function createResult(answersByTheme: Partial<Record<ThemeId, number>>): SelfCheckResult {
  const answers = situationIds.map((id) => answersByTheme[getThemeId(id) ?? 'street'] ?? 0);
  return { seed, situationIds, answers, topThemes: selectTopThemes({ situationIds, answers }) };
}

const result = createResult({ work: 2, family: 1, phone: 1 });

function seedResult({ services, repositories }: AppContext): Promise<void> {
  return repositories.selfChecks.saveRecord({ ...createDatedRecord(services), ...result });
}

/** Returns the seed with the longest first scene among a sample of seeds. */
function findSeedWithLongScene(): string {
  const { getFraction } = createFakeRandom();
  const getSceneLength = (candidate: string): number =>
    findSituation(getSeedSituationIds(candidate)[0] ?? '')?.text.length ?? 0;
  return Array.from({ length: SEED_SAMPLE_SIZE }, () => createSeed(1, getFraction)).reduce(
    (longest, candidate) =>
      getSceneLength(candidate) > getSceneLength(longest) ? candidate : longest,
  );
}

const introductionRoute = { name: 'SelfCheck' } as const;
const questionsRoute = { name: 'SelfCheckQuestions', params: { seed } } as const;
const answerStep = { press: 'Eu teria dúvida' };

export const selfCheckScenarios: Scenario[] = [
  { name: 'self-check', route: introductionRoute },
  { name: 'self-check-again', route: introductionRoute, setUp: seedResult },
  {
    name: 'self-check-paused',
    route: introductionRoute,
    steps: [{ press: 'Começar' }, answerStep, { press: 'Pausar' }],
  },
  {
    name: 'self-check-read-failed',
    route: introductionRoute,
    async setUp(context) {
      await seedResult(context);
      context.services.storage.failingReadKeys = /selfChecks/;
    },
  },
  {
    name: 'self-check-longest-question',
    route: { name: 'SelfCheckQuestions', params: { seed: findSeedWithLongScene() } },
  },
  { name: 'self-check-question', route: questionsRoute, steps: [answerStep] },
  {
    name: 'self-check-save-failed',
    route: questionsRoute,
    setUp: failWrites,
    steps: [
      ...situationIds.slice(1).flatMap(() => [answerStep, { press: 'Próxima' }]),
      answerStep,
      { press: 'Ver temas sugeridos' },
    ],
  },
  { name: 'self-check-result', route: { name: 'SelfCheckResult', params: { result } } },
  {
    name: 'self-check-result-marked',
    route: { name: 'SelfCheckResult', params: { result } },
    steps: [{ press: 'Marcar para rever' }],
  },
  {
    name: 'self-check-result-unsaved',
    route: { name: 'SelfCheckResult', params: { result: createResult({}), isUnsaved: true } },
  },
  { name: 'self-check-suggested-themes', tab: 'Practice', setUp: seedResult },
  { name: 'self-check-seed', route: { name: 'SelfCheckSeed', params: { seed } } },
  { name: 'self-check-seed-entry', route: { name: 'SelfCheckSeedEntry' } },
  {
    name: 'self-check-seed-typo',
    route: { name: 'SelfCheckSeedEntry' },
    steps: [{ fill: 'Código da autoavaliação', text: '3abc-defg' }, { press: 'Começar' }],
  },
];
