import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type NativeEventSubscription } from 'react-native';

export interface KeepAwakeService {
  /** Keeps the screen on while `isActive` is true. Idempotent, and never throws. */
  setActive: (isActive: boolean) => void;
}

const WAKE_LOCK_TAG = 'sounds';

function createKeepAwakeService(): KeepAwakeService {
  let isRequested = false;
  let isTagActive = false;
  let updateQueue = Promise.resolve();
  let appStateSubscription: NativeEventSubscription | null = null;

  async function updateWakeLock(isActive: boolean): Promise<void> {
    // Activating an active tag does nothing on Android, so a renewal deactivates it first.
    if (isTagActive) {
      await deactivateKeepAwake(WAKE_LOCK_TAG);
      isTagActive = false;
    }
    if (isActive) {
      await activateKeepAwakeAsync(WAKE_LOCK_TAG);
      isTagActive = true;
    }
  }

  // Updates run in order: on web, a release that overtakes its request leaves the lock held.
  function enqueueUpdate(isActive: boolean): void {
    updateQueue = updateQueue
      .then(() => updateWakeLock(isActive))
      .catch(() => {
        // A hidden page or a destroyed activity refuses the call; the next update retries.
      });
  }

  return {
    setActive: (isActive) => {
      if (isActive === isRequested) return;
      isRequested = isActive;
      enqueueUpdate(isActive);

      if (isActive) {
        // A hidden page and a recreated Android activity both lose the lock.
        appStateSubscription = AppState.addEventListener('change', (appState) => {
          if (appState === 'active') enqueueUpdate(true);
        });
      } else {
        appStateSubscription?.remove();
      }
    },
  };
}

export const deviceKeepAwake: KeepAwakeService = createKeepAwakeService();
