import type { Batch } from '@/models/fires/batch';
import type { Feed } from '@/models/fires/feeds';
import type { Box } from '@/models/geo/box';

import type { Sql } from './database';

interface BatchRow extends Box {
  id: number;
  feed: Feed;
  first_day: number;
  last_day: number;
  fetched_at: number;
  country_code: string;
  absent: number;
  row_count: number;
  skipped_rows: number;
  newest_at: number | null;
}

export async function readBatches(sql: Sql, ids: number[]): Promise<Map<number, Batch>> {
  const rows = await sql.getAllAsync<BatchRow>(
    'SELECT * FROM batches WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(
    rows.map(({ id, feed, west, south, east, north, ...row }) => [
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
