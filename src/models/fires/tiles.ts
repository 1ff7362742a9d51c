import { type Box, splitAtDateLine } from '../geo/box';
import { type Cell, CELL_DEGREES, columnOf, rowOf } from '../geo/grid';

/** Positions are whole steps of 0.00001°, which is exactly the precision that FIRMS gives. */
export const STEPS_PER_DEGREE = 100_000;
export const CELL_STEPS = CELL_DEGREES * STEPS_PER_DEGREE;

/** A cell is 16 × 16 tiles of about 35 km, numbered row by row from its south-west corner. */
export const TILE_BITS = 4;
export const TILES_PER_SIDE = 1 << TILE_BITS;
export const TILES_PER_CELL = TILES_PER_SIDE * TILES_PER_SIDE;
export const TILE_STEPS = CELL_STEPS / TILES_PER_SIDE;

/** A box in steps, within ±180°. */
export type StepBox = Box;

export const westOf = (cell: Cell) => columnOf(cell) * CELL_STEPS - 180 * STEPS_PER_DEGREE;
export const southOf = (cell: Cell) => rowOf(cell) * CELL_STEPS - 90 * STEPS_PER_DEGREE;

/** The tile at these distances, in steps, from a cell's south and west edges. */
export function tileAt(north: number, east: number): number {
  // Only 90°N and 180°E reach a cell's far edge.
  const row = north < CELL_STEPS ? (north / TILE_STEPS) | 0 : TILES_PER_SIDE - 1;
  const column = east < CELL_STEPS ? (east / TILE_STEPS) | 0 : TILES_PER_SIDE - 1;
  return (row << TILE_BITS) | column;
}

export function toStepBoxes(box: Box): StepBox[] {
  const steps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);
  return splitAtDateLine(box).map(({ west, south, east, north }) => ({
    west: steps(west),
    south: steps(south),
    east: steps(east),
    north: steps(north),
  }));
}

// Chosen so that a bitwise AND of a tile's row and column gives the tile's own overlap.
export const OUTSIDE = 0;
const PARTLY = 1;
export const INSIDE = 3;

/** How each row or column of a cell's tiles, starting at `origin`, lies against a span. */
function overlapAlong(origin: number, from: number, to: number): number[] {
  const overlap = [];
  for (let start = origin; start < origin + CELL_STEPS; start += TILE_STEPS) {
    const end = start + TILE_STEPS;
    overlap.push(end < from || start > to ? OUTSIDE : start >= from && end <= to ? INSIDE : PARTLY);
  }
  return overlap;
}

export interface TileOverlap {
  rows: number[];
  columns: number[];
}

const ALL_INSIDE = overlapAlong(0, 0, CELL_STEPS);
export const WHOLE_CELL: TileOverlap = { rows: ALL_INSIDE, columns: ALL_INSIDE };

/** Null when the box misses the cell whose south-west corner is given. */
export function overlapOf(box: StepBox, south: number, west: number): TileOverlap | null {
  const north = south + CELL_STEPS;
  const east = west + CELL_STEPS;
  if (east < box.west || west > box.east || north < box.south || south > box.north) return null;
  if (west >= box.west && east <= box.east && south >= box.south && north <= box.north) {
    return WHOLE_CELL;
  }
  return {
    rows: overlapAlong(south, box.south, box.north),
    columns: overlapAlong(west, box.west, box.east),
  };
}
