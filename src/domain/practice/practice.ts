import {
  type Situation,
  THEME_IDS,
  type ThemeId,
  TOPIC_TAGS,
  type TopicTag,
} from '../../schemas/content';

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

export function isSensitive(situation: Situation): boolean {
  return situation.tags.includes('sensitive');
}

export function getTopicTags(situation: Situation): TopicTag[] {
  return TOPIC_TAGS.filter((tag) => situation.tags.includes(tag));
}

export function findFirstUnseenSituation(
  situations: readonly Situation[],
  seenIds: ReadonlySet<string>,
): Situation | undefined {
  return situations.find(({ id }) => !seenIds.has(id));
}

/**
 * Returns the first unseen situation after `currentId`, wrapping around. When `isReview` is true,
 * returns the following situation whether or not it was seen.
 */
export function findNextSituation(
  situations: readonly Situation[],
  currentId: string,
  seenIds: ReadonlySet<string>,
  isReview: boolean,
): Situation | undefined {
  const currentIndex = situations.findIndex(({ id }) => id === currentId);
  const following = situations.slice(currentIndex + 1);
  if (isReview) return following[0];
  return findFirstUnseenSituation([...following, ...situations.slice(0, currentIndex)], seenIds);
}
