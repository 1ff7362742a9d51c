import { DAY, MINUTE } from '@/constants/time';

import { dayOf, startOf } from '../days';
import type { Batch } from './batch';
import type { Block } from './block';
import { instrumentOf } from './feeds';
import { type Filters, minConfidenceOf } from './filters';
import type { Holdings } from './holdings';
import { feedsOf, LIVE, type Period } from './period';
import { MINUTE_SHIFT } from './stamp';
import { southOf, westOf } from './tiles';
import type { Cell } from '../geo/grid';

/** The rows of a block that reach both minimums. */
export interface Slice {
  block: Block;
  batch: Batch;
  minConfidence: number;
  minStamp: number;
}

export interface CellSelection {
  cell: Cell;
  /** The cell's corner, in steps. */
  south: number;
  west: number;
  slices: Slice[];
}

/** The held detections of a period that pass the filters. Later deliveries do not change it. */
export type Selection = readonly CellSelection[];

/** Looks at blocks only, never at rows. */
export function select(holdings: Holdings, period: Period, filters: Filters): Selection {
  const minimums = new Map(
    feedsOf(period).map((feed) => [feed, minConfidenceOf(filters, instrumentOf(feed))]),
  );
  const cells = new Map<Cell, CellSelection>();
  holdings.forEachBlock((block) => {
    const { feed, day, cell } = block;
    const minConfidence = minimums.get(feed) ?? Infinity;
    if (minConfidence === Infinity) return;
    if (period !== LIVE && (day < period.first || day > period.last)) return;
    const batch = holdings.batchesOf(feed, period === LIVE ? LIVE : day)[cell];
    const minStamp = batch && (period === LIVE ? liveStart(block, batch) : 0);
    if (!batch || minStamp === undefined) return;

    const slice = { block, batch, minConfidence, minStamp };
    const selected = cells.get(cell);
    if (selected) selected.slices.push(slice);
    else cells.set(cell, { cell, south: southOf(cell), west: westOf(cell), slices: [slice] });
  });
  return Array.from(cells.values());
}

/** The stamp at which the block enters the 24 h before the batch, if it does. */
function liveStart({ day }: Block, { fetchedAt }: Batch): number | undefined {
  const daysBack = dayOf(fetchedAt) - day;
  if (daysBack === 0) return 0;
  if (daysBack !== 1) return undefined;
  return Math.floor((fetchedAt - DAY - startOf(day)) / MINUTE) << MINUTE_SHIFT;
}

const REMEMBERED_SELECTIONS = 8;

/** Gives every part of a screen that asks the same question the same object. */
export function createSelector(holdings: Holdings) {
  const remembered = new Map<string, Selection>();
  return (period: Period, filters: Filters): Selection => {
    const question = JSON.stringify([period, filters]);
    const selection = remembered.get(question) ?? select(holdings, period, filters);
    remembered.delete(question);
    remembered.set(question, selection);
    if (remembered.size > REMEMBERED_SELECTIONS) remembered.delete(remembered.keys().next().value!);
    return selection;
  };
}
