import fc from 'fast-check';

import { getMissions } from '../../content/bundledContent';
import { MISSION_LEVELS } from '../../schemas/content';
import { dailyMissionSchema } from '../../schemas/dailyMission';
import { addDays } from '../common/dates';
import {
  completeMission,
  createDailyMission,
  getMissionOrder,
  getOfferedMission,
  reopenMission,
  selectLevel,
  swapMission,
} from './mission';

const missions = getMissions();
const date = '2027-01-11';

function listLevelIds(level) {
  return missions.filter((mission) => mission.level === level).map(({ id }) => id);
}

describe.each(MISSION_LEVELS)('level %s', (level) => {
  const levelIds = listLevelIds(level);

  it('offers every mission once and then starts again', () => {
    let record = selectLevel(missions, createDailyMission(missions, date), level);
    const offeredIds = levelIds.map(() => {
      const { missionId } = record;
      record = swapMission(missions, record);
      return missionId;
    });

    expect([...offeredIds].sort()).toEqual([...levelIds].sort());
    expect(record).toMatchObject({ missionId: offeredIds[0], swaps: levelIds.length });
  });

  it('starts each day at another mission until all have been first', () => {
    const firstIds = levelIds.map(
      (_id, dayIndex) => getMissionOrder(missions, level, addDays(date, dayIndex))[0].id,
    );

    expect(new Set(firstIds).size).toBe(levelIds.length);
  });

  it('offers the first mission of the next day last', () => {
    const [nextDayMission] = getMissionOrder(missions, level, addDays(date, 1));

    expect(getMissionOrder(missions, level, date).at(-1)).toBe(nextDayMission);
  });
});

it('repeats no mission on swap, whatever level changes, undos and restarts come between', () => {
  const actionArbitrary = fc.constantFrom('swap', 'swap', 'custom', 'done', ...MISSION_LEVELS);
  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 39, size: 'max' }), (actions) => {
      let record = createDailyMission(missions, date);
      const offeredIds = new Set([record.missionId]);
      for (const action of actions) {
        if (action === 'swap') {
          record = swapMission(missions, record);
          expect(offeredIds).not.toContain(record.missionId);
        } else if (action === 'custom' || action === 'done') {
          const customText = action === 'custom' ? 'Descansar' : null;
          record = reopenMission(missions, completeMission(missions, record, customText));
        } else {
          record = selectLevel(missions, record, action);
        }
        offeredIds.add(record.missionId);
        record = dailyMissionSchema.parse(JSON.parse(JSON.stringify(record)));
      }
    }),
    { seed: 4, numRuns: 50 },
  );
});

it('continues from missionId in a record without latestMissionIds', () => {
  const order = getMissionOrder(missions, 'bigger', date);
  const record = { date, missionId: order[7].id, customText: null, status: 'open', swaps: 7 };

  expect(swapMission(missions, record).missionId).toBe(order[8].id);
});

it('offers the first light mission when missionId is not bundled', () => {
  const record = { date, missionId: 'bigger-999', customText: null, status: 'open', swaps: 0 };

  expect(getOfferedMission(missions, record)).toBe(getMissionOrder(missions, 'light', date)[0]);
});
