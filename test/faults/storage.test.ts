import * as fc from 'fast-check';

import { HOUR } from '@/constants/time';
import { toDetection } from '@/models/fires/detection';

import { HEADER, lineOf } from '../support/rows';
import { BERN, HALLS_GAP, installApp, START } from '../support/runningApp';

const FEED_FILES = {
  modis: [HEADER, lineOf({ ...BERN, at: START, confidence: 90 })].join('\n'),
  noaa20: [HEADER, lineOf({ ...BERN, at: START }), lineOf({ ...BERN, at: START - HOUR })].join(
    '\n',
  ),
};
const COMPLETE_VIEW = { kind: 'found', count: 3, loading: false, stale: false };
/** Byte offset of `user_version` in an SQLite header. */
const USER_VERSION_OFFSET = 60;

const getSavedNames = (app) => app.places.getState().saved.map(({ name }) => name);
const getStorageError = (app) => app.notices.getState().storageTrouble;

async function installWithFires() {
  const app = await installApp({ region: 'CH' });
  app.standIns.replay(FEED_FILES);
  return app;
}

/** An app with a filled cache, a saved place and a changed setting. */
async function openPopulatedApp() {
  const app = await (await installWithFires()).open(BERN);
  await app.places.save(BERN);
  app.settings.change({ unit: 'mi' });
  await app.wait();
  return app;
}

function restartOffline(app) {
  app.close();
  app.network.setOnline(false);
  return app.open(BERN);
}

/** A partial cache may lose detections, but must not report them as complete. */
function expectAccurateVerdict(app) {
  const { kind, count, sightings, checkedAt } = app.view();
  expect(count === COMPLETE_VIEW.count ? ['found', 'partial'] : ['partial', 'unchecked']).toContain(
    kind,
  );
  expect(() => sightings.map(toDetection)).not.toThrow();
  expect(() => new Date(checkedAt).toISOString()).not.toThrow();
}

test('a crash after any storage operation loses no listed place and stores no partial reply', async () => {
  let operationCount = 0;
  for (let hasCrashed = true; hasCrashed; operationCount++) {
    const app = await installWithFires();
    app.network.setOnline(false);
    await app.open(BERN);
    await app.places.save(BERN);
    await app.places.remember(BERN);

    app.disk.stopAfter(operationCount);
    void app.places.remember(HALLS_GAP);
    void app.places.save({ ...BERN, lat: 47, name: 'Hut' });
    await app.setOnline(true);
    const expectedNames = getSavedNames(app);
    hasCrashed = app.disk.hasStopped();

    await restartOffline(app);
    expect(getSavedNames(app)).toEqual(expectedNames);
    expect(app.places.getState().recent.at(-1).name).toBe('Bern');
    expectAccurateVerdict(app);
    await app.setOnline(true);
    expect(app.view()).toMatchObject(COMPLETE_VIEW);
    expect(getStorageError(app)).toBeNull();
    await app.uninstall();
  }
  expect(operationCount).toBeGreaterThan(30);
});

describe('with a full disk', () => {
  test('a fresh install shows fires and reports the storage error', async () => {
    const app = await installWithFires();
    app.disk.setFull(true);

    await app.open(BERN);

    expect(app.view()).toMatchObject(COMPLETE_VIEW);
    expect(getStorageError(app)).toBe('unavailable');
  });

  test('saving a place fails until there is space', async () => {
    const app = await installWithFires();
    app.disk.setFull(true);
    await app.open(BERN);
    expect(await app.places.save(BERN)).toBe('unavailable');
    expect(getSavedNames(app)).toEqual([]);

    app.disk.setFull(false);

    expect(await app.places.save(BERN)).toBeNull();
    expect(getSavedNames(app)).toEqual(['Bern']);
  });

  test('failed writes lose nothing that was already stored', async () => {
    const app = await openPopulatedApp();
    app.disk.setFull(true);
    await app.panTo(BERN, 3);
    let saveError = null;
    for (let lat = 46; !saveError; lat += 0.01)
      saveError = await app.places.save({ ...BERN, lat, name: 'x'.repeat(100) });
    expect(getStorageError(app)).toBe('unavailable');
    const expectedNames = getSavedNames(app);

    await restartOffline(app);

    expect(app.view()).toMatchObject(COMPLETE_VIEW);
    expect(getSavedNames(app)).toEqual(expectedNames);
  });

  test('a setting that cannot be stored raises a notice', async () => {
    const app = await openPopulatedApp();
    app.disk.setFull(true);

    app.settings.change({ language: 'fr' });
    await app.wait();

    expect(app.notice()).toEqual({ kind: 'saveFailed' });
  });

  test('an unsaved setting is stored with the next change', async () => {
    const app = await openPopulatedApp();
    app.disk.setFull(true);
    app.settings.change({ language: 'fr', baseMap: 'satellite' });
    await app.wait();

    app.disk.setFull(false);
    app.settings.change({ language: 'en' });
    await app.wait();

    await app.open();
    expect(app.settings.getState()).toMatchObject({ language: 'en', baseMap: 'satellite' });
  });
});

