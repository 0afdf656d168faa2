import { type LoadStatus, useLoadOnFocus } from '../../../hooks/useLoadOnFocus';
import { useDiaryTagStore } from '../../../hooks/useStores';
import type { DiaryTag } from '../../../schemas/diaryTag';

/** Loads the tags on focus. The components inside the screen then read them from the store. */
export function useTags(): { tags: DiaryTag[]; loadStatus: LoadStatus } {
  const { tags, loadTags } = useDiaryTagStore((state) => state);
  return { tags, loadStatus: useLoadOnFocus(loadTags) };
}
