import { boxAround } from '../geo/box';
import { type Cell, cellsAround, cellsTouching } from '../geo/grid';
import type { Position } from '../geo/position';

export const RADII_KM = [10, 25, 50, 100] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 25;

export interface Ring extends Position {
  radiusKm: number;
}

export const boxOfRing = (ring: Ring) => boxAround(ring, ring.radiusKm);

/** The cells that must be checked before a ring can be called empty. */
export const cellsOfRing = (ring: Ring): Cell[] => cellsTouching(boxOfRing(ring));

/** The cells that are fetched for a ring: the same for any radius and any centre within a cell. */
export const cellsToFetchAround = (centre: Position) => cellsAround(centre, Math.max(...RADII_KM));
