import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** True only when the device reports no connection. An unknown state counts as online. */
  isOffline: () => Promise<boolean>;
  /** Calls `listener` whenever the device reports a connection. Returns unsubscribe. */
  subscribeToOnline: (listener: () => void) => () => void;
}

export function createDeviceNetwork(): NetworkService {
  // By default NetInfo polls a third-party URL. This call must precede every other use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
    subscribeToOnline: (listener) =>
      NetInfo.addEventListener((state) => {
        if (state.isConnected) listener();
      }),
  };
}
