import { isLandCell } from '../countries/countries';
import { type Box, WORLD } from '../geo/box';
import { type Cell, cellBox, cellsInside } from '../geo/grid';

/** The area of one of the files that FIRMS serves without a key. */
export interface Region {
  name: string;
  box: Box;
}

const region = (name: string, west: number, south: number, east: number, north: number) => ({
  name,
  box: { west, south, east, north },
});

const GLOBAL: Region = { name: 'Global', box: WORLD };

const REGIONS: Region[] = [
  region('Alaska', -180, 50, -139, 72),
  region('Canada', -150, 40, -49, 79),
  region('USA_contiguous_and_Hawaii', -160.5, 17.5, -63.8, 50),
  region('Central_America', -119.5, 7, -58.5, 33.5),
  region('South_America', -112, -60, -26, 13),
  region('Europe', -26, 34, 35, 82),
  region('Southern_Africa', 10, -36, 58.5, -4),
  region('Northern_and_Central_Africa', -27, -10, 52, 37.5),
  region('South_Asia', 54, 5.5, 102, 40),
  region('SouthEast_Asia', 88, -12, 163, 31),
  region('Australia_NewZealand', 110, -55, 180, -10),
  region('Russia_Asia', 26, 9, 180, 83.5),
];

const FIRE_LIMIT_LATITUDE = 75;

export const canBurn = (cell: Cell) =>
  isLandCell(cell) && cellBox(cell).south < FIRE_LIMIT_LATITUDE;

/** Open sea and the high Arctic are worth the whole world's file only when nothing else is wanted. */
export const worthAFile = (cells: readonly Cell[]) =>
  cells.some(canBurn) ? cells.filter(canBurn) : cells;

/** A few regional files that wholly cover the cells, or else the global one. */
export function regionsCovering(cells: readonly Cell[]): Region[] {
  if (cells.length === 0) return [];
  const files = REGIONS.map((file) => ({ file, holds: new Set(cellsInside(file.box)) }));
  const chosen: Region[] = [];
  for (let left = cells; left.length > 0;) {
    const best = files
      .map(({ file, holds }) => ({ file, missed: left.filter((cell) => !holds.has(cell)) }))
      .reduce((a, b) => (b.missed.length < a.missed.length ? b : a));
    if (best.missed.length === left.length) return [GLOBAL];
    chosen.push(best.file);
    left = best.missed;
  }
  return chosen;
}
