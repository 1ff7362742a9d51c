import { geoIdentity, geoMercator, type GeoStreamWrapper, geoStream } from 'd3-geo';
import type { GeoJSON } from 'geojson';
import simplify from 'simplify-js';

import { type Tile, TILE_SIZE, tilesAcross } from '../tiles';

type Point = [x: number, y: number];
type Line = Point[];

/** A ring or a line in Web Mercator world units, with its bounds. */
export interface Outline {
  points: Line;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Points. Outlines run this far past a tile's edge, so that their cut ends never show. */
const BLEED = 8;
const [NEAR, FAR] = [-BLEED, TILE_SIZE + BLEED];
const EDGES = ([0, 1] as const).flatMap((axis) => [
  { axis, limit: NEAR, inward: 1 },
  { axis, limit: FAR, inward: -1 },
]);
/** Points. Finer detail is dropped. */
const TOLERANCE = 0.35;

const withinTile = geoIdentity().clipExtent([
  [NEAR, NEAR],
  [FAR, FAR],
]);

const worldUnits = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5])
  .precision(0);

function trace(shape: GeoJSON, projection: GeoStreamWrapper): Line[] {
  const lines: Line[] = [];
  const sink = {
    lineStart: () => lines.push([]),
    point: (x: number, y: number) => lines.at(-1)?.push([x, y]),
    lineEnd() {},
    polygonStart() {},
    polygonEnd() {},
  };
  geoStream(shape, projection.stream(sink));
  return lines;
}

/** Projected, and cut at the date line. */
export const project = (shape: GeoJSON) => trace(shape, worldUnits);

export function withBounds(points: Line): Outline {
  const outline = { points, left: 1, top: 1, right: 0, bottom: 0 };
  for (const [x, y] of points) {
    outline.left = Math.min(outline.left, x);
    outline.top = Math.min(outline.top, y);
    outline.right = Math.max(outline.right, x);
    outline.bottom = Math.max(outline.bottom, y);
  }
  return outline;
}

const between = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** Chaikin's corner cutting. The ends stay, so that rivers still meet. */
export function rounded(points: Line): Line {
  const cuts = points
    .slice(1)
    .flatMap((to, index) => [0.25, 0.75].map((share) => between(points[index]!, to, share)));
  return [...points.slice(0, 1), ...cuts, ...points.slice(-1)];
}

/**
 * Sutherland-Hodgman. d3 clips areas by their winding, and swaps land and sea on a tile where a
 * shore touches itself.
 */
function clipRing(ring: Line): Line {
  return EDGES.reduce((points, { axis, limit, inward }) => {
    const kept: Line = [];
    points.forEach((to, index) => {
      const from = points.at(index - 1)!;
      const [before, after] = [(from[axis] - limit) * inward, (to[axis] - limit) * inward];
      if (before * after < 0) kept.push(between(from, to, before / (before - after)));
      if (after >= 0) kept.push(to);
    });
    return kept;
  }, ring);
}

/** The outlines that may touch a tile, in points from its corner. */
function ontoTile(outlines: Outline[], tile: Tile): Line[] {
  const x = (world: number) => (world * tilesAcross(tile.zoom) - tile.x) * TILE_SIZE;
  const y = (world: number) => (world * tilesAcross(tile.zoom) - tile.y) * TILE_SIZE;
  return outlines
    .filter(
      (it) => x(it.right) > NEAR && x(it.left) < FAR && y(it.bottom) > NEAR && y(it.top) < FAR,
    )
    .map(({ points }) => points.map((point) => [x(point[0]), y(point[1])]));
}

function pathData(line: Line): string {
  const points = simplify(
    line.map(([x, y]) => ({ x, y })),
    TOLERANCE,
  );
  return points.map(({ x, y }, at) => `${at ? ' ' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

/** SVG path data for the part of some rings that a tile shows. */
export function areaPath(rings: Outline[], tile: Tile): string {
  return ontoTile(rings, tile).map(clipRing).map(pathData).join('');
}

export function linePath(lines: Outline[], tile: Tile): string {
  const coordinates = ontoTile(lines, tile);
  return trace({ type: 'MultiLineString', coordinates }, withinTile).map(pathData).join('');
}
