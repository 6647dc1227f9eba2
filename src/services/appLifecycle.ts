import { AppState } from 'react-native';

/** iOS's `inactive` state, as during Face ID or Control Centre, is not the background. */
export interface AppLifecycle {
  isInBackground: () => boolean;
  /** Calls `listener` when the app enters the background or becomes active. Returns unsubscribe. */
  subscribe: (listener: () => void) => () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  isInBackground: () => AppState.currentState === 'background',
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener();
    });
    return () => subscription.remove();
  },
};
