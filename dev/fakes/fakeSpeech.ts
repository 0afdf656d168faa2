import type { Speech, SpeechProblem, SpeechRequest } from '../../src/services/speech';

export interface FakeSpeech extends Speech {
  utterances: { text: string; rate: number }[];
  /** When set, each request ends with this problem and nothing is spoken. */
  problem: SpeechProblem | null;
  /** Returns the text being spoken, or null. */
  getActiveText(): string | null;
  /** Ends the active utterance, as the engine does after its last word. */
  finishSpeaking(): void;
}

export function createFakeSpeech(): FakeSpeech {
  let activeRequest: SpeechRequest | null = null;

  const speech: FakeSpeech = {
    utterances: [],
    problem: null,
    getActiveText: () => activeRequest?.text ?? null,
    finishSpeaking() {
      const request = activeRequest;
      activeRequest = null;
      request?.onEnd(null);
    },
    speakText(request) {
      speech.finishSpeaking();
      if (speech.problem) {
        request.onEnd(speech.problem);
      } else {
        activeRequest = request;
        speech.utterances.push({ text: request.text, rate: request.rate });
      }
      return () => {
        if (request === activeRequest) speech.finishSpeaking();
      };
    },
  };
  return speech;
}
