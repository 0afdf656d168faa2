import type { DatedRecord } from '../../schemas/datedRecord';
import type { MoodEntry, ScaleValue } from '../../schemas/moodEntry';

export const SCALE_NAMES = ['mood', 'energy'] as const;

export type ScaleName = (typeof SCALE_NAMES)[number];

/** After this time a tap starts a new check-in, so it cannot complete or rewrite an old one. */
export const CHECK_IN_TIMEOUT_MS = 10 * 60_000;

export interface CheckInDraft extends Partial<Record<ScaleName, ScaleValue>> {
  /** The id and date of the entry, assigned once both scales have a value. */
  record?: DatedRecord;
  changedAtMs?: number;
}

export function isDraftExpired({ changedAtMs }: CheckInDraft, nowMs: number): boolean {
  return changedAtMs !== undefined && Math.abs(nowMs - changedAtMs) >= CHECK_IN_TIMEOUT_MS;
}

/** Returns `draft` with `value` on `scale`. `record` is the id and date of an entry made now. */
export function selectScaleValue(
  draft: CheckInDraft,
  scale: ScaleName,
  value: ScaleValue,
  record: DatedRecord,
): CheckInDraft {
  const nowMs = Date.parse(record.at);
  const next = { ...(isDraftExpired(draft, nowMs) ? {} : draft), changedAtMs: nowMs };
  next[scale] = value;
  return next.mood && next.energy ? { record, ...next } : next;
}

/** Returns null until both scales have a value. */
export function getDraftEntry({ record, mood, energy }: CheckInDraft): MoodEntry | null {
  return record && mood && energy ? { ...record, mood, energy } : null;
}
