import { createStore } from 'zustand/vanilla';

import { SECOND } from '@/constants/time';
import type { Fix, LocationService } from '@/services/device/location';

import type { DeviceStore } from './device';

const FIX_TIMEOUT = 20 * SECOND;

export interface LocateState {
  /** While seeking, or after `noFix`, `fix` may still hold the last known position. */
  status: 'off' | 'seeking' | 'following' | 'noFix' | 'denied' | 'servicesOff';
  fix: Fix | null;
  approximate: boolean;
}

const OFF: LocateState = { status: 'off', fix: null, approximate: false };

/** The user's position lives here and nowhere else: it is never stored or sent. */
export function createLocateStore(location: LocationService, device: DeviceStore) {
  const store = createStore(() => OFF);
  let session = new AbortController();
  let isAsking = false;

  async function follow(ask: boolean): Promise<void> {
    session.abort();
    const { signal } = (session = new AbortController());
    const update = (changes: Partial<LocateState>) => signal.aborted || store.setState(changes);

    isAsking = ask;
    const access = await location.access({ ask }).catch(() => 'denied' as const);
    isAsking = false;
    if (signal.aborted) return;
    if (access === 'denied' || access === 'servicesOff')
      return void update({ ...OFF, status: access });
    update({ status: 'seeking', approximate: access === 'approximate' });
    if (!device.getState().inFront) return;

    const giveUp = () => update({ status: 'noFix' });
    const patience = setTimeout(giveUp, FIX_TIMEOUT);
    const unwatch = location.watch((fix) => {
      clearTimeout(patience);
      update({ status: 'following', fix });
    }, giveUp);
    signal.addEventListener('abort', () => {
      clearTimeout(patience);
      unwatch();
    });

    const lastKnown = await location.lastKnown();
    if (!store.getState().fix) update({ fix: lastKnown });
  }

  // Coming back also picks up a permission that was granted in the system's settings.
  device.subscribe(({ inFront }, before) => {
    // Android's permission dialog itself sends the app to the background.
    if (inFront === before.inFront || isAsking || store.getState().status === 'off') return;
    if (inFront) void follow(false);
    else session.abort();
  });

  return {
    ...store,
    start(): void {
      if (store.getState().status === 'following') return;
      store.setState({ status: 'seeking' });
      void follow(true);
    },
    stop(): void {
      session.abort();
      store.setState(OFF);
    },
  };
}
