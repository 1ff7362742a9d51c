import { type Block, RUN_END_SHIFT } from './block';
import { instrumentOf } from './feeds';
import { type Filters, minConfidenceOf } from './filters';
import type { Delivery } from './holdings';
import type { Sliced } from '../sliced';
import type { Slice } from './selection';
import { CONFIDENCE_MASK } from './stamp';

type Cut = Omit<Slice, 'batch'>;

/** A slice added up run by run, so that counting and clustering need not read its rows again. */
export interface Totals extends Cut {
  count: number;
  /** For each run: the rows kept, and the sums of their latitudes and longitudes in steps. */
  byRun: Float64Array;
}

export const TOTALS_PER_RUN = 3;

/** The latest totals ride on their block, and so are freed with it. */
type TotalledBlock = Block & { totals?: Totals };

/** The same object for as long as the block is sliced in the same way. */
export function totalsOf(slice: Cut): Totals {
  const block: TotalledBlock = slice.block;
  const known = block.totals;
  if (known?.minConfidence === slice.minConfidence && known.minStamp === slice.minStamp) {
    return known;
  }
  return (block.totals = addUp(slice));
}

/** Does a delivery's share of the next scene's work beforehand, where it can be paused. */
export function* addUpAhead({ days }: Delivery, filters: Filters): Sliced<void> {
  for (const block of days.flatMap(({ blocks }) => blocks)) {
    totalsOf({
      block,
      minConfidence: minConfidenceOf(filters, instrumentOf(block.feed)),
      minStamp: 0,
    });
    yield;
  }
}

function addUp({ block, minConfidence, minStamp }: Cut): Totals {
  const { words, size, runs } = block;
  const [endShift, confidenceMask, stamps] = [RUN_END_SHIFT, CONFIDENCE_MASK, size + size];
  const byRun = new Float64Array(runs.length * TOTALS_PER_RUN);
  let count = 0;
  for (let run = 0, row = 0, at = 0, runCount = runs.length; run < runCount; run++) {
    let kept = 0;
    let latSum = 0;
    let lonSum = 0;
    for (const end = runs[run]! >> endShift; row < end; row++) {
      const stamp = words[stamps + row]!;
      if (stamp < minStamp || (stamp & confidenceMask) < minConfidence) continue;
      kept++;
      latSum += words[row]!;
      lonSum += words[size + row]!;
    }
    byRun[at++] = kept;
    byRun[at++] = latSum;
    byRun[at++] = lonSum;
    count += kept;
  }
  return { block, minConfidence, minStamp, count, byRun };
}
