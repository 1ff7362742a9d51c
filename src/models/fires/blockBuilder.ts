import { MINUTE } from '@/constants/time';

import { type Day, startOf } from '../days';
import { type Block, COLUMN, packBlock, WORDS_PER_ROW } from './block';
import type { Feed } from './feeds';
import { MINUTE_SHIFT, PASS_MASK } from './stamp';
import { southOf, STEPS_PER_DEGREE, tileAt, westOf } from './tiles';
import { type Cell, CELL_COUNT, cellAt } from '../geo/grid';
import type { Sliced } from '../sliced';

/** Takes one detection, in the units of a block's columns. */
export type AddRow = (
  day: Day,
  lat: number,
  lon: number,
  stamp: number,
  power: number,
  brightness: number,
  pixel: number,
) => void;

interface Draft {
  day: Day;
  cell: Cell;
  south: number;
  west: number;
  latestStamp: number;
  tiles: Map<number, number[]>;
}

/** Sorts one feed's rows, in any order, into blocks. */
export function createBlockBuilder(feed: Feed) {
  const drafts = new Map<number, Draft>();
  // Neighbouring rows come from one satellite scan, so they nearly always share a draft.
  let draft: Draft | undefined;

  function draftOf(day: Day, cell: Cell): Draft {
    const key = day * CELL_COUNT + cell;
    if (!drafts.has(key)) {
      const [south, west] = [southOf(cell), westOf(cell)];
      drafts.set(key, { day, cell, south, west, latestStamp: 0, tiles: new Map() });
    }
    return drafts.get(key)!;
  }

  const add: AddRow = (day, lat, lon, stamp, power, brightness, pixel) => {
    const cell = cellAt(lat / STEPS_PER_DEGREE, lon / STEPS_PER_DEGREE);
    if (draft === undefined || draft.cell !== cell || draft.day !== day) draft = draftOf(day, cell);
    if (stamp > draft.latestStamp) draft.latestStamp = stamp;
    const tile = tileAt(lat - draft.south, lon - draft.west);
    const rows = draft.tiles.get(tile);
    if (rows) rows.push(lat, lon, stamp, power, brightness, pixel);
    else draft.tiles.set(tile, [lat, lon, stamp, power, brightness, pixel]);
  };

  function* build(): Sliced<{ blocks: Block[]; rowCount: number; newestAt: number | null }> {
    const blocks: Block[] = [];
    let newestAt: number | null = null;
    for (const { day, cell, tiles, latestStamp } of drafts.values()) {
      tiles.forEach(dropRepeats);
      blocks.push(packBlock({ feed, day, cell }, tiles));
      newestAt = Math.max(newestAt ?? 0, startOf(day) + (latestStamp >> MINUTE_SHIFT) * MINUTE);
      yield;
    }
    return { blocks, rowCount: blocks.reduce((sum, { size }) => sum + size, 0), newestAt };
  }

  return { add, build };
}

/** Keeps the first of rows that share an id: the same satellite, minute and position. */
function dropRepeats(rows: number[]): void {
  const stride = WORDS_PER_ROW;
  if (rows.length === stride) return;
  const { lat, lon, stamp } = COLUMN;
  const passMask = PASS_MASK;
  const seen = new Set<number>();
  let kept = 0;
  for (let at = 0, end = rows.length; at < end; at += stride) {
    // A tile is under 2^15 steps wide, so 15 bits of each coordinate tell its positions apart.
    const position = ((rows[at + lat]! & 0x7fff) << 15) | (rows[at + lon]! & 0x7fff);
    seen.add((rows[at + stamp]! & passMask) * 0x800000 + position);
    if (seen.size * stride === kept) continue;
    if (kept < at) rows.copyWithin(kept, at, at + stride);
    kept += stride;
  }
  rows.length = kept;
}