describe('a corrupt cache gives accurate verdicts and is rebuilt', () => {
  function expectRecovery(anyCorruption, corruptCache) {
    const property = fc.asyncProperty(fc.noBias(anyCorruption), async (corruption) => {
      const app = await openPopulatedApp();
      corruptCache(app.disk, corruption);
      expectAccurateVerdict(await restartOffline(app));

      await app.setOnline(true);
      await app.tapRefresh();
      expect(app.view()).toMatchObject(COMPLETE_VIEW);

      await app.comeBackAfter(9 * HOUR);
      await restartOffline(app);
      expect(app.view()).toMatchObject({ ...COMPLETE_VIEW, checkedAt: Date.now() });
      expect(getSavedNames(app)).toEqual(['Bern']);
      await app.uninstall();
    });
    return fc.assert(property, { numRuns: 20, endOnFailure: true });
  }

  test('after the file is truncated', () =>
    expectRecovery(fc.nat(), (disk, length) => {
      const bytes = disk.readFile('cache.db');
      disk.writeFile('cache.db', bytes.slice(0, length % bytes.length));
    }));

  test('after bytes are overwritten', () => {
    const anyOverwrite = fc.record({
      index: fc.nat(),
      length: fc.constantFrom(1, 1, 8, 4096),
      value: fc.nat(255),
    });
    return expectRecovery(anyOverwrite, (disk, { index, length, value }) => {
      const bytes = disk.readFile('cache.db');
      const userVersion = bytes.slice(USER_VERSION_OFFSET, USER_VERSION_OFFSET + 4);
      // Most of the file is zero padding.
      const usedOffsets = Array.from(bytes.keys()).filter((offset) => bytes[offset] !== 0);
      const startOffset = usedOffsets[index % usedOffsets.length];
      bytes.fill(value, startOffset, startOffset + length);
      // A raised version is indistinguishable from a newer release, which is tested below.
      bytes.set(userVersion, USER_VERSION_OFFSET);
      disk.writeFile('cache.db', bytes);
    });
  });

  test('after bits of its blobs are flipped or dropped', () => {
    const anyChange = fc.record({
      index: fc.nat(),
      mask: fc.integer({ min: 1, max: 255 }),
      droppedBytes: fc.constantFrom(0, 0, 3, 24),
    });
    return expectRecovery(anyChange, (disk, { index, mask, droppedBytes }) => {
      for (const { rowid, block } of disk.query(
        'cache.db',
        'SELECT rowid, block FROM units WHERE block NOT NULL',
      )) {
        block[index % block.length] ^= mask;
        disk.query('cache.db', 'UPDATE units SET block = ? WHERE rowid = ?', [
          block.slice(droppedBytes),
          rowid,
        ]);
      }
    });
  });

  test('after a column is set to invalid values', () => {
    const anyColumn = fc.constantFrom(
      'batches.id',
      'batches.fetched_at',
      'batches.feed',
      'batches.absent',
      'batches.newest_at',
      'units.day',
      'units.block',
      'units.batch_id',
      'units.live_batch_id',
    );
    const anyExpression = fc.constantFrom(
      "'text'",
      "x'00ff'",
      '1e300',
      '-rowid',
      '9e18 + rowid * 4096',
    );
    return expectRecovery(
      fc.tuple(anyColumn, anyExpression),
      (disk, [qualifiedColumn, expression]) => {
        const [table, column] = qualifiedColumn.split('.');
        // SQLite accepts only integers in an INTEGER PRIMARY KEY.
        fc.pre(column !== 'id' || expression.includes('rowid'));
        disk.runScript('cache.db', `UPDATE OR IGNORE ${table} SET ${column} = ${expression}`);
      },
    );
  });
});

test('a corrupt places database is reported and not overwritten', async () => {
  const app = await openPopulatedApp();
  app.disk.writeFile('places.db', app.disk.readFile('places.db').fill(7, 0, 16));

  await app.open(BERN);

  expect(app.places.getState().status).toBe('unavailable');
  expect(await app.places.save(HALLS_GAP)).toBe('unavailable');
  expect(app.view()).toMatchObject(COMPLETE_VIEW);
  expect(() => app.disk.query('places.db', 'PRAGMA user_version')).toThrow('not a database');
});

test('data from a newer version is refused and left unchanged', async () => {
  const app = await openPopulatedApp();
  const fileNames = ['cache.db', 'places.db'];
  const dumpDisk = () => [
    ...fileNames.map((name) => Buffer.from(app.disk.readFile(name)).toString('hex')),
    ...app.disk.entries,
  ];
  fileNames.forEach((name) => app.disk.runScript(name, 'PRAGMA user_version = 2'));
  app.disk.entries.set('settings/version', '2');
  const expectedDump = dumpDisk();

  await app.open(BERN);
  expect(getStorageError(app)).toBe('newerFormat');
  expect(app.settings.getState().unit).toBe('km');
  expect(getSavedNames(app)).toEqual([]);
  expect(await app.places.save(HALLS_GAP)).toBe('newerFormat');
  app.settings.change({ language: 'fr' });
  await app.clearCache();
  await app.wait();

  expect(app.notice()).toEqual({ kind: 'actionFailed' });
  expect(app.view()).toMatchObject(COMPLETE_VIEW);
  expect(dumpDisk()).toEqual(expectedDump);
});

describe('Clear cache', () => {
  let app;
  beforeEach(async () => {
    app = await openPopulatedApp();
    await app.setOnline(false);
    expect(await app.cacheSize()).toBeGreaterThan(0);
    await app.clearCache();
  });

  test('empties memory and the file', async () => {
    expect(app.notice()).toEqual({ kind: 'cacheCleared' });
    expect(await app.cacheSize()).toBe(0);
    expect(app.view().kind).toBe('unchecked');
    expect((await restartOffline(app)).view().kind).toBe('unchecked');
  });

  test('keeps places and settings', async () => {
    await restartOffline(app);
    expect(getSavedNames(app)).toEqual(['Bern']);
    expect(app.settings.getState().unit).toBe('mi');
  });
});
