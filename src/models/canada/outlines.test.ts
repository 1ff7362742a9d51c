import { MAX_POLYGON_VERTICES } from '@/constants/limits';

import { createOutliner, MAX_POLYGONS } from './outlines';
import { boxOfRings } from './rings';
import { MAX_ZOOM, viewportOf } from '../map/camera';

const ZOOMS = Array.from({ length: MAX_ZOOM }, (_, index) => index + 1);

/** Round on the ground at 60°N, with every other vertex pushed out by `teeth` degrees. */
function circle(lon, lat, radius, vertices = 200, teeth = 0) {
  return Array.from({ length: vertices + 1 }, (_, index) => {
    const angle = ((index % vertices) / vertices) * 2 * Math.PI;
    const reach = radius + (index % 2) * teeth;
    return [lon + 2 * reach * Math.cos(angle), lat + reach * Math.sin(angle)];
  });
}

const perimeter = (id, ...coordinates) => ({
  id,
  geometry: { type: 'MultiPolygon', coordinates },
  box: boxOfRings(coordinates.flat()),
});
const view = (zoom, lon = -120) => viewportOf({ lat: 60, lon, zoom }, { width: 390, height: 844 });
const ids = (polygons) => polygons.map(({ perimeterId }) => perimeterId);
const vertexCount = (polygons) =>
  polygons.flatMap(({ outline, holes }) => [outline, ...holes]).flat().length;

const FIRE = perimeter('fire', [circle(-120, 60, 0.2), circle(-120, 60, 0.02)]);

test('no perimeters give no polygons', () => {
  expect(createOutliner([])(view(5))).toEqual([]);
});

test('draws what is in view, a perimeter that surrounds the view included', () => {
  const outline = createOutliner([FIRE, perimeter('far', [circle(-80, 60, 0.2)])]);
  expect(ids(outline(view(7)))).toEqual(['fire']);
  expect(ids(outline(view(16, -120.2)))).toEqual(['fire']);
  expect(outline(view(7, -100))).toEqual([]);
});

test('finds Canada from across the date line', () => {
  expect(ids(createOutliner([FIRE])(view(2, 178)))).toEqual(['fire']);
});

test('each part of a multi-polygon is drawn and culled on its own', () => {
  const outline = createOutliner([
    perimeter('two', [circle(-120, 60, 0.2)], [circle(-116, 60, 0.1)]),
  ]);
  expect(ids(outline(view(5)))).toEqual(['two', 'two']);
  expect(ids(outline(view(9)))).toEqual(['two']);
});

test('keeps a hole for as long as it can be seen', () => {
  const outline = createOutliner([FIRE]);
  expect([2, 6, 12].map((zoom) => outline(view(zoom))[0].holes.length)).toEqual([0, 1, 1]);
});

test('detail grows with the zoom, up to every vertex', () => {
  const outline = createOutliner([FIRE]);
  const [far, middle, near] = [2, 8, 16].map((zoom) => vertexCount(outline(view(zoom))));
  expect(far).toBeLessThan(middle);
  expect(middle).toBeLessThan(100);
  expect(near).toBe(400);
});

test('a pan, or a return to a zoom, gives the same objects', () => {
  const outline = createOutliner([FIRE]);
  const [first] = outline(view(8));
  expect(outline(view(7.9999, -120.3))[0]).toBe(first);
  expect(outline(view(12))[0]).not.toBe(first);
  expect(outline(view(8))[0]).toBe(first);
});

test('keys are distinct, and last through a zoom and a refresh that renumbers the features', () => {
  const keys = (names, zoom) =>
    createOutliner(names.map((id) => ({ ...FIRE, id })))(view(zoom)).map(({ key }) => key);
  expect(new Set(keys(['1', '2'], 6)).size).toBe(2);
  expect(keys(['8', '9'], 9)).toEqual(keys(['1', '2'], 6));
});

test('past the cap on polygons, the smallest go first', () => {
  const specks = Array.from({ length: 300 }, (_, n) =>
    perimeter('speck', [circle(-121 + n / 150, 61, 0.001, 8)]),
  );
  const polygons = createOutliner([...specks, FIRE])(view(5));
  expect(polygons).toHaveLength(MAX_POLYGONS);
  expect(ids(polygons)[0]).toBe('fire');
});

describe('the vertex budget', () => {
  const many = (length, make) => Array.from({ length }, (_, n) => make(n));
  const pinhole = (n) => circle(-120.5 + (n % 50) / 50, 59.7 + Math.floor(n / 50) / 100, 0.003, 8);
  const giant = perimeter('giant', [circle(-120, 60, 0.4, 14_000, 0.0005)]);

  test.each([
    ['one outline of 14,000 vertices', [giant]],
    [
      'one outline with 3,000 holes',
      [perimeter('sieve', [circle(-120, 60, 1), ...many(3000, pinhole)])],
    ],
    [
      '150 jagged outlines',
      many(150, (n) => perimeter(`${n}`, [circle(-120, 60, 0.1 + n / 1e3, 120, 0.02)])),
    ],
  ])('holds %s at every zoom, and drops none', (_, perimeters) => {
    const outline = createOutliner(perimeters);
    for (const zoom of ZOOMS) {
      const polygons = outline(view(zoom));
      expect(polygons).toHaveLength(perimeters.length);
      expect(vertexCount(polygons)).toBeLessThanOrEqual(MAX_POLYGON_VERTICES);
    }
  });

  test('a giant does not cost its small neighbour any detail', () => {
    const small = perimeter('small', [circle(-120, 60, 0.002, 24)]);
    expect(createOutliner([giant, small])(view(16))[1].outline).toHaveLength(24);
  });
});
