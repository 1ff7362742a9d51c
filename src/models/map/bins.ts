import { CELL_STEPS } from '../fires/tiles';
import { CELL_DEGREES } from '../geo/grid';
import { worldSize } from '../geo/mercator';

/** What lies in one square of a world-wide grid. All lengths are in steps. */
export interface Bin {
  south: number;
  west: number;
  side: number;
  count: number;
  viirs: number;
  latSum: number;
  lonSum: number;
}

/** A bin of level n is a cell halved n times. This is the coarsest that fits the given points. */
export function levelFor(zoom: number, widestPoints: number): number {
  const cellPoints = (worldSize(zoom) * CELL_DEGREES) / 360;
  return Math.max(0, Math.ceil(Math.log2(cellPoints / widestPoints)));
}

export function createBinner(level: number) {
  const side = CELL_STEPS / 2 ** level;
  // Odd, and more than a row holds, so that keys are distinct and spread well in a hash table.
  const keysPerRow = (360 / CELL_DEGREES) * 2 ** level + 1;
  const byKey = new Map<number, Bin>();
  const bins: Bin[] = [];
  const { floor } = Math;

  function binAt(lat: number, lon: number): Bin {
    const row = floor(lat / side);
    const column = floor(lon / side);
    let bin = byKey.get(row * keysPerRow + column);
    if (bin === undefined) {
      bin = {
        south: row * side,
        west: column * side,
        side,
        count: 0,
        viirs: 0,
        latSum: 0,
        lonSum: 0,
      };
      byKey.set(row * keysPerRow + column, bin);
      bins.push(bin);
    }
    return bin;
  }

  function addPoint(lat: number, lon: number, isViirs: boolean): void {
    const bin = binAt(lat, lon);
    bin.count++;
    if (isViirs) bin.viirs++;
    bin.latSum += lat;
    bin.lonSum += lon;
  }

  return { bins, binAt, addPoint };
}
