import type { Position } from '../geo/position';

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
