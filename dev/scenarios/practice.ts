import { findSituation, getSituations } from '../../src/content/bundledContent';
import { isSensitive } from '../../src/domain/practice/practice';
import { type Situation, THEME_IDS } from '../../src/schemas/content';
import { failReads, failWrites } from '../fakes/simulateFailures';
import type { AppContext, AppSetup } from '../prepareApp';
import { seedReviewMarks, seedSeenSituations } from '../seeds/seedPractice';
import type { Scenario, ScenarioStep } from './scenario';

const themeRoute = { name: 'Theme', params: { themeId: 'work' } } as const;
const reviewListRoute = { name: 'ReviewList' } as const;

function getTextLength({ text, options }: Situation): number {
  return text.length + JSON.stringify(options).length;
}

function createSituationRoute(situationId: string, listIds?: string[]): AppSetup['route'] {
  return { name: 'Situation', params: { situationId, listIds } };
}

function createOutcomeScenario(
  name: string,
  situationId: string,
  optionIndex: number,
  ...steps: ScenarioStep[]
): Scenario {
  const responseText = findSituation(situationId)?.options[optionIndex]?.text ?? '';
  return {
    name,
    route: createSituationRoute(situationId),
    steps: [{ press: responseText }, ...steps],
  };
}

async function seedPractice(context: AppContext): Promise<void> {
  const seenSituations = [
    ...getSituations('street').slice(0, 6),
    ...getSituations('work').slice(0, 3),
  ];
  await seedSeenSituations(seenSituations.map(({ id }) => id))(context);
  await seedReviewMarks(['work-003', 'health-002', 'street-028', 'phone-009'])(context);
}

const longestSituation = THEME_IDS.flatMap(getSituations)
  .filter((situation) => !isSensitive(situation))
  .reduce((longest, item) => (getTextLength(item) > getTextLength(longest) ? item : longest));

export const practiceScenarios: Scenario[] = [
  { name: 'practice-themes', tab: 'Practice', setUp: seedPractice },
  { name: 'practice-topics', tab: 'Practice', steps: [{ press: 'Assuntos' }] },
  { name: 'practice-theme', route: themeRoute, setUp: seedPractice },
  { name: 'practice-theme-new', route: { name: 'Theme', params: { themeId: 'friends' } } },
  { name: 'practice-theme-empty-filter', route: themeRoute, steps: [{ press: 'Para rever' }] },
  { name: 'practice-topic', route: { name: 'Topic', params: { tag: 'masking-burnout' } } },
  { name: 'practice-topic-rumination', route: { name: 'Topic', params: { tag: 'rumination' } } },
  { name: 'practice-review', route: reviewListRoute, setUp: seedPractice },
  { name: 'practice-review-empty', route: reviewListRoute },
  { name: 'practice-review-read-failed', route: reviewListRoute, setUp: failReads(/reviewMarks/) },
  { name: 'practice-situation', route: createSituationRoute('work-004') },
  {
    name: 'practice-situation-marked',
    route: createSituationRoute('family-020'),
    steps: [{ press: 'Marcar para rever' }, { press: 'Ouvir' }],
  },
  {
    name: 'practice-no-voice',
    route: createSituationRoute('street-003'),
    setUp: ({ services }) => (services.speech.problem = 'noVoice'),
    steps: [{ press: 'Ouvir' }],
  },
  createOutcomeScenario('practice-outcome', 'work-001', 2),
  createOutcomeScenario('practice-follow-up', 'work-001', 0),
  createOutcomeScenario('practice-follow-up-saved', 'work-001', 0, { press: 'Guardar esta fala' }),
  createOutcomeScenario('practice-longest', longestSituation.id, 1),
  { name: 'practice-sensitive', route: createSituationRoute('street-028') },
  {
    name: 'practice-save-failed',
    route: createSituationRoute('work-001'),
    setUp: failWrites,
    steps: [{ press: 'Pular' }],
  },
  {
    name: 'practice-list-end',
    route: createSituationRoute('work-001', ['work-001']),
    steps: [{ press: 'Pular' }],
  },
];
