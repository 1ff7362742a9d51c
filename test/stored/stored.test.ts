import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROUTINE } from '@/models/coverage/freshness';
import { toDetection } from '@/models/fires/detection';
import { NO_FILTERS } from '@/models/fires/filters';
import { DEFAULT_SETTINGS } from '@/services/local/settingsFile';

import { BERN, installApp, openApp } from '../support/runningApp';

// Each directory is a dump of one storage format version. Never edit one: a new version gets a
// migration and a new directory.

const SAMPLES = readdirSync(__dirname).filter((name) => /^v\d+$/.test(name));
const STORED_AT = Date.parse('2026-12-10T15:00Z');

async function installWithSample(sample) {
  const app = await installApp({ at: STORED_AT });
  app.network.setOnline(false);
  for (const name of readdirSync(path.join(__dirname, sample))) {
    const text = readFileSync(path.join(__dirname, sample, name), 'utf8');
    if (name.endsWith('.sql')) app.disk.runScript(path.basename(name, '.sql'), text);
    else
      for (const [key, value] of Object.entries(JSON.parse(text)))
        app.disk.entries.set(key, JSON.stringify(value));
  }
  return app;
}

describe.each(SAMPLES)('sample %s', (sample) => {
  let app;
  beforeEach(async () => {
    app = await (await installWithSample(sample)).open({ lat: 47.1, lon: 9.5 });
  });

  test('keeps its settings', () => {
    expect(app.settings.getState()).toMatchObject({
      countryCode: 'LIE',
      unit: 'mi',
      language: 'fr',
      filters: {
        modisEnabled: false,
        viirsEnabled: false,
        modisMinConfidence: 80,
        viirsMinClass: 'high',
      },
      canadaHotspots: false,
      canadaPerimeters: false,
      baseMap: 'satellite',
      viewMode: { mode: 'history', month: '2026-11', startDay: 2, endDay: 3 },
      locateRadiusKm: 50,
      ownMapKey: '0'.repeat(32),
      provenMapKey: '0'.repeat(32),
      refreshedAt: STORED_AT,
      disclaimerRead: true,
    });
  });

  test('keeps its saved and recent places', () => {
    const { saved, recent } = app.places.getState();
    expect(saved).toMatchObject([
      {
        id: 'place-1',
        name: "Chalet de l'Athabasca",
        lat: 52.87946,
        lon: -118.08041,
        radiusKm: 50,
        createdAt: '2026-12-10T15:00:01.000Z',
        seenPasses: { noaa20: [Date.parse('2026-12-10T09:48Z')] },
      },
    ]);
    expect(recent).toMatchObject([
      { name: 'Maligne Lake', kind: 'lake', region: 'Alberta', countryAlpha2: 'CA' },
      { kind: 'coordinates', lat: 52.5, lon: -118.25 },
    ]);
  });

  test('keeps its live window, and its History with the day that Suomi NPP missed', async () => {
    app.setFilters(NO_FILTERS);
    const past = app.view();
    app.history.leave();
    await app.wait();
    const live = app.view();
    expect([live, past]).toMatchObject([
      { kind: 'found', checkedAt: STORED_AT },
      { kind: 'found' },
    ]);
    expect([...live.sightings, ...past.sightings].map(toDetection)).toMatchObject([
      {
        satellite: 'Aqua',
        lat: 47.12345,
        lon: 9.54321,
        acqTime: '1035',
        confidenceNum: 85,
        frp: 42.5,
        brightnessK: 330,
        scan: 1.1,
        track: 0.4,
      },
      {
        satellite: 'NOAA-20',
        acqDate: '2026-11-02',
        confidenceClass: 'high',
        dayNight: 'N',
        type: 'fixed',
      },
    ]);
  });

  test('keeps both Canadian layers', async () => {
    const layers = [app.hotspots, app.perimeters];
    await Promise.all(layers.map((layer) => layer.ensure(ROUTINE)));
    expect(layers.map((layer) => layer.getState())).toMatchObject([
      { fetchedAt: STORED_AT, items: [{ lat: 52.75, agency: 'PC', frp: 12.4 }] },
      { fetchedAt: STORED_AT, items: [{ id: '17', areaHa: 3740 }] },
    ]);
  });
});

describe('the newest sample', () => {
  const installNewestSample = () => installWithSample(`v${SAMPLES.length}`);

  test('has every file, table and column that the app makes, with rows in each table', async () => {
    const COLUMNS_QUERY =
      'SELECT t.name AS tableName, c.name, c.type, user_version FROM sqlite_schema t, pragma_table_info(t.name) c, pragma_user_version ORDER BY 1, 2';
    const getSchema = ({ disk }) =>
      disk
        .fileNames()
        .flatMap((file) => disk.query(file, COLUMNS_QUERY).map((column) => ({ file, ...column })));
    const [fresh, sample] = [
      await openApp({ region: 'CH', over: BERN }),
      await installNewestSample(),
    ];
    expect(getSchema(sample)).toEqual(getSchema(fresh));
    expect(sample.disk.entries.get('settings/version')).toBe(
      fresh.disk.entries.get('settings/version'),
    );
    const isColumnEmpty = ({ file, tableName, name }) =>
      !sample.disk.query(file, `SELECT 1 FROM ${tableName} WHERE ${name} NOT NULL`)[0];
    expect(getSchema(sample).filter(isColumnEmpty)).toEqual([]);
  });

  test('has a value other than the default for every setting', async () => {
    const settings = (await (await installNewestSample()).open()).settings.getState();
    for (const [name, value] of Object.entries(DEFAULT_SETTINGS))
      expect(settings).not.toHaveProperty(name, value);
  });
});
