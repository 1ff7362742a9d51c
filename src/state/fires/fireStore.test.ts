import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { RETRY } from '@/models/coverage/freshness';
import { knownCount } from '@/models/coverage/verdict';
import { lastDays } from '@/models/days';
import { NO_FILTERS } from '@/models/fires/filters';
import { LIVE } from '@/models/fires/period';
import { examineRing } from '@/models/places/placeStatus';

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

const csvOf = (...rows) => [HEADER, ...rows.map(lineOf)].join('\n');

describe('never a false all-clear', () => {
  test('a zero waits for every enabled feed', async () => {
    const app = await installApp({ region: 'CH' });
    app.fail({ kind: 'timeout', match: 'NOAA21' });
    await app.open(BERN);
    expect(app.view().kind).toBe('loading');
    await app.wait(20 * SECOND - 1);
    expect(app.view().kind).toBe('loading');
    await app.wait(1);
    expect(app.view()).toMatchObject({
      kind: 'partial',
      reason: 'timeout',
      missingFeeds: ['noaa21'],
    });
    app.setFilters({ viirsEnabled: false });
    expect(app.view().kind).toBe('none');
    app.setFilters({ modisEnabled: false });
    expect(app.view().kind).toBe('hidden');
  });

  test('a zero waits for the whole area, in a view, a ring and a row alike', async () => {
    const app = await openApp({ region: 'CH', over: TEMAGAMI });
    const atEdge = { ...TEMAGAMI, lon: -79.9 };
    await app.setOnline(false);
    await app.panTo(atEdge);
    for (const answer of [app.view(), app.report(atEdge), app.savedRow(atEdge)])
      expect(answer).toMatchObject({ kind: 'partial', reason: 'offline' });
  });

  test.each([
    ['empty', 'badReply'],
    ['html', 'badReply'],
    ['xml', 'badReply'],
    ['error', 'badReply'],
    ['cut', 'unreachable'],
    ['quota', 'quota'],
  ])('a reply of the kind "%s" checks nothing, now or after a restart', async (kind, reason) => {
    const app = await installApp({ region: 'CH' });
    app.fail({ kind });
    expect((await app.open()).view()).toMatchObject({ kind: 'unchecked', reason });
    app.network.setOnline(false);
    expect((await app.open()).view().kind).toBe('unchecked');
  });

  test('malformed rows are counted, and a reply with no other is a failure', async () => {
    const app = await installApp({ region: 'CH' });
    const bad = { ...BERN, at: START, confidence: '?' };
    app.standIns.replay({ noaa20: csvOf(bad, { ...BERN, at: START }), noaa21: csvOf(bad) });
    const view = (await app.open()).view();
    expect(view).toMatchObject({ kind: 'partial', count: 1, missingFeeds: ['noaa21'] });
    expect(view.batches.map(({ skippedRows }) => skippedRows)).toEqual([0, 1]);
  });

  test('the live window is the 24 h before the last good fetch, however long ago', async () => {
    const app = await installApp({ region: 'CH' });
    const seen = [START - DAY - MINUTE, START - DAY, START - MINUTE];
    app.standIns.replay({ noaa20: csvOf(...seen.map((at) => ({ ...BERN, at }))) });
    await app.open();
    app.network.setOnline(false);
    jest.setSystemTime(START + 9 * DAY);
    const view = (await app.open()).view();
    expect(view.sightings.map(({ seenAt }) => seenAt).sort()).toEqual(seen.slice(1));
    expect(view).toMatchObject({ checkedAt: START, stale: true });
  });

  test('an answer gives the time of its oldest part, and a stale zero is no zero', async () => {
    const app = await openApp({ region: 'CH' });
    app.fail({ kind: 'error', match: 'MODIS' });
    await app.comeBackAfter(12 * HOUR);
    expect(app.view()).toMatchObject({ kind: 'noneAsOf', checkedAt: START });
    expect(knownCount(app.view())).toBeNull();
  });

  test('an empty ring tells what the filters hide and what lies beyond', async () => {
    const app = await installApp({ region: 'CH' });
    const at = START - HOUR;
    app.standIns.replay({
      noaa20: csvOf({ ...BERN, at, confidence: 'l' }, { ...BERN, lat: 47.6, at }),
    });
    const { select } = (await app.open()).fires.getState();
    const [shown, unfiltered] = [
      select(LIVE, app.settings.getState().filters),
      select(LIVE, NO_FILTERS),
    ];
    expect(examineRing(BERN, { shown, unfiltered, recent: [], perimeters: [] })).toMatchObject({
      summary: { count: 0 },
      hidden: 1,
      beyond: { km: expect.closeTo(44.5, 1), sighting: { seenAt: at } },
    });
  });

  test('saved places stay live and current during History', async () => {
    const app = await openApp({ region: 'CH' });
    await app.places.save(HALLS_GAP);
    await app.showMonth('2026-02');
    await app.comeBackAfter(DAY);
    expect(app.savedRow(HALLS_GAP)).toMatchObject({ kind: 'found', checkedAt: START + DAY });
  });

  test.each([-2 * DAY, 2 * DAY])(
    'a clock that is off by %d ms is a failure, not an empty day',
    async (error) => {
      const app = await installApp({ region: 'CH' });
      app.setClockError(error);
      expect((await app.open(JASPER)).view()).toMatchObject({
        kind: 'unchecked',
        reason: 'wrongClock',
      });
    },
  );

  test('requests planned by a wrong clock are not sent once it is put right', async () => {
    const app = await installApp({ region: 'CH' });
    app.setClockError(-200 * DAY);
    app.fail({ kind: 'slow', delayMs: SECOND });
    await app.open(HALLS_GAP);
    app.setClockError(0);
    await app.wait(MINUTE);
    expect(app.view(lastDays(2, START - 200 * DAY)).touched).toBe(false);
  });

  test('data that seems to come from the future is stale, and is replaced', async () => {
    const app = await openApp({ region: 'CH' });
    await app.setOnline(false);
    app.setClockError(-HOUR);
    expect(app.view().kind).toBe('noneAsOf');
    await app.setOnline(true);
    expect(app.view()).toMatchObject({ kind: 'none', checkedAt: START - HOUR });
    expect((await app.open()).view().checkedAt).toBe(START - HOUR);
  });
});

describe('max ages', () => {
  test('a place accepts data up to 30 minutes old, and is kept that fresh while open', async () => {
    const app = await openApp({ over: JASPER });
    await app.comeBackAfter(29 * MINUTE);
    app.sent();
    await app.showPlace(JASPER);
    expect(app.sent()).toEqual([]);
    await app.wait(MINUTE);
    expect(app.report(JASPER).checkedAt).toBe(START + 30 * MINUTE);
    expect(app.savedRow(TEMAGAMI).checkedAt).toBe(START);
  });

  test.each([
    ['05:59', '/2/2026-08-13'],
    ['06:00', '/1/2026-08-14'],
  ])('after a fetch at %s UTC, the days left to settle are %s', async (time, unsettled) => {
    const app = await openApp({ at: `2026-08-14T${time}Z`, region: 'CH', over: BERN });
    const days = lastDays(2, Date.now());
    const fetchDays = () => (app.sent(), app.fires.ensure(app.view().scope.cells, days, RETRY));
    await app.comeBackAfter(3 * DAY);
    await fetchDays();
    expect(app.sent(/MODIS/)).toEqual([expect.stringContaining(unsettled)]);
    await app.comeBackAfter(100 * DAY);
    await fetchDays();
    expect([app.sent(/./), app.view(days).kind]).toEqual([[], 'none']);
  });
});
