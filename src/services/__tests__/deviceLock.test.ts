import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('reports the security level %s as available: %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await deviceLock.isAvailable()).toBe(expected);
});

it('stays available when the check fails, so that a failure cannot open the app', async () => {
  getEnrolledLevelAsync.mockRejectedValue(new Error('Native failure'));
  expect(await deviceLock.isAvailable()).toBe(true);
});

it('treats a prompt that throws as not authenticated', async () => {
  authenticateAsync.mockRejectedValue(new Error('Native failure'));
  expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
});

it('covers the app switcher with the call of this platform', async () => {
  await deviceLock.setAppSwitcherCovered(true);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
