export const INHALE_MS = 4000;
export const EXHALE_MS = 6000;
const CYCLE_MS = INHALE_MS + EXHALE_MS;

export type BreathingPhase = 'inhale' | 'exhale';

export interface BreathingState {
  phase: BreathingPhase;
  /** Counts down from the phase's length to 1. */
  remainingSeconds: number;
  remainingMs: number;
  completedCycleCount: number;
}

/** A negative `elapsedMs`, from a clock that moved back, keeps the rhythm and completes no cycle. */
export function getBreathingState(elapsedMs: number): BreathingState {
  const cycleMs = ((elapsedMs % CYCLE_MS) + CYCLE_MS) % CYCLE_MS;
  const phase = cycleMs < INHALE_MS ? 'inhale' : 'exhale';
  const remainingMs = (phase === 'inhale' ? INHALE_MS : CYCLE_MS) - cycleMs;
  return {
    phase,
    remainingMs,
    remainingSeconds: Math.ceil(remainingMs / 1000),
    completedCycleCount: Math.max(0, Math.floor(elapsedMs / CYCLE_MS)),
  };
}
