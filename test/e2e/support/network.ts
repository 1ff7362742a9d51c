import { expect, type Page, type Request } from '@playwright/test';

import { SECOND } from '@/constants/time';

import type { Clock } from './clock';
import type { Position } from './geometry';
import { monitorDatabase } from './storage';
import { resolve as resolveRoute } from '../../stand-ins/routes';
import type { Fault, StandIns } from '../../stand-ins/services';

// URL fragments that identify each endpoint.
export const FIRMS_AREA = '/api/area/';
export const FIRMS_FILES = '/data/active_fire/';
export const CWFIS = '/geoserver/';
export const PHOTON = '/api?';

/** Longer than every debounce in the app. */
const MAX_DEBOUNCE_MS = 1.5 * SECOND;

export type Network = Awaited<ReturnType<typeof monitorNetwork>>;

export async function monitorNetwork(page: Page, standIns: StandIns, clock: Clock) {
  const waitForDatabaseIdle = await monitorDatabase(page);
  const pendingRequests = new Set<Request>();
  page.on(
    'request',
    (request) => resolveRoute(request.url()).route && pendingRequests.add(request),
  );
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('framenavigated', () => pendingRequests.clear());

  /** The path and query of each logged request that contains `fragment`. */
  const getRequests = (fragment = '') => standIns.requests.filter((url) => url.includes(fragment));

  return {
    getRequests,
    getAreaRequests: () => getRequests(FIRMS_AREA).map(parseAreaRequest),
    getSearchQueries: () =>
      getRequests(PHOTON).map((url) => resolveRoute(url).url.searchParams.get('q')),
    getCwfisFeatures: (layer: 'hotspots' | 'm3_polygons') =>
      JSON.parse(standIns.answer(getRequests(layer)[0]!).body).features,
    clearLog: () => void standIns.requests.splice(0),
    setFaults: (...faults: Fault[]) => standIns.setFaults(faults),
    clearFaults: () => standIns.setFaults([]),

    /** Blocks matching requests until the returned function is called. */
    async blockRequests(urlPattern: RegExp) {
      let unblock!: () => void;
      const unblocked = new Promise<void>((resolve) => (unblock = resolve));
      await page.route(urlPattern, (route) => unblocked.then(() => route.continue()));
      return unblock;
    },

    /** Flushes debounced requests, and waits until every reply is stored. */
    waitForIdle: () =>
      expect(async () => {
        const requestCount = getRequests().length;
        expect(pendingRequests.size).toBe(0);
        await clock.advanceBy(MAX_DEBOUNCE_MS);
        await waitForDatabaseIdle();
        expect(pendingRequests.size).toBe(0);
        expect(getRequests()).toHaveLength(requestCount);
      }).toPass({ intervals: [50] }),
  };
}

function parseAreaRequest(url: string) {
  const [source, box = '', dayCount, firstDate] = url.split('/').slice(5);
  const edges = box.split(',').map(Number) as [number, number, number, number];
  const [west, south, east, north] = edges;
  const contains = ({ lat, lon }: Position) =>
    lon > west && lon < east && lat > south && lat < north;
  return { source, edges, contains, dayCount: Number(dayCount), firstDate };
}
