// The expected display formats, independent of the app's formatters.

import { getBearing, getDistanceKm, type Position } from './geometry';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'N'];
const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const NO_FIRES_MESSAGE =
  'No fires detected in this area for the selected period and filters.';

export const formatCount = (items: unknown[]) => items.length.toLocaleString('en');
export const formatCoordinates = ({ lat, lon }: Position) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
export const formatUtc = (time: number | string) =>
  new Date(time).toISOString().slice(0, 16).replace('T', ' ');

/** For example "4.8 km W" or "14 km S". */
export function formatOffset(from: Position, to: Position, unit: 'km' | 'mi' = 'km'): string {
  const distance = getDistanceKm(from, to) / KM_PER_UNIT[unit];
  const compassPoint = COMPASS_POINTS[Math.round(getBearing(from, to) / 45)];
  return `${Number(distance.toFixed(distance < 10 ? 1 : 0))} ${unit} ${compassPoint}`;
}

/** Parses the first pair of 5-place decimal degrees in `text`. */
export function parseCoordinates(text: string): Position {
  const [, lat, lon] = /(-?\d+\.\d{5}), (-?\d+\.\d{5})/.exec(text) ?? [];
  return { lat: Number(lat), lon: Number(lon) };
}
