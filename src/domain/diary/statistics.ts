const MAX_AUTOCORRELATION = 0.95;

/** In how many of `dayCount` days an outcome occurred. */
export interface Frequency {
  matchCount: number;
  dayCount: number;
}

/** A value for each day index. A day without an observation is absent. */
type DaySeries = ReadonlyMap<number, number>;

export function getRate({ matchCount, dayCount }: Frequency): number {
  return matchCount / dayCount;
}

/**
 * Returns the one-sided p-value of Fisher's exact test, in the direction in which `first` differs
 * from `second`.
 */
export function getFisherPValue(first: Frequency, second: Frequency): number {
  const [higher, lower] = getRate(first) >= getRate(second) ? [first, second] : [second, first];
  const totalMatchCount = higher.matchCount + lower.matchCount;
  const minMatchCount = Math.max(0, totalMatchCount - lower.dayCount);
  const maxMatchCount = Math.min(totalMatchCount, higher.dayCount);

  // `weight` is proportional to the hypergeometric probability of `count` matches in `higher`.
  let weight = 1;
  let totalWeight = 0;
  let tailWeight = 0;
  for (let count = minMatchCount; count <= maxMatchCount; count += 1) {
    totalWeight += weight;
    if (count >= higher.matchCount) tailWeight += weight;
    weight *=
      ((higher.dayCount - count) * (totalMatchCount - count)) /
      ((count + 1) * (lower.dayCount - totalMatchCount + count + 1));
  }
  return tailWeight / totalWeight;
}

function mapSeries(
  series: DaySeries,
  transformValue: (value: number, dayIndex: number) => number,
): DaySeries {
  return new Map(
    Array.from(series, ([dayIndex, value]) => [dayIndex, transformValue(value, dayIndex)]),
  );
}

function subtractMean(series: DaySeries): DaySeries {
  const mean = [...series.values()].reduce((sum, value) => sum + value, 0) / series.size;
  return mapSeries(series, (value) => value - mean);
}

/** Returns the mean product of each value of `first` and that of `second` `lagDays` earlier. */
function getCovariance(first: DaySeries, second: DaySeries, lagDays = 0): number {
  let productSum = 0;
  let pairCount = 0;
  first.forEach((value, dayIndex) => {
    const otherValue = second.get(dayIndex - lagDays);
    if (otherValue === undefined) return;
    productSum += value * otherValue;
    pairCount += 1;
  });
  return pairCount === 0 ? 0 : productSum / pairCount;
}

/** Returns the lag-1 autocorrelation of a centred `series`, corrected for its small-sample bias. */
function estimateAutocorrelation(series: DaySeries): number {
  const estimate = getCovariance(series, series, 1) / getCovariance(series, series);
  return Math.max(0, Math.min(MAX_AUTOCORRELATION, estimate + (1 + 3 * estimate) / series.size));
}

/** The Prais-Winsten transformation: it removes the part of each day that the day before predicts. */
function prewhitenSeries(series: DaySeries, autocorrelation: number): DaySeries {
  return mapSeries(series, (value, dayIndex) => {
    const previousValue = series.get(dayIndex - 1);
    return previousValue === undefined
      ? value * Math.sqrt(1 - autocorrelation ** 2)
      : value - autocorrelation * previousValue;
  });
}

/**
 * Returns the one-sided p-value of the correlation between two non-constant series of the same days,
 * after the day-to-day correlation of `outcome` is removed from both. It is an upper bound that is
 * accurate only for small p-values.
 */
export function getPrewhitenedPValue(predictor: DaySeries, outcome: DaySeries): number {
  const centredOutcome = subtractMean(outcome);
  const autocorrelation = estimateAutocorrelation(centredOutcome);
  const x = prewhitenSeries(subtractMean(predictor), autocorrelation);
  const y = prewhitenSeries(centredOutcome, autocorrelation);
  const rSquared = getCovariance(x, y) ** 2 / (getCovariance(x, x) * getCovariance(y, y));
  const chiSquared = -(outcome.size - 3) * Math.log(Math.max(Number.EPSILON, 1 - rSquared));
  // Mills' bound on the tail of the normal distribution.
  return Math.min(1, Math.exp(-chiSquared / 2) / Math.sqrt(2 * Math.PI * chiSquared));
}
