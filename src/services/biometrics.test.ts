import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
}));

it("asks for a strong biometric with no fallback to the phone's passcode", async () => {
  await deviceBiometrics.authenticateUser();

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
});

it.each([
  [{ success: true }, 'accepted'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('maps %j to %s', async (result, expectedResult) => {
  authenticateAsync.mockResolvedValueOnce(result);

  expect(await deviceBiometrics.authenticateUser()).toBe(expectedResult);
});

it.each([
  [1, false],
  [2, false],
  [3, true],
])('reports the enrolled level %i as available: %s', async (level, isAvailable) => {
  getEnrolledLevelAsync.mockResolvedValueOnce(level);

  expect(await deviceBiometrics.checkAvailability()).toBe(isAvailable);
});
