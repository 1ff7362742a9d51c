import initSqlJs, { type Database } from 'sql.js';

import type { Sql, SqlEngine, SqlValue } from '@/services/local/database';
import type { KeyValueStore } from '@/services/local/settingsFile';

import { lazy } from '../lazy';

const loadSqlite = lazy(() => initSqlJs());

export type Disk = Awaited<ReturnType<typeof createDisk>>;

/** A phone's storage: real SQLite files and key-value entries, which outlive the app. */
export async function createDisk() {
  const sqlite = await loadSqlite();
  const files = new Map<string, Database>();
  const entries = new Map<string, string>();
  const limited = new WeakSet<Database>();
  let isFull = false;
  let run = { stepsLeft: Infinity };

  function fileAt(name: string): Database {
    if (!files.has(name)) files.set(name, new sqlite.Database());
    return files.get(name)!;
  }

  function deleteFile(name: string): void {
    files.get(name)?.close();
    files.delete(name);
  }

  function limitToDisk(file: Database): Database {
    // SQLite raises a lower limit to the file's present size.
    if (limited.has(file) !== isFull) file.run(`PRAGMA max_page_count = ${isFull ? 1 : 1e9}`);
    limited[isFull ? 'add' : 'delete'](file);
    return file;
  }

  /** Storage for one run of the app. The run before it is stopped wherever it had got to. */
  function mount(): { sql: SqlEngine; keyValue: KeyValueStore } {
    run.stepsLeft = 0;
    files.forEach(dropOpenTransaction);
    const thisRun = (run = { stepsLeft: Infinity });
    const open = new Set<string>();
    const step = async <Result>(work: () => Result) =>
      thisRun.stepsLeft-- > 0 ? work() : new Promise<never>(() => {});

    function connect(name: string): Sql {
      const onFile = <Result>(work: (file: Database) => Result) =>
        step(() => work(limitToDisk(fileAt(name))));
      fileAt(name);
      open.add(name);
      return {
        execAsync: (source) => onFile((file) => void file.run(source)),
        runAsync: (source, params) => onFile((file) => rowsOf(file, source, params)),
        getAllAsync: (source, params) => onFile((file) => rowsOf(file, source, params)),
        closeAsync: () => step(() => void open.delete(name)),
      };
    }

    return {
      sql: {
        openDatabaseAsync: (name) => step(() => connect(name)),
        deleteDatabaseAsync: (name) =>
          step(() => {
            if (open.has(name)) throw new Error(`Database ${name} is currently open`);
            if (!files.has(name)) throw new Error(`Database ${name} not found`);
            deleteFile(name);
          }),
      },
      keyValue: {
        multiGet: (keys) => step(() => keys.map((key) => [key, entries.get(key) ?? null] as const)),
        multiSet: (pairs) =>
          step(() => {
            if (isFull) throw new Error('database or disk is full');
            pairs.forEach(([key, value]) => entries.set(key, value));
          }),
      },
    };
  }

  return {
    mount,
    entries,
    /** No file can grow, and no entry can be written. */
    setFull: (full: boolean) => void (isFull = full),
    /** The running app gets this many more answers, and then none, as if it had been killed. */
    stopAfter: (steps: number) => void (run.stepsLeft = steps),
    hasStopped: () => run.stepsLeft < 0,
    query: <Row>(name: string, source: string, params: SqlValue[] = []) =>
      rowsOf<Row>(fileAt(name), source, params),
    runScript: (name: string, source: string) => void fileAt(name).run(source),
    fileNames: () => Array.from(files.keys()).sort(),
    readFile: (name: string) => fileAt(name).export(),
    writeFile(name: string, bytes: Uint8Array): void {
      deleteFile(name);
      files.set(name, new sqlite.Database(bytes));
    },
    /** The files live in WebAssembly memory, which is never collected. */
    erase: () => Array.from(files.keys()).forEach(deleteFile),
  };
}

function dropOpenTransaction(file: Database): void {
  try {
    file.run('ROLLBACK');
  } catch {
    // There was none.
  }
}

function rowsOf<Row>(file: Database, source: string, params: SqlValue[]): Row[] {
  const statement = file.prepare(source, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
