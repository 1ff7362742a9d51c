import type { Perimeter } from './layers';
import type { Box } from '../geo/box';
import { RADIANS_PER_DEGREE } from '../geo/position';

// Loops over vertices use indices: without a JIT, iterators and destructuring cost several times more.

export type Vertex = [lon: number, lat: number];
/** Four or more vertices, of which the last repeats the first. */
export type Ring = Vertex[];
export type Rings = [outline: Ring, ...holes: Ring[]];

/** A perimeter's geometry, with what `isShape` guarantees beyond GeoJSON's types. */
export type Shape =
  { type: 'Polygon'; coordinates: Rings } | { type: 'MultiPolygon'; coordinates: Rings[] };

export function polygonsOf(geometry: Perimeter['geometry']): Rings[] {
  const { type, coordinates } = geometry as Shape;
  return type === 'Polygon' ? [coordinates] : coordinates;
}

export function boxOfRings(rings: readonly Ring[]): Box {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index++) {
      const lon = ring[index]![0];
      const lat = ring[index]![1];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
  }
  return { west, south, east, north };
}

/** The length of a degree of longitude in the middle of a box, in degrees of latitude. */
export const lonScaleOf = ({ south, north }: Box) =>
  Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);

/** The longer side of a box, in degrees of latitude. */
export const spanOf = (box: Box) =>
  Math.max((box.east - box.west) * lonScaleOf(box), box.north - box.south);
