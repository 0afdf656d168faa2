import type { DatedRecord, LocalDate } from '../../schemas/datedRecord';
import {
  hasBothAnswers,
  type MoodEntry,
  type ScaleAnswer,
  type ScaleAnswers,
  type ScaleName,
} from '../../schemas/moodEntry';
import { addDays } from '../common/dates';
import { getTimestampOnDate } from './entryTimestamp';

/** Within this time of the latest tap, another tap corrects the entry without a confirmation. */
const CORRECTION_TIMEOUT_MS = 60_000;
/** After this time a tap starts a new check-in, so it cannot complete or change an old one. */
export const CHECK_IN_TIMEOUT_MS = 10 * 60_000;

/**
 * Describes a pending storage operation. `removed` deletes `entry`, and the other kinds save it.
 */
export interface CheckInWrite {
  kind: 'saved' | 'corrected' | 'restored' | 'removed';
  entry: MoodEntry;
}

/** The two-tap flow that creates one mood entry. */
export interface CheckInState {
  /** Holds the selected answers until both scales are answered and an entry exists. */
  answers: ScaleAnswers;
  /** True when the user selected "Ontem" before the entry was created. */
  isYesterday: boolean;
  /** The past day to which the user adds entries. Null means the current day. */
  pastDate: LocalDate | null;
  /** The versions of the entry, the current one last. Undo removes the last. */
  versions: MoodEntry[];
  changedAtMs: number | null;
  /** The latest write. Each new value must be sent to storage, in order. */
  write: CheckInWrite | null;
  /** Null while `write` is pending. */
  writeResult: { error: Error | null } | null;
}

/** A new id with the current timestamp. */
type CurrentRecord = Required<DatedRecord>;

export type CheckInAction =
  | { type: 'select'; scale: ScaleName; answer: ScaleAnswer; now: CurrentRecord }
  | { type: 'chooseNewEntry'; now: CurrentRecord }
  | { type: 'chooseCorrection'; now: CurrentRecord }
  | { type: 'selectDay'; isYesterday: boolean; now: CurrentRecord }
  | { type: 'undo' }
  | { type: 'retry' }
  | { type: 'finishWrite'; write: CheckInWrite; error: Error | null }
  | { type: 'releaseEntry'; entryId: string }
  | { type: 'leave' }
  | { type: 'return'; nowMs: number };

export function createCheckIn(pastDate: LocalDate | null): CheckInState {
  return {
    answers: {},
    isYesterday: false,
    pastDate,
    versions: [],
    changedAtMs: null,
    write: null,
    writeResult: null,
  };
}

/**
 * Returns whether the user must choose between creating an entry and correcting the current one.
 */
export function isChoiceOpen({ answers, versions }: CheckInState): boolean {
  return versions.length > 0 && Object.keys(answers).length > 0;
}

export function getVisibleAnswers(state: CheckInState): ScaleAnswers {
  return isChoiceOpen(state) ? state.answers : (state.versions.at(-1) ?? state.answers);
}

function hasElapsed({ changedAtMs }: CheckInState, nowMs: number, timeoutMs: number): boolean {
  return changedAtMs !== null && Math.abs(nowMs - changedAtMs) >= timeoutMs;
}

function startWrite(state: CheckInState, versions: MoodEntry[], write: CheckInWrite): CheckInState {
  return { ...state, answers: {}, versions, write, writeResult: null };
}

function getEntryDate({ pastDate, isYesterday }: CheckInState, now: CurrentRecord): LocalDate {
  return pastDate ?? (isYesterday ? addDays(now.date, -1) : now.date);
}

/** Creates an entry from `state.answers`, or waits for the other scale. */
function startEntry(state: CheckInState, now: CurrentRecord): CheckInState {
  const { answers, isYesterday, pastDate } = state;
  const next = { ...createCheckIn(pastDate), changedAtMs: Date.parse(now.at) };
  if (!hasBothAnswers(answers)) return { ...next, answers, isYesterday };
  const entry = { id: now.id, ...getTimestampOnDate(getEntryDate(state, now), now), ...answers };
  return startWrite(next, [entry], { kind: 'saved', entry });
}

