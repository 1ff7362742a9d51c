import { createStore } from 'zustand/vanilla';

import { STALE_AFTER } from '@/constants/limits';
import { ANEW, type Attempt, cooldownLeft } from '@/models/coverage/freshness';
import { feedsOf } from '@/models/fires/period';

import type { CoreStores } from './coreStores';
import type { Demands } from './demands';

export type RefreshStore = ReturnType<typeof createRefreshStore>;

const failuresOf = (attempts: Attempt[]) =>
  attempts.flatMap((attempt) => (attempt.state === 'failed' ? attempt.reason : []));

/** The Refresh button and pull to refresh, which share one countdown. */
export function createRefreshStore(stores: CoreStores, demands: Demands, clock: () => number) {
  const { settings, device, notices, fires } = stores;
  const store = createStore(() => ({ refreshing: false }));

  function reportFailures(attempts: Attempt[]): void {
    const failures = failuresOf(attempts);
    const reason = failures.includes('quota') ? 'quota' : failures[0];
    if (!reason) return;
    const period = demands.period();
    const scope = {
      cells: demands.viewCells(),
      period,
      feeds: feedsOf(period),
      maxAge: STALE_AFTER,
    };
    notices.tell({
      kind: 'updateFailed',
      reason,
      dataFrom: fires.getState().cover(scope).checkedAt,
    });
  }

  async function refresh(): Promise<void> {
    const remaining = cooldownLeft(settings.getState().refreshedAt, clock());
    if (store.getState().refreshing) return;
    if (!device.getState().online) return notices.tell({ kind: 'offline' });
    if (remaining > 0) return notices.tell({ kind: 'coolingDown', remaining });

    store.setState({ refreshing: true });
    const layers = demands.canada(ANEW);
    const attempts = await demands.detections(ANEW);
    const failures = failuresOf(attempts);
    if (failures.includes('quota') || attempts.some(({ state }) => state === 'answered')) {
      settings.change({ refreshedAt: clock() });
    }
    store.setState({ refreshing: false });
    if (failures.length > 0) reportFailures(attempts);
    else if (failuresOf(await layers).length > 0) notices.tell({ kind: 'canadaFailed' });
  }

  return { ...store, refresh, reportFailures };
}
