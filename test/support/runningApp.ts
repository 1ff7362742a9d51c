import { RING_MAX_AGE, STALE_AFTER } from '@/constants/limits';
import { verdictOf } from '@/models/coverage/verdict';
import { sightingsIn } from '@/models/fires/detection';
import { enabledFeeds, LIVE } from '@/models/fires/period';
import { cellsTouching } from '@/models/geo/grid';
import { periodOf } from '@/models/history/viewMode';
import { cellsOfRing } from '@/models/places/ring';
import { listRing } from '@/models/places/ringQueries';
import { openStores } from '@/state/stores';

import { createTestServices } from './testServices';

// The app short of its screens, on a stand-in phone. Importing this puts a file on fake timers.

export const START = Date.parse('2026-08-14T15:00Z');

const spot = (name, lat, lon) => ({ name, kind: 'town', lat, lon, radiusKm: 25, seenPasses: {} });
/** Something always burns near the first two, and nothing near the others. */
export const JASPER = spot('Jasper', 52.87946, -118.08041);
export const HALLS_GAP = spot('Halls Gap', -37.137, 142.519);
export const TEMAGAMI = spot('Temagami', 47.06, -77.8);
export const BERN = spot('Bern', 47.2, 7.45);

const SCREEN = { width: 390, height: 844 };
const UNCOVERED = { top: 0, right: 0, bottom: 0, left: 0 };

const apps = new Set();
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
afterEach(async () => {
  for (const app of apps) await app.uninstall();
});

/** A fresh install that has not been opened. The stores appear on it with `open`. */
export async function installApp({ at = START, region = 'CA', ...options } = {}) {
  jest.setSystemTime(new Date(at));
  const phone = await createTestServices({ locale: { languageTags: ['en'], region }, ...options });

  /** Just as the screens put a count and its coverage together. */
  function answer(find, cells, period, maxAge) {
    const { filters } = app.settings.getState();
    const { select, cover } = app.fires.getState();
    const sightings = find(select(period, filters));
    const scope = { cells, period, maxAge, feeds: enabledFeeds(period, filters) };
    const coverage = cover(scope);
    const count = sightings.length;
    return { ...coverage, ...verdictOf(count, coverage), count, sightings, scope };
  }
  const inRing = (ring) => (selection) => listRing(selection, ring).map(({ sighting }) => sighting);
  const periodShown = () => periodOf(app.settings.getState().viewMode);

  const app = {
    ...phone,
    wait: (ms = 0) => jest.advanceTimersByTimeAsync(ms),

    /** Kills the app if it is running, and starts it on its home view or over a position. */
    async open(over) {
      const services = phone.relaunch();
      app.close?.();
      Object.assign(app, await openStores(services));
      if (over) {
        const box = { west: over.lon, south: over.lat, east: over.lon, north: over.lat };
        app.camera.show({ box, maxZoom: 9 });
      }
      app.camera.setLayout(SCREEN, UNCOVERED);
      await app.wait();
      return app;
    },

    /** Timers do not run in the background. */
    async comeBackAfter(ms) {
      phone.lifecycle.setInFront(false);
      jest.setSystemTime(Date.now() + ms);
      phone.lifecycle.setInFront(true);
      await app.wait();
    },

    async panTo({ lat, lon }, zoom = 9) {
      app.camera.moved({ lat, lon, zoom });
      await app.wait();
    },

    async showPlace(place) {
      const panel = { kind: 'place', place, radiusKm: place.radiusKm, from: 'map' };
      app.panels.record({ type: 'opened', panel });
      await app.wait();
    },

    async showMonth(month) {
      app.history.chooseMonth(month);
      await app.wait();
    },

    async setOnline(online) {
      phone.network.setOnline(online);
      await app.wait();
    },

    async tapRefresh() {
      void app.refresh.refresh();
      await app.wait();
    },

    setFilters: (changes) =>
      app.settings.change({ filters: { ...app.settings.getState().filters, ...changes } }),
    fail: (...faults) => phone.standIns.setFaults(faults),
    notice: () => app.notices.getState().latest,

    /** The requests since the last call: by default, those for detections. */
    sent: (kind = /\/area\/|\/active_fire\//) =>
      phone.standIns.requests.splice(0).filter((path) => kind.test(path)),

    view(period = periodShown()) {
      const { box } = app.camera.getState().viewport;
      const inView = (selection) => sightingsIn(selection, box);
      return answer(inView, cellsTouching(box), period, STALE_AFTER);
    },
    report: (ring) => answer(inRing(ring), cellsOfRing(ring), periodShown(), RING_MAX_AGE),
    savedRow: (ring) => answer(inRing(ring), cellsOfRing(ring), LIVE, STALE_AFTER),

    async uninstall() {
      apps.delete(app);
      app.close?.();
      phone.disk.stopAfter(0);
      // Lets the zero timer that `breathe` shares between all apps run out.
      await app.wait(1);
      phone.disk.erase();
    },
  };
  apps.add(app);
  return app;
}

export const openApp = async ({ over, ...options } = {}) => (await installApp(options)).open(over);

/** The parts of a request to the area API. */
export function readRequest(path) {
  const [source, area, dayCount, firstDate] = path.split('/').slice(-4);
  const [west, south, east, north] = area.split(',').map(Number);
  return { source, box: { west, south, east, north }, dayCount: Number(dayCount), firstDate };
}
