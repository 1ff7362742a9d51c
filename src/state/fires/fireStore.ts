import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { RECENT_DAYS } from '@/constants/limits';
import {
  type Coverage,
  coverageOf,
  keylessCoverageOf,
  type Ledger,
  type Scope,
} from '@/models/coverage/coverage';
import type { Attempt, Urgency } from '@/models/coverage/freshness';
import { canBurn } from '@/models/coverage/regions';
import { lastDays } from '@/models/days';
import type { Filters } from '@/models/fires/filters';
import { LIVE, type Period, slotsOf } from '@/models/fires/period';
import { createSelector, type Selection } from '@/models/fires/selection';
import type { Cell } from '@/models/geo/grid';
import type { FireSource } from '@/services/firms/fireSource';
import type { Cache } from '@/services/local/cache';

import type { DeviceStore } from '../device';
import type { Errand } from '../requests';
import type { SettingsStore } from '../settings';
import { createFetcher } from './fetcher';
import { createLibrary } from './library';

/** Each function is replaced when its answers may have changed, which is what redraws a screen. */
export interface FireState {
  select(period: Period, filters: Filters): Selection;
  cover(scope: Scope): Coverage;
  /** How much of the past days being fetched has arrived, from 0 to 1. */
  progress: number | null;
}

interface FireStoreOptions {
  firms: FireSource;
  clock: () => number;
  cache: Cache;
  settings: SettingsStore;
  device: DeviceStore;
}

/** The one road for fire data: wanted cells and days, less what is covered, fetched and stored. */
export function createFireStore({ firms, clock, cache, settings, device }: FireStoreOptions) {
  const filters = () => settings.getState().filters;
  const library = createLibrary({ cache, clock, filters, onChange: publishData });
  const fetcher = createFetcher({ firms, clock, library, settings, onChange: publishStatus });
  // Demands are planned in the order made, so that a ring's fixed cells go before any view's.
  const inOrder = pLimit(1);
  const errands = { live: new AbortController(), past: new AbortController() };
  let demandsReading = 0;

  const explain: Ledger['explain'] = (slot, cell, failure) => {
    const { mapKey } = settings.getState();
    const sources = fetcher.sourcesAttempt();
    if (demandsReading > 0 && !library.isRestored(slot, cell)) return 'loading';
    if (!device.getState().online) return 'offline';
    if (slot === LIVE) return failure ?? (mapKey || canBurn(cell) ? 'unasked' : 'beyondFiles');
    if (!mapKey) return 'needsKey';
    if (sources?.state === 'loading') return 'loading';
    return failure ?? (sources?.state === 'failed' ? sources.reason : 'unasked');
  };

  const batchesOf: Ledger['batchesOf'] = (feed, slot) => library.holdings().batchesOf(feed, slot);
  const status = () => ({
    cover(scope: Scope): Coverage {
      const ledger = { now: clock(), batchesOf, attemptsOf: fetcher.attemptsOf, explain };
      const readsFiles = scope.period === LIVE && !settings.getState().mapKey;
      return readsFiles ? keylessCoverageOf(ledger, scope) : coverageOf(ledger, scope);
    },
    progress: fetcher.requests.progress('past'),
  });
  const everything = () => ({ select: createSelector(library.holdings()), ...status() });
  const store = createStore<FireState>(everything);

  function publishStatus(): void {
    store.setState(status());
  }
  function publishData(): void {
    store.setState(everything());
  }

  /** Brings in what the cache holds. It makes no request. */
  async function restore(cells: readonly Cell[], period: Period): Promise<void> {
    const { signal } = errands[errandOf(period)];
    const isCold = slotsOf(period).some((slot) =>
      cells.some((cell) => !library.isRestored(slot, cell)),
    );
    if (isCold) demandsReading++;
    await inOrder(() => library.restore(cells, period, signal));
    if (isCold && --demandsReading === 0) publishStatus();
  }

  /** Resolves with how the requests ended, its own and those already under way. */
  async function ensure(
    cells: readonly Cell[],
    period: Period,
    urgency: Urgency,
  ): Promise<Attempt[]> {
    const { signal } = errands[errandOf(period)];
    await restore(cells, period);
    if (signal.aborted || !device.getState().online) return [];
    if (urgency.insist) fetcher.requests.forgetRefusal();
    if (period === LIVE) return fetcher.fetchLive(cells, urgency);
    return fetcher.fetchDays(cells, period, urgency, signal);
  }

  function cancel(errand: Errand): void {
    errands[errand].abort();
    errands[errand] = new AbortController();
    fetcher.requests.cancel(errand);
  }

  /** Drops every request and every remembered failure. */
  function startAfresh(): void {
    cancel('live');
    cancel('past');
    fetcher.forgetAll();
    publishStatus();
  }

  device.subscribe(publishStatus);

  return {
    ...store,
    restore,
    ensure,
    startAfresh,
    /** Cancels the past days on their way and frees those in memory. */
    releasePast(): void {
      const { first } = lastDays(RECENT_DAYS, clock());
      cancel('past');
      fetcher.forgetBefore(first);
      library.releaseBefore(first);
    },
    clear(): Promise<boolean> {
      startAfresh();
      return library.clear();
    },
  };
}

const errandOf = (period: Period): Errand => (period === LIVE ? 'live' : 'past');
