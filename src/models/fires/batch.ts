import { FINAL_AFTER } from '@/constants/limits';

import { dayOf, type DayRange, daysIn, endOf, lastDays } from '../days';
import type { Feed } from './feeds';
import { LIVE, type Slot } from './period';
import type { Box } from '../geo/box';

/** One answered request. It vouches for every cell of its box on each of its days, empty or not. */
export interface Batch {
  /** Rises in the order of asking, whatever the clock does. */
  id: number;
  feed: Feed;
  box: Box;
  days: DayRange;
  /** When we asked: the reply is at least this recent. */
  fetchedAt: number;
  countryCode: string;
  /** FIRMS has no source for this feed on these days, so nothing was asked. */
  absent: boolean;
  rowCount: number;
  skippedRows: number;
  newestAt: number | null;
}

/** FIRMS counts in UTC days, so the last 24 h take yesterday and today. */
export const liveDaysAt = (time: number) => lastDays(2, time);

/** Whether asking for these days at this time gives a whole live window. */
export function spansLiveWindow(days: DayRange, askedAt: number): boolean {
  return days.first < dayOf(askedAt) && days.last >= dayOf(askedAt);
}

export function slotsServed(days: DayRange, askedAt: number): Slot[] {
  return spansLiveWindow(days, askedAt) ? [LIVE, ...daysIn(days)] : daysIn(days);
}

/** A final day never goes stale. */
export function isFinal(batch: Batch, slot: Slot, now: number): boolean {
  if (slot === LIVE) return false;
  return batch.fetchedAt >= endOf(slot) + FINAL_AFTER && batch.fetchedAt <= now;
}
