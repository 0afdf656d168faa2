import { THEME_IDS, type ThemeId } from '../../schemas/content';
import {
  type SelfCheck,
  SELF_CHECK_ANSWERS,
  type SelfCheckAnswer,
  type SelfCheckPool,
  type SelfCheckResult,
  SUGGESTED_THEME_COUNT,
} from '../../schemas/selfCheck';
import { getThemeId } from '../practice/practice';
import { shuffleWithSeed } from '../common/shuffle';

const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;

type AnsweredSituations = Pick<SelfCheckResult, 'situationIds' | 'answers'>;

/** Returns one situation id for each theme of `pool`. `seed` determines the ids and their order. */
export function selectSituationIds(pool: SelfCheckPool, seed: string): string[] {
  const situationIds = Object.entries(pool).flatMap(([themeId, ids]) =>
    shuffleWithSeed(ids, seed + themeId).slice(0, 1),
  );
  return shuffleWithSeed(situationIds, seed);
}

function getThemeWeight({ situationIds, answers }: AnsweredSituations, themeId: ThemeId): number {
  return answers[situationIds.findIndex((id) => getThemeId(id) === themeId)] ?? 0;
}

export function getThemeAnswer(answered: AnsweredSituations, themeId: ThemeId): SelfCheckAnswer {
  return SELF_CHECK_ANSWERS[getThemeWeight(answered, themeId)] ?? 'know';
}

/** Returns the ids of the situations answered `unsure` or `hard`, in the order they were asked. */
export function listDifficultSituationIds({ situationIds, answers }: AnsweredSituations): string[] {
  return situationIds.filter((_id, index) => answers[index] !== SELF_CHECK_ANSWERS.indexOf('know'));
}

/** Returns the themes with the highest weights. Theme order breaks a tie. */
export function selectTopThemes(answered: AnsweredSituations): ThemeId[] {
  return THEME_IDS.map((themeId, order) => ({
    themeId,
    order,
    weight: getThemeWeight(answered, themeId),
  }))
    .sort((first, second) => second.weight - first.weight || first.order - second.order)
    .slice(0, SUGGESTED_THEME_COUNT)
    .map(({ themeId }) => themeId);
}

/** Replaces the stored `topThemes`, which an edited file can contradict, with those of the answers. */
export function deriveTopThemes(selfCheck: SelfCheck): SelfCheck {
  return { ...selfCheck, topThemes: selectTopThemes(selfCheck) };
}

/** Returns whether `selfCheck` is dated after `now`, which a wrong device clock can cause. */
export function isFutureSelfCheck({ at }: SelfCheck, now: Date): boolean {
  return Date.parse(at) - now.getTime() > CLOCK_TOLERANCE_MS;
}

export function findLatestSelfCheck(selfChecks: readonly SelfCheck[]): SelfCheck | null {
  return selfChecks.reduce<SelfCheck | null>(
    (latest, item) => (latest && Date.parse(latest.at) > Date.parse(item.at) ? latest : item),
    null,
  );
}
