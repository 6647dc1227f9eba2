import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** No method rejects. A failed check or prompt gives the answer that keeps the app locked. */
export interface LockService {
  /** False only if the device has no passcode, pattern or biometric lock. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system prompt, and resolves to true if the user passes it. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
  setAppSwitcherCovered: (isCovered: boolean) => Promise<void>;
}

async function applyAppSwitcherCover(isCovered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    await (isCovered
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync());
  } else if (Platform.OS === 'android') {
    await (isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  }
}

export const deviceLock: LockService = {
  // isEnrolledAsync would ignore a device that has only a PIN.
  isAvailable: () =>
    getEnrolledLevelAsync()
      .then((level) => level !== SecurityLevel.NONE)
      .catch(() => true),

  authenticateUser: (promptMessage) =>
    authenticateAsync({ promptMessage })
      .then((result) => result.success)
      .catch(() => false),

  setAppSwitcherCovered: (isCovered) => applyAppSwitcherCover(isCovered).catch(() => undefined),
};
