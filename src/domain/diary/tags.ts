import { BUILT_IN_TAG_IDS, type BuiltInTagId, TAG_GROUPS } from '../../constants/diaryTags';
import type { DiaryTag } from '../../schemas/diaryTag';

const BUILT_IN_TAGS: DiaryTag[] = TAG_GROUPS.flatMap((group) =>
  BUILT_IN_TAG_IDS[group].map((id) => ({ id, group, name: null, isHidden: false })),
);

export function isBuiltInTagId(id: string): id is BuiltInTagId {
  return BUILT_IN_TAGS.some((tag) => tag.id === id);
}

/** Returns the built-in tags with their stored visibility, then the user's own. */
export function listTags(records: readonly DiaryTag[]): DiaryTag[] {
  return [...new Map([...BUILT_IN_TAGS, ...records].map((tag) => [tag.id, tag])).values()];
}

/** Returns the tags that have `tagIds`, in that order and hidden ones included. */
export function findTags(tags: readonly DiaryTag[], tagIds: readonly string[] = []): DiaryTag[] {
  return tagIds.flatMap((tagId) => tags.find(({ id }) => id === tagId) ?? []);
}

export function toggleTagId(tagIds: readonly string[], tagId: string): string[] {
  return tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId];
}
