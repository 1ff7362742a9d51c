export const CACHE_FILE = 'cache.db';

// A unit's coverage and its data share one row, so that neither can outlive the other.
export const CACHE_MIGRATIONS = [
  `CREATE TABLE batches (
     id INTEGER PRIMARY KEY,
     feed TEXT NOT NULL,
     west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
     first_day INTEGER NOT NULL, last_day INTEGER NOT NULL,
     fetched_at REAL NOT NULL,
     country_code TEXT NOT NULL,
     absent INTEGER NOT NULL,
     row_count INTEGER NOT NULL,
     skipped_rows INTEGER NOT NULL,
     newest_at REAL
   );
   CREATE TABLE units (
     day INTEGER NOT NULL,
     feed TEXT NOT NULL,
     cell INTEGER NOT NULL,
     batch_id INTEGER NOT NULL,
     live_batch_id INTEGER, -- set while the unit is half of its cell's latest live window
     block BLOB,            -- null when it was checked and found empty
     PRIMARY KEY (day, feed, cell)
   );
   CREATE INDEX live_units ON units (feed, cell) WHERE live_batch_id IS NOT NULL;
   CREATE TABLE day_uses (day INTEGER PRIMARY KEY, turn INTEGER NOT NULL);
   CREATE TABLE layers (name TEXT PRIMARY KEY, fetched_at REAL NOT NULL, json TEXT NOT NULL)`,
];
