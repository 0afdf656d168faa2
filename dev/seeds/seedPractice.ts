import { createDatedRecord } from '../../src/stores/createDatedRecord';
import type { AppContext } from '../prepareApp';

type Seeder = (context: AppContext) => Promise<unknown>;

export function seedSeenSituations(situationIds: string[]): Seeder {
  return ({ repositories }) => repositories.seenSituationIds.updateValue(() => situationIds);
}

export function seedReviewMarks(situationIds: string[]): Seeder {
  return ({ services, repositories }) =>
    repositories.reviewMarks.mergeRecords(
      situationIds.map((id) => ({ ...createDatedRecord(services), id })),
    );
}
