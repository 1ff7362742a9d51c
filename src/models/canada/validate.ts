import type { CanadaHotspot, Perimeter } from './layers';
import type { Shape, Vertex } from './rings';

// The rules for replies and stored copies alike. They are plain functions because a layer can hold
// a million vertices, far too many for a schema library on an interpreter.

const UTC_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|\+00:00)$/;

export const isLatitude = (value: unknown) =>
  typeof value === 'number' && value >= -90 && value <= 90;

export const isLongitude = (value: unknown) =>
  typeof value === 'number' && value >= -180 && value <= 180;

export const isAmount = (value: unknown): value is number =>
  typeof value === 'number' && value >= 0 && value < Infinity;

export const isInstant = (value: unknown) =>
  typeof value === 'string' && UTC_INSTANT.test(value) && !Number.isNaN(Date.parse(value));

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isVertex = (value: unknown): value is Vertex =>
  Array.isArray(value) && isLongitude(value[0]) && isLatitude(value[1]);

function isRing(value: unknown): boolean {
  if (!Array.isArray(value) || value.length < 4 || !value.every(isVertex)) return false;
  const first = value[0]!;
  const last = value[value.length - 1]!;
  return first[0] === last[0] && first[1] === last[1];
}

const isOneOrMore = (value: unknown, isItem: (item: unknown) => boolean) =>
  Array.isArray(value) && value.length > 0 && value.every(isItem);

const isPolygon = (value: unknown) => isOneOrMore(value, isRing);

export function isShape(value: unknown): value is Shape {
  if (!isRecord(value)) return false;
  if (value.type === 'Polygon') return isPolygon(value.coordinates);
  return value.type === 'MultiPolygon' && isOneOrMore(value.coordinates, isPolygon);
}

const isBox = (value: unknown) =>
  isRecord(value) &&
  isLongitude(value.west) &&
  isLatitude(value.south) &&
  isLongitude(value.east) &&
  isLatitude(value.north);

const isHotspot = (value: unknown) =>
  isRecord(value) &&
  typeof value.id === 'string' &&
  isLatitude(value.lat) &&
  isLongitude(value.lon) &&
  isInstant(value.reportDate) &&
  (value.agency === null || typeof value.agency === 'string') &&
  (value.frp === null || isAmount(value.frp));

const isPerimeter = (value: unknown) =>
  isRecord(value) &&
  typeof value.id === 'string' &&
  isAmount(value.areaHa) &&
  isInstant(value.firstDate) &&
  isInstant(value.lastDate) &&
  isBox(value.box) &&
  isShape(value.geometry);

export const isHotspotList = (value: unknown): value is CanadaHotspot[] =>
  Array.isArray(value) && value.every(isHotspot);

export const isPerimeterList = (value: unknown): value is Perimeter[] =>
  Array.isArray(value) && value.every(isPerimeter);
