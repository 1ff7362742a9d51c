import { RING_MAX_AGE } from '@/constants/limits';
import type { Availability } from '@/models/coverage/availability';
import { isOutdated, mayAsk, type Urgency } from '@/models/coverage/freshness';
import {
  type DueTest,
  type Extent,
  type FireRequest,
  planDays,
  planLive,
} from '@/models/coverage/plan';
import { type Day, type DayRange, daysIn } from '@/models/days';
import { isFinal, slotsServed } from '@/models/fires/batch';
import { CellTable } from '@/models/fires/cellTable';
import { FEEDS } from '@/models/fires/feeds';
import { LIVE } from '@/models/fires/period';
import { type Cell, cellsInside } from '@/models/geo/grid';
import type { FireReply, FireSource } from '@/services/firms/fireSource';

import { createRequests, type Errand, type Job } from '../requests';
import type { SettingsStore } from '../settings';
import type { Library } from './library';

interface FetcherOptions {
  firms: FireSource;
  clock: () => number;
  library: Library;
  settings: SettingsStore;
  onChange: () => void;
}

const NO_REPLY: FireReply = { blocks: [], rowCount: 0, skippedRows: 0, newestAt: null };

/** Asks FIRMS for whatever is wanted and not held, and remembers who is fetching what. */
export function createFetcher({ firms, clock, library, settings, onChange }: FetcherOptions) {
  const requests = createRequests(clock, onChange);
  const jobs = new CellTable<Job>();
  let sources: { job?: Job; list?: Availability; fetchedAt: number } = { fetchedAt: 0 };

  const dueTest =
    (urgency: Urgency, now: number): DueTest =>
    (feed, slot) => {
      const [batches, tried] = [library.holdings().batchesOf(feed, slot), jobs.cells(feed, slot)];
      return (cell) => {
        const batch = batches[cell];
        const isWanting =
          !batch || (!isFinal(batch, slot, now) && isOutdated(batch.fetchedAt, urgency, now));
        return isWanting && mayAsk(tried[cell]?.attempt, urgency, now);
      };
    };

  function launch(errand: Errand, extents: (FireRequest | Extent)[], fetchedAt: number): void {
    for (const extent of extents) {
      const { feed, box, days } = extent;
      const absent = !('via' in extent);
      const countryCode = settings.getState().country.code;
      const asked = { id: library.nextBatchId(), feed, box, days, fetchedAt, countryCode, absent };
      const job = requests.start(errand, async (signal) => {
        const { blocks, ...counts } = absent ? NO_REPLY : await firms.detections(extent, signal);
        await library.add({ ...asked, ...counts }, blocks, signal);
      });
      const cells = cellsInside(box);
      for (const slot of absent ? daysIn(days) : slotsServed(days, fetchedAt))
        jobs.set(feed, slot, cells, job);
    }
    if (extents.length > 0) onChange();
  }

  async function freshSources(
    mapKey: string,
    { insist }: Urgency,
  ): Promise<Availability | undefined> {
    const urgency = { insist, maxAge: RING_MAX_AGE };
    const isFresh = () => sources.job?.attempt.state === 'answered';
    const askedAt = clock();
    if (
      (!isFresh() || isOutdated(sources.fetchedAt, urgency, askedAt)) &&
      mayAsk(sources.job?.attempt, urgency, askedAt)
    ) {
      const asking: typeof sources = (sources = { fetchedAt: askedAt });
      asking.job = requests.start('past', async (signal) => {
        asking.list = await firms.availability(mapKey, signal);
      });
      onChange();
    }
    await sources.job?.settled;
    return isFresh() ? sources.list : undefined;
  }

  return {
    requests,
    attemptsOf: jobs.cells.bind(jobs),
    /** The request for the days that each source holds, on which all past days wait. */
    sourcesAttempt: () => sources.job?.attempt,

    fetchLive(cells: readonly Cell[], urgency: Urgency): void {
      const now = clock();
      launch('live', planLive(cells, dueTest(urgency, now), settings.getState().mapKey, now), now);
    },

    async fetchDays(cells: readonly Cell[], days: DayRange, urgency: Urgency, signal: AbortSignal) {
      const { mapKey } = settings.getState();
      const dueIn = dueTest(urgency, clock());
      const isAnyDue = FEEDS.some((feed) =>
        daysIn(days).some((day) => cells.some(dueIn(feed, day))),
      );
      const availability = mapKey && isAnyDue && (await freshSources(mapKey, urgency));
      if (!availability || signal.aborted) return;
      const now = clock();
      const { requests: planned, absent } = planDays(
        cells,
        days,
        dueTest(urgency, now),
        mapKey,
        availability,
      );
      launch('past', [...absent, ...planned], now);
    },

    forgetBefore: (firstKept: Day) => jobs.dropSlots((slot) => slot !== LIVE && slot < firstKept),

    forgetAll(): void {
      jobs.dropSlots(() => true);
      sources = { fetchedAt: 0 };
      requests.forgetRefusal();
    },
  };
}
