import type { Town } from './packing';
import { townsIn } from './towns';
import { boxAround } from '../geo/box';
import { cellAt, cellsTouching } from '../geo/grid';
import {
  distanceKm,
  KM_PER_DEGREE,
  type Offset,
  offsetBetween,
  type Position,
  wrapLongitude,
} from '../geo/position';

/** A town, and where a position lies as seen from it: "14 km NE of Jasper, Alberta". */
export interface Landmark extends Offset {
  name: string;
  region: string | null;
}

/** Beyond this a town no longer helps anyone to place a fire. */
export const LANDMARK_REACH_KM = 150;

interface Nearest {
  town: Town | null;
  km: number;
}

function countSouthOf(lat: number, towns: readonly Town[]): number {
  let low = 0;
  let high = towns.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (towns[middle]!.lat < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Walks north and then south from the position, until latitude alone rules the rest out. */
function nearerIn(towns: readonly Town[], position: Position, best: Nearest): Nearest {
  const start = countSouthOf(position.lat, towns);
  for (const step of [1, -1]) {
    for (let i = step > 0 ? start : start - 1; i >= 0 && i < towns.length; i += step) {
      const town = towns[i]!;
      if ((town.lat - position.lat) * step * KM_PER_DEGREE > best.km) break;
      const km = distanceKm(town, position);
      if (km < best.km) best = { town, km };
    }
  }
  return best;
}

/**
 * The nearest listed town within reach. The list is thinned and lacks most hamlets, so this is a
 * landmark and never "the nearest community".
 */
export function landmarkFor(position: Position): Landmark | null {
  const ownCell = cellAt(position.lat, wrapLongitude(position.lon));
  let best = nearerIn(townsIn(ownCell), position, { town: null, km: LANDMARK_REACH_KM });
  for (const cell of cellsTouching(boxAround(position, best.km))) {
    if (cell !== ownCell) best = nearerIn(townsIn(cell), position, best);
  }
  const { town } = best;
  return town && { name: town.name, region: town.region, ...offsetBetween(town, position) };
}
