import type { Day } from '../days';
import { boxOfRing, type Ring } from './ring';
import { seenAtOf, type Sighting, sightingOf } from '../fires/detection';
import { scan } from '../fires/scan';
import type { Selection, Slice } from '../fires/selection';
import { STEPS_PER_DEGREE } from '../fires/tiles';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../geo/position';

export interface Nearby {
  sighting: Sighting;
  km: number;
}

const HALF_WORLD_KM = Math.PI * EARTH_RADIUS_KM;

/** `haversine` is that of the angle from the centre. It sorts like the distance and costs less. */
type RingVisitor = (slice: Slice, row: number, lat: number, lon: number, haversine: number) => void;

export function scanRing(selection: Selection, ring: Ring, visit: RingVisitor): void {
  const { sin, cos } = Math;
  const radiansPerStep = RADIANS_PER_DEGREE / STEPS_PER_DEGREE;
  const centreLat = ring.lat * RADIANS_PER_DEGREE;
  const centreLon = ring.lon * RADIANS_PER_DEGREE;
  const centreCosine = cos(centreLat);
  const limit =
    ring.radiusKm < HALF_WORLD_KM ? sin(ring.radiusKm / EARTH_RADIUS_KM / 2) ** 2 : Infinity;
  scan(selection, boxOfRing(ring), (slice, row, lat, lon) => {
    const radians = lat * radiansPerStep;
    const sinLat = sin((radians - centreLat) / 2);
    const sinLon = sin((lon * radiansPerStep - centreLon) / 2);
    const haversine = sinLat * sinLat + centreCosine * cos(radians) * sinLon * sinLon;
    if (haversine <= limit) visit(slice, row, lat, lon, haversine);
  });
}

const haversineToKm = (haversine: number) =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));

export function listRing(selection: Selection, ring: Ring): Nearby[] {
  const results: Nearby[] = [];
  scanRing(selection, ring, (slice, row, lat, lon, haversine) =>
    results.push({ sighting: sightingOf(slice, row, lat, lon), km: haversineToKm(haversine) }),
  );
  return results.sort((a, b) => a.km - b.km || b.sighting.seenAt - a.sighting.seenAt);
}

export interface RingSummary {
  count: number;
  /** How many of them `isMarked` picked out. */
  marked: number;
  nearest: Nearby | null;
  newestAt: number | null;
}

/** Makes no object per detection, so that it is cheap for a whole list of saved places. */
export function summariseRing(
  selection: Selection,
  ring: Ring,
  isMarked?: (slice: Slice, seenAt: number) => boolean,
): RingSummary {
  let [count, marked, newestAt, minHaversine] = [0, 0, 0, Infinity];
  let nearest: Sighting | undefined;
  scanRing(selection, ring, (slice, row, lat, lon, haversine) => {
    const seenAt = seenAtOf(slice, row);
    count++;
    if (isMarked?.(slice, seenAt)) marked++;
    if (seenAt > newestAt) newestAt = seenAt;
    if (haversine >= minHaversine) return;
    minHaversine = haversine;
    nearest = sightingOf(slice, row, lat, lon);
  });
  return {
    count,
    marked,
    nearest: nearest ? { sighting: nearest, km: haversineToKm(minHaversine) } : null,
    newestAt: newestAt || null,
  };
}

/** The nearest loaded detection up to `withinKm` from the centre of an empty ring. */
export function nearestBeyond(
  selection: Selection,
  ring: Ring,
  withinKm = HALF_WORLD_KM,
): Nearby | null {
  for (let { radiusKm } = ring; radiusKm < withinKm;) {
    radiusKm = Math.min(withinKm, radiusKm * 2);
    const { nearest } = summariseRing(selection, { lat: ring.lat, lon: ring.lon, radiusKm });
    if (nearest) return nearest;
  }
  return null;
}

export function countRing(selection: Selection, ring: Ring): number {
  let count = 0;
  scanRing(selection, ring, () => count++);
  return count;
}

/** For each UTC day with detections in the ring: how many, and how near the nearest. */
export function ringByDay(selection: Selection, ring: Ring) {
  const counts = new Map<Day, number>();
  const nearestKm = new Map<Day, number>();
  scanRing(selection, ring, ({ block: { day } }, _row, _lat, _lon, haversine) => {
    const km = haversineToKm(haversine);
    counts.set(day, (counts.get(day) ?? 0) + 1);
    if (km < (nearestKm.get(day) ?? Infinity)) nearestKm.set(day, km);
  });
  return { counts, nearestKm };
}
