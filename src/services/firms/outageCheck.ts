import { FINAL_AFTER, RING_MAX_AGE } from '@/constants/limits';
import type { Availability } from '@/models/coverage/availability';
import { isYoungerThan } from '@/models/coverage/freshness';
import { dayOf, startOf } from '@/models/days';
import { ServiceFailure } from '@/models/failure';
import { spansLiveWindow } from '@/models/fires/batch';

import type { FireSource } from './fireSource';

/** The latest day for which a working feed has rows at `time`. */
const getExpectedDay = (time: number) => dayOf(time - FINAL_AFTER);

/**
 * Rejects a live reply from a feed that has stopped delivering. FIRMS answers for such a feed with
 * an empty table, which only the availability endpoint distinguishes from "no fires".
 */
export function withOutageCheck(firms: FireSource, clock: () => number): FireSource {
  let cached: { requestedAt: number; availability: Promise<Availability | null> } | undefined;

  function getAvailability(mapKey: string) {
    if (!cached || !isYoungerThan(RING_MAX_AGE, cached.requestedAt, clock())) {
      const availability = firms.availability(mapKey).catch(() => {
        // A valid reply stands if this endpoint fails, and the next reply checks again.
        cached = undefined;
        return null;
      });
      cached = { requestedAt: clock(), availability };
    }
    return cached;
  }

  return {
    ...firms,
    async detections(request, signal) {
      const { feed, days, via } = request;
      const now = clock();
      const reply = await firms.detections(request, signal);
      const hasCurrentRows = (reply.newestAt ?? 0) >= startOf(getExpectedDay(now));
      if (via.kind !== 'area' || !spansLiveWindow(days, now) || hasCurrentRows) return reply;

      const { requestedAt, availability } = getAvailability(via.mapKey);
      const sources = await availability;
      const expectedDay = getExpectedDay(requestedAt);
      if (sources?.every((source) => source.feed !== feed || source.last < expectedDay)) {
        cached = undefined;
        throw new ServiceFailure('outage');
      }
      return reply;
    },
  };
}
