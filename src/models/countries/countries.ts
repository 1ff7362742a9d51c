import table from './countries.generated.json';
import type { Box } from '../geo/box';
import type { Cell } from '../geo/grid';
import type { Language } from '../language';

export interface Country {
  /** ISO 3166-1 alpha-3. */
  code: string;
  alpha2: string;
  names: Record<Language, string>;
  /** Other names that people search for, such as "UK" or "Ivory Coast". */
  aliases: string[];
  /** Every cell that holds any of its land, in ascending order. */
  cells: Cell[];
  /** The first view: the main landmass, without far territories. */
  home: Box;
}

/** Every ISO 3166-1 country, and Kosovo. Made by scripts/countries/generate.ts. */
export const COUNTRIES: readonly Country[] = table;

const DEFAULT_COUNTRY = 'CAN';
const LAND_CELLS = new Set(COUNTRIES.flatMap(({ cells }) => cells));

export function findCountry(code: string): Country | undefined {
  return COUNTRIES.find((country) => country.code === code);
}

/** The country of a device's region setting, or Canada when that names none. */
export function countryOfRegion(alpha2: string | null): Country {
  const region = alpha2?.toUpperCase();
  return COUNTRIES.find((country) => country.alpha2 === region) ?? findCountry(DEFAULT_COUNTRY)!;
}

/** From a capital letter to its regional indicator symbol. Two of those draw as a flag. */
const INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function flagOf({ alpha2 }: Country): string {
  return String.fromCodePoint(
    INDICATOR_OFFSET + alpha2.charCodeAt(0),
    INDICATOR_OFFSET + alpha2.charCodeAt(1),
  );
}

export const isLandCell = (cell: Cell) => LAND_CELLS.has(cell);
