import { createStore, type StoreApi } from 'zustand';
import { createFailure } from '@/core/result';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import type { ActionResult } from './actionErrors';
import type { SettingsState } from './settingsStore';

export interface LockState {
  /** True from start-up until the settings say that there is no lock, or the user passes it. */
  isLocked: boolean;
  /** Null until the device has been asked. */
  isDeviceLockAvailable: boolean | null;
  /** The lock is on, but the app opened without a prompt because the device has no passcode. */
  isPasscodeNoticeVisible: boolean;
  /** Opens the app or shows the first prompt. Call it once the settings have loaded. */
  initializeLock: () => Promise<void>;
  checkDeviceLock: () => Promise<boolean>;
  unlockApp: () => Promise<void>;
  setLockEnabled: (isEnabled: boolean) => ActionResult<Settings>;
  dismissPasscodeNotice: () => void;
}

export function createLockStore(
  { lock, appLifecycle }: Services,
  settings: StoreApi<SettingsState>,
): StoreApi<LockState> {
  return createStore<LockState>((set, get) => {
    let isPrompting = false;
    let shouldPromptOnReturn = false;

    const isLockEnabled = (): boolean => settings.getState().settings.lockEnabled;

    async function showPrompt(message: string): Promise<boolean> {
      if (isPrompting) return false;
      isPrompting = true;
      const isAuthenticated = await lock.authenticateUser(message);
      isPrompting = false;
      // Leaving the app cancels the prompt, and that background event was ignored.
      if (!isAuthenticated && isLockEnabled() && appLifecycle.isInBackground()) {
        set({ isLocked: true });
      }
      return isAuthenticated;
    }

    appLifecycle.subscribe(() => {
      // Android's PIN screen is another activity, so the app's own prompt can background it.
      if (isPrompting || !isLockEnabled()) return;
      if (appLifecycle.isInBackground()) {
        shouldPromptOnReturn = true;
        set({ isLocked: true });
      } else if (shouldPromptOnReturn) {
        shouldPromptOnReturn = false;
        void get().unlockApp();
      }
    });

    return {
      isLocked: true,
      isDeviceLockAvailable: null,
      isPasscodeNoticeVisible: false,

      initializeLock: async () => {
        if (isLockEnabled()) await get().unlockApp();
        else set({ isLocked: false });
      },

      checkDeviceLock: async () => {
        const isDeviceLockAvailable = await lock.isAvailable();
        set({ isDeviceLockAvailable });
        return isDeviceLockAvailable;
      },

      unlockApp: async () => {
        const isAvailable = await get().checkDeviceLock();
        if (!isAvailable || (await showPrompt('Unlock Stillvow'))) {
          set({ isLocked: false, isPasscodeNoticeVisible: !isAvailable });
        }
      },

      setLockEnabled: async (isEnabled) => {
        const isAuthenticated = await showPrompt(`Turn ${isEnabled ? 'on' : 'off'} Lock on open`);
        if (!isAuthenticated) return createFailure('not-authenticated');
        return settings.getState().saveSettings({ lockEnabled: isEnabled });
      },

      dismissPasscodeNotice: () => set({ isPasscodeNoticeVisible: false }),
    };
  });
}
