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

/** Linear in the number of blocks. It reads no rows. */
export function select(holdings: Holdings, period: Period, filters: Filters): Selection {
  const selectionsByCell = new Map<Cell, CellSelection>();
  // Blocks of one feed and day are mostly adjacent, so these are looked up only on change.
  let previousBlock: Block | undefined;
  let minConfidence = Infinity;
  let batchesByCell: readonly (Batch | undefined)[] = [];
  const isLive = period === LIVE;

  holdings.forEachBlock((block) => {
    const { feed, day, cell } = block;
    if (!isLive && (day < period.first || day > period.last)) return;
    if (feed !== previousBlock?.feed || day !== previousBlock.day) {
      previousBlock = block;
      minConfidence = feedsOf(period).includes(feed)
        ? minConfidenceOf(filters, instrumentOf(feed))
        : Infinity;
      batchesByCell =
        minConfidence === Infinity ? [] : holdings.batchesOf(feed, isLive ? LIVE : day);
    }
    const batch = batchesByCell[cell];
    const minStamp = batch && (isLive ? liveStart(block, batch) : 0);
    if (!batch || minStamp === undefined) return;

    const slice = { block, batch, minConfidence, minStamp };
    const cellSelection = selectionsByCell.get(cell);
    if (cellSelection) cellSelection.slices.push(slice);
    else
      selectionsByCell.set(cell, {
        cell,
        south: southOf(cell),
        west: westOf(cell),
        slices: [slice],
      });
  });
  return Array.from(selectionsByCell.values());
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
