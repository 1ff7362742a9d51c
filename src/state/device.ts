import { createStore } from 'zustand/vanilla';

import { SECOND } from '@/constants/time';
import type { Services } from '@/services/services';

/** Ages are shown to the minute. */
const TICK = 30 * SECOND;

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore({ clock, network, lifecycle }: Services) {
  const store = createStore(() => ({ now: clock(), online: true, inFront: true }));

  /** Follows the device until the returned function is called. */
  function watch(): () => void {
    const ticker = setInterval(
      () => store.getState().inFront && store.setState({ now: clock() }),
      TICK,
    );
    const stopNetwork = network.watch((online) => store.setState({ online }));
    const stopLifecycle = lifecycle.watch((inFront) => store.setState({ inFront, now: clock() }));
    return () => {
      clearInterval(ticker);
      stopNetwork();
      stopLifecycle();
    };
  }

  return { ...store, watch };
}
