import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { daysIn, formatDay, formatUtc, parseDay } from '@/models/days';
import { idOf } from '@/models/fires/detection';
import { NO_FILTERS } from '@/models/fires/filters';

import { inProcessFetch } from '../../test/stand-ins/inProcessFetch';
import { HEADER, lineOf } from '../../test/support/rows';
import {
  BERN,
  HALLS_GAP,
  installApp,
  openApp,
  readRequest,
  START,
} from '../../test/support/runningApp';

const IN_THE_GRAMPIANS = { region: 'CH', over: HALLS_GAP };
const range = (first, last = first) => ({ first: parseDay(first), last: parseDay(last) });

/** For each source, the dates asked of it. */
function datesAsked(app) {
  const asked = {};
  for (const { source, firstDate, dayCount } of app.sent().map(readRequest)) {
    const first = parseDay(firstDate);
    (asked[source] ??= []).push(...daysIn({ first, last: first + dayCount - 1 }).map(formatDay));
  }
  return asked;
}
const dates = (first, last) => daysIn(range(first, last)).map(formatDay);

function editAvailability({ standIns }, edit) {
  standIns.fetch = inProcessFetch((url) => {
    const reply = standIns.answer(url);
    return url.includes('data_availability') ? { ...reply, body: edit(reply.body) } : reply;
  });
}

describe('a month', () => {
  test('is asked of one source for each feed and day, in chunks, for the cells in view', async () => {
    const app = await openApp(IN_THE_GRAMPIANS);
    app.sent();
    await app.showMonth('2026-05');
    const boxes = app.standIns.requests.slice(1).map((path) => path.split('/').at(-3));
    expect(boxes).toEqual(Array(4 * 7).fill('140,-40,145,-35'));
    expect(datesAsked(app)).toEqual({
      MODIS_SP: dates('2026-05-01', '2026-05-31'),
      VIIRS_NOAA20_SP: dates('2026-05-01', '2026-05-15'),
      VIIRS_NOAA20_NRT: dates('2026-05-16', '2026-05-31'),
      VIIRS_NOAA21_NRT: dates('2026-05-01', '2026-05-31'),
      VIIRS_SNPP_SP: dates('2026-05-01', '2026-05-15'),
      VIIRS_SNPP_NRT: dates('2026-05-16', '2026-05-31'),
    });
  });

  test.each([
    ['2028-02', '2028-03-10', 29],
    ['2025-12', '2026-01-01', 31],
    ['2026-04', '2026-08-14', 30],
    ['2026-08', '2026-08-14', 14],
  ])('%s seen on %s has its own %d days, and each fire once', async (month, today, last) => {
    const app = await openApp({ ...IN_THE_GRAMPIANS, at: `${today}T20:00Z` });
    await app.showMonth(month);
    const { kind, sightings } = app.view();
    const seen = new Set(sightings.map(({ seenAt }) => formatUtc(seenAt).slice(0, 10)));
    expect([...seen].sort()).toEqual(dates(`${month}-01`, `${month}-${last}`));
    expect([kind, new Set(sightings.map(idOf)).size]).toEqual(['found', sightings.length]);
  });

  test('includes Suomi NPP for the days that it flew, and does not miss it afterwards', async () => {
    const app = await openApp({ region: 'CH', over: BERN, at: '2026-12-10T15:00Z' });
    await app.showMonth('2026-11');
    expect(datesAsked(app).VIIRS_SNPP_NRT).toEqual(dates('2026-11-01', '2026-11-02'));
    await app.setOnline(false);
    await app.comeBackAfter(9 * DAY);
    expect((await app.open(BERN)).view()).toMatchObject({ kind: 'none', checkedAt: null });
  });

  test('that is stored opens offline after a restart, and another says why it cannot', async () => {
    const app = await openApp(IN_THE_GRAMPIANS);
    await app.showMonth('2026-07');
    const { count } = app.view();
    app.network.setOnline(false);
    expect((await app.open(HALLS_GAP)).view()).toMatchObject({ kind: 'found', count });
    await app.showMonth('2026-06');
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'offline' });
  });

  test('needs a key', async () => {
    const app = await openApp({ region: 'CH', builtInMapKey: null });
    await app.showMonth('2026-07');
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'needsKey' });
  });

  test('gives way to live mode once it is over 12 months back', async () => {
    const app = await openApp({ region: 'CH' });
    await app.showMonth('2025-08');
    await app.comeBackAfter(18 * DAY);
    expect(app.settings.getState().viewMode).toEqual({ mode: 'live' });
  });

  test('of all Canada is within the budget, and of the world only in part', async () => {
    const app = await installApp();
    app.standIns.replay({});
    await (await app.open()).showMonth('2026-07');
    expect(app.view().kind).toBe('none');
    app.sent();
    await app.panTo({ lat: 0, lon: 0 }, 1);
    expect([app.sent(), app.view().reason]).toEqual([[], 'unasked']);
    app.history.chooseDays(1, 2);
    await app.wait(SECOND);
    expect(app.view().kind).toBe('none');
  });
});

