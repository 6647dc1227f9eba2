import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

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
      return (await refresh()).isConnected === false;
    },
    subscribeToOnline: (listener) => {
      disablePolling();
      return addEventListener((state) => {
        if (state.isConnected) listener();
      });
    },
  };
}
