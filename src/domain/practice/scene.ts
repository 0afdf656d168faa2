export interface SceneSegment {
  text: string;
  isSpeech: boolean;
}

/** A quotation after a colon, with the full stop that may follow its closing quotation mark. */
const INTRODUCED_QUOTATION = /: (“[^”]*”)\.?(?: |$)/;

/**
 * Splits `sceneText` into narration and speech. Only a quotation that a colon introduces is speech.
 * Any other quotation is part of its sentence and stays in the narration.
 */
export function splitScene(sceneText: string): SceneSegment[] {
  const parts = sceneText.split(INTRODUCED_QUOTATION);
  return parts
    .map((part, index) => {
      // `split` returns the captured quotations at the odd indexes.
      const isSpeech = index % 2 === 1;
      const hasColon = !isSpeech && index < parts.length - 1;
      return { text: hasColon ? `${part}:` : part, isSpeech };
    })
    .filter(({ text }) => text !== '');
}
