import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import { translate } from '../i18n/translate';

export type BiometricResult = 'accepted' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Returns whether the phone has a strong biometric enrolled. */
  checkAvailability(): Promise<boolean>;
  /**
   * Shows the biometric prompt. The device passcode is never accepted, because relatives may know
   * it.
   */
  authenticateUser(): Promise<BiometricResult>;
}

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'app_cancel',
  'system_cancel',
  'user_cancel',
  'user_fallback',
];

export const deviceBiometrics: Biometrics = {
  checkAvailability: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticateUser() {
    const result = await authenticateAsync({
      promptMessage: translate('lock.biometrics.prompt'),
      cancelLabel: translate('common.cancel'),
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    });
    if (result.success) return 'accepted';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
