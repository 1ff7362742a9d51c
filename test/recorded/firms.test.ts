import { processingFor } from '@/models/coverage/availability';
import { parseDay } from '@/models/days';
import { countIn } from '@/models/fires/counts';
import { sightingsIn } from '@/models/fires/detection';
import { DEFAULT_FILTERS, NO_FILTERS } from '@/models/fires/filters';
import { Holdings } from '@/models/fires/holdings';
import { LIVE } from '@/models/fires/period';
import { select } from '@/models/fires/selection';
import { WORLD } from '@/models/geo/box';
import { compassPoint, distanceKm, offsetBetween } from '@/models/geo/position';
import { firesIn } from '@/models/grouping/fire';
import { viewportOf } from '@/models/map/camera';
import { examineRing } from '@/models/places/placeStatus';
import { RADII_KM } from '@/models/places/ring';
import { createFirmsClient } from '@/services/firms/firmsClient';

import { listRecorded, readExpected, readRecorded } from './recorded';
import { cannedHttp } from '../support/cannedHttp';
import { ALL_DAYS, drain, holdReply } from '../support/rows';

const { files, rings } = readExpected();
const OTHERS = {
  'error_invalid_map_key.txt': 'badKey',
  'error_mapkey_status_403.txt': 'quota',
  'data_availability_ALL_2026-11-14.csv': 'badReply',
};

const clientOn = (name) =>
  createFirmsClient({
    ...cannedHttp(() => readRecorded('firms', name)),
    origin: '',
    clock: () => 0,
  });

async function load(name, fetchedAt) {
  const feed = name.includes('modis') ? 'modis' : 'noaa20';
  const request = {
    feed,
    box: WORLD,
    days: { first: 0, last: 1 },
    via: { kind: 'file', region: 'Global' },
  };
  const reply = await clientOn(name).detections(request);
  return { reply, holdings: holdReply(new Holdings(), feed, reply, fetchedAt) };
}

test('every recorded file is read below', () => {
  expect(listRecorded('firms').sort()).toEqual(Object.keys({ ...files, ...OTHERS }).sort());
});

test.each(Object.entries(files))('%s', async (name, expected) => {
  const { reply, holdings } = await load(name, Date.parse(expected.last));
  const kept = (filters) => countIn(select(holdings, ALL_DAYS, filters), WORLD);
  const times = sightingsIn(select(holdings, ALL_DAYS, NO_FILTERS), WORLD).map(
    ({ seenAt }) => seenAt,
  );
  const minuteOf = (time) => `${new Date(time).toISOString().slice(0, 16)}Z`;
  expect(reply.skippedRows).toBe(0);
  expect({
    rows: reply.rowCount,
    keptByDefault: kept(DEFAULT_FILTERS),
    keptAt80OrHigh: kept({ ...DEFAULT_FILTERS, modisMinConfidence: 80, viirsMinClass: 'high' }),
    first: minuteOf(times.reduce((a, b) => Math.min(a, b))),
    last: minuteOf(reply.newestAt),
  }).toEqual(expected);
});

test.each(Object.entries(OTHERS))('%s is not taken for detections', async (name, reason) => {
  await expect(load(name)).rejects.toThrow(reason);
});

test('the availability table picks one source for each feed and day', async () => {
  const availability = await clientOn('data_availability_ALL_2026-11-14.csv').availability('key');
  const sourceOn = (feed, date) => processingFor(availability, feed, parseDay(date));
  expect([
    sourceOn('noaa21', '2026-07-31'),
    sourceOn('noaa21', '2026-08-01'),
    sourceOn('modis', '2026-08-01'),
  ]).toEqual(['SP', 'NRT', 'SP']);
  expect([sourceOn('snpp', '2026-11-02'), sourceOn('snpp', '2026-11-03')]).toEqual(['NRT', null]);
});

describe('the world in August 2023', () => {
  let sources;
  beforeAll(async () => {
    const { holdings } = await load(rings.file, Date.parse(rings.liveWindowEnd));
    const [shown, unfiltered] = [DEFAULT_FILTERS, NO_FILTERS].map((filters) =>
      select(holdings, LIVE, filters),
    );
    sources = { shown, unfiltered, recent: [], perimeters: [] };
  });

  test.each(rings.places)(
    'the rings around $place',
    ({ shownWithinKm, hiddenWithinKm, nearestShown, ...centre }) => {
      for (const radiusKm of RADII_KM) {
        const { summary, hidden, beyond } = examineRing({ ...centre, radiusKm }, sources);
        const { km, bearingDeg } = offsetBetween(centre, (summary.nearest ?? beyond).sighting);
        expect([summary.count, hidden]).toEqual([
          shownWithinKm[radiusKm],
          hiddenWithinKm[radiusKm],
        ]);
        expect({
          km: +km.toFixed(3),
          bearingDeg: +bearingDeg.toFixed(1),
          compass: compassPoint(bearingDeg),
        }).toEqual(nearestShown);
      }
    },
  );

  test('the fire just west of Osoyoos is one row', () => {
    const osoyoos = rings.places.find(({ place }) => place === 'Osoyoos');
    const near = drain(firesIn(sources.shown, WORLD)).filter(
      (fire) => distanceKm(osoyoos, fire) < 25,
    );
    expect(near.map(({ sightings }) => sightings.length)).toEqual([osoyoos.shownWithinKm[25]]);
    expect(near[0].lon).toBeLessThan(osoyoos.lon);
  });

  test.each([1, 3, 5, 8, 12])('at zoom %i the rows add up to the count on the map', (zoom) => {
    for (const centre of [...rings.places, { lat: 62, lon: 179 }, { lat: -10, lon: 22 }]) {
      const { box } = viewportOf({ ...centre, zoom }, { width: 390, height: 844 });
      const listed = drain(firesIn(sources.shown, box)).flatMap(({ sightings }) => sightings);
      expect(listed).toHaveLength(countIn(sources.shown, box));
    }
  });
});
