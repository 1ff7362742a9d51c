import simplify from 'simplify-js';

import type { Ring } from './rings';
import type { Position } from '../geo/position';

export const TRIANGLE = 3;

/** Douglas-Peucker can take quadratic time and recurse once a point, so it gets short arcs. */
const MAX_ARC_POINTS = 128;

/** Both axes are in degrees of latitude, so `y` is the latitude itself. */
interface Point {
  x: number;
  y: number;
  lon: number;
}

/** Skips vertices within `gap` of the last one kept, before an object is made for each. */
function spacedPoints(ring: Ring, lonScale: number, gap: number): Point[] {
  const points: Point[] = [];
  const last = ring.length - 1;
  const squaredGap = gap * gap;
  let x = Infinity;
  let y = Infinity;
  for (let index = 0; index <= last; index++) {
    const vertex = ring[index]!;
    const east = vertex[0] * lonScale - x;
    const north = vertex[1] - y;
    if (east * east + north * north < squaredGap && index < last) continue;
    x = vertex[0] * lonScale;
    y = vertex[1];
    points.push({ x, y, lon: vertex[0] });
  }
  return points;
}

/** Stands in for a ring that is too small for its shape to show. */
function triangleOf(ring: Ring): Position[] {
  return [0, 1, 2].map((corner) => {
    const [lon, lat] = ring[Math.floor((corner * (ring.length - 1)) / TRIANGLE)]!;
    return { lat, lon };
  });
}

/**
 * Three or more of a ring's vertices, the first not repeated, whose outline strays from the ring by
 * at most `tolerance` degrees of latitude.
 */
export function simplifyRing(ring: Ring, lonScale: number, tolerance: number): Position[] {
  // The two steps' errors add up, so they share the tolerance.
  const gap = tolerance / 3;
  const spaced = spacedPoints(ring, lonScale, gap);
  if (spaced.length < TRIANGLE) return triangleOf(ring);
  // A sliver is left with only its two ends, and needs a third corner back.
  const points = spaced.length > TRIANGLE ? spaced : spacedPoints(ring, lonScale, 0);
  const edges = points.length - 1;

  // The ends of an arc always survive, so three arcs keep a thin ring from closing into a line.
  const arcs = Math.max(TRIANGLE, Math.ceil(edges / MAX_ARC_POINTS));
  const startOf = (arc: number) => Math.floor((arc * edges) / arcs);
  const outline: Position[] = [];
  for (let arc = 0; arc < arcs; arc++) {
    const whole = points.slice(startOf(arc), startOf(arc + 1) + 1);
    const kept = simplify(whole, tolerance - gap, true) as Point[];
    kept.slice(0, -1).forEach(({ y, lon }) => outline.push({ lat: y, lon }));
  }
  return outline;
}
