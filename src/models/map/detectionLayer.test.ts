import * as fc from 'fast-check';

import { viewportOf } from './camera';
import { createDetectionLayer } from './detectionLayer';
import { createHotspotLayer } from './hotspotLayer';
import { createMarkerKeeper } from './keepUnchanged';
import { shortCount } from './markers';
import { outcomeOfTap } from './taps';
import { anyCrowd, hold, NOON, selectAll } from '../../../test/support/rows';
import { dayOf } from '../days';
import { countIn } from '../fires/counts';
import { NO_FILTERS } from '../fires/filters';
import { select } from '../fires/selection';

const BARE = { top: 0, right: 0, bottom: 0, left: 0 };
const viewAt = (lat, lon, zoom, size = { width: 390, height: 844 }) =>
  viewportOf({ lat, lon, zoom }, size);
const total = (markers) => markers.reduce((sum, { count = 1 }) => sum + count, 0);

function draw(selection, view, layer = createDetectionLayer()) {
  return layer({
    selection,
    view,
    count: countIn(selection, view.box),
    olderBefore: NOON,
    budget: 240,
  });
}

const lattice = (side, step) =>
  Array.from({ length: side * side }, (_, index) => ({
    lat: (index % side) * step,
    lon: Math.floor(index / side) * step,
  }));

test('no detections make no markers', () => {
  expect(draw(selectAll([]), viewAt(0, 0, 3))).toEqual([]);
});

test('a cluster takes its main source, and says when it is mixed', () => {
  const rows = [80, 90, 'n'].map((confidence, index) => ({
    lat: 1 + index / 100,
    lon: 1,
    confidence,
  }));
  expect(draw(selectAll(rows), viewAt(1, 1, 4))).toMatchObject([
    { kind: 'cluster', source: 'MODIS', mixed: true, count: 3, lat: 1.01 },
  ]);
});

test('close up each detection is a point, the older ones paler and beneath', () => {
  const rows = [
    { lat: 1, lon: 1 },
    { lat: 1.001, lon: 1, at: NOON - 60_000, confidence: 50 },
  ];
  expect(draw(selectAll(rows), viewAt(1, 1, 10))).toMatchObject([
    { kind: 'point', source: 'MODIS', older: true },
    { kind: 'point', source: 'VIIRS', older: false },
  ]);
});

test('a fire on the date line is one cluster, and a tap frames just that fire', () => {
  const selection = selectAll([179.99, -179.99].map((lon) => ({ lat: -17, lon })));
  const view = viewAt(-17, 178, 4);
  const markers = draw(selection, view);
  const camera = outcomeOfTap(markers[0], { selection, hotspots: [] }, view, BARE);
  expect(markers).toMatchObject([{ count: 2 }]);
  expect([Math.abs(camera.lon), camera.zoom]).toEqual([expect.closeTo(180), 13]);
});

test('a large screen full of fire stays within the marker budget and drops nothing', () => {
  const markers = draw(
    selectAll(lattice(60, 0.5)),
    viewAt(15, 15, 6, { width: 2000, height: 2000 }),
  );
  expect(markers.length).toBeLessThanOrEqual(240);
  expect(total(markers)).toBe(3600);
});

test('past 20,000 in view, even a lone detection is a cluster', () => {
  const kindsWith = (count) =>
    draw(
      selectAll([{ lat: 40, lon: 20 }, ...lattice(142, 0.001).slice(0, count - 1)]),
      viewAt(20, 10, 3),
    ).map(({ kind }) => kind);
  expect(kindsWith(20_000)).toEqual(['cluster', 'point']);
  expect(kindsWith(20_001)).toEqual(['cluster', 'cluster']);
});

test('identical points, which no zoom can part, open as a list', () => {
  const selection = selectAll(
    [0, 1, 2].map((hours) => ({ lat: 1, lon: 1, at: NOON - hours * 3_600_000 })),
  );
  const view = viewAt(1, 1, 5);
  expect(
    outcomeOfTap(draw(selection, view)[0], { selection, hotspots: [] }, view, BARE),
  ).toMatchObject({ kind: 'spot', spot: { lat: 1, lon: 1 } });
});

test('a pan keeps each marker that stays in view the same object', () => {
  const [selection, keep] = [selectAll(lattice(10, 0.5)), createMarkerKeeper()];
  const before = keep(draw(selection, viewAt(2, 2, 5)));
  const after = keep(draw(selection, viewAt(3, 2.7, 5)));
  expect(before.length).toBeGreaterThan(3);
  expect(after.filter((marker) => before.includes(marker))).toHaveLength(before.length);
});

test('hotspots under a cluster become a numberless mark beside it', () => {
  const rows = lattice(3, 0.01);
  const view = viewAt(0, 0, 5);
  const detections = draw(selectAll(rows), view);
  const diamonds = createHotspotLayer(rows.map((row, id) => ({ ...row, id })))(
    view,
    detections,
    20,
  );
  expect(total(detections)).toBe(9);
  expect(diamonds).toMatchObject([{ source: 'hotspot', text: '' }]);
  expect(diamonds[0].lat > 0.3 && diamonds[0].lon > 0.3).toBe(true);
});

test('after any steps through days and zooms, the remembered sums draw what a fresh layer does', () => {
  const step = fc.record({
    skip: fc.nat(3),
    span: fc.nat(3),
    zoom: fc.integer({ min: 1, max: 10 }),
  });
  fc.assert(
    fc.property(
      anyCrowd({ degrees: 2, days: 4 }),
      fc.array(step, { minLength: 3 }),
      ({ centre, rows }, steps) => {
        const [holdings, layer] = [hold(rows), createDetectionLayer()];
        for (const { skip, span, zoom } of steps) {
          const last = dayOf(NOON) - skip;
          const selection = select(holdings, { first: last - span, last }, NO_FILTERS);
          const view = viewAt(centre.lat, centre.lon, zoom);
          const markers = draw(selection, view, layer);
          expect(markers).toEqual(draw(selection, view));
          expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
          expect(total(markers)).toBeGreaterThanOrEqual(countIn(selection, view.box));
        }
      },
    ),
  );
});

test('a short count never claims more than there is', () => {
  expect([999, 1000, 1999, 99_999, 1_250_000].map(shortCount)).toEqual([
    '999',
    '1k',
    '1.9k',
    '99k',
    '1.2M',
  ]);
});
