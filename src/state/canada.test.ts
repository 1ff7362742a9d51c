import { DAY, HOUR, MINUTE } from '@/constants/time';

import { installApp, JASPER, openApp, START } from '../../test/support/runningApp';

const CWFIS = /geoserver/;
const layersOf = (app) => [app.hotspots, app.perimeters].map((layer) => layer.getState());

test('Australia makes no request for them until the view touches Canada', async () => {
  const app = await openApp({ region: 'AU' });
  await app.tapRefresh();
  expect(app.sent(CWFIS)).toEqual([]);
  await app.panTo(JASPER);
  await app.panTo(JASPER, 7);
  expect(app.sent(CWFIS).map(decodeURIComponent)).toEqual([
    expect.stringContaining('hotspots'),
    expect.stringContaining("lastdate >= '2026-07-31T00:00:00Z'"),
  ]);
});

test('they are stored, and a failure keeps them and leaves the detections alone', async () => {
  const app = await openApp({ over: JASPER });
  const kept = layersOf(app).map(({ items }) => ({ items, fetchedAt: START }));
  kept.forEach(({ items }) => expect(items.length).toBeGreaterThan(0));
  app.sent();
  jest.setSystemTime(START + HOUR);
  await app.open(JASPER);
  expect([app.sent(CWFIS), layersOf(app)]).toEqual([[], kept]);

  app.fail({ kind: 'xml', match: 'geoserver' });
  await app.comeBackAfter(DAY);
  await app.wait(2 * MINUTE - 1);
  expect(app.sent(CWFIS)).toHaveLength(2);
  expect(layersOf(app)).toMatchObject(
    kept.map((layer) => ({ ...layer, attempt: { state: 'failed' } })),
  );
  expect(app.view()).toMatchObject({ kind: 'found', stale: false, failure: null });
});

test('a layer that is off is fetched only when it is switched on', async () => {
  const app = await openApp({ region: 'CH' });
  app.settings.change({ canadaHotspots: false, canadaPerimeters: false });
  await app.panTo(JASPER);
  expect(app.sent(CWFIS)).toEqual([]);
  app.settings.change({ canadaHotspots: true });
  await app.wait();
  expect(app.sent(CWFIS)).toEqual([expect.stringContaining('hotspots')]);
});

test('nothing is sent for an app that was closed while it read the cache', async () => {
  const app = await installApp({ region: 'CH' });
  await app.open();
  app.sent();
  app.camera.moved({ ...JASPER, zoom: 9 });
  app.close();
  await app.wait(MINUTE);
  expect([app.sent(/./), jest.getTimerCount()]).toEqual([[], 0]);
});

test('cached perimeters are restored for a saved place in Canada, from any country', async () => {
  const app = await openApp();
  await app.places.save(JASPER);
  app.settings.change({ countryCode: 'AUS' });
  await app.wait();
  app.sent();

  await app.open();

  expect(app.perimeters.getState().items).not.toEqual([]);
  expect(app.sent(CWFIS)).toEqual([]);
});
