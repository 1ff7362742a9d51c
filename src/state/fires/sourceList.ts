import { RING_MAX_AGE } from '@/constants/limits';
import type { Availability } from '@/models/coverage/availability';
import { isDue, isOutdated, type Urgency, withinAge } from '@/models/coverage/freshness';
import type { FireSource } from '@/services/firms/fireSource';

import type { Job, Requests } from '../requests';

interface Listing {
  job: Job;
  askedAt: number;
  availability?: Availability;
}

/** Which days each FIRMS source holds. Every request for past days waits on it. */
export function createSourceList(firms: FireSource, requests: Requests, clock: () => number) {
  let latest: Listing | undefined;

  function ask(mapKey: string): Listing {
    const listing: Listing = {
      askedAt: clock(),
      job: requests.start('past', 'sources', async (signal) => {
        listing.availability = await firms.availability(mapKey, signal);
      }),
    };
    return listing;
  }

  function isDueAgain({ job, askedAt, availability }: Listing, urgency: Urgency): boolean {
    const isWanting =
      !availability || isOutdated(askedAt, withinAge(RING_MAX_AGE, urgency), clock());
    return isDue(isWanting, job.attempt, urgency, clock());
  }

  return {
    attempt: () => latest?.job.attempt,
    current: (mapKey: string, urgency: Urgency) =>
      (latest = !latest || isDueAgain(latest, urgency) ? ask(mapKey) : latest),
    forget: () => void (latest = undefined),
  };
}
