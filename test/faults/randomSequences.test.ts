import * as fc from 'fast-check';

import { STALE_AFTER } from '@/constants/limits';
import { HOUR, SECOND } from '@/constants/time';
import { endOf, startOf } from '@/models/days';
import { LIVE_FEEDS } from '@/models/fires/feeds';
import { LIVE } from '@/models/fires/period';
import { boxContains } from '@/models/geo/box';

import { anyCommand } from './commands';
import { createFeedFiles, FIRE_SITES, PASS_INTERVAL, PASS_TIMES } from './groundTruth';
import { installApp } from '../support/runningApp';

const SEQUENCE_COUNT = Number(process.env.SEQUENCES ?? 40);
const TIMEOUT_MS = SEQUENCE_COUNT * 5 * SECOND;
/** Covers the one-hour clock error that the client accepts, and waits between file updates. */
const TIME_TOLERANCE = 3 * HOUR;
/** Verdicts that claim to have checked the whole area and period. */
const COMPLETE_VERDICTS = ['found', 'none', 'noneAsOf'];

/** The map view's result and each ring's, with the sites that each one contains. */
function listResults(app) {
  const { box } = app.camera.getState().viewport;
  return [
    { ...app.view(), sites: FIRE_SITES.filter((site) => boxContains(box, site)) },
    ...FIRE_SITES.map((site) => ({ ...app.report(site), sites: [site] })),
    ...FIRE_SITES.map((site) => ({ ...app.savedRow(site), sites: [site] })),
  ];
}

/** Lists what a result that claims to be complete lacks. */
function findFalseAllClears({ kind, sites, sightings, scope, checkedAt, stale }, deviceTime) {
  if (!COMPLETE_VERDICTS.includes(kind)) return [];
  const { period, feeds } = scope;
  const oldestClaimedTime = stale
    ? checkedAt
    : Math.max(checkedAt ?? deviceTime, deviceTime - STALE_AFTER);
  const completeUntil = oldestClaimedTime - TIME_TOLERANCE;

  function isComplete(site, feed) {
    const seenTimes = sightings
      .filter(({ lat, slice }) => lat === site.lat && slice.block.feed === feed)
      .map(({ seenAt }) => seenAt);
    if (period === LIVE)
      return seenTimes.length >= 3 && Math.max(...seenTimes) >= completeUntil - PASS_INTERVAL;
    const endTime = Math.min(endOf(period.last), completeUntil);
    return PASS_TIMES.every(
      (time) => time < startOf(period.first) || time >= endTime || seenTimes.includes(time),
    );
  }

  return LIVE_FEEDS.filter((feed) => feeds.includes(feed)).flatMap((feed) =>
    sites
      .filter((site) => !isComplete(site, feed))
      .map(({ name }) => `${kind} lacks ${feed} at ${name}`),
  );
}

function countDuplicates({ sightings }) {
  const keys = sightings.map(({ lat, seenAt, slice }) => `${slice.block.feed} ${lat} ${seenAt}`);
  return keys.length - new Set(keys).size;
}

function expectInvariants(app, model) {
  const results = listResults(app);
  expect(results.flatMap((result) => findFalseAllClears(result, app.services.clock()))).toEqual([]);
  expect(Math.max(...results.map(countDuplicates))).toBe(0);
  expect(app.settings.getState()).toMatchObject(model.settings);
  expect(app.places.getState().saved.map(({ name }) => name)).toEqual(
    Array.from(model.savedPlaces, ({ name }) => name),
  );
}

async function expectRecovery(app) {
  app.fail();
  app.setClockError(0);
  await app.comeBackAfter(SECOND);
  await app.setOnline(true);
  await app.wait(25 * SECOND);
  expect(app.refresh.getState().refreshing).toBe(false);
  expect(app.fires.getState().progress).toBeNull();
  expect(listResults(app).filter(({ loading }) => loading)).toHaveLength(0);

  void app.retry();
  await app.wait();
  expect(['found', 'none', 'hidden']).toContain(app.view().kind);
}

async function runSequence(commands) {
  const model = { settings: {}, savedPlaces: new Set(), revision: 0 };
  const app = await installApp({ region: 'CH' });
  try {
    app.standIns.replay(createFeedFiles(Date.now(), model.revision));
    await app.open();
    for (const command of commands) {
      await command.run(app, model);
      await app.wait();
      expectInvariants(app, model);
    }
    await expectRecovery(app);
    expectInvariants(app, model);
  } finally {
    await app.uninstall();
  }
}

test(
  'no sequence causes a false all-clear, a duplicate, a stuck spinner or lost user data',
  () => {
    const anySequence = fc.array(anyCommand, { minLength: 1, maxLength: 20, size: 'max' });
    return fc.assert(fc.asyncProperty(fc.noBias(anySequence), runSequence), {
      numRuns: SEQUENCE_COUNT,
    });
  },
  TIMEOUT_MS,
);
