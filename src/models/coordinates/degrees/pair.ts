import { axisOf, type Angle } from './angle';
import type { Token } from './tokenise';

/** position = angle separator* angle. Labelled angles may have anything between them. */
export interface Pair {
  first: Angle;
  second: Angle;
  /** Whether the text holds nothing else. */
  isAlone: boolean;
}

export interface Parse {
  tokens: Token[];
  /** By the index of their first token. */
  angles: Angle[][];
}

export const isLongitudeFirst = ({ first, second }: Pair) =>
  axisOf(first) === 'lon' || axisOf(second) === 'lat';
