import { createStore, type StoreApi } from 'zustand';

import type { ReviewMark } from '../schemas/reviewMark';
import { createDatedRecord } from './createDatedRecord';
import type { StoreContext } from './storeContext';

export interface ReviewState {
  /** The ids of the situations in the review list, in the order in which they were marked. */
  reviewIds: ReadonlySet<string>;
  loadReviewIds(): Promise<void>;
  /** Marks `situationIds` in one write. A situation that is already marked keeps its position. */
  markForReview(situationIds: readonly string[]): Promise<void>;
  unmarkForReview(situationId: string): Promise<void>;
}

export function createReviewStore({ services, repositories }: StoreContext): StoreApi<ReviewState> {
  const { reviewMarks } = repositories;
  const createMark = (id: string): ReviewMark => ({ ...createDatedRecord(services), id });

  return createStore((set, get) => ({
    reviewIds: new Set(),
    async loadReviewIds() {
      set({ reviewIds: new Set((await reviewMarks.readAll()).map(({ id }) => id)) });
    },
    async markForReview(situationIds) {
      await reviewMarks.mergeRecords(situationIds.map(createMark));
      set({ reviewIds: new Set([...get().reviewIds, ...situationIds]) });
    },
    async unmarkForReview(situationId) {
      await reviewMarks.removeRecord(createMark(situationId));
      set({ reviewIds: new Set([...get().reviewIds].filter((id) => id !== situationId)) });
    },
  }));
}
