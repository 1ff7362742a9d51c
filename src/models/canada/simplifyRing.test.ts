import * as fc from 'fast-check';

import { nearestEdge } from './nearestEdge';
import { simplifyRing } from './simplifyRing';
import { KM_PER_DEGREE } from '../geo/position';

const closed = (vertices) => [...vertices, vertices[0]];
const verticesOf = (outline) => outline.map(({ lat, lon }) => [lon, lat]);

test('a speck stays a triangle', () => {
  const speck = closed([0, 1, 2, 3, 4].map((turn) => [Math.cos(turn) / 1e4, Math.sin(turn) / 1e4]));
  expect(simplifyRing(speck, 1, 1)).toHaveLength(3);
});

test('a sliver keeps its far end', () => {
  const sliver = closed([0, 1, 2, 3, 4, 5].map((n) => [n === 1 ? 1 : 0, n / 1e5]));
  expect(verticesOf(simplifyRing(sliver, 1, 0.01))).toContainEqual(sliver[1]);
});

test('any ring keeps three or more of its own vertices and stays within the tolerance', () => {
  const step = fc.integer({ min: -1000, max: 1000 }).map((n) => n / 1e4);
  const vertex = fc.tuple(step, step).map(([east, north]) => [east - 120, north + 60]);
  const rings = fc.array(vertex, { minLength: 3, maxLength: 300, size: 'large' }).map(closed);
  fc.assert(
    fc.property(rings, fc.constantFrom(0.001, 0.02, 0.1, 1), (ring, tolerance) => {
      const kept = verticesOf(simplifyRing(ring, 0.5, tolerance));
      expect(kept.length).toBeGreaterThanOrEqual(3);
      const own = new Set(ring.map(String));
      expect(kept.every((corner) => own.has(String(corner)))).toBe(true);
      const reachKm = 1.01 * tolerance * KM_PER_DEGREE;
      const strays = ring.filter(
        ([lon, lat]) => !nearestEdge([closed(kept)], { lat, lon }, reachKm),
      );
      expect(strays).toEqual([]);
    }),
  );
});
