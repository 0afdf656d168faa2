const INHALE_MS = 4000;
const EXHALE_MS = 6000;
const CYCLE_MS = INHALE_MS + EXHALE_MS;

export type BreathingPhase = 'inhale' | 'exhale';

export interface BreathingState {
  phase: BreathingPhase;
  /** Counts down from the phase's length to 1. */
  remainingSeconds: number;
  remainingMs: number;
  /** 0 is fully exhaled and 1 is fully inhaled. */
  fullness: number;
  completedCycleCount: number;
}

/** `elapsedMs` is the non-negative time since the start of the first inhale. */
export function getBreathingState(elapsedMs: number): BreathingState {
  const cycleMs = elapsedMs % CYCLE_MS;
  const phase = cycleMs < INHALE_MS ? 'inhale' : 'exhale';
  const remainingMs = (phase === 'inhale' ? INHALE_MS : CYCLE_MS) - cycleMs;
  return {
    phase,
    remainingMs,
    remainingSeconds: Math.ceil(remainingMs / 1000),
    fullness: phase === 'inhale' ? cycleMs / INHALE_MS : remainingMs / EXHALE_MS,
    completedCycleCount: Math.floor(elapsedMs / CYCLE_MS),
  };
}
