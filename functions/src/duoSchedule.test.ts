import missions from '../../content/missions.json';
import { DAY_MS } from '../../contract/limits';
import { DUO_POOL_SIZE, getDuoDate, selectDuoMissionId } from './duoSchedule';

it('changes the date at midnight in São Paulo', () => {
  expect(getDuoDate(Date.parse('2028-01-01T02:59:59Z'))).toBe('2027-12-31');
  expect(getDuoDate(Date.parse('2028-01-01T03:00:00Z'))).toBe('2028-01-01');
});

it('selects a different light mission from the content on each day of a cycle', () => {
  const startMs = Date.parse('2027-03-10T15:00:00Z');
  const missionIds = Array.from({ length: DUO_POOL_SIZE }, (_value, dayIndex) =>
    selectDuoMissionId('ana_bia', getDuoDate(startMs + dayIndex * DAY_MS)),
  );
  const lightMissionIds = missions.filter(({ level }) => level === 'light').map(({ id }) => id);

  expect(new Set(missionIds).size).toBe(DUO_POOL_SIZE);
  expect(lightMissionIds).toEqual(expect.arrayContaining(missionIds));
});
