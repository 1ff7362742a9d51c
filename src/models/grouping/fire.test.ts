import * as fc from 'fast-check';

import { DAY, HOUR } from '@/constants/time';

import { firesIn, sortFires } from './fire';
import { groupSightings } from './groupSightings';
import { traceFire } from './traceFire';
import { anyCrowd, drain, NOON, selectAll } from '../../../test/support/rows';
import { sightingsIn } from '../fires/detection';
import { WORLD } from '../geo/box';
import { distanceKm, KM_PER_DEGREE } from '../geo/position';

const firesOf = (rows) => drain(firesIn(selectAll(rows), WORLD));
const kmNorth = (km, facts = {}) => ({ lat: km / KM_PER_DEGREE, lon: 10, ...facts });

function groupByBruteForce(rows) {
  const excess = ({ pixelKm }) => Math.max(0, pixelKm - 1) / 2;
  const linked = (a, b) =>
    Math.abs(a.at - b.at) <= 5 * DAY && distanceKm(a, b) <= 2.5 + excess(a) + excess(b);
  return rows.reduce((groups, row) => {
    const joined = groups.filter((group) => group.some((other) => linked(row, other)));
    return [...groups.filter((group) => !joined.includes(group)), [row, ...joined.flat()]];
  }, []);
}

const canonical = (groups) =>
  groups
    .map((group) =>
      group
        .map(({ lat, lon }) => `${lat},${lon}`)
        .sort()
        .join(' '),
    )
    .sort();

test('grouping equals brute force in any order, at the poles and across the date line', () => {
  fc.assert(
    fc.property(anyCrowd({ degrees: 0.15, days: 14 }), fc.func(fc.integer()), ({ rows }, rank) => {
      const shuffled = sightingsIn(selectAll(rows), WORLD).sort(
        (a, b) => rank(a.lon) - rank(b.lon),
      );
      expect(canonical(drain(groupSightings(shuffled)))).toEqual(
        canonical(groupByBruteForce(rows)),
      );
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['2.4 km apart', kmNorth(2.4), 1],
  ['2.6 km apart', kmNorth(2.6), 2],
  ['4 km from a 4.8 km MODIS pixel', kmNorth(4, { confidence: 80, pixelKm: 4.8 }), 1],
  ['5 days apart', kmNorth(1, { at: NOON - 5 * DAY }), 1],
  ['over 5 days apart', kmNorth(1, { at: NOON - 5 * DAY - HOUR }), 2],
])('two detections %s', (_, other, fires) => {
  expect(firesOf([kmNorth(0), other])).toHaveLength(fires);
});

test('a fire on the date line lies there, with its times and strongest power', () => {
  const rows = [
    { lat: 0, lon: 179.99, frp: 7, at: NOON - HOUR },
    { lat: 0, lon: -179.998, frp: 3 },
  ];
  expect(firesOf(rows)).toMatchObject([
    { lon: expect.closeTo(179.996, 5), firstSeenAt: NOON - HOUR, lastSeenAt: NOON, peakPower: 7 },
  ]);
});

test('a detection leads to its whole fire, even after a refresh has moved it', () => {
  const front = Array.from({ length: 60 }, (_, index) => kmNorth(2 * index));
  const [moved] = sightingsIn(selectAll([kmNorth(0.065)]), WORLD);
  expect(drain(traceFire(selectAll([...front, kmNorth(130)]), moved)).sightings).toHaveLength(60);
  expect(drain(traceFire(selectAll([kmNorth(10)]), moved))).toBeNull();
});

test('fires sort by size, by time and by their nearest detection', () => {
  const fires = firesOf([
    kmNorth(0, { frp: 1, at: NOON - DAY }),
    kmNorth(50, { frp: 2 }),
    ...[100, 101].map((km) => kmNorth(km, { frp: 3, at: NOON - HOUR })),
  ]);
  const first = (order) => sortFires(fires, order, kmNorth(-5))[0].peakPower;
  expect(['nearest', 'newest', 'size'].map(first)).toEqual([1, 2, 3]);
});
