import { RUN_END_SHIFT, RUN_TILE_MASK } from './block';
import type { CellSelection, Selection, Slice } from './selection';
import { CONFIDENCE_MASK } from './stamp';
import {
  INSIDE,
  OUTSIDE,
  overlapOf,
  type StepBox,
  TILE_BITS,
  type TileOverlap,
  TILES_PER_SIDE,
  toStepBoxes,
} from './tiles';
import type { Box } from '../geo/box';

/** `lat` and `lon` are in steps. */
export type RowVisitor = (slice: Slice, row: number, lat: number, lon: number) => void;

/** Where a box meets a cell. */
export interface Patch {
  selected: CellSelection;
  box: StepBox;
  overlap: TileOverlap;
}

export function patchesOf(selection: Selection, area: Box): Patch[] {
  const patches: Patch[] = [];
  for (const box of toStepBoxes(area)) {
    selection.forEach((selected) => {
      const overlap = overlapOf(box, selected.south, selected.west);
      if (overlap) patches.push({ selected, box, overlap });
    });
  }
  return patches;
}

/** Visits each selected detection in a box. */
export function scan(selection: Selection, area: Box, visit: RowVisitor): void {
  for (const patch of patchesOf(selection, area)) {
    patch.selected.slices.forEach((slice) => scanSlice(slice, patch, visit));
  }
}

/** Given `takeRun`, runs that lie wholly inside the patch go to it and their rows are not read. */
export function scanSlice(
  slice: Slice,
  { box: { west, south, east, north }, overlap: { rows, columns } }: Patch,
  visit: RowVisitor,
  takeRun?: (run: number) => void,
): void {
  const { minConfidence, minStamp } = slice;
  const { words, size, runs } = slice.block;
  // Hermes looks an imported constant up on every use, so hot loops keep local copies.
  const [endShift, tileMask, rowShift] = [RUN_END_SHIFT, RUN_TILE_MASK, TILE_BITS];
  const [columnMask, confidenceMask] = [TILES_PER_SIDE - 1, CONFIDENCE_MASK];
  const [outside, inside] = [OUTSIDE, INSIDE];

  for (let run = 0, end = 0, runCount = runs.length; run < runCount; run++) {
    const start = end;
    const tile = runs[run]! & tileMask;
    end = runs[run]! >> endShift;
    const overlap = rows[tile >> rowShift]! & columns[tile & columnMask]!;
    if (overlap === outside) continue;
    if (overlap === inside && takeRun) {
      takeRun(run);
      continue;
    }
    for (let row = start; row < end; row++) {
      const lat = words[row]!;
      const lon = words[size + row]!;
      if (lat < south || lat > north || lon < west || lon > east) continue;
      const stamp = words[size + size + row]!;
      if (stamp >= minStamp && (stamp & confidenceMask) >= minConfidence) {
        visit(slice, row, lat, lon);
      }
    }
  }
}
