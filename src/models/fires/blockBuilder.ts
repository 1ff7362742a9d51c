import { MINUTE } from '@/constants/time';

import { type Day, startOf } from '../days';
import { type Block, packBlock } from './block';
import type { Feed } from './feeds';
import { createRowPile, type RowValues } from './rowPile';
import { MINUTE_SHIFT } from './stamp';
import { CELL_STEPS, southOf, STEPS_PER_DEGREE, tileAt, westOf } from './tiles';
import { type Cell, CELL_COUNT, cellAt } from '../geo/grid';
import type { Sliced } from '../sliced';

export type AddRow = (...values: RowValues) => void;

interface Draft {
  day: Day;
  cell: Cell;
  south: number;
  west: number;
  latestStamp: number;
  /** Where each tile's rows lie in the pile. */
  tiles: Map<number, number[]>;
}

/** Sorts one feed's rows, in any order, into blocks. */
export function createBlockBuilder(feed: Feed) {
  const pile = createRowPile();
  const drafts = new Map<number, Draft>();
  const [append, span] = [pile.append, CELL_STEPS];
  let draft: Draft | undefined;

  function draftAt(day: Day, lat: number, lon: number): Draft {
    const cell = cellAt(lat / STEPS_PER_DEGREE, lon / STEPS_PER_DEGREE);
    const key = day * CELL_COUNT + cell;
    if (!drafts.has(key)) {
      const [south, west] = [southOf(cell), westOf(cell)];
      drafts.set(key, { day, cell, south, west, latestStamp: 0, tiles: new Map() });
    }
    return drafts.get(key)!;
  }

  const add: AddRow = (day, lat, lon, stamp, power, brightness, pixel) => {
    const at = append(day, lat, lon, stamp, power, brightness, pixel);
    if (at === null) return;
    // Neighbouring rows come from one satellite scan, so they mostly share a draft.
    const north = draft?.day === day ? lat - draft.south : -1;
    const east = draft ? lon - draft.west : -1;
    if (!draft || north < 0 || north >= span || east < 0 || east >= span)
      draft = draftAt(day, lat, lon);
    if (stamp > draft.latestStamp) draft.latestStamp = stamp;

    const tile = tileAt(lat - draft.south, lon - draft.west);
    const rows = draft.tiles.get(tile);
    if (rows) rows[rows.length] = at;
    else draft.tiles.set(tile, [at]);
  };

  function* build(): Sliced<{ blocks: Block[]; rowCount: number; newestAt: number | null }> {
    const blocks: Block[] = [];
    let newestAt: number | null = null;
    for (const { day, cell, tiles, latestStamp } of drafts.values()) {
      blocks.push(packBlock({ feed, day, cell }, pile.words(), tiles));
      newestAt = Math.max(newestAt ?? 0, startOf(day) + (latestStamp >> MINUTE_SHIFT) * MINUTE);
      yield;
    }
    return { blocks, rowCount: blocks.reduce((sum, { size }) => sum + size, 0), newestAt };
  }

  return { add, build };
}
