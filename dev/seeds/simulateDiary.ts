import { addDays } from '../../src/domain/common/dates';
import { roundToScale } from '../../src/domain/diary/dayValues';
import type { MoodEntry } from '../../src/schemas/moodEntry';
import type { Random } from '../../src/services/random';

export const PLANTED_TAG_ID = 'planted';

/** The standard normal quantiles of 1/3, and of 20% and 80% with opposite signs. */
const THIRD_QUANTILE = -0.4307;
const FIFTH_QUANTILE = 0.8416;

export interface SimulationOptions {
  dayCount: number;
  /** The number of tags that have no effect. Each is on 7% to 50% of the days. */
  tagCount: number;
  /** The correlation between consecutive days of the variable behind each tag and each scale. */
  correlation: number;
  /** The share of days without an entry. */
  missingRate?: number;
  /**
   * Adds a tag on a third of the days. Energy is low on 80% of the days that follow it by this many
   * days, and on 20% of the others.
   */
  plantedLagDays?: number;
}

/** Returns a first-order autoregressive series of standard normal values. */
function simulateSeries(random: Random, length: number, correlation: number): number[] {
  const drawNormal = (): number =>
    Math.sqrt(-2 * Math.log(random.getFraction())) * Math.cos(2 * Math.PI * random.getFraction());
  let value = drawNormal();
  return Array.from({ length }, () => {
    value = correlation * value + Math.sqrt(1 - correlation ** 2) * drawNormal();
    return value;
  });
}

/** Returns the entries of one simulated user, one a day, the oldest first. */
export function simulateDiary(random: Random, options: SimulationOptions): MoodEntry[] {
  const { dayCount, tagCount, correlation, missingRate = 0, plantedLagDays } = options;
  const createSeries = (): number[] => simulateSeries(random, dayCount, correlation);
  const tags = Array.from({ length: tagCount }, (_, index) => {
    const threshold = -1.5 * random.getFraction();
    return { id: `tag${index}`, days: createSeries().map((value) => value < threshold) };
  });
  const plantedDays = createSeries().map((value) => value < THIRD_QUANTILE);
  if (plantedLagDays !== undefined) tags.push({ id: PLANTED_TAG_ID, days: plantedDays });
  const moodSeries = createSeries();

  function getEnergyMean(dayIndex: number): number {
    if (plantedLagDays === undefined) return 3;
    return 2.5 + (plantedDays[dayIndex - plantedLagDays] ? -FIFTH_QUANTILE : FIFTH_QUANTILE);
  }

  return createSeries()
    .map((energyNoise, dayIndex) => {
      const date = addDays('2026-01-01', dayIndex);
      return {
        id: date,
        at: `${date}T15:00:00.000Z`,
        date,
        mood: roundToScale(3 + (moodSeries[dayIndex] ?? 0)),
        energy: roundToScale(getEnergyMean(dayIndex) + energyNoise),
        tagIds: tags.filter(({ days }) => days[dayIndex]).map(({ id }) => id),
      };
    })
    .filter(() => random.getFraction() >= missingRate);
}
