import {
  EARTH_RADIUS_KM,
  KM_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './position';

/** Degrees, edges included. Always `west <= east`: across the date line an edge runs past ±180. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD: Box = { west: -180, south: -90, east: 180, north: 90 };

/** One or two boxes within ±180 that cover the same ground. */
export function splitAtDateLine(box: Box): Box[] {
  if (box.east - box.west >= 360) return [{ ...box, west: -180, east: 180 }];
  const west = wrapLongitude(box.west);
  const east = box.east + (west - box.west);
  if (east <= 180) return [{ ...box, west, east }];
  return [
    { ...box, west, east: 180 },
    { ...box, west: -180, east: east - 360 },
  ];
}

export function boxContains(box: Box, { lat, lon }: Position): boolean {
  const eastOfWestEdge = (((lon - box.west) % 360) + 360) % 360;
  return lat >= box.south && lat <= box.north && eastOfWestEdge <= box.east - box.west;
}

export function boxesTouch(a: Box, b: Box): boolean {
  const lat = Math.max(a.south, b.south);
  if (lat > Math.min(a.north, b.north)) return false;
  return boxContains(a, { lat, lon: b.west }) || boxContains(b, { lat, lon: a.west });
}

/** The smallest box around a circle on the globe. Around a pole it spans every longitude. */
export function boxAround({ lat, lon }: Position, radiusKm: number): Box {
  const south = Math.max(-90, lat - radiusKm / KM_PER_DEGREE);
  const north = Math.min(90, lat + radiusKm / KM_PER_DEGREE);
  if (south === -90 || north === 90) return { west: lon - 180, south, east: lon + 180, north };
  const sine = Math.sin(radiusKm / EARTH_RADIUS_KM) / Math.cos(lat * RADIANS_PER_DEGREE);
  const halfWidth = Math.asin(Math.min(1, sine)) / RADIANS_PER_DEGREE;
  return { west: lon - halfWidth, south, east: lon + halfWidth, north };
}

/** The box around one or more positions that lie within half the globe of each other. */
export function boxOf(positions: readonly Position[]): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  const anchor = positions[0]?.lon ?? 0;
  for (const position of positions) {
    const lon = position.lon - 360 * Math.round((position.lon - anchor) / 360);
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
    if (position.lat < box.south) box.south = position.lat;
    if (position.lat > box.north) box.north = position.lat;
  }
  return box;
}
