import { RETENTION_MS, SIGNAL_MAX_COUNT } from '../../contract/limits';
import type { StoredSignal } from './documents';

/** TTL deletion lags and applies to whole documents, so expiry is also enforced on read. */
export function filterUnexpiredSignals(signals: StoredSignal[], nowMs: number): StoredSignal[] {
  return signals.filter(({ atMs }) => nowMs - atMs < RETENTION_MS);
}

/** Appends `signal`. `SIGNAL_MAX_COUNT` applies to each kind, so paws never evict a preset. */
export function appendSignal(signals: StoredSignal[], signal: StoredSignal): StoredSignal[] {
  const otherKind = signals.filter(({ kind }) => kind !== signal.kind);
  const sameKind = [...signals.filter(({ kind }) => kind === signal.kind), signal];
  return [...otherKind, ...sameKind.slice(-SIGNAL_MAX_COUNT)].sort((a, b) => a.atMs - b.atMs);
}
