import type { BiometricResult, Biometrics } from '../../src/services/biometrics';

export interface FakeBiometrics extends Biometrics {
  isAvailable: boolean;
  /** The result of each prompt. */
  result: BiometricResult;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    isAvailable: true,
    result: 'accepted',
    checkAvailability: async () => biometrics.isAvailable,
    authenticateUser: async () => biometrics.result,
  };
  return biometrics;
}
