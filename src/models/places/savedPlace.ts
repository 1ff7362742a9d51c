import { MAX_PLACE_NAME_LENGTH } from '@/constants/limits';

import type { SeenPasses } from './passes';
import type { RadiusKm } from './ring';
import { distanceKm, type Position } from '../geo/position';

export interface SavedPlace extends Position {
  id: string;
  name: string;
  radiusKm: RadiusKm;
  /** ISO 8601. */
  createdAt: string;
  seenPasses: SeenPasses;
}

const SAME_SPOT_KM = 0.05;

export const isSameSpot = (a: Position, b: Position) => distanceKm(a, b) < SAME_SPOT_KM;

export const tidyName = (typed: string) => typed.replace(/[\s\0]+/g, ' ').trim();

export function nameProblem(typed: string): 'empty' | 'tooLong' | null {
  const letters = Array.from(tidyName(typed)).length;
  if (letters === 0) return 'empty';
  return letters > MAX_PLACE_NAME_LENGTH ? 'tooLong' : null;
}
