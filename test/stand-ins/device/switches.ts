import type { Lifecycle } from '@/services/device/lifecycle';
import type { Network } from '@/services/device/network';

/** Starts on, and reports changes only. */
function createSwitch() {
  const watchers = new Set<(on: boolean) => void>();
  let isOn = true;
  return {
    isOn: () => isOn,
    set(on: boolean): void {
      if (on === isOn) return;
      isOn = on;
      watchers.forEach((onChange) => onChange(on));
    },
    watch(onChange: (on: boolean) => void) {
      watchers.add(onChange);
      return () => void watchers.delete(onChange);
    },
  };
}

export function createNetworkStandIn() {
  const online = createSwitch();
  const service: Network = {
    watch(onChange) {
      // As on a phone, the first report is not immediate.
      void Promise.resolve().then(() => onChange(online.isOn()));
      return online.watch(onChange);
    },
  };
  return { service, isOnline: online.isOn, setOnline: online.set };
}

export function createLifecycleStandIn() {
  const inFront = createSwitch();
  const service: Lifecycle = { watch: inFront.watch };
  return { service, setInFront: inFront.set };
}
