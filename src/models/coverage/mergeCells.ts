import type { Box } from '../geo/box';
import { type Cell, CELL_DEGREES, cellBox, cellsInside, columnOf, rowOf } from '../geo/grid';

/** A box may hold this many cells for each wanted one, plus a few, before it is split. */
const MAX_PADDING_RATIO = 2;
const FREE_PADDING = 6;

/**
 * Covers the wanted cells with a few boxes that do not overlap or cross the date line. FIRMS
 * charges by the request, so a box may take in unwanted cells, but only those that are spare.
 */
export function mergeCells(wanted: readonly Cell[], isSpare: (cell: Cell) => boolean): Box[] {
  if (wanted.length === 0) return [];
  const rows = linesOf(wanted, rowOf);
  const box = around(rows);
  if (areaOf(box) === wanted.length) return [box];
  if (areaOf(box) <= wanted.length * MAX_PADDING_RATIO + FREE_PADDING) {
    const isWanted = new Set(wanted);
    if (cellsInside(box).every((cell) => isWanted.has(cell) || isSpare(cell))) return [box];
  }
  const best = [...cutsOf(rows), ...cutsOf(linesOf(wanted, columnOf))].reduce((a, b) =>
    b.area < a.area ? b : a,
  );
  return best.halves.flatMap((half) =>
    mergeCells(
      half.flatMap(({ cells }) => cells),
      isSpare,
    ),
  );
}

/** The wanted cells of one grid row or column. */
interface Line {
  index: number;
  cells: Cell[];
  box: Box;
}

function linesOf(wanted: readonly Cell[], indexOf: (cell: Cell) => number): Line[] {
  const lines: Cell[][] = [];
  wanted.forEach((cell) => (lines[indexOf(cell)] ??= []).push(cell));
  return lines.flatMap((cells, index) => {
    const ends = [Math.min(...cells), Math.max(...cells)].map((end) => ({ box: cellBox(end) }));
    return { index, cells, box: around(ends) };
  });
}

/** Cuts are tried where the shape changes, so that a ring of cells gives four boxes, not strips. */
function cutsOf(lines: Line[]) {
  return lines.slice(1).map((line, previous) => {
    const halves = [lines.slice(0, previous + 1), lines.slice(previous + 1)];
    const before = lines[previous]!;
    const isCorner = line.index !== before.index + 1 || line.cells.length !== before.cells.length;
    const area = halves.reduce((sum, half) => sum + areaOf(around(half)), isCorner ? 0 : 0.5);
    return { halves, area };
  });
}

function around(parts: { box: Box }[]): Box {
  let { west, south, east, north } = parts[0]!.box;
  parts.forEach(({ box }) => {
    if (box.west < west) west = box.west;
    if (box.south < south) south = box.south;
    if (box.east > east) east = box.east;
    if (box.north > north) north = box.north;
  });
  return { west, south, east, north };
}

const areaOf = (box: Box) => ((box.east - box.west) * (box.north - box.south)) / CELL_DEGREES ** 2;
