import { isSensitive } from '../../src/domain/practice/practice';
import { getSituations } from '../../src/content/bundledContent';
import { THEME_IDS, type Situation } from '../../src/schemas/content';
import type { AppContext, AppSetup } from '../prepareApp';
import { failWrites } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

function getTextLength({ text, options }: Situation): number {
  return text.length + options.map((option) => option.text + option.outcome).join('').length;
}

function openSituation({ themeId, id }: Situation): AppSetup['route'] {
  return { name: 'Situation', params: { themeId, situationId: id } };
}

function createOutcomeScenario(name: string, situation: Situation): Scenario {
  const steps = situation.options.slice(1, 2).map(({ text }) => ({ press: text }));
  return { name, route: openSituation(situation), steps };
}

function seedSeenSituations({ repositories }: AppContext, count: number): Promise<unknown> {
  const situations = [
    ...getSituations('street').slice(0, 6),
    ...getSituations('work').slice(0, count),
  ];
  return repositories.seenSituationIds.updateValue(() => situations.map(({ id }) => id));
}

const allSituations = THEME_IDS.flatMap(getSituations);
const situationsByLength = allSituations
  .filter((situation) => !isSensitive(situation))
  .sort((first, second) => getTextLength(second) - getTextLength(first));

export const practiceScenarios: Scenario[] = [
  { name: 'practice-themes', tab: 'Practice', setUp: (context) => seedSeenSituations(context, 12) },
  { name: 'practice-situation', route: { name: 'Situation', params: { themeId: 'phone' } } },
  ...allSituations
    .filter(({ tags }) => tags.includes('delayed-processing'))
    .slice(0, 1)
    .map((situation) => createOutcomeScenario('practice-outcome', situation)),
  ...situationsByLength
    .slice(0, 1)
    .map((situation) => createOutcomeScenario('practice-longest', situation)),
  ...allSituations
    .filter(isSensitive)
    .slice(0, 1)
    .map((situation) => ({ name: 'practice-sensitive', route: openSituation(situation) })),
  {
    name: 'practice-save-failed',
    route: { name: 'Situation', params: { themeId: 'work' } },
    setUp: failWrites,
    steps: [{ press: 'Pular' }],
  },
  {
    name: 'practice-list',
    route: { name: 'SituationList', params: { themeId: 'work' } },
    setUp: (context) => seedSeenSituations(context, 2),
  },
  {
    name: 'practice-theme-finished',
    route: { name: 'Situation', params: { themeId: 'work' } },
    setUp: (context) => seedSeenSituations(context, Infinity),
  },
];
