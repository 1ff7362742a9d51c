import pointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';

import type { Perimeter } from './layers';
import { nearestEdge } from './nearestEdge';
import { boxOfRings, lonScaleOf, polygonsOf, type Ring, type Rings, spanOf } from './rings';
import { type Box, boxAround, boxContains, boxesTouch } from '../geo/box';
import { distanceKm, type Offset, type Position } from '../geo/position';

export type NearPerimeter =
  { perimeter: Perimeter; inside: true } | { perimeter: Perimeter; inside: false; edge: Offset };

/** On the line counts as inside, and in a hole as outside. */
function covers({ box, geometry }: Perimeter, place: Position): boolean {
  if (!boxContains(box, place)) return false;
  const point = [place.lon, place.lat];
  return polygonsOf(geometry).some((rings) => pointInPolygon(point, rings) !== false);
}

const middleOf = ({ west, south, east, north }: Box): Position => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

/**
 * The perimeter that a place is in (of several, the last to burn), or else the one whose edge is
 * nearest within the radius.
 */
export function perimeterNear(
  perimeters: readonly Perimeter[],
  centre: Position,
  radiusKm: number,
): NearPerimeter | null {
  let reachKm = radiusKm;
  let reach = boxAround(centre, reachKm);
  const candidates = perimeters.filter(({ box }) => boxesTouch(reach, box));

  const [around] = candidates
    .filter((perimeter) => covers(perimeter, centre))
    .sort((a, b) => Date.parse(b.lastDate) - Date.parse(a.lastDate));
  if (around) return { perimeter: around, inside: true };

  // Each edge that is found shortens the reach, so that most outlines are never walked.
  const likeliestFirst = candidates
    .map((perimeter) => ({ perimeter, km: distanceKm(centre, middleOf(perimeter.box)) }))
    .sort((a, b) => a.km - b.km);
  let nearest: NearPerimeter | null = null;
  for (const { perimeter } of likeliestFirst) {
    if (!boxesTouch(reach, perimeter.box)) continue;
    const edge = nearestEdge(polygonsOf(perimeter.geometry).flat(), centre, reachKm);
    if (!edge) continue;
    nearest = { perimeter, inside: false, edge };
    reachKm = edge.km;
    reach = boxAround(centre, reachKm);
  }
  return nearest;
}

/** How closely the deepest point is sought, as a share of the polygon's span. */
const DEPTH_PRECISION = 1 / 500;

function deepestPoint(rings: Rings): Position & { depth: number } {
  const box = boxOfRings([rings[0]]);
  const lonScale = lonScaleOf(box);
  const flat = rings.map((ring): Ring => ring.map((vertex) => [vertex[0] * lonScale, vertex[1]]));
  const pole = polylabel(flat, spanOf(box) * DEPTH_PRECISION);
  // For a sliver, polylabel settles for a corner of the box, which may be far from it.
  const [lon, lat] = pole.distance > 0 ? [pole[0] / lonScale, pole[1]] : rings[0][0]!;
  return { lat, lon, depth: pole.distance };
}

/** The position farthest from any edge. The centre of a crescent or a doughnut lies outside it. */
export function positionInside({ geometry }: Perimeter): Position {
  const { lat, lon } = polygonsOf(geometry)
    .map(deepestPoint)
    .reduce((deepest, next) => (next.depth > deepest.depth ? next : deepest));
  return { lat, lon };
}
