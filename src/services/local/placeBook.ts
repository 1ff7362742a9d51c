import * as z from 'zod/mini';

import { FEEDS } from '@/models/fires/feeds';
import type { RadiusKm } from '@/models/places/ring';
import type { SavedPlace } from '@/models/places/savedPlace';
import { type Place, PLACE_KINDS } from '@/models/search/place';

import { createDatabase, type SqlEngine } from './database';
import { parseJson } from './json';

const PLACES_FILE = 'places.db';

const MIGRATIONS = [
  `CREATE TABLE saved_places (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     radius_km INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     seen_passes TEXT NOT NULL
   );
   CREATE TABLE recent_places (rank INTEGER PRIMARY KEY, place TEXT NOT NULL)`,
];

interface SavedRow extends Pick<SavedPlace, 'id' | 'name' | 'lat' | 'lon'> {
  radius_km: RadiusKm;
  created_at: string;
  seen_passes: string;
}

const seenPasses = z.catch(z.partialRecord(z.enum(FEEDS), z.array(z.number())), {});

const recentPlace = z.object({
  name: z.string(),
  kind: z.catch(z.enum(PLACE_KINDS), 'other'),
  lat: z.number(),
  lon: z.number(),
  region: z.optional(z.string()),
  country: z.optional(z.string()),
  countryAlpha2: z.optional(z.string()),
});

/** The user's own places, in a file of their own that nothing done to the cache can touch. */
export function createPlaceBook(engine: SqlEngine) {
  const { read, write } = createDatabase(engine, PLACES_FILE, MIGRATIONS);

  return {
    async readSaved(): Promise<SavedPlace[]> {
      const query = 'SELECT * FROM saved_places ORDER BY rowid';
      const rows = await read((sql) => sql.getAllAsync<SavedRow>(query, []));
      return rows.map(({ id, name, lat, lon, ...row }) => ({
        id,
        name,
        lat,
        lon,
        radiusKm: row.radius_km,
        createdAt: row.created_at,
        seenPasses: seenPasses.parse(parseJson(row.seen_passes)),
      }));
    },

    put: ({ id, name, lat, lon, radiusKm, createdAt, seenPasses: passes }: SavedPlace) =>
      write((sql) =>
        sql.runAsync(
          `INSERT INTO saved_places VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE
           SET name = excluded.name, radius_km = excluded.radius_km, seen_passes = excluded.seen_passes`,
          [id, name, lat, lon, radiusKm, createdAt, JSON.stringify(passes)],
        ),
      ),

    remove: (id: string) =>
      write((sql) => sql.runAsync('DELETE FROM saved_places WHERE id = ?', [id])),

    async readRecent(): Promise<Place[]> {
      const query = 'SELECT place FROM recent_places ORDER BY rank';
      const rows = await read((sql) => sql.getAllAsync<{ place: string }>(query, []));
      return rows.flatMap(({ place }) => recentPlace.safeParse(parseJson(place)).data ?? []);
    },

    writeRecent: (places: readonly Place[]) =>
      write(async (sql) => {
        await sql.execAsync('DELETE FROM recent_places');
        await sql.runAsync('INSERT INTO recent_places SELECT key, value FROM json_each(?)', [
          JSON.stringify(places),
        ]);
      }),
  };
}
