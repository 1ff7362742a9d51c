import type { Position } from '../geo/position';

/** Where a place is of two kinds, the earlier one describes it better. */
export const PLACE_KINDS = [
  'city',
  'town',
  'village',
  'locality',
  'region',
  'country',
  'indigenousLand',
  'island',
  'lake',
  'river',
  'bay',
  'peak',
  'volcano',
  'glacier',
  'nationalPark',
  'park',
  'campground',
  'hut',
  'trail',
  'postcode',
  'road',
  'address',
  'coordinates',
  'other',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Position {
  name: string;
  kind: PlaceKind;
  region?: string;
  country?: string;
  /** ISO 3166 alpha-2, upper case. */
  countryAlpha2?: string;
}

export function isSettlement({ kind }: Place): boolean {
  return kind === 'city' || kind === 'town' || kind === 'village' || kind === 'locality';
}

/** Roads, houses, shops and the like. */
export function isStreetLevel({ kind }: Place): boolean {
  return kind === 'road' || kind === 'address' || kind === 'other';
}
