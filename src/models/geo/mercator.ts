import { RADIANS_PER_DEGREE } from './position';

// Web Mercator in world units: x runs 0 to 1 eastward from 180°W, y 0 to 1 southward from 85°N.

const MAX_LATITUDE = 85.051129;
const WORLD_POINTS_AT_ZOOM_0 = 256;

export const lonToX = (lon: number) => lon / 360 + 0.5;
export const xToLon = (x: number) => (x - 0.5) * 360;

export function latToY(lat: number): number {
  const drawable = lat > MAX_LATITUDE ? MAX_LATITUDE : lat < -MAX_LATITUDE ? -MAX_LATITUDE : lat;
  return 0.5 - Math.atanh(Math.sin(drawable * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function yToLat(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** The width of the whole world on screen, in points. */
export const worldSize = (zoom: number) => WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom;
export const zoomForWorldSize = (points: number) => Math.log2(points / WORLD_POINTS_AT_ZOOM_0);
