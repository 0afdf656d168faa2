import { createHash } from 'node:crypto';

import missions from '../../content/missions.json';
import { DAY_MS } from '../../contract/limits';
import { DUO_TIME_ZONE } from '../../contract/region';

/**
 * The pool is `light-001` to `light-040`. Its size is fixed, and mission ids are permanent, so
 * adding or reordering content changes no duo mission.
 */
export const DUO_POOL_SIZE = 40;
/** Coprime with `DUO_POOL_SIZE`, so a mission repeats only after the whole pool. */
const DAILY_STRIDE = 17;

const dateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: DUO_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the `YYYY-MM-DD` date of `nowMs` in `DUO_TIME_ZONE`. */
export function getDuoDate(nowMs: number): string {
  const parts = dateFormat.formatToParts(nowMs);
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
}

export function selectDuoMissionId(friendshipId: string, date: string): string {
  const offset = createHash('sha256').update(friendshipId).digest().readUInt32BE();
  const dayIndex = Date.parse(date) / DAY_MS;
  const poolIndex = (offset + dayIndex * DAILY_STRIDE) % DUO_POOL_SIZE;
  return `light-${String(poolIndex + 1).padStart(3, '0')}`;
}

export function getMissionText(missionId: string): string {
  const mission = missions.find(({ id }) => id === missionId);
  if (!mission) throw new RangeError(`missionId ${missionId} is not in content/missions.json`);
  return mission.text;
}
