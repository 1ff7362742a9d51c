import { MAX_CACHE_BYTES } from '@/constants/limits';
import type { Batch } from '@/models/fires/batch';
import type { Delivery } from '@/models/fires/holdings';
import { LIVE, type Period } from '@/models/fires/period';
import type { Cell } from '@/models/geo/grid';

import { finish } from '../breathe';
import { lastBatchId, storedTime, writeBatch } from './batchRows';
import { CACHE_FILE, CACHE_MIGRATIONS } from './cacheSchema';
import {
  createDatabase,
  firstValue,
  type SqlEngine,
  type StorageTrouble,
  troubleOf,
} from './database';
import { decodeUnits } from './decodeUnits';
import { evictDownTo, markUsed, usedBytes } from './eviction';
import { parseJson } from './json';
import { readUnits } from './readUnits';
import { writeUnits } from './writeUnits';

/** How SQLite words a damaged file, header or schema. */
const DAMAGE =
  /malformed|not a database|corrupt|file format|readonly|no such (table|column)|already exists|has \d+ columns/i;

export type Cache = ReturnType<typeof createCache>;

/** All that can be downloaded again. It never fails: the app must work without it. */
export function createCache(
  engine: SqlEngine,
  onTrouble: (trouble: StorageTrouble) => void,
  maxBytes = MAX_CACHE_BYTES,
) {
  const { read, write, destroy } = createDatabase(engine, CACHE_FILE, CACHE_MIGRATIONS);
  const report = (error: unknown) => onTrouble(troubleOf(error));

  async function orNull<Result>(task: Promise<Result>): Promise<Result | null> {
    try {
      return await task;
    } catch (error) {
      if (DAMAGE.test(String(error))) await destroy().catch(report);
      else report(error);
      return null;
    }
  }

  return {
    lastBatchId: async () => (await orNull(read(lastBatchId))) ?? 0,

    async readFires(cells: readonly Cell[], period: Period): Promise<Delivery> {
      const stored = await orNull(read((sql) => readUnits(sql, cells, period)));
      if (!stored?.rows.length) return { days: [], live: [] };
      if (period !== LIVE) void orNull(write((sql) => markUsed(sql, period)));
      return finish(decodeUnits(stored));
    },

    async writeFires(batch: Batch, delivery: Delivery): Promise<void> {
      await orNull(
        write(async (sql) => {
          await writeBatch(sql, batch);
          await writeUnits(sql, delivery);
          await markUsed(sql, batch.days);
          await evictDownTo(sql, maxBytes);
        }),
      );
    },

    async readLayer(name: string): Promise<{ fetchedAt: number; items: unknown } | null> {
      type Row = { fetched_at: unknown; json: string };
      const query = 'SELECT * FROM layers WHERE name = ?';
      const row = (await orNull(read((sql) => sql.getAllAsync<Row>(query, [name]))))?.[0];
      const fetchedAt = storedTime.safeParse(row?.fetched_at).data;
      return row && fetchedAt ? { fetchedAt, items: parseJson(row.json) } : null;
    },

    async writeLayer(name: string, fetchedAt: number, items: unknown): Promise<void> {
      const params = [name, fetchedAt, JSON.stringify(items)];
      await orNull(write((sql) => sql.runAsync('REPLACE INTO layers VALUES (?, ?, ?)', params)));
    },

    /** Zero when it holds nothing, though an empty file still takes a few pages. */
    async sizeInBytes(): Promise<number> {
      const holdsAny = 'SELECT EXISTS (SELECT 1 FROM units) OR EXISTS (SELECT 1 FROM layers)';
      const size = read(async (sql) => ((await firstValue(sql, holdsAny)) ? usedBytes(sql) : 0));
      return (await orNull(size)) ?? 0;
    },

    /** Resolves with whether it worked. */
    clear: async () => (await orNull(destroy())) !== null,
  };
}
