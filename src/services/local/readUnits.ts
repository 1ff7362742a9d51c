import type { Batch } from '@/models/fires/batch';
import { blockFromBytes, type Unit } from '@/models/fires/block';
import type { DayShare, Delivery, LiveShare } from '@/models/fires/holdings';
import { LIVE, type Period } from '@/models/fires/period';
import type { Cell } from '@/models/geo/grid';
import type { Sliced } from '@/models/sliced';

import { readBatches } from './batchRows';
import type { Sql } from './database';

export interface UnitRow extends Unit {
  batch_id: number;
  live_batch_id: number | null;
  block: Uint8Array | null;
}

export interface StoredUnits {
  rows: UnitRow[];
  batches: Map<number, Batch>;
}

export async function readUnits(
  sql: Sql,
  cells: readonly Cell[],
  period: Period,
): Promise<StoredUnits> {
  const rows = await sql.getAllAsync<UnitRow>(
    `SELECT * FROM units WHERE cell IN (SELECT value FROM json_each(?))
     AND ${period === LIVE ? 'live_batch_id IS NOT NULL' : 'day BETWEEN ? AND ?'}`,
    [JSON.stringify(cells), ...(period === LIVE ? [] : [period.first, period.last])],
  );
  const ids = new Set<number>();
  rows.forEach((row) => ids.add(row.batch_id).add(row.live_batch_id ?? row.batch_id));
  return { rows, batches: await readBatches(sql, Array.from(ids)) };
}

/** A damaged unit is left out, so that it counts as unchecked and is fetched again. */
export function* decodeUnits({ rows, batches }: StoredUnits): Sliced<Delivery> {
  const days = new Map<string, DayShare>();
  const live = new Map<number, LiveShare>();

  function decode(row: UnitRow): void {
    const { day, cell } = row;
    const batch = batches.get(row.batch_id);
    const block = ArrayBuffer.isView(row.block) ? blockFromBytes(row, row.block) : null;
    if (batch?.feed !== row.feed || (row.block !== null && !block)) return;

    const key = `${batch.id}:${day}`;
    if (!days.has(key)) days.set(key, { batch, day, cells: [], blocks: [] });
    const share = days.get(key)!;
    share.cells.push(cell);
    if (block) share.blocks.push(block);

    const window = batches.get(row.live_batch_id ?? -1);
    if (!window) return;
    if (!live.has(window.id)) live.set(window.id, { batch: window, cells: [] });
    live.get(window.id)!.cells.push(cell);
  }

  for (let index = 0; index < rows.length; index++) {
    decode(rows[index]!);
    if (rows[index]!.block) yield;
  }
  return { days: Array.from(days.values()), live: Array.from(live.values()) };
}
