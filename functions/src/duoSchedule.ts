import { createHash } from 'node:crypto';

import missions from '../../content/missions.json';
import { DAY_MS } from '../../contract/limits';
import { DUO_TIME_ZONE } from '../../contract/region';

const LAST_MISSION_NUMBER = 42;
/** These concern meals and the toilet, which are too personal to report to a friend. */
const EXCLUDED_MISSION_IDS = ['light-012', 'light-019'];
/** A fixed list of permanent ids, so adding or reordering content changes no duo mission. */
const DUO_MISSION_IDS = Array.from(
  { length: LAST_MISSION_NUMBER },
  (_value, index) => `light-${String(index + 1).padStart(3, '0')}`,
).filter((missionId) => !EXCLUDED_MISSION_IDS.includes(missionId));

export const DUO_POOL_SIZE = DUO_MISSION_IDS.length;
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
  const missionId = DUO_MISSION_IDS[poolIndex];
  if (!missionId) throw new RangeError(`date ${date} maps to no duo mission`);
  return missionId;
}

export function getMissionText(missionId: string): string {
  const mission = missions.find(({ id }) => id === missionId);
  if (!mission) throw new RangeError(`missionId ${missionId} is not in content/missions.json`);
  return mission.text;
}
