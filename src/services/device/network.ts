import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the current state, then each change, until the returned function is called. */
  watch(onChange: (online: boolean) => void): () => void;
}

// An unknown state counts as online: a request that then fails says so itself.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export function createNetwork(): Network {
  return {
    watch(onChange) {
      let reported: boolean | undefined;
      let stopped = false;

      // Phones also send an event when only the kind or the strength of the connection changes.
      function report(online: boolean) {
        if (stopped || online === reported) return;
        reported = online;
        onChange(online);
      }

      const subscription = addNetworkStateListener((state) => report(isOnline(state)));
      void getNetworkStateAsync()
        .then(isOnline, () => true)
        .then((online) => {
          // An event that overtook this answer is the newer of the two.
          if (reported === undefined) report(online);
        });

      return () => {
        stopped = true;
        subscription.remove();
      };
    },
  };
}
