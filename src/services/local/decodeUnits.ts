import type { Batch } from '@/models/fires/batch';
import { blockFromBytes, type Unit } from '@/models/fires/block';
import type { DayShare, Delivery, LiveShare } from '@/models/fires/holdings';
import type { Cell } from '@/models/geo/grid';
import type { Sliced } from '@/models/sliced';

/** One unit with its block, or any number of empty units with a null block. */
export interface UnitRow extends Pick<Unit, 'feed' | 'day'> {
  batch_id: number;
  live_batch_id: number | null;
  /** A JSON array. */
  cells: string;
  block: Uint8Array | null;
}

export interface StoredUnits {
  rows: UnitRow[];
  batches: Map<number, Batch>;
}

/** Skips each corrupt unit, so that it counts as unchecked and is fetched again. */
export function* decodeUnits({ rows, batches }: StoredUnits): Sliced<Delivery> {
  const dayShares = new Map<string, DayShare>();
  const liveShares = new Map<number, LiveShare>();

  function decodeRow(row: UnitRow): void {
    const { feed, day } = row;
    const cells: [Cell, ...Cell[]] = JSON.parse(row.cells);
    const batch = batches.get(row.batch_id);
    const block = ArrayBuffer.isView(row.block)
      ? blockFromBytes({ feed, day, cell: cells[0] }, row.block)
      : null;
    if (batch?.feed !== feed || (row.block !== null && !block)) return;

    const key = `${batch.id}:${day}`;
    if (!dayShares.has(key)) dayShares.set(key, { batch, day, cells: [], blocks: [] });
    const dayShare = dayShares.get(key)!;
    dayShare.cells.push(...cells);
    if (block) dayShare.blocks.push(block);

    const liveBatch = batches.get(row.live_batch_id ?? -1);
    if (!liveBatch) return;
    if (!liveShares.has(liveBatch.id))
      liveShares.set(liveBatch.id, { batch: liveBatch, cells: [] });
    liveShares.get(liveBatch.id)!.cells.push(...cells);
  }

  for (let index = 0; index < rows.length; index++) {
    decodeRow(rows[index]!);
    yield;
  }
  return { days: Array.from(dayShares.values()), live: Array.from(liveShares.values()) };
}
