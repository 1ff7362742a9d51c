import { type PackedTowns, type Town, unpackCell } from './packing';
import type { Cell } from '../geo/grid';

const unpacked = new Map<Cell, Town[]>();

/** A cell's towns, from south to north. Made from GeoNames by scripts/gazetteer/generate.ts. */
export function townsIn(cell: Cell): readonly Town[] {
  let towns = unpacked.get(cell);
  if (!towns) {
    // Required here, so that start-up does not pay for it.
    const { cells, regions }: PackedTowns = require('./towns.generated.json');
    towns = unpackCell(cells[cell]!, cell, regions);
    unpacked.set(cell, towns);
  }
  return towns;
}
