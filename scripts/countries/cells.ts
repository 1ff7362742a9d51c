import { boxOf } from '@/models/geo/box';
import { type Cell, cellAt, cellBox, cellsTouching } from '@/models/geo/grid';
import type { Position } from '@/models/geo/position';

import type { Landmass } from './landmasses';
import { widen } from './widen';

/** About 2 km, since the atlas simplifies shores and borders. */
const MARGIN_DEGREES = 0.02;

function cellsAlong(ring: Position[]): Cell[] {
  const segments = ring.slice(1).map((end, index) => boxOf([ring[index]!, end]));
  return segments.flatMap((segment) => cellsTouching(widen(segment, MARGIN_DEGREES)));
}

function centreOf(cell: Cell): Position {
  const { west, south, east, north } = cellBox(cell);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

function cellsOfLandmass({ rings, box, contains }: Landmass): Cell[] {
  const edge = new Set(rings.flatMap(cellsAlong));
  // A cell that no edge crosses is wholly inside or wholly outside.
  const interior = cellsTouching(box).filter((cell) => !edge.has(cell) && contains(centreOf(cell)));
  return [...edge, ...interior];
}

/** Every cell with any of a country's land. Its towns add the islands too small for the atlas. */
export function cellsOf(land: Landmass[], towns: Position[]): Cell[] {
  const cells = [
    ...land.flatMap(cellsOfLandmass),
    ...towns.map(({ lat, lon }) => cellAt(lat, lon)),
  ];
  return [...new Set(cells)].sort((a, b) => a - b);
}
