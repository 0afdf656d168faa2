import type { Mission, MissionLevel } from '../../schemas/content';
import type { DailyMission } from '../../schemas/dailyMission';
import type { LocalDate } from '../../schemas/datedRecord';
import { countDaysBetween } from '../common/dates';
import { shuffleWithSeed } from '../common/shuffle';

const DEFAULT_LEVEL: MissionLevel = 'light';
const EPOCH_DATE = '1970-01-01';

/**
 * Returns every mission of `level` in the order in which `date` offers them. The first mission
 * rotates daily. Those of the adjacent days come last, so that a swap rarely reaches them.
 */
export function getMissionOrder(
  missions: readonly Mission[],
  level: MissionLevel,
  date: LocalDate,
): Mission[] {
  const rotation = shuffleWithSeed(
    missions.filter((mission) => mission.level === level),
    level,
  );
  const offset = (countDaysBetween(EPOCH_DATE, date) - 1) % rotation.length;
  const fromYesterday = [...rotation.slice(offset), ...rotation.slice(0, offset)];
  return [
    ...fromYesterday.slice(1, 2),
    ...shuffleWithSeed(fromYesterday.slice(3), date),
    ...fromYesterday.slice(0, 1),
    ...fromYesterday.slice(2, 3),
  ];
}

/** Returns the latest mission of each level that `record` has offered, the current one last. */
function listLatestMissions(missions: readonly Mission[], record: DailyMission): Mission[] {
  const ids = (record.latestMissionIds ?? []).filter((id) => id !== record.missionId);
  return [...ids, record.missionId].flatMap((id) => missions.find((item) => item.id === id) ?? []);
}

/** Returns the mission `offset` swaps after the latest one of `level`, wrapping around. */
function getLevelMission(
  missions: readonly Mission[],
  record: DailyMission,
  level: MissionLevel,
  offset = 0,
): Mission {
  const order = getMissionOrder(missions, level, record.date);
  const latest = listLatestMissions(missions, record).findLast((item) => item.level === level);
  const mission = order[((latest ? order.indexOf(latest) : 0) + offset) % order.length];
  if (!mission) throw new RangeError(`missions has no entry of level ${level}`);
  return mission;
}

function offerMission(
  missions: readonly Mission[],
  record: DailyMission,
  mission: Mission,
): DailyMission {
  const others = listLatestMissions(missions, record).filter(
    ({ level }) => level !== mission.level,
  );
  return {
    ...record,
    missionId: mission.id,
    latestMissionIds: [...others, mission].map(({ id }) => id),
  };
}

/** Returns the mission that `record` offers while it is open. */
export function getOfferedMission(missions: readonly Mission[], record: DailyMission): Mission {
  return (
    listLatestMissions(missions, record).at(-1) ?? getLevelMission(missions, record, DEFAULT_LEVEL)
  );
}

/** Returns undefined for a record whose mission only a later release has. */
export function findMissionText(
  missions: readonly Mission[],
  { customText, missionId }: DailyMission,
): string | undefined {
  return customText ?? missions.find(({ id }) => id === missionId)?.text;
}

export function createDailyMission(missions: readonly Mission[], date: LocalDate): DailyMission {
  const record: DailyMission = {
    date,
    missionId: null,
    customText: null,
    status: 'open',
    swaps: 0,
  };
  return reopenMission(missions, record);
}

export function selectLevel(
  missions: readonly Mission[],
  record: DailyMission,
  level: MissionLevel,
): DailyMission {
  return offerMission(missions, record, getLevelMission(missions, record, level));
}

export function swapMission(missions: readonly Mission[], record: DailyMission): DailyMission {
  const { level } = getOfferedMission(missions, record);
  const nextMission = getLevelMission(missions, record, level, 1);
  return { ...offerMission(missions, record, nextMission), swaps: record.swaps + 1 };
}

/** Marks `record` as done. A non-null `customText` replaces the offered mission. */
export function completeMission(
  missions: readonly Mission[],
  record: DailyMission,
  customText: string | null,
): DailyMission {
  const openRecord = reopenMission(missions, record);
  const missionId = customText === null ? openRecord.missionId : null;
  return { ...openRecord, missionId, customText, status: 'done' };
}

export function reopenMission(missions: readonly Mission[], record: DailyMission): DailyMission {
  const mission = getOfferedMission(missions, record);
  return { ...offerMission(missions, record, mission), customText: null, status: 'open' };
}
