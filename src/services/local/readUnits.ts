import { LIVE, type Period } from '@/models/fires/period';
import type { Cell } from '@/models/geo/grid';

import { readBatches } from './batchRows';
import type { Sql } from './database';
import type { StoredUnits, UnitRow } from './decodeUnits';

/** Most units are empty, so SQLite groups those and far fewer rows cross into JavaScript. */
export async function readUnits(
  sql: Sql,
  cells: readonly Cell[],
  period: Period,
): Promise<StoredUnits> {
  const periodCondition = period === LIVE ? 'live_batch_id IS NOT NULL' : 'day BETWEEN ?2 AND ?3';
  const condition = `cell IN (SELECT value FROM json_each(?1)) AND ${periodCondition}`;
  const keyColumns = 'day, feed, batch_id, live_batch_id';
  const rows = await sql.getAllAsync<UnitRow>(
    `SELECT ${keyColumns}, json_array(cell) AS cells, block
       FROM units WHERE ${condition} AND block IS NOT NULL
     UNION ALL
     SELECT ${keyColumns}, json_group_array(cell), NULL
       FROM units WHERE ${condition} AND block IS NULL GROUP BY ${keyColumns}`,
    [JSON.stringify(cells), ...(period === LIVE ? [] : [period.first, period.last])],
  );
  const batchIds = new Set(
    rows.flatMap((row) => [row.batch_id, row.live_batch_id ?? row.batch_id]),
  );
  return { rows, batches: await readBatches(sql, Array.from(batchIds)) };
}