function correctEntry(state: CheckInState, changes: Partial<MoodEntry>): CheckInState {
  const current = state.versions.at(-1);
  if (!current) return state;
  const entry = { ...current, ...changes };
  // A version whose first write failed was never confirmed, so undo must not return to it.
  const isUnsaved = state.writeResult?.error && state.write?.kind !== 'restored';
  const versions = [...(isUnsaved ? state.versions.slice(0, -1) : state.versions), entry];
  return startWrite(state, versions, { kind: versions.length > 1 ? 'corrected' : 'saved', entry });
}

function selectAnswer(
  state: CheckInState,
  { scale, answer, now }: Extract<CheckInAction, { type: 'select' }>,
): CheckInState {
  const change = { [scale]: answer };
  const nowMs = Date.parse(now.at);
  if (hasElapsed(state, nowMs, CHECK_IN_TIMEOUT_MS)) {
    return startEntry({ ...createCheckIn(state.pastDate), answers: change }, now);
  }

  const current = state.versions.at(-1);
  const answers = { ...state.answers, ...change };
  if (!current) return startEntry({ ...state, answers }, now);

  const next = { ...state, changedAtMs: nowMs };
  if (state.writeResult?.error) return correctEntry(next, change);
  if (isChoiceOpen(state) || hasElapsed(state, nowMs, CORRECTION_TIMEOUT_MS)) {
    return { ...next, answers };
  }
  return current[scale] === answer ? next : correctEntry(next, change);
}

function selectDay(state: CheckInState, isYesterday: boolean, now: CurrentRecord): CheckInState {
  const current = state.versions.at(-1);
  const nowMs = Date.parse(now.at);
  const isExpired = hasElapsed(state, nowMs, CHECK_IN_TIMEOUT_MS);
  if (!current || isExpired) {
    const answers = isExpired ? {} : state.answers;
    return startEntry({ ...state, answers, isYesterday }, now);
  }
  const date = getEntryDate({ ...state, isYesterday }, now);
  if (date === current.date) return state;
  return correctEntry({ ...state, changedAtMs: nowMs }, getTimestampOnDate(date, now));
}

function undoVersion(state: CheckInState): CheckInState {
  const current = state.versions.at(-1);
  if (!current) return state;
  const versions = state.versions.slice(0, -1);
  const previous = versions.at(-1);
  return startWrite(
    state,
    versions,
    previous ? { kind: 'restored', entry: previous } : { kind: 'removed', entry: current },
  );
}

export function reduceCheckIn(state: CheckInState, action: CheckInAction): CheckInState {
  const isWritten = state.writeResult?.error === null;
  switch (action.type) {
    case 'select':
      return selectAnswer(state, action);
    case 'chooseNewEntry':
      return startEntry(state, action.now);
    case 'chooseCorrection':
      return correctEntry({ ...state, changedAtMs: Date.parse(action.now.at) }, state.answers);
    case 'selectDay':
      return selectDay(state, action.isYesterday, action.now);
    case 'undo':
      return undoVersion(state);
    case 'retry':
      return { ...state, write: state.write && { ...state.write }, writeResult: null };
    case 'finishWrite':
      return action.write === state.write
        ? { ...state, writeResult: { error: action.error } }
        : state;
    case 'releaseEntry':
      return state.versions.at(-1)?.id === action.entryId ? createCheckIn(state.pastDate) : state;
    case 'leave':
      return isWritten && !isChoiceOpen(state) ? createCheckIn(state.pastDate) : state;
    case 'return': {
      const isExpired = hasElapsed(state, action.nowMs, CHECK_IN_TIMEOUT_MS);
      return isExpired && (isWritten || !state.write) ? createCheckIn(state.pastDate) : state;
    }
  }
}

/** Returns the entry once storage holds its current version and no choice is open. */
export function findStoredEntry(state: CheckInState): MoodEntry | undefined {
  return state.writeResult?.error === null && !isChoiceOpen(state)
    ? state.versions.at(-1)
    : undefined;
}

/** Returns whether the entry, or the one that the next taps create, is for the day before `today`. */
export function isForYesterday(state: CheckInState, today: LocalDate): boolean {
  const current = state.versions.at(-1);
  return current && !isChoiceOpen(state) ? current.date < today : state.isYesterday;
}
