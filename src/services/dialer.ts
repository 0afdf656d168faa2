import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { logError } from '../domain/common/logError';
import { deviceTextSharing } from './textSharing';

/**
 * Opens other apps. Each method rejects when no app handles the request. On iOS, `openCall` also
 * rejects when the user cancels the system prompt, so a notice must be true of both causes.
 */
export interface Dialer {
  openCall(phoneNumber: string): Promise<void>;
  openSms(phoneNumber: string, message: string): Promise<void>;
  /**
   * Opens the conversation with the E.164 `phoneNumber`, with `message` typed and not sent.
   * Without WhatsApp it opens the share sheet, so it can stay pending as `shareText` does.
   */
  openWhatsApp(phoneNumber: string, message: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

// `canOpenURL` is never consulted: it can be false for `tel:` on a phone that can call.
async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const deviceDialer: Dialer = {
  openCall: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
  openSms(phoneNumber, message) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phoneNumber}${separator}body=${encodeURIComponent(message)}`);
  },
  openWhatsApp(phoneNumber, message) {
    // A https://wa.me link would send `message` to a web server when WhatsApp is not installed.
    const query = `phone=${phoneNumber.replace('+', '')}&text=${encodeURIComponent(message)}`;
    return openUrl(`whatsapp://send?${query}`).catch((error: unknown) => {
      logError('Opening WhatsApp', error);
      return deviceTextSharing.shareText(message);
    });
  },
  openWebPage: openUrl,
  openSystemSettings: () => openSettings(),
};
