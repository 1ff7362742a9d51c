import { fromByteArray, toByteArray } from 'base64-js';
import pLimit from 'p-limit';

import { CACHE_FILE } from '@/services/local/cacheSchema';
import type { Sql, SqlEngine, SqlValue } from '@/services/local/database';

const BLOB_PREFIX = 'base64:';

/** Each file operation is slow in a browser, so these reduce their number. */
const BROWSER_PRAGMAS =
  'PRAGMA page_size = 32768; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY; PRAGMA locking_mode = EXCLUSIVE';

const encodeBlob = (value: SqlValue) =>
  value instanceof Uint8Array ? BLOB_PREFIX + fromByteArray(value) : value;

function decodeBlobs(row: Record<string, SqlValue>): void {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'string' && value.startsWith(BLOB_PREFIX))
      row[column] = toByteArray(value.slice(BLOB_PREFIX.length));
  }
}

/**
 * Stores BLOB parameters as base64 text. The WebAssembly build returns each BLOB as a view of its
 * heap, which the next result row overwrites.
 */
function wrapWithTextBlobs(database: Sql): Sql {
  return {
    execAsync: (source) => database.execAsync(source),
    closeAsync: () => database.closeAsync(),
    runAsync: (source, params) => database.runAsync(source, params.map(encodeBlob)),
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const rows = await database.getAllAsync<Record<string, SqlValue>>(source, params);
      rows.forEach(decodeBlobs);
      return rows as Row[];
    },
  };
}

/** Works around the limitations that expo-sqlite has in a browser only. */
export function adaptSqliteToBrowser(engine: SqlEngine): SqlEngine {
  // Concurrent opens each initialise the WebAssembly module, and the second one fails.
  const runSerially = pLimit(1);
  return {
    ...engine,
    async openDatabaseAsync(name) {
      const database = await runSerially(() => engine.openDatabaseAsync(name));
      if (name !== CACHE_FILE) return database;
      // A corrupt file fails here too. The cache's own first query detects and deletes it.
      await database.execAsync(BROWSER_PRAGMAS).catch(() => {});
      return wrapWithTextBlobs(database);
    },
  };
}
