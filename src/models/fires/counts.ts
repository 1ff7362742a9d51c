import type { Day } from '../days';
import { COLUMN } from './block';
import { type Instrument, instrumentOf } from './feeds';
import { type Filters, MAX_MODIS_CONFIDENCE, minConfidenceOf } from './filters';
import { type Patch, patchesOf, scanSlice } from './scan';
import type { Selection, Slice } from './selection';
import { CONFIDENCE_MASK } from './stamp';
import { WHOLE_CELL } from './tiles';
import { TOTALS_PER_RUN, totalsOf } from './totals';
import type { Box } from '../geo/box';
import type { Sliced } from '../sliced';

function countSlice(slice: Slice, patch: Patch): number {
  return patch.overlap === WHOLE_CELL ? totalsOf(slice).count : countPartialSlice(slice, patch);
}

/** Reads rows only in the tiles that the patch's edge crosses. */
function countPartialSlice(slice: Slice, patch: Patch): number {
  const { byRun } = totalsOf(slice);
  const stride = TOTALS_PER_RUN;
  let count = 0;
  scanSlice(
    slice,
    patch,
    () => count++,
    (run) => (count += byRun[run * stride]!),
  );
  return count;
}

export function countIn(selection: Selection, area: Box): number {
  let count = 0;
  for (const patch of patchesOf(selection, area)) {
    const { slices } = patch.selected;
    for (let index = 0; index < slices.length; index++) count += countSlice(slices[index]!, patch);
  }
  return count;
}

export function countByDay(selection: Selection, area: Box): Map<Day, number> {
  const counts = new Map<Day, number>();
  for (const patch of patchesOf(selection, area)) {
    patch.selected.slices.forEach((slice) => {
      const { day } = slice.block;
      counts.set(day, (counts.get(day) ?? 0) + countSlice(slice, patch));
    });
  }
  return counts;
}

/** How many detections have each confidence, from which any filter's count follows at once. */
export type ConfidenceCounts = Record<Instrument, Uint32Array>;

export function* countByConfidence(selection: Selection, area: Box): Sliced<ConfidenceCounts> {
  const levels = MAX_MODIS_CONFIDENCE + 1;
  const counts = { MODIS: new Uint32Array(levels), VIIRS: new Uint32Array(levels) };
  for (const patch of patchesOf(selection, area)) {
    patch.selected.slices.forEach((slice) => {
      const { feed, words, size } = slice.block;
      const [byLevel, stamps] = [counts[instrumentOf(feed)], COLUMN.stamp * size];
      scanSlice(slice, patch, (_, row) => byLevel[words[stamps + row]! & CONFIDENCE_MASK]!++);
    });
    yield;
  }
  return counts;
}

export function countKept(counts: ConfidenceCounts, filters: Filters): number {
  const kept = (instrument: Instrument) =>
    counts[instrument].slice(minConfidenceOf(filters, instrument)).reduce((a, b) => a + b, 0);
  return kept('MODIS') + kept('VIIRS');
}
