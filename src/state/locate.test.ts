import { HOUR, MINUTE, SECOND } from '@/constants/time';
import { boxOfRing } from '@/models/places/ring';

import { HALLS_GAP, openApp, START } from '../../test/support/runningApp';

const HERE = { lat: HALLS_GAP.lat, lon: HALLS_GAP.lon };

let app;
const state = () => app.locate.getState();

async function tapLocate() {
  app.locate.start();
  app.panels.record({ type: 'opened', panel: { kind: 'locate', radiusKm: 25 } });
  await app.wait();
}

beforeEach(async () => {
  app = await openApp({ region: 'CH' });
});

test('the question comes with the first tap, and a fix brings its ring', async () => {
  expect(app.location.questionsAsked()).toBe(0);
  await tapLocate();
  expect([state().status, app.location.questionsAsked()]).toEqual(['seeking', 1]);
  app.location.moveTo(HERE);
  await app.wait(MINUTE);
  expect(state()).toMatchObject({ status: 'following', fix: HERE, approximate: false });
  expect(app.report(HALLS_GAP).kind).toBe('found');
});

test.each(['denied', 'servicesOff'])(
  '%s is a state of its own, which a visit to Settings ends',
  async (status) => {
    app.location.setAccess(status);
    await tapLocate();
    expect([state().status, app.location.isWatched()]).toEqual([status, false]);
    app.location.setAccess('approximate');
    await app.comeBackAfter(MINUTE);
    app.location.moveTo(HERE);
    expect(state()).toMatchObject({ status: 'following', approximate: true });
  },
);

test('an old fix stands in for 20 s and beyond, and a late one is still taken', async () => {
  app.location.moveTo({ ...HERE, takenAt: START - HOUR });
  await tapLocate();
  expect(state()).toMatchObject({ status: 'seeking', fix: { takenAt: START - HOUR } });
  await app.wait(20 * SECOND);
  expect(state()).toMatchObject({ status: 'noFix', fix: HERE });
  app.location.moveTo(HERE);
  expect(state()).toMatchObject({ status: 'following', fix: { takenAt: Date.now() } });
});

test('a watch that fails can be started again', async () => {
  await tapLocate();
  app.location.fail();
  expect(state().status).toBe('noFix');
  await tapLocate();
  app.location.moveTo(HERE);
  expect(state().status).toBe('following');
});

test('the user is followed only while the tool is on and the app in front', async () => {
  await tapLocate();
  app.lifecycle.setInFront(false);
  expect(app.location.isWatched()).toBe(false);
  await app.comeBackAfter(MINUTE);
  expect(app.location.isWatched()).toBe(true);
  app.location.moveTo(HERE);
  app.locate.stop();
  await app.comeBackAfter(MINUTE);
  expect([state().fix, app.location.isWatched()]).toEqual([null, false]);
});

test('an answer that comes while the app is behind starts nothing until it is back', async () => {
  app.location.willAnswer(new Promise((answer) => setTimeout(answer, SECOND, 'precise')));
  await tapLocate();
  app.lifecycle.setInFront(false);
  await app.wait(MINUTE);
  expect([state().status, app.location.isWatched()]).toEqual(['seeking', false]);
  await app.comeBackAfter(0);
  expect([app.location.questionsAsked(), app.location.isWatched()]).toEqual([1, true]);
});

test('the position is stored nowhere', async () => {
  await tapLocate();
  app.location.moveTo({ lat: -36.54321, lon: 143.21987 });
  await app.wait(MINUTE);
  const tables = ['cache.db', 'places.db'].flatMap((file) =>
    app.disk
      .query(file, "SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => app.disk.query(file, `SELECT * FROM ${name}`)),
  );
  expect(JSON.stringify([tables, ...app.disk.entries])).not.toMatch(/36\.5|143\.2/);
});

test('requests are the same from anywhere in a cell, retries included', async () => {
  async function requestsFrom(lat, lon) {
    await app.uninstall();
    app = await openApp({ region: 'CH' });
    app.sent();
    const frame = (radiusKm) => app.camera.show({ box: boxOfRing({ lat, lon, radiusKm }) });
    await tapLocate();
    app.camera.setLayout({ width: 390, height: 844 }, { top: 110, right: 0, bottom: 520, left: 0 });
    await app.wait(SECOND);
    app.fail({ kind: 'error' });
    app.location.moveTo({ lat, lon });
    frame(25);
    await app.wait(2 * MINUTE);
    app.fail();
    frame(100);
    await app.wait(HOUR);
    await app.tapRefresh();
    return app.sent(/./);
  }

  const fromMiddle = await requestsFrom(62.5, 27.5);
  expect(fromMiddle).not.toEqual([]);
  for (const lat of [60.001, 64.999])
    for (const lon of [25.001, 29.999]) expect(await requestsFrom(lat, lon)).toEqual(fromMiddle);
});

test('Refresh after closing the sheet does not reveal the position within its cell', async () => {
  async function getRefreshRequests(position) {
    app = await openApp({ region: 'CH' });
    app.location.moveTo(position);
    await tapLocate();
    app.camera.show({ box: boxOfRing({ ...position, radiusKm: 10 }) });
    await app.wait();
    app.panels.record({ type: 'closed' });
    app.sent();
    await app.tapRefresh();
    return app.sent(/./);
  }

  // The cell north of this one touches Canada, so CWFIS requests are compared too.
  const fromCentre = await getRefreshRequests({ lat: 37.5, lon: -82.5 });
  expect(fromCentre).not.toEqual([]);
  expect(await getRefreshRequests({ lat: 39.99, lon: -80.01 })).toEqual(fromCentre);
});
