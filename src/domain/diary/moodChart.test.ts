import { createMoodEntries, createMoodEntry, SAMPLE_TODAY } from '../../../dev/seeds/sampleDiary';
import { addDays } from '../common/dates';
import { buildChartGeometry } from './moodChart';

// Each of 7 days is 100 wide, and the values 5 to 1 are at y = 12, 37, 62, 87 and 112.
const size = { width: 700, height: 124, maxTickCount: 7 };

function buildChart(dayCount, entries, chartSize = size) {
  const firstDate = addDays(SAMPLE_TODAY, 1 - dayCount);
  const geometry = buildChartGeometry({ firstDate, lastDate: SAMPLE_TODAY, entries }, chartSize);
  return { ...geometry, ...geometry.series };
}

describe('buildChartGeometry', () => {
  it('draws no line across a day without an entry', () => {
    const entries = [4, 3, 1, 0].map((daysAgo) => createMoodEntry(daysAgo, 5, 1));

    const { mood, energy } = buildChart(7, entries);

    expect(mood.linePath).toBe('M250,12L350,12M550,12L650,12');
    expect(energy.linePath).toBe('M250,112L350,112M550,112L650,112');
  });

  it('averages the entries of one day', () => {
    const { mood } = buildChart(7, [createMoodEntry(0, 1, 1), createMoodEntry(0, 5, 1, '20:00')]);

    expect(mood.markerPath.match(/M[\d,]+/g)).toEqual(['M650,62']);
  });

  it('draws nothing for no entries', () => {
    expect(buildChart(30, []).mood).toMatchObject({ linePath: '', markerPath: '' });
  });

  it('leaves "Não sei" out of its own scale only', () => {
    const entries = [
      createMoodEntry(1, null, 5),
      createMoodEntry(0, null, 5),
      createMoodEntry(0, 1, null, '20:00'),
    ];

    const { mood, energy } = buildChart(7, entries);

    expect(mood.markerPath.match(/M[\d,]+/g)).toEqual(['M650,112']);
    expect(energy.linePath).toBe('M550,12L650,12');
  });

  it('has one point a week for a year, and leaves the blank weeks blank', () => {
    const { mood, pointUnit } = buildChart(365, createMoodEntries(365));

    expect(pointUnit).toBe('week');
    expect(mood.linePath.match(/[ML]/g)).toHaveLength(53 - 4);
    expect(mood.linePath.match(/M/g)).toHaveLength(2);
  });

  it('marks only the isolated points when the points are dense', () => {
    const entries = [0, 7, 14, 200].map((daysAgo) => createMoodEntry(daysAgo, 3, 3));

    const { mood } = buildChart(365, entries, { ...size, width: 220 });

    expect(mood.markerPath.match(/M/g)).toHaveLength(1);
  });

  it.each([7, 8, 30, 90, 365])('keeps the ticks of %i days inside the plot area', (dayCount) => {
    const { ticks } = buildChart(dayCount, []);

    expect(ticks.length).toBeGreaterThan(3);
    expect(ticks.length).toBeLessThanOrEqual(size.maxTickCount);
    expect(ticks.filter(({ x }) => x < 0 || x > size.width)).toEqual([]);
  });
});
