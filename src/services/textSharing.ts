import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export interface TextSharing {
  copyText(text: string): Promise<void>;
  /**
   * Opens the share sheet. It also resolves when the user cancels. On iOS it never settles when the
   * user cancels inside the chosen app, so call it through `useExternalApp`, not `useAction`.
   */
  shareText(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharing = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the text');
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
