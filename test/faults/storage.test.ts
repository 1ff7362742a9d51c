import {
  COMPLETE_VIEW,
  expectAccurateVerdict,
  getSavedNames,
  getStorageError,
  installWithFires,
  openPopulatedApp,
  restartOffline,
} from './storageSetup';
import { BERN, HALLS_GAP } from '../support/runningApp';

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
