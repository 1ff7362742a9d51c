import pLimit from 'p-limit';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite that we use. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlEngine {
  openDatabaseAsync(name: string): Promise<Sql>;
  deleteDatabaseAsync(name: string): Promise<void>;
}

/** A later release stored this. We must neither guess at it nor change it. */
export class NewerFormatError extends Error {}

export type StorageTrouble = 'newerFormat' | 'unavailable';

export const troubleOf = (error: unknown): StorageTrouble =>
  error instanceof NewerFormatError ? 'newerFormat' : 'unavailable';

/**
 * One SQLite file, opened on first use. `migrations[n]` takes its schema from version n to n + 1.
 * Tasks run one at a time, so that no statement strays into another's transaction.
 */
export function createDatabase(engine: SqlEngine, name: string, migrations: readonly string[]) {
  const inTurn = pLimit(1);
  let connection: Sql | null = null;
  let isMigrated = false;

  async function connect(): Promise<Sql> {
    connection ??= await engine.openDatabaseAsync(name);
    if (!isMigrated) await migrate(connection, migrations);
    isMigrated = true;
    return connection;
  }

  return {
    read: <Result>(task: (sql: Sql) => Promise<Result>) =>
      inTurn(async () => task(await connect())),

    /** All of the task is stored, or none of it. */
    write: (task: (sql: Sql) => Promise<unknown>) =>
      inTurn(async () => inTransaction(await connect(), task)),

    /** Deletes the file. The next task starts a new one. */
    destroy: () =>
      inTurn(async () => {
        await connect().catch((error: unknown) => {
          if (error instanceof NewerFormatError) throw error;
        });
        await connection?.closeAsync();
        [connection, isMigrated] = [null, false];
        await engine.deleteDatabaseAsync(name);
      }),
  };
}

export async function firstValue(sql: Sql, query: string): Promise<number> {
  const [row = {}] = await sql.getAllAsync<Record<string, number | null>>(query, []);
  return Object.values(row)[0] ?? 0;
}

async function migrate(sql: Sql, migrations: readonly string[]): Promise<void> {
  const version = await firstValue(sql, 'PRAGMA user_version');
  if (version > migrations.length) throw new NewerFormatError();
  if (version === migrations.length) return;
  const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
  await inTransaction(sql, () => sql.execAsync(steps.join(';')));
}

async function inTransaction(sql: Sql, task: (sql: Sql) => Promise<unknown>): Promise<void> {
  try {
    await sql.execAsync('BEGIN');
    await task(sql);
    await sql.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses to do so again.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
