/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** How far something is from an observer, and which way. */
export interface Offset {
  km: number;
  bearingDeg: number;
}

/** Into [-180, 180). A longitude already there is returned untouched, free of rounding. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Haversine. */
export function distanceKm(from: Position, to: Position): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(sinLat * sinLat + cosines * sinLon * sinLon);
  return 2 * EARTH_RADIUS_KM * Math.asin(halfChord > 1 ? 1 : halfChord);
}

/** The initial great-circle bearing, clockwise from north, in [0, 360). */
export function bearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetBetween(from: Position, to: Position): Offset {
  return { km: distanceKm(from, to), bearingDeg: bearingDeg(from, to) };
}

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length]!;
}
