import * as fc from 'fast-check';

import { isHotspotList, isPerimeterList } from './validate';

const SEEN = '2026-08-01T18:02:00Z';
const HOTSPOT = { id: 'a.1', lat: 50, lon: -120, reportDate: SEEN, agency: 'BC', frp: null };
const RING = [
  [-120, 50],
  [-119, 50],
  [-120, 51],
  [-120, 50],
];
const PERIMETER = {
  id: '1',
  geometry: { type: 'Polygon', coordinates: [RING] },
  box: { west: -120, south: 50, east: -119, north: 51 },
  areaHa: 0,
  firstDate: '2026-07-20T09:00:00.000Z',
  lastDate: SEEN,
};
const shaped = (type, coordinates) => ({ geometry: { type, coordinates } });

test('accepts sound lists and empty ones', () => {
  expect(isHotspotList([HOTSPOT, { ...HOTSPOT, agency: null, frp: 3.2 }])).toBe(true);
  expect(isPerimeterList([PERIMETER, { ...PERIMETER, ...shaped('MultiPolygon', [[RING]]) }])).toBe(
    true,
  );
  expect([isHotspotList([]), isPerimeterList([])]).toEqual([true, true]);
});

test.each([
  { id: 1 },
  { lat: 90.1 },
  { lon: '-120' },
  { reportDate: '2026-13-01T00:00:00Z' },
  { reportDate: '2026-08-01T18:02:00' },
  { agency: 7 },
  { frp: -1 },
])('refuses a hotspot with %j', (fault) => {
  expect(isHotspotList([HOTSPOT, { ...HOTSPOT, ...fault }])).toBe(false);
});

test.each([
  ['no area', { areaHa: null }],
  ['no last date', { lastDate: '' }],
  ['half a box', { box: { west: -120, south: 50 } }],
  ['no geometry', { geometry: null }],
  ['no outline', shaped('Polygon', [])],
  ['an empty part', shaped('MultiPolygon', [[RING], []])],
  ['an open ring', shaped('Polygon', [[...RING, [-120, 49]]])],
  ['a ring of two corners', shaped('Polygon', [[RING[0], RING[1], RING[0]]])],
  ['a vertex in metres', shaped('Polygon', [[RING[0], [-1_712_345, 512_345], ...RING]])],
  ['lines', shaped('MultiLineString', [RING])],
])('refuses a perimeter with %s', (_, fault) => {
  expect(isPerimeterList([PERIMETER, { ...PERIMETER, ...fault }])).toBe(false);
});

test('refuses any other JSON without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (junk) => {
      expect([isHotspotList([junk]), isPerimeterList([junk])]).toEqual([false, false]);
      expect(isPerimeterList([{ ...PERIMETER, ...shaped('MultiPolygon', junk) }])).toBe(false);
    }),
  );
});
