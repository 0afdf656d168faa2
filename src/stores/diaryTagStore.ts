import { createStore, type StoreApi } from 'zustand';

import { keepIfEqual } from '../domain/common/keepIfEqual';
import { listTags } from '../domain/diary/tags';
import type { DiaryTag } from '../schemas/diaryTag';
import type { StoreContext } from './storeContext';

export interface DiaryTagState {
  /** Every tag, hidden ones included. Until `loadTags` resolves, only the built-in tags. */
  tags: DiaryTag[];
  loadTags(): Promise<void>;
  saveTag(tag: DiaryTag): Promise<void>;
}

export function createDiaryTagStore({
  services,
  repositories,
}: StoreContext): StoreApi<DiaryTagState> {
  return createStore((set) => ({
    tags: listTags([]),
    async loadTags() {
      const storedTags = listTags(await repositories.diaryTags.readAll());
      set(({ tags }) => ({ tags: keepIfEqual(tags, storedTags) }));
    },
    async saveTag(tag) {
      const record = { ...tag, updatedAt: services.clock.getNow().toISOString() };
      await repositories.diaryTags.saveRecord(record);
      set(({ tags }) => ({ tags: listTags([...tags, record]) }));
    },
  }));
}
