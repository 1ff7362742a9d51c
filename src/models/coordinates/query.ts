import type { Position } from '../geo/position';

export type QueryProblem =
  | 'incomplete'
  | 'unreadable'
  | 'too-long'
  | 'latitude-range'
  | 'longitude-range'
  | 'minutes-range'
  | 'seconds-range'
  | 'swapped'
  | 'two-latitudes'
  | 'two-longitudes'
  | 'sign-conflict'
  | 'ambiguous-o'
  | 'needs-zone'
  | 'zone-range'
  | 'grid-range'
  | 'needs-locality'
  | 'short-link'
  | 'unknown-link';

/** What a reading assumes that the text did not say. */
export type ReadingVariant =
  'north' | 'south' | 'east' | 'west' | 'southWest' | 'swapped' | 'wrapped';

export interface Reading extends Position {
  format: 'degrees' | 'utm' | 'mgrs' | 'plusCode' | 'link';
  variant?: ReadingVariant;
  /** The name that a link gives the position. */
  label?: string;
}

export type Query =
  /** The only kind whose text may leave the phone. */
  | { kind: 'name'; text: string }
  /** Best first. With more than one, the user must choose. */
  | { kind: 'position'; readings: Reading[] }
  | { kind: 'invalid'; problem: QueryProblem; suggestions: Reading[] };

export interface QueryContext {
  /** The device's language tag, which decides whether "O" is ouest or Ost. */
  language: string;
  isNearHome: (position: Position) => boolean;
}
