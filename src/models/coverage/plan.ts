import { MAX_DAYS_PER_REQUEST } from '@/constants/limits';

import { type Day, type DayRange, daysIn } from '../days';
import { type Availability, type Processing, processingFor } from './availability';
import { mergeCells } from './mergeCells';
import { regionsCovering, worthAFile } from './regions';
import { liveDaysAt } from '../fires/batch';
import { type Feed, FEEDS, LIVE_FEEDS } from '../fires/feeds';
import { LIVE, type Slot } from '../fires/period';
import type { Box } from '../geo/box';
import type { Cell } from '../geo/grid';

/** One feed over one box and a few days. */
export interface Extent {
  feed: Feed;
  box: Box;
  days: DayRange;
}

export interface FireRequest extends Extent {
  via: { kind: 'area'; mapKey: string; processing: Processing } | { kind: 'file'; region: string };
}

/** For a feed and slot, tells whether a cell needs fetching. */
export type DueTest = (feed: Feed, slot: Slot) => (cell: Cell) => boolean;

export function planLive(
  wanted: readonly Cell[],
  dueIn: DueTest,
  mapKey: string | null,
  now: number,
): FireRequest[] {
  const days = liveDaysAt(now);
  const cells = mapKey ? wanted : worthAFile(wanted);
  return LIVE_FEEDS.flatMap((feed): FireRequest[] => {
    const isDue = dueIn(feed, LIVE);
    const due = cells.filter(isDue);
    if (mapKey) {
      const via = { kind: 'area', mapKey, processing: 'NRT' } as const;
      return mergeCells(due, isDue).map((box) => ({ feed, box, days, via }));
    }
    return regionsCovering(due).map(({ name, box }) => ({
      feed,
      box,
      days,
      via: { kind: 'file', region: name },
    }));
  });
}

/** Requests in day order, and the extents that no source holds. */
export function planDays(
  wanted: readonly Cell[],
  range: DayRange,
  dueIn: DueTest,
  mapKey: string,
  availability: Availability,
): { requests: FireRequest[]; absent: Extent[] } {
  const requests: FireRequest[] = [];
  const absent: Extent[] = [];
  for (const feed of FEEDS) {
    const needs = daysIn(range).map((day) => ({
      day,
      due: wanted.filter(dueIn(feed, day)),
      processing: processingFor(availability, feed, day),
    }));
    for (const { days, due, processing } of chunk(needs)) {
      for (const box of mergeCells(due, () => false)) {
        if (processing)
          requests.push({ feed, box, days, via: { kind: 'area', mapKey, processing } });
        else absent.push({ feed, box, days });
      }
    }
  }
  return { requests: requests.sort((a, b) => a.days.first - b.days.first), absent };
}

interface Need {
  due: Cell[];
  processing: Processing | null;
}

/** Joins consecutive days that need the same cells from the same source. */
function chunk(needs: (Need & { day: Day })[]) {
  const chunks: (Need & { days: DayRange })[] = [];
  for (const { day, due, processing } of needs) {
    const open = chunks[chunks.length - 1];
    const continues =
      open?.processing === processing &&
      day - open.days.first < MAX_DAYS_PER_REQUEST &&
      open.due.length === due.length &&
      open.due.every((cell, index) => cell === due[index]);
    if (continues) open.days.last = day;
    else chunks.push({ due, processing, days: { first: day, last: day } });
  }
  return chunks;
}
