import { type Box, boxAround, splitAtDateLine } from './box';
import type { Position } from './position';

/** A square of the fixed 5° grid, numbered row by row from 90°S 180°W. */
export type Cell = number;

export const CELL_DEGREES = 5;
const GRID_COLUMNS = 360 / CELL_DEGREES;
const GRID_ROWS = 180 / CELL_DEGREES;
export const CELL_COUNT = GRID_COLUMNS * GRID_ROWS;

export const columnOf = (cell: Cell) => cell % GRID_COLUMNS;
export const rowOf = (cell: Cell) => Math.floor(cell / GRID_COLUMNS);

// A grid line belongs to the cell east or north of it, except at the grid's own edge.
const columnAt = (lon: number) =>
  lon >= 180 ? GRID_COLUMNS - 1 : ((lon + 180) / CELL_DEGREES) | 0;
const rowAt = (lat: number) => (lat >= 90 ? GRID_ROWS - 1 : ((lat + 90) / CELL_DEGREES) | 0);

export function cellAt(lat: number, lon: number): Cell {
  return rowAt(lat) * GRID_COLUMNS + columnAt(lon);
}

export function cellBox(cell: Cell): Box {
  const west = columnOf(cell) * CELL_DEGREES - 180;
  const south = rowOf(cell) * CELL_DEGREES - 90;
  return { west, south, east: west + CELL_DEGREES, north: south + CELL_DEGREES };
}

/** Every cell that holds a point of the box. */
export function cellsTouching(box: Box): Cell[] {
  const columns = new Set<number>();
  for (const { west, east } of splitAtDateLine(box)) {
    for (let column = columnAt(west); column <= columnAt(east); column++) columns.add(column);
  }
  const firstRow = rowAt(Math.max(-90, box.south));
  const lastRow = rowAt(box.north);
  const cells: Cell[] = [];
  columns.forEach((column) => {
    for (let row = firstRow; row <= lastRow; row++) cells.push(row * GRID_COLUMNS + column);
  });
  return cells;
}

/** Every cell wholly inside a box that does not cross the date line. */
export function cellsInside(box: Box): Cell[] {
  return cellsTouching(box).filter((cell) => {
    const { west, south, east, north } = cellBox(cell);
    return west >= box.west && east <= box.east && south >= box.south && north <= box.north;
  });
}

/**
 * The cell of a position and every cell within `reachKm` of any part of it: its eight neighbours,
 * and more near the poles. The answer is the same anywhere in the cell, so it betrays no position.
 */
export function cellsAround({ lat, lon }: Position, reachKm: number): Cell[] {
  const { west, south, east, north } = cellBox(cellAt(lat, lon));
  const polewardLat = north > 0 ? north : south;
  const reachLon = boxAround({ lat: polewardLat, lon: 0 }, reachKm).east;
  return cellsTouching({
    west: west - reachLon,
    east: east + reachLon,
    south: boxAround({ lat: south, lon: 0 }, reachKm).south,
    north: boxAround({ lat: north, lon: 0 }, reachKm).north,
  });
}
