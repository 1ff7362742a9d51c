import { liveDaysAt } from '@/models/fires/batch';
import { blockToBytes } from '@/models/fires/block';
import type { DayShare, Delivery, LiveShare } from '@/models/fires/holdings';

import type { Sql } from './database';

/** Each statement is a round trip to the database's thread, so blocks travel in groups. */
const BLOCKS_PER_STATEMENT = 100;

export async function writeUnits(sql: Sql, { days, live }: Delivery): Promise<void> {
  for (const share of days) await writeDay(sql, share);
  for (const share of live) await writeLiveWindow(sql, share);
}

async function writeDay(sql: Sql, { batch, day, cells, blocks }: DayShare): Promise<void> {
  const replacing =
    'ON CONFLICT (day, feed, cell) DO UPDATE SET batch_id = excluded.batch_id, block = excluded.block';
  const filled = new Set(blocks.map(({ cell }) => cell));
  await sql.runAsync(
    `INSERT INTO units SELECT ?, ?, value, ?, NULL, NULL FROM json_each(?) WHERE true ${replacing}`,
    [day, batch.feed, batch.id, JSON.stringify(cells.filter((cell) => !filled.has(cell)))],
  );
  for (let start = 0; start < blocks.length; start += BLOCKS_PER_STATEMENT) {
    const group = blocks.slice(start, start + BLOCKS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT INTO units VALUES ${group.map(() => '(?, ?, ?, ?, NULL, ?)').join()} ${replacing}`,
      group.flatMap((block) => [day, batch.feed, block.cell, batch.id, blockToBytes(block)]),
    );
  }
}

async function writeLiveWindow(sql: Sql, { batch, cells }: LiveShare): Promise<void> {
  const { first, last } = liveDaysAt(batch.fetchedAt);
  const theseCells = 'feed = ? AND cell IN (SELECT value FROM json_each(?))';
  const params = [batch.feed, JSON.stringify(cells)];
  await sql.runAsync(
    `UPDATE units SET live_batch_id = NULL WHERE live_batch_id IS NOT NULL AND ${theseCells}`,
    params,
  );
  await sql.runAsync(`UPDATE units SET live_batch_id = ? WHERE day IN (?, ?) AND ${theseCells}`, [
    batch.id,
    first,
    last,
    ...params,
  ]);
}
