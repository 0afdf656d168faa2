import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens other apps. Each method rejects when no app handles the request. */
export interface Dialer {
  openCall(phoneNumber: string): Promise<void>;
  openSms(phoneNumber: string, message: string): Promise<void>;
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
  openWebPage: openUrl,
  openSystemSettings: () => openSettings(),
};