describe('days that FIRMS does not hold', () => {
  const JUST_AFTER_MIDNIGHT = { region: 'CH', over: BERN, at: '2026-09-01T00:05Z' };

  test('the first of the month, just after 00:00 UTC, is no data until a source has it', async () => {
    const app = await openApp(JUST_AFTER_MIDNIGHT);
    await app.showMonth('2026-08');
    await app.panTo(HALLS_GAP);
    await app.comeBackAfter(30 * MINUTE);
    editAvailability(app, (table) => table.replaceAll('2026-09-01', '2026-08-31'));
    await app.showMonth('2026-09');
    expect(app.settings.getState().viewMode).toMatchObject({ startDay: 1, endDay: 1 });
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'noData' });
    editAvailability(app, (table) => table);
    await app.tapRefresh();
    expect(app.view().gap).toBeNull();
  });

  test('a feed that was absent no longer vouches for a day that it then fails to give', async () => {
    const app = await openApp({ region: 'CH', over: BERN });
    editAvailability(app, (table) => table.replace(/(NOAA20_NRT,.+),.+/, '$1,2026-06-30'));
    await app.showMonth('2026-07');
    expect(app.view().kind).toBe('none');
    editAvailability(app, (table) => table);
    app.fail({ kind: 'error', match: 'NOAA20' });
    await app.comeBackAfter(DAY);
    expect(app.view()).toMatchObject({ kind: 'partial', missingFeeds: ['noaa20'] });
  });

  test('a feed that had not begun the day ages the answer as data does', async () => {
    const app = await openApp(JUST_AFTER_MIDNIGHT);
    const notedAt = Date.now();
    editAvailability(app, (table) => table.replace(/(NOAA20_NRT,.+),.+/, '$1,2026-08-31'));
    await app.showMonth('2026-09');
    const away = { lat: 62.5, lon: 27.5 };
    await app.panTo(away);
    editAvailability(app, (table) => table);
    app.fail({ kind: 'timeout', match: 'NOAA20' });
    await app.comeBackAfter(13 * HOUR);
    app.network.setOnline(false);
    expect((await app.open(away)).view()).toMatchObject({ kind: 'noneAsOf', checkedAt: notedAt });
  });

  test('days that move to the archive at midnight are not asked of their old source', async () => {
    const app = await openApp({ ...IN_THE_GRAMPIANS, at: '2026-08-31T23:59:57Z' });
    app.fail({ kind: 'slow', delayMs: SECOND });
    await app.showMonth('2026-06');
    await app.wait(MINUTE);
    app.setFilters({ viirsEnabled: false });
    expect(app.view(range('2026-06-26', '2026-06-30')).kind).toBe('found');
  });
});

describe('a run', () => {
  let app;
  beforeEach(async () => {
    app = await openApp(IN_THE_GRAMPIANS);
  });

  test('draws each chunk as it comes, and another month or Close cancels the rest', async () => {
    app.fail({ kind: 'slow', delayMs: SECOND, match: '/area/' });
    await app.showMonth('2026-06');
    await app.wait(3 * SECOND);
    expect(app.fires.getState().progress).toBe(0.5);
    expect([app.view().kind, app.view(range('2026-06-01', '2026-06-15')).kind]).toEqual([
      'loading',
      'found',
    ]);
    app.sent();
    await app.showMonth('2026-07');
    await app.wait(SECOND);
    expect(app.sent(/2026-06/)).toEqual([]);
    app.history.leave();
    await app.wait(MINUTE);
    expect([app.sent(), app.fires.getState().progress]).toEqual([[], null]);
  });

  test('marks a failed chunk on its days, and Retry fetches only that', async () => {
    const chunk = 'MODIS_NRT/140,-40,145,-35/5/2026-07-06';
    app.fail({ kind: 'error', match: chunk });
    await app.showMonth('2026-07');
    const failed = dates('2026-07-01', '2026-07-31').filter((date) => app.view(range(date)).gap);
    expect(failed).toEqual(dates('2026-07-06', '2026-07-10'));
    app.fail();
    app.sent();
    await app.retry();
    expect([app.sent(/./), app.view().kind]).toEqual([[expect.stringContaining(chunk)], 'found']);
  });

  test('is stopped by a quota refusal', async () => {
    app.sent();
    app.fail({ kind: 'quota', match: '/area/', delayMs: 100 });
    await app.showMonth('2026-07');
    await app.wait(MINUTE);
    expect(app.sent()).toHaveLength(4);
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'quota' });
  });

  test('cannot start without the list of sources, and says so', async () => {
    app.fail({ kind: 'cut', match: 'data_availability' });
    await app.showMonth('2026-07');
    expect(app.view()).toMatchObject({ kind: 'unchecked', reason: 'unreachable' });
    await app.tapRefresh();
    expect(app.notice()).toMatchObject({ kind: 'updateFailed', reason: 'unreachable' });
  });

  test('is not repeated by the slider or Play, and its memory is freed on leaving', async () => {
    await app.showMonth('2026-07');
    const whole = app.view().count;
    const played = [];
    app.sent();
    app.history.chooseDays(3, 5);
    expect(app.view().count).toBeLessThan(whole);
    app.history.subscribe(({ playingDay }) => playingDay && played.push(formatDay(playingDay)));
    app.history.play();
    await app.wait(5 * SECOND);
    expect([played, app.history.getState().playingDay]).toEqual([
      dates('2026-07-03', '2026-07-05'),
      null,
    ]);

    app.history.leave();
    expect(app.fires.getState().select(range('2026-07-01', '2026-07-31'), NO_FILTERS)).toEqual([]);
    await app.showMonth('2026-07');
    expect([app.sent(/./), app.view().count]).toEqual([[], whole]);
  });
});

test('an old live window that could not be stored outlasts a look at its days', async () => {
  const app = await openApp({ region: 'CH', over: BERN });
  app.standIns.replay({ noaa20: `${HEADER}\n${lineOf({ ...BERN, at: START })}` });
  app.disk.runScript(
    'cache.db',
    "CREATE TRIGGER full BEFORE INSERT ON batches BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await app.tapRefresh();
  await app.setOnline(false);
  await app.comeBackAfter(9 * DAY);
  await app.showMonth('2026-08');
  app.history.leave();
  expect(app.view().count).toBe(1);
});
