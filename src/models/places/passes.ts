import { DAY, MINUTE } from '@/constants/time';

import type { Ring } from './ring';
import { scanRing } from './ringQueries';
import { seenAtOf } from '../fires/detection';
import type { Feed } from '../fires/feeds';
import type { Selection } from '../fires/selection';

/**
 * The times of the satellite passes whose detections the user has seen. "New" goes by pass, since
 * a reprocessed pixel comes back moved but keeps its time, and passes arrive out of order.
 */
export type SeenPasses = Partial<Record<Feed, number[]>>;

/** Reprocessing can move a row into the next 6-minute granule. */
const SAME_PASS = 6 * MINUTE;

export function wasSeen(passes: SeenPasses, feed: Feed, seenAt: number): boolean {
  const times = passes[feed] ?? [];
  for (let index = 0; index < times.length; index++) {
    const gap = times[index]! - seenAt;
    if (gap <= SAME_PASS && gap >= -SAME_PASS) return true;
  }
  return false;
}

/** Adds the ring's passes to those known. It returns `known` itself when none is new. */
export function passesIn(selection: Selection, ring: Ring, known: SeenPasses = {}): SeenPasses {
  let passes = known;
  scanRing(selection, ring, (slice, row) => {
    const { feed } = slice.block;
    const seenAt = seenAtOf(slice, row);
    if (wasSeen(passes, feed, seenAt)) return;
    // A pass that can no longer share a live window with this one is forgotten.
    const current = (passes[feed] ?? []).filter((time) => Math.abs(time - seenAt) <= 2 * DAY);
    passes = { ...passes, [feed]: [...current, seenAt] };
  });
  return passes;
}
