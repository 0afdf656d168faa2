import type { DatedRecord } from '../../schemas/datedRecord';
import {
  hasBothAnswers,
  type MoodEntry,
  type ScaleAnswer,
  type ScaleAnswers,
  type ScaleName,
} from '../../schemas/moodEntry';
import type { Timestamp } from '../common/localTime';

/** Until this time after the latest tap, another tap corrects the entry without a question. */
export const CORRECTION_TIMEOUT_MS = 60_000;
/** After this time a tap starts a new check-in, so it cannot complete or change an old one. */
export const CHECK_IN_TIMEOUT_MS = 10 * 60_000;

/** A change that storage must receive. `removed` deletes `entry`, and the other kinds save it. */
export interface CheckInWrite {
  kind: 'saved' | 'corrected' | 'restored' | 'removed';
  entry: MoodEntry;
}

/** The two-tap flow that creates one mood entry. */
export interface CheckInState {
  /** The taps that are not part of an entry yet. */
  answers: ScaleAnswers;
  /** The versions of the entry, the current one last. Undo removes the last. */
  versions: MoodEntry[];
  changedAtMs: number | null;
  /** The latest write. Each new value must be sent to storage, in order. */
  write: CheckInWrite | null;
  /** Null while `write` is pending. */
  writeResult: { error: Error | null } | null;
}

/** `record` has the id and timestamp that the entry gets if the action creates one. */
export type CheckInAction =
  | { type: 'select'; scale: ScaleName; answer: ScaleAnswer; record: DatedRecord; nowMs: number }
  | { type: 'chooseNewEntry'; record: DatedRecord; nowMs: number }
  | { type: 'chooseCorrection'; nowMs: number }
  | { type: 'move'; timestamp: Timestamp }
  | { type: 'undo' }
  | { type: 'retry' }
  | { type: 'finishWrite'; write: CheckInWrite; error: Error | null }
  | { type: 'leave' }
  | { type: 'return'; nowMs: number };

export const INITIAL_CHECK_IN: CheckInState = {
  answers: {},
  versions: [],
  changedAtMs: null,
  write: null,
  writeResult: null,
};

/** Returns whether the user must say if the latest taps are a new entry or a correction. */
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

function startEntry(answers: ScaleAnswers, record: DatedRecord, nowMs: number): CheckInState {
  const state = { ...INITIAL_CHECK_IN, answers, changedAtMs: nowMs };
  if (!hasBothAnswers(answers)) return state;
  const entry = { ...record, ...answers };
  return startWrite(state, [entry], { kind: 'saved', entry });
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
  { scale, answer, record, nowMs }: Extract<CheckInAction, { type: 'select' }>,
): CheckInState {
  const change = { [scale]: answer };
  if (hasElapsed(state, nowMs, CHECK_IN_TIMEOUT_MS)) return startEntry(change, record, nowMs);

  const current = state.versions.at(-1);
  const answers = { ...state.answers, ...change };
  if (!current) return startEntry(answers, record, nowMs);

  const next = { ...state, changedAtMs: nowMs };
  if (state.writeResult?.error) return correctEntry(next, change);
  if (isChoiceOpen(state) || hasElapsed(state, nowMs, CORRECTION_TIMEOUT_MS)) {
    return { ...next, answers };
  }
  return current[scale] === answer ? next : correctEntry(next, change);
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
      return startEntry(state.answers, action.record, action.nowMs);
    case 'chooseCorrection':
      return correctEntry({ ...state, changedAtMs: action.nowMs }, state.answers);
    case 'move':
      return isChoiceOpen(state) ? state : correctEntry(state, action.timestamp);
    case 'undo':
      return undoVersion(state);
    case 'retry':
      return { ...state, write: state.write && { ...state.write }, writeResult: null };
    case 'finishWrite':
      return action.write === state.write ? { ...state, writeResult: { error: action.error } } : state;
    case 'leave':
      return isWritten && !isChoiceOpen(state) ? INITIAL_CHECK_IN : state;
    case 'return': {
      const isExpired = hasElapsed(state, action.nowMs, CHECK_IN_TIMEOUT_MS);
      return isExpired && (isWritten || !state.write) ? INITIAL_CHECK_IN : state;
    }
  }
}
