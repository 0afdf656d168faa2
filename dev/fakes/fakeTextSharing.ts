import type { TextSharing } from '../../src/services/textSharing';

export interface FakeTextSharing extends TextSharing {
  copiedTexts: string[];
  sharedTexts: string[];
  isFailing: boolean;
}

export function createFakeTextSharing(): FakeTextSharing {
  async function recordText(texts: string[], text: string): Promise<void> {
    if (sharing.isFailing) throw new Error('Simulated sharing failure');
    texts.push(text);
  }

  const sharing: FakeTextSharing = {
    copiedTexts: [],
    sharedTexts: [],
    isFailing: false,
    copyText: (text) => recordText(sharing.copiedTexts, text),
    shareText: (text) => recordText(sharing.sharedTexts, text),
  };
  return sharing;
}
