import {
  type Attempt,
  isDue,
  isOutdated,
  ROUTINE,
  type Urgency,
} from '@/models/coverage/freshness';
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
import { createSourceList } from './sourceList';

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
  const sources = createSourceList(firms, requests, clock);
  const jobs = new CellTable<Job>();

  const dueTest =
    (urgency: Urgency, now: number): DueTest =>
    (feed, slot) => {
      const [batches, tried] = [library.holdings().batchesOf(feed, slot), jobs.cells(feed, slot)];
      return (cell) => {
        const batch = batches[cell];
        // FIRMS fills gaps later, so a day that it lacked is asked about again.
        if (batch && !batch.absent && isFinal(batch, slot, now)) return false;
        const isWanting = !batch || isOutdated(batch.fetchedAt, urgency, now);
        return isDue(isWanting, tried[cell]?.attempt, urgency, now);
      };
    };

  /** `plannedAt` is the time of what the plan relied on: the clock, or the list of sources. */
  function launch(
    errand: Errand,
    extents: (FireRequest | Extent)[],
    plannedAt: number,
    now: number,
  ) {
    for (const extent of extents) {
      const { feed, box, days } = extent;
      const absent = !('via' in extent);
      const fetchedAt = absent ? plannedAt : now;
      const countryCode = settings.getState().country.code;
      const asked = { id: library.nextBatchId(), feed, box, days, fetchedAt, countryCode, absent };
      const job: Job = requests.start(errand, JSON.stringify(extent), async (signal) => {
        // An outdated plan may name days that its source lacks, which would look like "no fires".
        if (isOutdated(plannedAt, ROUTINE, clock())) return job.cancel();
        const { blocks, ...counts } = absent ? NO_REPLY : await firms.detections(extent, signal);
        await library.add({ ...asked, ...counts }, blocks, signal);
      });
      const cells = cellsInside(box);
      for (const slot of absent ? daysIn(days) : slotsServed(days, fetchedAt))
        jobs.set(feed, slot, cells, job);
    }
    if (extents.length > 0) onChange();
    return requests.settled(errand);
  }

  return {
    requests,
    attemptsOf: jobs.cells.bind(jobs),
    sourcesAttempt: sources.attempt,

    fetchLive(cells: readonly Cell[], urgency: Urgency): Promise<Attempt[]> {
      const now = clock();
      const planned = planLive(cells, dueTest(urgency, now), settings.getState().mapKey, now);
      return launch('live', planned, now, now);
    },

    async fetchDays(cells: readonly Cell[], days: DayRange, urgency: Urgency, signal: AbortSignal) {
      const { mapKey } = settings.getState();
      const dueIn = dueTest(urgency, clock());
      const isAnyDue = FEEDS.some((feed) =>
        daysIn(days).some((day) => cells.some(dueIn(feed, day))),
      );
      if (!mapKey || !isAnyDue) return requests.settled('past');

      const listing = sources.current(mapKey, urgency);
      onChange();
      const attempt = await listing.job.settled;
      if (!listing.availability || signal.aborted) return [attempt];
      const now = clock();
      const plan = planDays(cells, days, dueTest(urgency, now), mapKey, listing.availability);
      return launch('past', [...plan.absent, ...plan.requests], listing.askedAt, now);
    },

    forgetBefore: (firstKept: Day) => jobs.dropSlots((slot) => slot !== LIVE && slot < firstKept),

    forgetAll(): void {
      jobs.dropSlots(() => true);
      sources.forget();
      requests.forgetRefusal();
    },
  };
}
