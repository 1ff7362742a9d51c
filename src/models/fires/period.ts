import { DAY, MINUTE } from '@/constants/time';

import { type Day, type DayRange, daysIn, startOf } from '../days';
import { type Feed, FEEDS, instrumentOf, LIVE_FEEDS } from './feeds';
import { type Filters, isEnabled } from './filters';

/** The 24 h before each feed and cell was last fetched. */
export const LIVE = 'live';

export type Period = typeof LIVE | DayRange;

/** What coverage is kept for: one day, or the live window. */
export type Slot = typeof LIVE | Day;

export const slotsOf = (period: Period): Slot[] => (period === LIVE ? [LIVE] : daysIn(period));
export const feedsOf = (period: Period): readonly Feed[] => (period === LIVE ? LIVE_FEEDS : FEEDS);

export function enabledFeeds(period: Period, filters: Filters): Feed[] {
  return feedsOf(period).filter((feed) => isEnabled(filters, instrumentOf(feed)));
}

/** Points seen before this are drawn paler: those over 12 h old, or of a range's earlier half. */
export function olderBeforeOf(period: Period, now: number): number {
  // In steps, so that the map is not redrawn at each tick of the clock.
  if (period === LIVE) return now - (now % (10 * MINUTE)) - DAY / 2;
  return startOf(Math.ceil((period.first + period.last) / 2));
}
