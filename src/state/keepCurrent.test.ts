import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { findCountry } from '@/models/countries/countries';
import { statusOf } from '@/models/coverage/verdict';
import { boxContains } from '@/models/geo/box';
import { cellsInside } from '@/models/geo/grid';

import {
  BERN,
  HALLS_GAP,
  installApp,
  JASPER,
  openApp,
  readRequest,
  START,
} from '../../test/support/runningApp';

const cellsAsked = (paths, source = 'MODIS_NRT') =>
  paths
    .map(readRequest)
    .flatMap((request) => (request.source === source ? cellsInside(request.box) : []));

describe('auto refresh', () => {
  test("a fresh install fetches the device's country in a few dated requests", async () => {
    const app = await openApp();
    const sent = app.sent();
    for (const source of ['MODIS_NRT', 'VIIRS_NOAA20_NRT', 'VIIRS_NOAA21_NRT'])
      expect(cellsAsked(sent, source)).toEqual(expect.arrayContaining(findCountry('CAN').cells));
    expect(sent.length).toBeLessThanOrEqual(9);
    sent.forEach((path) => expect(path).toMatch(/\/2\/2026-08-13$/));
    expect(app.view()).toMatchObject({ kind: 'found', checkedAt: START, stale: false });
  });

  test('opening fetches nothing until a checkpoint has passed', async () => {
    const app = await openApp();
    const { count } = app.view();
    app.sent();
    jest.setSystemTime(Date.parse('2026-08-14T23:59Z'));
    await app.open();
    expect([app.sent(/./), app.view().count]).toEqual([[], count]);
    jest.setSystemTime(Date.parse('2026-08-15T00:00Z'));
    await app.open();
    expect(app.view().checkedAt).toBe(Date.now());
  });

  test.each(['11:58', '23:58'])(
    'data from %s UTC is renewed on coming back after the checkpoint',
    async (time) => {
      const app = await openApp({ at: `2026-08-14T${time}Z`, region: 'CH' });
      app.sent();
      await app.comeBackAfter(MINUTE);
      expect(app.sent()).toEqual([]);
      await app.comeBackAfter(MINUTE);
      expect(app.view().checkedAt).toBe(Date.now());
    },
  );

  test('a checkpoint is noticed while the app is in front, but not behind', async () => {
    const app = await openApp({ at: '2026-08-14T11:59Z', region: 'CH' });
    await app.wait(2 * MINUTE);
    expect(app.view().checkedAt).toBe(Date.parse('2026-08-14T12:00Z'));
    app.sent();
    app.lifecycle.setInFront(false);
    await app.wait(13 * HOUR);
    expect(app.sent(/./)).toEqual([]);
  });

  test('choosing a country moves the map there and fetches it', async () => {
    const app = await openApp({ region: 'CH' });
    app.chooseCountry(findCountry('AUS'));
    await app.wait();
    expect(boxContains(app.camera.getState().viewport.box, HALLS_GAP)).toBe(true);
    expect(cellsAsked(app.sent())).toEqual(expect.arrayContaining(findCountry('AUS').cells));
  });
});

describe('batch states', () => {
  test('idle, loading, fresh, stale after 12 h, and an error that keeps the data', async () => {
    const app = await installApp({ region: 'CH' });
    const status = () => statusOf(app.view());
    app.network.setOnline(false);
    await app.open(JASPER);
    expect(status()).toBe('idle');

    app.fail({ kind: 'slow', delayMs: SECOND });
    await app.setOnline(true);
    expect(status()).toBe('loading');
    await app.wait(2 * SECOND);
    const { count } = app.view();

    await app.setOnline(false);
    await app.comeBackAfter(12 * HOUR - 2 * SECOND - 1);
    expect(status()).toBe('fresh');
    await app.comeBackAfter(1);
    expect(status()).toBe('stale');

    app.fail({ kind: 'error' });
    await app.setOnline(true);
    expect(status()).toBe('error');
    expect(app.view()).toMatchObject({ kind: 'found', count, checkedAt: START });
  });

  test('a failed update on opening is announced with the time of the data, but not each retry', async () => {
    const app = await openApp({ region: 'CH' });
    app.fail({ kind: 'error' });
    jest.setSystemTime(START + DAY);
    const notice = (await app.open()).notice();
    expect(notice).toEqual({ kind: 'updateFailed', reason: 'badReply', dataFrom: START });
    await app.wait(5 * MINUTE);
    expect(app.notice()).toBe(notice);
  });
});

describe('panning', () => {
  test('the cache draws before any request is made', async () => {
    const app = await openApp({ region: 'CH', over: JASPER });
    const { count } = app.view();
    const drawn = [];
    const { fetch } = app.standIns;
    app.standIns.fetch = (...request) => (drawn.push(app.view().count), fetch(...request));
    jest.setSystemTime(START + DAY);
    app.settings.change({ canadaHotspots: false, canadaPerimeters: false });
    await app.wait();
    await app.open(JASPER);
    expect(drawn[0]).toBe(count);
  });

  test('only missing cells are fetched, and nothing loaded is dropped', async () => {
    const app = await openApp({ region: 'CH', over: JASPER });
    const { count } = app.view();
    app.sent();
    await app.panTo({ ...JASPER, lon: -120 });
    expect(app.sent(/MODIS/).map((path) => readRequest(path).box)).toEqual([
      { west: -125, south: 50, east: -120, north: 55 },
    ]);
    await app.panTo(BERN);
    await app.panTo(JASPER);
    expect([app.sent(), app.view().count]).toEqual([[], count]);
  });

  test('a view across the date line is fetched from both sides, once', async () => {
    const app = await openApp({ region: 'CH' });
    app.sent();
    await app.panTo({ lat: -17.5, lon: 179.9 });
    expect(app.sent(/MODIS/).map((path) => readRequest(path).box)).toEqual([
      { west: -180, south: -20, east: -175, north: -15 },
      { west: 175, south: -20, east: 180, north: -15 },
    ]);
    await app.panTo({ lat: -17.5, lon: -179.9 });
    expect([app.sent(), app.view().kind]).toEqual([[], 'none']);
  });

  test('a failing area is left alone for 2 minutes, however the map moves', async () => {
    const app = await openApp({ region: 'CH' });
    app.fail({ kind: 'error' });
    await app.panTo(HALLS_GAP);
    app.sent();
    app.fail();
    for (const zoom of [10, 11, 9]) await app.panTo(HALLS_GAP, zoom);
    await app.wait(2 * MINUTE - 1);
    expect(app.sent()).toEqual([]);
    await app.wait(1);
    expect(app.view().kind).toBe('found');
  });
});

describe('offline', () => {
  test('the cache shows, nothing is sent, and the rest comes with the network', async () => {
    const app = await openApp({ region: 'CH', over: JASPER });
    const { count } = app.view();
    const asked = jest.spyOn(app.services.firms, 'detections');
    app.network.setOnline(false);
    await app.open(JASPER);
    expect(app.view()).toMatchObject({ kind: 'found', count });
    await app.panTo(HALLS_GAP);
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'offline' });
    expect(asked).not.toHaveBeenCalled();
    await app.setOnline(true);
    expect(app.view().kind).toBe('found');
  });

  test('what failed is tried again as soon as the network returns, in the background too', async () => {
    const app = await installApp({ region: 'CH' });
    app.fail({ kind: 'cut' });
    await app.open(JASPER);
    app.fail();
    await app.setOnline(false);
    app.lifecycle.setInFront(false);
    await app.setOnline(true);
    await app.comeBackAfter(SECOND);
    expect(app.view().kind).toBe('found');
  });
});
