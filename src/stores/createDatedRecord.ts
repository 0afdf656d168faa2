import { getLocalDate } from '../domain/common/dates';
import type { DatedRecord } from '../schemas/datedRecord';
import type { AppServices } from '../services/appServices';

/** Returns the id, instant and local date of a record that is made now. */
export function createDatedRecord({ clock, random }: AppServices): DatedRecord {
  const now = clock.getNow();
  return { id: random.createId(), at: now.toISOString(), date: getLocalDate(now) };
}
