import { useState } from 'react';

import { useExternalApp } from '../../hooks/useExternalApp';
import { useServices } from '../../hooks/useServices';

interface TextSharingState {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The text of the latest request, when that request was a successful copy. */
  copiedText: string | null;
  hasFailed: boolean;
}

/** Copies a text or opens the share sheet, and tracks the result of the latest request. */
export function useTextSharing(): TextSharingState {
  const { textSharing } = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const { openApp, hasFailed } = useExternalApp((sendText: () => Promise<void>) => {
    setCopiedText(null);
    return sendText();
  });
  return {
    copiedText,
    hasFailed,
    copyText: (text) => openApp(() => textSharing.copyText(text).then(() => setCopiedText(text))),
    shareText: (text) => openApp(() => textSharing.shareText(text)),
  };
}
