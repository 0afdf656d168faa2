/** Three answers of this length fit in one note, with their questions. */
export const GUIDED_ANSWER_MAX_LENGTH = 600;

export const DECISIONS = ['yes', 'notNow', 'unknown'] as const;

export interface GuidedNoteAnswers {
  facts: string;
  assumptions: string;
  /** The answer to whether there is something to do. */
  decision: (typeof DECISIONS)[number] | null;
  action: string;
}
