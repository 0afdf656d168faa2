import { useEffect, useRef, useState } from 'react';

import type { SpeechRate } from '../schemas/settings';
import type { SpeechProblem } from '../services/speech';
import type { Unsubscribe } from '../services/subscription';
import { useIsActive } from './useIsActive';
import { useServices } from './useServices';
import { useSettingsStore } from './useStores';

const RATE_MULTIPLIERS: Record<SpeechRate, number> = { slow: 0.75, normal: 1, fast: 1.25 };

export interface SpeechControl {
  isSpeaking: boolean;
  /** Why the latest attempt spoke nothing, or null. */
  problem: SpeechProblem | null;
  /** Starts or stops the speech. Call it only from a tap. */
  toggleSpeech(): void;
}

/** Speaks `text` on request. Speech stops when `text` changes and when the screen is hidden. */
export function useSpeech(text: string): SpeechControl {
  const { speech } = useServices();
  const speechRate = useSettingsStore(({ settings }) => settings.speechRate);
  const isActive = useIsActive();
  const stopRef = useRef<Unsubscribe | null>(null);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const [problem, setProblem] = useState<SpeechProblem | null>(null);

  useEffect(() => () => stopRef.current?.(), [isActive, text]);

  function toggleSpeech(): void {
    if (isSpeaking) return stopRef.current?.();
    setProblem(null);
    setIsSpeaking(true);
    stopRef.current = speech.speakText({
      text,
      rate: RATE_MULTIPLIERS[speechRate],
      onEnd(endProblem) {
        setIsSpeaking(false);
        setProblem(endProblem);
      },
    });
  }

  return { isSpeaking, problem, toggleSpeech };
}
