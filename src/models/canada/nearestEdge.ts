import type { Ring } from './rings';
import {
  KM_PER_DEGREE,
  type Offset,
  offsetBetween,
  type Position,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '../geo/position';

/**
 * The way to the nearest point on any edge of the rings, if one is within reach. The search is on a
 * flat map centred on the place, with each longitude scaled at the latitude halfway to it: that
 * needs no trigonometry per vertex. The point that it finds is then measured on the globe.
 */
export function nearestEdge(rings: Ring[], place: Position, reachKm: number): Offset | null {
  const { lat } = place;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const narrowing = (Math.sin(lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE) / 2;
  let nearest: Position | null = null;
  let leastDegrees = Infinity;
  // No edge wholly outside this band can be nearer, which spares most of them any arithmetic.
  let south = lat - reachKm / KM_PER_DEGREE;
  let north = lat + reachKm / KM_PER_DEGREE;

  for (const ring of rings) {
    const ringLon = ring[0]![0];
    const lon = ringLon + wrapLongitude(place.lon - ringLon);
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1]!;
      const to = ring[index]!;
      const fromLat = from[1];
      const toLat = to[1];
      if ((fromLat < south && toLat < south) || (fromLat > north && toLat > north)) continue;

      const y = fromLat - lat;
      const x = (from[0] - lon) * (lonScale - narrowing * y);
      const alongY = toLat - fromLat;
      const alongX = (to[0] - lon) * (lonScale - narrowing * (y + alongY)) - x;
      // NaN for a repeated vertex, which the comparisons turn into 0.
      const foot = -(x * alongX + y * alongY) / (alongX * alongX + alongY * alongY);
      const share = foot > 1 ? 1 : foot > 0 ? foot : 0;
      const degrees = Math.hypot(x + share * alongX, y + share * alongY);
      if (degrees >= leastDegrees) continue;

      nearest = { lat: fromLat + share * alongY, lon: from[0] + share * (to[0] - from[0]) };
      leastDegrees = degrees;
      south = lat - degrees;
      north = lat + degrees;
    }
  }
  const offset = nearest && offsetBetween(place, nearest);
  return offset && offset.km <= reachKm ? offset : null;
}
