import * as z from 'zod/mini';

import type { Batch } from '@/models/fires/batch';
import { FEEDS } from '@/models/fires/feeds';

import { firstValue, type Sql } from './database';

/** The last instant that a Date can hold. */
const END_OF_TIME = 8.64e15;

export const storedTime = z.number().check(z.gte(0), z.lte(END_OF_TIME));

const batchRow = z.object({
  // Ids follow the clock.
  id: storedTime,
  feed: z.enum(FEEDS),
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
  first_day: z.int(),
  last_day: z.int(),
  fetched_at: storedTime,
  country_code: z.string(),
  absent: z.literal([0, 1]),
  row_count: z.int(),
  skipped_rows: z.int(),
  newest_at: z.nullable(storedTime),
});

export const lastBatchId = (sql: Sql) =>
  firstValue(sql, `SELECT max(id) FROM batches WHERE id <= ${END_OF_TIME}`);

/** A damaged batch is left out, and with it all that it vouches for. */
export async function readBatches(sql: Sql, ids: number[]): Promise<Map<number, Batch>> {
  const rows = await sql.getAllAsync(
    'SELECT * FROM batches WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  const sound = rows.flatMap((row) => batchRow.safeParse(row).data ?? []);
  return new Map(
    sound.map(({ id, feed, west, south, east, north, ...row }) => [
      id,
      {
        id,
        feed,
        box: { west, south, east, north },
        days: { first: row.first_day, last: row.last_day },
        fetchedAt: row.fetched_at,
        countryCode: row.country_code,
        absent: row.absent === 1,
        rowCount: row.row_count,
        skippedRows: row.skipped_rows,
        newestAt: row.newest_at,
      },
    ]),
  );
}

export function writeBatch(sql: Sql, { box, days, ...batch }: Batch): Promise<unknown> {
  return sql.runAsync('INSERT INTO batches VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    batch.id,
    batch.feed,
    box.west,
    box.south,
    box.east,
    box.north,
    days.first,
    days.last,
    batch.fetchedAt,
    batch.countryCode,
    Number(batch.absent),
    batch.rowCount,
    batch.skippedRows,
    batch.newestAt,
  ]);
}
