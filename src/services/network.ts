import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

export interface NetworkService {
  /** True only when the device reports no connection. An unknown state counts as online. */
  isOffline: () => Promise<boolean>;
  /** Calls `listener` whenever the device reports a connection. Returns unsubscribe. */
  subscribeToOnline: (listener: () => void) => () => void;
}

/** NetInfo is loaded on first use, because start-up does not need it. */
export function createDeviceNetwork(): NetworkService {
  let isConfigured = false;

  /** By default NetInfo polls a third-party URL. This call must precede every other use. */
  function disablePolling(): void {
    // A second configure() would remove the existing listeners.
    if (!isConfigured) configure({ reachabilityShouldRun: () => false });
    isConfigured = true;
  }

  return {
    isOffline: async () => {
      disablePolling();
      const { isConnected, type } = await refresh();
      // A phone's `isConnected` is also false while `type` is unknown. A browser may give no type.
      return Platform.OS === 'web' ? isConnected === false : type === 'none';
    },
    subscribeToOnline: (listener) => {
      disablePolling();
      return addEventListener((state) => {
        if (state.isConnected) listener();
      });
    },
  };
}
