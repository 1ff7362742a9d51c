PRAGMA user_version = 1;

CREATE TABLE saved_places (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_km INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  seen_passes TEXT NOT NULL
);
INSERT INTO saved_places VALUES ('place-1', 'Chalet de l''Athabasca', 52.87946, -118.08041, 50, '2026-12-10T15:00:01.000Z', '{"noaa20":[1796896080000]}');

CREATE TABLE recent_places (rank INTEGER PRIMARY KEY, place TEXT NOT NULL);
INSERT INTO recent_places VALUES (0, '{"name":"Maligne Lake","kind":"lake","lat":52.67,"lon":-117.53,"region":"Alberta","country":"Canada","countryAlpha2":"CA"}');
INSERT INTO recent_places VALUES (1, '{"name":"52.50000, -118.25000","kind":"coordinates","lat":52.5,"lon":-118.25}');
