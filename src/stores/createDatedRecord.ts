import { getTimestamp } from '../domain/common/localTime';
import type { DatedRecord } from '../schemas/datedRecord';
import type { AppServices } from '../services/appServices';

/** Returns the id, instant, local date and local time of a record that is made now. */
export function createDatedRecord({ clock, random }: AppServices): Required<DatedRecord> {
  return { id: random.createId(), ...getTimestamp(clock.getNow()) };
}
