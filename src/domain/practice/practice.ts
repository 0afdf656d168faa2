import {
  type Situation,
  THEME_IDS,
  type ThemeId,
  TOPIC_TAGS,
  type TopicTag,
} from '../../schemas/content';
import type { PracticeLog } from '../../schemas/practiceLog';

/** Reads the theme from an id such as `work-007`, without loading a situation file. */
export function getThemeId(situationId: string): ThemeId | undefined {
  const prefix = situationId.slice(0, situationId.lastIndexOf('-'));
  return THEME_IDS.find((themeId) => themeId === prefix);
}

/** Returns the count of `seenIds` in each theme that has any, in one pass. */
export function countSeenByTheme(seenIds: ReadonlySet<string>): Map<ThemeId, number> {
  const counts = new Map<ThemeId, number>();
  for (const situationId of seenIds) {
    const themeId = getThemeId(situationId);
    if (themeId) counts.set(themeId, (counts.get(themeId) ?? 0) + 1);
  }
  return counts;
}

export function isSensitive(situation: Pick<Situation, 'tags'>): boolean {
  return situation.tags.includes('sensitive');
}

export function getTopicTags(situation: Situation): TopicTag[] {
  return TOPIC_TAGS.filter((tag) => situation.tags.includes(tag));
}

/** Returns the ids of the situations whose scene was shown in any of `logs`. */
export function listSeenIds(logs: readonly PracticeLog[]): string[] {
  return logs.filter((log) => !log.isSkippedAtNotice).map((log) => log.situationId);
}

/**
 * Returns the first unseen situation after the one of `situations` that was added last to `seenIds`,
 * wrapping around. A situation skipped at its notice stays unseen, and this order does not return to
 * it until the rest of the list is seen.
 */
export function findResumeSituation(
  situations: readonly Situation[],
  seenIds: ReadonlySet<string>,
): Situation | undefined {
  const indexesById = new Map(situations.map(({ id }, index) => [id, index]));
  const latestIndex = [...seenIds].reduce((index, id) => indexesById.get(id) ?? index, -1);
  return [...situations.slice(latestIndex + 1), ...situations].find(({ id }) => !seenIds.has(id));
}
