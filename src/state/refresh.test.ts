import { DAY, MINUTE, SECOND } from '@/constants/time';
import { cooldownLeft } from '@/models/coverage/freshness';

import { BERN, HALLS_GAP, JASPER, openApp, START } from '../../test/support/runningApp';

let app;
const countdown = () => cooldownLeft(app.settings.getState().refreshedAt, app.services.clock());

beforeEach(async () => {
  app = await openApp({ region: 'CH', over: JASPER });
  await app.wait(MINUTE);
  app.sent();
});

test('Refresh spins until the country, the view and the saved rings are fetched anew', async () => {
  await app.places.save(HALLS_GAP);
  await app.wait(MINUTE);
  app.fail({ kind: 'slow', delayMs: SECOND });
  await app.tapRefresh();
  await app.tapRefresh();
  expect(app.refresh.getState().refreshing).toBe(true);
  await app.wait(10 * SECOND);
  expect(app.refresh.getState().refreshing).toBe(false);
  for (const place of [BERN, JASPER, HALLS_GAP])
    expect(app.savedRow(place).checkedAt).toBe(START + 2 * MINUTE);
  expect(app.notice()).toBeNull();
});

test('the countdown runs for 5 minutes from the answer, through a restart', async () => {
  app.fail({ kind: 'slow', delayMs: SECOND, match: 'MODIS' });
  await app.tapRefresh();
  expect(countdown()).toBe(0);
  await app.wait(SECOND);
  expect(countdown()).toBe(5 * MINUTE);

  await app.open(JASPER);
  await app.wait(5 * MINUTE - 1);
  app.sent();
  await app.tapRefresh();
  expect([app.sent(), app.notice()]).toEqual([[], { kind: 'coolingDown', remaining: 1 }]);
  await app.wait(1);
  await app.tapRefresh();
  expect(app.sent()).not.toEqual([]);
});

test('a clock set back does not lengthen the countdown', async () => {
  await app.tapRefresh();
  app.setClockError(-DAY);
  expect(countdown()).toBe(0);
});

test.each([
  ['quota', 'quota', true],
  ['timeout', 'timeout', false],
  ['cut', 'unreachable', false],
  ['html', 'badReply', false],
])(
  'after a %s reply the data stays and the user is told',
  async (kind, reason, startsCountdown) => {
    const { count } = app.view();
    app.fail({ kind });
    await app.tapRefresh();
    await app.wait(MINUTE);
    expect(app.notice()).toEqual({ kind: 'updateFailed', reason, dataFrom: START });
    expect(app.view()).toMatchObject({ kind: 'found', count, checkedAt: START, failure: reason });
    expect(countdown() > 0).toBe(startsCountdown);
  },
);

test('in History, a refresh that reached nobody starts no countdown', async () => {
  await app.comeBackAfter(150 * DAY);
  await app.showMonth('2026-12');
  await app.wait(MINUTE);
  app.fail({ kind: 'cut' });
  await app.tapRefresh();
  expect(countdown()).toBe(0);
});

test('Retry repeats a failed refresh, though the older data is still fresh', async () => {
  app.fail({ kind: 'error', match: 'MODIS' }, { kind: 'error', match: 'hotspots' });
  await app.tapRefresh();
  app.fail();
  app.sent();
  await app.retry();
  expect(app.sent(/VIIRS|polygons/)).toEqual([]);
  expect(app.view()).toMatchObject({ failure: null, checkedAt: Date.now() });
  expect(app.hotspots.getState().fetchedAt).toBe(Date.now());
});

test('offline, Refresh explains itself and may be used as soon as the network is back', async () => {
  await app.setOnline(false);
  await app.tapRefresh();
  expect([app.notice(), app.view().kind]).toEqual([{ kind: 'offline' }, 'found']);
  await app.setOnline(true);
  await app.tapRefresh();
  expect(app.view().checkedAt).toBe(Date.now());
});

test('a failure of the Canadian layers alone has its own message', async () => {
  app.fail({ kind: 'xml', match: 'geoserver' });
  await app.tapRefresh();
  expect([app.notice(), app.view().checkedAt]).toEqual([{ kind: 'canadaFailed' }, Date.now()]);
});
