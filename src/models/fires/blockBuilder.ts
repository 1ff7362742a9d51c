import { MINUTE } from '@/constants/time';

import { type Day, startOf } from '../days';
import { type Block, RUN_END_SHIFT, type Unit, WORDS_PER_ROW } from './block';
import type { Feed } from './feeds';
import { createRowBuffer, type RowList, type RowValues } from './rowBuffer';
import { MINUTE_SHIFT } from './stamp';
import { southOf, STEPS_PER_DEGREE, TILE_STEPS, tileAt, westOf } from './tiles';
import { CELL_COUNT, cellAt } from '../geo/grid';
import type { Sliced } from '../sliced';

export type AddRow = (...values: RowValues) => void;

interface PendingBlock extends Unit {
  rowsByTile: Map<number, RowList>;
}

const LAT_OFFSET_STEPS = 90 * STEPS_PER_DEGREE;
const LON_OFFSET_STEPS = 180 * STEPS_PER_DEGREE;
/** Greater than the world's number of tile rows and of tile columns. */
const TILE_KEY_BASE = 1153;

/** Sorts one feed's rows, in any order, into blocks. */
export function createBlockBuilder(feed: Feed) {
  const { appendRow, copyToColumns } = createRowBuffer();
  const pendingBlocks = new Map<number, PendingBlock>();
  const rowsByWorldTile = new Map<number, RowList>();
  const tileSteps = TILE_STEPS;
  let [newestDay, newestStamp] = [-1, 0];

  function getTileRows(day: Day, lat: number, lon: number): RowList {
    const cell = cellAt(lat / STEPS_PER_DEGREE, lon / STEPS_PER_DEGREE);
    const key = day * CELL_COUNT + cell;
    if (!pendingBlocks.has(key)) pendingBlocks.set(key, { feed, day, cell, rowsByTile: new Map() });
    const { rowsByTile } = pendingBlocks.get(key)!;
    const tile = tileAt(lat - southOf(cell), lon - westOf(cell));
    if (!rowsByTile.has(tile)) rowsByTile.set(tile, { lastOffset: 0, rowCount: 0 });
    return rowsByTile.get(tile)!;
  }

  const addRow: AddRow = (day, lat, lon, stamp, power, brightness, pixel) => {
    const tileRow = ((lat + LAT_OFFSET_STEPS) / tileSteps) | 0;
    const tileColumn = ((lon + LON_OFFSET_STEPS) / tileSteps) | 0;
    const key = (day * TILE_KEY_BASE + tileRow) * TILE_KEY_BASE + tileColumn;
    let rows = rowsByWorldTile.get(key);
    if (!rows) rowsByWorldTile.set(key, (rows = getTileRows(day, lat, lon)));
    appendRow(rows, day, lat, lon, stamp, power, brightness, pixel);
    if (day > newestDay || (day === newestDay && stamp > newestStamp)) {
      newestDay = day;
      newestStamp = stamp;
    }
  };

  function packBlock({ day, cell, rowsByTile }: PendingBlock): Block {
    let size = 0;
    rowsByTile.forEach(({ rowCount }) => (size += rowCount));
    const words = new Int32Array(size * WORDS_PER_ROW);
    const runs: number[] = [];
    let endRow = 0;
    rowsByTile.forEach((rows, tile) => {
      endRow += rows.rowCount;
      runs.push((endRow << RUN_END_SHIFT) | tile);
      copyToColumns(rows, words, size, endRow);
    });
    return { feed, day, cell, size, words, runs };
  }

  function* buildBlocks(): Sliced<{ blocks: Block[]; rowCount: number; newestAt: number | null }> {
    const blocks: Block[] = [];
    for (const pendingBlock of pendingBlocks.values()) {
      blocks.push(packBlock(pendingBlock));
      yield;
    }
    return {
      blocks,
      rowCount: blocks.reduce((sum, { size }) => sum + size, 0),
      newestAt: newestDay < 0 ? null : startOf(newestDay) + (newestStamp >> MINUTE_SHIFT) * MINUTE,
    };
  }

  return { addRow, buildBlocks };
}
