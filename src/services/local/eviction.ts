import { type DayRange, daysIn } from '@/models/days';

import { firstValue, type Sql } from './database';

export async function usedBytes(sql: Sql): Promise<number> {
  const pages = await firstValue(sql, 'PRAGMA page_count');
  const freePages = await firstValue(sql, 'PRAGMA freelist_count');
  return (pages - freePages) * (await firstValue(sql, 'PRAGMA page_size'));
}

/** Uses are numbered rather than timed, since the clock can be moved. */
export async function markUsed(sql: Sql, days: DayRange): Promise<void> {
  const turn = (await firstValue(sql, 'SELECT max(turn) FROM day_uses')) + 1;
  await sql.runAsync('REPLACE INTO day_uses SELECT value, ? FROM json_each(?)', [
    turn,
    JSON.stringify(daysIn(days)),
  ]);
}

/** Drops the least recently used days until the cache fits. Live windows always stay. */
export async function evictDownTo(sql: Sql, maxBytes: number): Promise<void> {
  if ((await usedBytes(sql)) <= maxBytes) return;
  const uses = await sql.getAllAsync<{ day: number }>(
    'SELECT day FROM day_uses ORDER BY turn, day',
    [],
  );
  for (const { day } of uses) {
    await sql.runAsync('DELETE FROM units WHERE day = ? AND live_batch_id IS NULL', [day]);
    if ((await usedBytes(sql)) <= maxBytes) break;
  }
  await sql.execAsync(
    `DELETE FROM batches WHERE id NOT IN (
       SELECT batch_id FROM units UNION SELECT ifnull(live_batch_id, 0) FROM units
     )`,
  );
}
