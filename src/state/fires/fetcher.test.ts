import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { lastDays } from '@/models/days';

import { STAND_IN_KEY } from '../../../dev/standInKey';
import { HEADER, lineOf } from '../../../test/support/rows';
import {
  BERN,
  HALLS_GAP,
  installApp,
  JASPER,
  openApp,
  START,
  TEMAGAMI,
} from '../../../test/support/runningApp';

const OTHER_KEY = 'f'.repeat(32);
const KEYLESS = { region: 'CH', builtInMapKey: null };
const DENVER = { lat: 37.5, lon: -102.5 };
const MID_PACIFIC = { lat: -32.5, lon: -132.5 };
/** On the edge of Australia's file, with land to the east and only sea to the west. */
const OFF_SHARK_BAY = { lat: -27.5, lon: 110 };

const filesAsked = (app) => app.sent(/MODIS/).map((path) => /C6_1_(.+)\.csv/.exec(path)[1]);

describe('requests', () => {
  test('at most four are in flight, and none twice', async () => {
    const app = await installApp({ region: 'CH' });
    app.fail({ kind: 'slow', delayMs: SECOND });
    await app.open(BERN);
    for (const place of [HALLS_GAP, BERN, DENVER, HALLS_GAP]) await app.panTo(place);
    await app.tapRefresh();
    void app.retry();
    await app.wait();
    expect(app.standIns.requests).toHaveLength(4);
    await app.wait(10 * SECOND);
    const detectionRequests = app.sent();
    expect(detectionRequests).toHaveLength(9);
    expect(new Set(detectionRequests).size).toBe(9);
  });

  test.each([
    ['with a key', {}],
    ['without one', KEYLESS],
  ])('%s, one answered after midnight blanks no day', async (_, options) => {
    const app = await installApp({ region: 'AU', at: '2026-08-14T23:59:59Z', ...options });
    const firstDay = lastDays(1, Date.now() - DAY);
    const { fetch } = app.standIns;
    app.standIns.fetch = (...request) =>
      new Promise((arrive) => setTimeout(arrive, 2 * SECOND)).then(() => fetch(...request));
    await app.open(HALLS_GAP);
    await app.wait(MINUTE);
    expect(app.view(firstDay).count).toBeGreaterThan(0);
    expect(app.view().checkedAt).toBeGreaterThan(Date.parse('2026-08-15T00:00Z'));
  });
});

describe('keys', () => {
  test('a quota refusal holds every request back for 10 minutes', async () => {
    const app = await installApp({ region: 'CH' });
    app.fail({ kind: 'quota' });
    expect((await app.open()).notice()).toMatchObject({ kind: 'updateFailed', reason: 'quota' });
    app.fail();
    app.sent();
    await app.panTo(HALLS_GAP);
    await app.wait(10 * MINUTE - 1);
    expect([app.sent(), app.view().reason]).toEqual([[], 'quota']);
    await app.wait(1);
    expect(app.view().kind).toBe('found');
  });

  test('a key that never worked is called bad, and a good one takes effect at once', async () => {
    const app = await openApp({ region: 'CH', builtInMapKey: OTHER_KEY });
    expect(app.view().reason).toBe('badKey');
    await expect(app.checkMapKey(OTHER_KEY)).rejects.toMatchObject({ reason: 'badKey' });
    app.settings.change({ ownMapKey: STAND_IN_KEY });
    await app.wait();
    expect(app.view().kind).toBe('none');
  });

  test('a key that has worked is over quota when it is called invalid, and is kept', async () => {
    const app = await openApp(KEYLESS);
    await app.checkMapKey(STAND_IN_KEY);
    app.settings.change({ ownMapKey: STAND_IN_KEY });
    await app.wait();
    const { fetch } = app.standIns;
    app.standIns.fetch = (url, init) => fetch(url.replace(STAND_IN_KEY, OTHER_KEY), init);
    jest.setSystemTime(START + DAY);
    await app.open();
    expect([app.view().failure, app.settings.getState().mapKey]).toEqual(['quota', STAND_IN_KEY]);
  });
});

describe('without a key', () => {
  test('regional files are read where they do, and the global one otherwise', async () => {
    const app = await openApp(KEYLESS);
    expect(filesAsked(app)).toEqual(['Europe_24h']);
    await app.panTo(JASPER);
    await app.panTo(TEMAGAMI);
    expect(filesAsked(app)).toEqual(['Canada_24h']);
    await app.panTo({ lat: 0, lon: 0 }, 1);
    expect(filesAsked(app)).toEqual(['Global_24h']);
  });

  test('sea beyond the files rules out a zero, but an old look at it makes nothing stale', async () => {
    const app = await openApp({ ...KEYLESS, over: OFF_SHARK_BAY });
    const leftOut = { kind: 'partial', reason: 'beyondFiles', stale: false };
    expect(app.view()).toMatchObject(leftOut);
    await app.panTo(MID_PACIFIC);
    await app.panTo(OFF_SHARK_BAY);
    expect(app.view().kind).toBe('none');
    await app.comeBackAfter(DAY);
    expect(app.view()).toMatchObject({ ...leftOut, checkedAt: START + DAY });
  });

  test('a slow old reply does not overwrite a newer one where two files overlap', async () => {
    const app = await openApp(KEYLESS);
    app.standIns.replay({});
    app.fail({ kind: 'slow', delayMs: 10 * SECOND, match: 'Canada' });
    await app.panTo(JASPER);
    await app.wait(SECOND);
    app.standIns.replay({ noaa20: `${HEADER}\n${lineOf({ ...TEMAGAMI, at: START })}` });
    await app.panTo(DENVER);
    await app.wait(10 * SECOND);
    expect(app.savedRow(TEMAGAMI).count).toBe(1);
    app.network.setOnline(false);
    expect((await app.open(TEMAGAMI)).view().count).toBe(1);
  });

  test('a file on its way is not asked for again when one that overlaps it fails', async () => {
    const app = await openApp(KEYLESS);
    app.fail({ kind: 'slow', match: 'Canada' }, { kind: 'error', match: 'USA' });
    app.sent();
    for (const place of [JASPER, DENVER, TEMAGAMI]) await app.panTo(place);
    void app.retry();
    await app.wait(10 * SECOND);
    expect(filesAsked(app)).toEqual(['Canada_24h', 'USA_contiguous_and_Hawaii_24h']);
    expect(app.view()).toMatchObject({ kind: 'none', failure: null });
  });

  test('a view of open sea can be retried and refreshed', async () => {
    const app = await openApp(KEYLESS);
    app.fail({ kind: 'error' });
    await app.panTo(MID_PACIFIC);
    app.fail();
    await app.retry();
    expect(app.view().kind).toBe('none');
    await app.comeBackAfter(HOUR);
    await app.tapRefresh();
    expect(app.view().checkedAt).toBe(START + HOUR);
  });
});
