import { createStore } from 'zustand/vanilla';

import { PERIMETER_ACTIVE_DAYS, STALE_AFTER } from '@/constants/limits';
import { isHotspotList, isPerimeterList } from '@/models/canada/validate';
import { findCountry } from '@/models/countries/countries';
import {
  type Attempt,
  isDue,
  isOutdated,
  isYoungerThan,
  type Urgency,
} from '@/models/coverage/freshness';
import { dayOf, startOf } from '@/models/days';
import type { Box } from '@/models/geo/box';
import type { Cell } from '@/models/geo/grid';
import type { LayerReply } from '@/services/cwfis/canadaSource';
import type { Cache } from '@/services/local/cache';
import type { Services } from '@/services/services';

import type { DeviceStore } from './device';
import { createRequests, type Job } from './requests';

// Always the whole country: feature ids change between fetches, so parts could not be merged.
const CANADA_BOX: Box = { west: -145, south: 40, east: -50, north: 85 };
const CANADA_CELLS = new Set(findCountry('CAN')!.cells);

export const touchesCanada = (cells: readonly Cell[]) =>
  cells.some((cell) => CANADA_CELLS.has(cell));

export const isLayerStale = (fetchedAt: number | null, now: number) =>
  fetchedAt !== null && !isYoungerThan(STALE_AFTER, fetchedAt, now);

export interface LayerState<Item> {
  items: readonly Item[];
  fetchedAt: number | null;
  /** Malformed features in the reply. It is not cached. */
  skippedCount?: number;
  attempt?: Attempt;
}

export function createCanadaLayers({ canada, clock }: Services, cache: Cache, device: DeviceStore) {
  function createLayer<Item>(
    name: string,
    isStoredList: (value: unknown) => value is Item[],
    download: (signal: AbortSignal) => Promise<LayerReply<Item>>,
  ) {
    const empty: LayerState<Item> = {
      items: [],
      fetchedAt: null,
      skippedCount: undefined,
      attempt: undefined,
    };
    const store = createStore(() => empty);
    const publishAttempt = () => store.setState({ attempt: job?.attempt });
    const requests = createRequests(clock, publishAttempt);
    let job: Job | undefined;
    let restoring: Promise<void> | undefined;
    let untilCleared = new AbortController();

    async function readCache(signal: AbortSignal): Promise<void> {
      const { items, fetchedAt = null } = (await cache.readLayer(name)) ?? {};
      if (isStoredList(items) && !signal.aborted) store.setState({ items, fetchedAt });
    }

    const restoreFromCache = () => (restoring ??= readCache(untilCleared.signal));

    async function fetchAndStore(signal: AbortSignal): Promise<void> {
      const fetchedAt = clock();
      const { items, skippedCount } = await download(signal);
      if (signal.aborted) return;
      store.setState({ items, fetchedAt, skippedCount });
      await cache.writeLayer(name, fetchedAt, items);
    }

    async function ensure(urgency: Urgency): Promise<Attempt[]> {
      const { signal } = untilCleared;
      await restoreFromCache();
      if (signal.aborted || !device.getState().online) return [];
      const isWanting = isOutdated(store.getState().fetchedAt ?? 0, urgency, clock());
      if (isDue(isWanting, job?.attempt, urgency, clock())) {
        job = requests.start('live', name, fetchAndStore);
        publishAttempt();
      }
      return requests.settled('live');
    }

    function clear(): void {
      untilCleared.abort();
      untilCleared = new AbortController();
      requests.cancel('live');
      job = undefined;
      store.setState(empty);
    }

    return { ...store, restoreFromCache, ensure, clear };
  }

  return {
    hotspots: createLayer('hotspots', isHotspotList, (signal) =>
      canada.hotspots(CANADA_BOX, signal),
    ),
    perimeters: createLayer('perimeters', isPerimeterList, (signal) =>
      canada.perimeters(CANADA_BOX, startOf(dayOf(clock()) - PERIMETER_ACTIVE_DAYS), signal),
    ),
  };
}
