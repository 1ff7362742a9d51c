import { type Bin, createBinner } from './bins';
import { RUN_TILE_MASK } from '../fires/block';
import { instrumentOf } from '../fires/feeds';
import type { Slice } from '../fires/selection';
import {
  southOf,
  TILE_BITS,
  TILE_STEPS,
  TILES_PER_CELL,
  TILES_PER_SIDE,
  westOf,
} from '../fires/tiles';
import { type Totals, totalsOf } from '../fires/totals';
import type { Cell } from '../geo/grid';

/** For each tile: detections, those of VIIRS, and the sums of latitudes and longitudes. */
const SUMS_PER_TILE = 4;

/**
 * One cell's selected detections, added up by tile. The sums are whole numbers, so a slice can be
 * taken out again exactly: a day-slider step costs only the days that came or went.
 */
export class Tally {
  private readonly sums = new Float64Array(TILES_PER_CELL * SUMS_PER_TILE);
  private slices: readonly Slice[] = [];
  private summedTotals: Totals[] = [];
  private binsByLevel: Bin[][] = [];

  constructor(private readonly cell: Cell) {}

  /** `level` is at most TILE_BITS. */
  bins(slices: readonly Slice[], level: number): Bin[] {
    if (slices !== this.slices) this.updateSums(slices);
    return (this.binsByLevel[level] ??= this.gather(level));
  }

  private updateSums(slices: readonly Slice[]): void {
    const currentTotals = slices.map(totalsOf);
    // New blocks are appended, so most updates share a long prefix with the previous one.
    let prefixLength = 0;
    while (
      prefixLength < currentTotals.length &&
      currentTotals[prefixLength] === this.summedTotals[prefixLength]
    ) {
      prefixLength++;
    }
    const removed = new Set(this.summedTotals.slice(prefixLength));
    const added = currentTotals.slice(prefixLength).filter((totals) => !removed.delete(totals));

    if (added.length > 0 || removed.size > 0) this.binsByLevel = [];
    if (added.length === currentTotals.length) this.sums.fill(0);
    else removed.forEach((totals) => this.add(totals, -1));
    added.forEach((totals) => this.add(totals, 1));
    this.summedTotals = currentTotals;
    this.slices = slices;
  }

  private add({ block: { runs, feed }, byRun }: Totals, sign: 1 | -1): void {
    const { sums } = this;
    const viirsSign = instrumentOf(feed) === 'VIIRS' ? sign : 0;
    const tileMask = RUN_TILE_MASK;
    for (let run = 0, from = 0, runCount = runs.length; run < runCount; run++) {
      const to = (runs[run]! & tileMask) * SUMS_PER_TILE;
      const count = byRun[from++]!;
      sums[to]! += sign * count;
      sums[to + 1]! += viirsSign * count;
      sums[to + 2]! += sign * byRun[from++]!;
      sums[to + 3]! += sign * byRun[from++]!;
    }
  }

  private gather(level: number): Bin[] {
    const { sums } = this;
    const south = southOf(this.cell);
    const west = westOf(this.cell);
    const { binAt, bins } = createBinner(level);
    for (let at = 0, end = sums.length; at < end; at += SUMS_PER_TILE) {
      if (sums[at] === 0) continue;
      const tile = at / SUMS_PER_TILE;
      const bin = binAt(
        south + (tile >> TILE_BITS) * TILE_STEPS,
        west + (tile % TILES_PER_SIDE) * TILE_STEPS,
      );
      bin.count += sums[at]!;
      bin.viirs += sums[at + 1]!;
      bin.latSum += sums[at + 2]!;
      bin.lonSum += sums[at + 3]!;
    }
    return bins;
  }
}
