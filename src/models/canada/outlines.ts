import { MAX_POLYGON_VERTICES } from '@/constants/limits';

import type { Perimeter } from './layers';
import { boxOfRings, lonScaleOf, polygonsOf, type Rings, spanOf } from './rings';
import { simplifyRing, TRIANGLE } from './simplifyRing';
import { type Box, boxesTouch } from '../geo/box';
import { worldSize } from '../geo/mercator';
import { MAX_ZOOM, type Viewport } from '../map/camera';
import type { ScenePolygon } from '../map/scene';

/** Each is a native view, like a marker. */
export const MAX_POLYGONS = 200;

/** Screen points by which an outline may stray, at a whole zoom level and within the budget. */
const TOLERANCE_POINTS = 1;

/**
 * A polygon that alone exceeds the budget starts no finer than this, which is true to about
 * 20 m. Finer levels would be slow to make, only to be found too large.
 */
const FINEST_LEVEL_OF_GIANTS = 12;

/** One polygon of a perimeter. */
interface Part {
  key: string;
  perimeterId: string;
  rings: Rings;
  box: Box;
  span: number;
  finestLevel: number;
  drawings: Map<number, Drawing>;
}

/** A part as it is simplified for a whole zoom level. */
interface Drawing {
  polygon: ScenePolygon;
  level: number;
  vertices: number;
  /** Vertices to spare for the error that shedding them adds. The highest is coarsened first. */
  slack: number;
}

const countVertices = (rings: unknown[][]) => rings.reduce((sum, ring) => sum + ring.length, 0);

/** Largest first. */
function partsOf(perimeters: readonly Perimeter[]): Part[] {
  const parts = new Map<string, Part>();
  for (const perimeter of perimeters) {
    const polygons = polygonsOf(perimeter.geometry);
    for (const rings of polygons) {
      const box = polygons.length === 1 ? perimeter.box : boxOfRings([rings[0]]);
      // Ids change with every fetch, so the key comes from the ground.
      let key = `perimeter:${box.west},${box.south}`;
      while (parts.has(key)) key += '+';
      parts.set(key, {
        key,
        perimeterId: perimeter.id,
        rings,
        box,
        span: spanOf(box),
        finestLevel:
          countVertices(rings) > MAX_POLYGON_VERTICES ? FINEST_LEVEL_OF_GIANTS : MAX_ZOOM,
        drawings: new Map(),
      });
    }
  }
  return [...parts.values()].sort((a, b) => b.span - a.span);
}

function draw({ key, perimeterId, rings, box }: Part, level: number): Drawing {
  const lonScale = lonScaleOf(box);
  const tolerance = (TOLERANCE_POINTS * 360 * lonScale) / worldSize(level);
  const outline = simplifyRing(rings[0], lonScale, tolerance);
  const holes = rings
    .slice(1)
    .filter((hole) => spanOf(boxOfRings([hole])) > tolerance)
    .map((hole) => simplifyRing(hole, lonScale, tolerance));
  const vertices = outline.length + countVertices(holes);
  const slack = (vertices - TRIANGLE) * 2 ** level;
  return { polygon: { key, perimeterId, outline, holes }, level, vertices, slack };
}

function drawingOf(part: Part, level: number): Drawing {
  let drawing = part.drawings.get(level);
  if (!drawing) {
    drawing = draw(part, level);
    part.drawings.set(level, drawing);
  }
  return drawing;
}

/** Coarsens one part at a time, so that a pan which strains the budget redraws few of them. */
function drawWithinBudget(parts: Part[], level: number): Drawing[] {
  const drawings = parts.map((part) => drawingOf(part, Math.min(level, part.finestLevel)));
  let total = drawings.reduce((sum, { vertices }) => sum + vertices, 0);
  while (total > MAX_POLYGON_VERTICES) {
    const finer = drawings.reduce((most, next) => (next.slack > most.slack ? next : most));
    const index = drawings.indexOf(finer);
    const coarser = drawingOf(parts[index]!, finer.level - 1);
    drawings[index] = coarser;
    total += coarser.vertices - finer.vertices;
  }
  return drawings;
}

/**
 * Gives the polygons to draw in a view, largest first. Past MAX_POLYGONS the smallest are left out.
 * A polygon stays the same object for as long as it is drawn in the same detail.
 */
export function createOutliner(
  perimeters: readonly Perimeter[],
): (view: Viewport) => ScenePolygon[] {
  const parts = partsOf(perimeters);
  return (view) => {
    const shown = parts.filter(({ box }) => boxesTouch(view.box, box)).slice(0, MAX_POLYGONS);
    return drawWithinBudget(shown, Math.round(view.zoom)).map(({ polygon }) => polygon);
  };
}
