import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak,
  stop,
  VoiceQuality,
  type Voice,
} from 'expo-speech';
import pTimeout from 'p-timeout';

import { createErrorLogger, logError } from '../domain/common/logError';
import type { Unsubscribe } from './subscription';

const VOICE_LIST_TIMEOUT_MS = 5000;

export type SpeechProblem = 'noVoice' | 'failed';

export interface SpeechRequest {
  text: string;
  /** A multiple of the voice's normal speed. */
  rate: number;
  /** Called once. `problem` is null when the text ended, was stopped or was replaced. */
  onEnd(problem: SpeechProblem | null): void;
}

export interface Speech {
  /** Ends any earlier request and speaks this one. The returned function stops only this one. */
  speakText(request: SpeechRequest): Unsubscribe;
}

/** Android exposes no network flag, so the identifier is the only evidence of a network voice. */
function isOfflinePortugueseVoice(voice: Voice): boolean {
  const isRemote =
    /network/i.test(voice.identifier) || ('localService' in voice && !voice.localService);
  return /^pt([-_]|$)/i.test(voice.language) && !isRemote;
}

/** Prefers Brazilian voices, then those named as local, then natural ones, then enhanced ones. */
function getVoiceRank({ identifier, language, quality }: Voice): number {
  return (
    (/BR$/i.test(language) ? 8 : 0) +
    (/-local$/i.test(identifier) ? 4 : 0) +
    (/eloquence/i.test(identifier) ? 0 : 2) +
    (quality === VoiceQuality.Enhanced ? 1 : 0)
  );
}

async function findVoice(): Promise<Voice | undefined> {
  // On Android the list stays pending while the speech engine fails to finish its start-up.
  const voices = await pTimeout(getAvailableVoicesAsync(), { milliseconds: VOICE_LIST_TIMEOUT_MS });
  return voices
    .filter(isOfflinePortugueseVoice)
    .sort((first, second) => getVoiceRank(second) - getVoiceRank(first))[0];
}

export function createDeviceSpeech(): Speech {
  let activeRequest: SpeechRequest | null = null;

  function endRequest(request: SpeechRequest, problem: SpeechProblem | null): void {
    if (request !== activeRequest) return;
    activeRequest = null;
    request.onEnd(problem);
  }

  async function startUtterance(request: SpeechRequest): Promise<void> {
    const { text, rate } = request;
    // `speak` discards the native rejection of a text that is too long, and calls no callback.
    if (text.length > maxSpeechInputLength) {
      throw new RangeError(`text length ${text.length} exceeds ${maxSpeechInputLength}`);
    }
    // The native engines queue utterances instead of replacing them.
    await stop();
    const voice = await findVoice();
    if (request !== activeRequest) return;
    if (!voice) return endRequest(request, 'noVoice');
    speak(text, {
      voice: voice.identifier,
      // Android reads this as a bare language code, so "pt-BR" would select the phone's language.
      language: 'pt',
      rate,
      // With the app's audio session, the iOS silent switch would mute the speech.
      useApplicationAudioSession: false,
      onDone: () => endRequest(request, null),
      onStopped: () => endRequest(request, null),
      onError: () => endRequest(request, 'failed'),
    });
  }

  return {
    speakText(request) {
      if (activeRequest) endRequest(activeRequest, null);
      activeRequest = request;
      startUtterance(request).catch((error: unknown) => {
        logError('Starting speech', error);
        endRequest(request, 'failed');
      });
      return () => {
        if (request !== activeRequest) return;
        endRequest(request, null);
        stop().catch(createErrorLogger('Stopping speech'));
      };
    },
  };
}
