// Independent of the app's geometry, so that the same bug cannot be on both sides of an assertion.

export interface Position {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Viewport extends Position {
  zoom: number;
  width: number;
  height: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);

export function getDistanceKm(a: Position, b: Position): number {
  const haversine =
    sin((b.lat - a.lat) / 2) ** 2 + cos(a.lat) * cos(b.lat) * sin((b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function getBearing(from: Position, to: Position): number {
  const east = sin(to.lon - from.lon) * cos(to.lat);
  const north = cos(from.lat) * sin(to.lat) - sin(from.lat) * cos(to.lat) * cos(to.lon - from.lon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function moveNorth({ lat, lon }: Position, distanceKm: number): Position {
  return { lat: Number((lat + distanceKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE).toFixed(5)), lon };
}

/** Sorted nearest first. */
export function filterByRadius<Item extends Position>(
  items: Item[],
  centre: Position,
  radiusKm: number,
) {
  return items
    .filter((item) => getDistanceKm(centre, item) <= radiusKm)
    .sort((a, b) => getDistanceKm(centre, a) - getDistanceKm(centre, b));
}

/** Web Mercator, in points from the top left corner of the viewport. */
export function projectToScreen(viewport: Viewport, { lat, lon }: Position): Point {
  const pointsPerRadian = (256 * 2 ** viewport.zoom) / (2 * Math.PI);
  const toNorthing = (degrees: number) =>
    Math.log(Math.tan((45 + degrees / 2) * RADIANS_PER_DEGREE));
  const degreesEast = ((lon - viewport.lon + 540) % 360) - 180;
  return {
    x: viewport.width / 2 + degreesEast * RADIANS_PER_DEGREE * pointsPerRadian,
    y: viewport.height / 2 - (toNorthing(lat) - toNorthing(viewport.lat)) * pointsPerRadian,
  };
}

export function filterByViewport<Item extends Position>(items: Item[], viewport: Viewport) {
  return items.filter((item) => {
    const { x, y } = projectToScreen(viewport, item);
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
  });
}
