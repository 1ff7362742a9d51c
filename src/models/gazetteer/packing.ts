import { type Cell, cellBox } from '../geo/grid';
import type { Position } from '../geo/position';

export interface Town extends Position {
  name: string;
  region: string | null;
}

export interface PackedTowns {
  regions: Town['region'][];
  /** The towns of each grid cell as one string, from south to north. */
  cells: string[];
}

// A town is three base-36 numbers and then its name. The numbers are its steps north and east of
// the cell's corner, and the index of its region.
const STEPS_PER_DEGREE = 1000;
const RADIX = 36;
const DIGITS = 3;
const SEPARATOR = '|';

/** Percent-encoded, because one letter beyond ASCII doubles the size of a whole Hermes string. */
const NEEDS_ESCAPE = /[^ -~]|[%|]/gu;

const digitsOf = (value: number) => Math.round(value).toString(RADIX).padStart(DIGITS, '0');
const numberAt = (record: string, field: number) =>
  parseInt(record.slice(field * DIGITS, (field + 1) * DIGITS), RADIX);

export function packCell(towns: Town[], cell: Cell, regions: PackedTowns['regions']): string {
  const { south, west } = cellBox(cell);
  return [...towns]
    .sort((a, b) => a.lat - b.lat)
    .map(
      ({ lat, lon, region, name }) =>
        digitsOf((lat - south) * STEPS_PER_DEGREE) +
        digitsOf((lon - west) * STEPS_PER_DEGREE) +
        digitsOf(regions.indexOf(region)) +
        name.replace(NEEDS_ESCAPE, encodeURIComponent),
    )
    .join(SEPARATOR);
}

export function unpackCell(text: string, cell: Cell, regions: PackedTowns['regions']): Town[] {
  if (text === '') return [];
  const { south, west } = cellBox(cell);
  return text.split(SEPARATOR).map((record) => ({
    lat: south + numberAt(record, 0) / STEPS_PER_DEGREE,
    lon: west + numberAt(record, 1) / STEPS_PER_DEGREE,
    region: regions[numberAt(record, 2)] ?? null,
    name: decodeURIComponent(record.slice(3 * DIGITS)),
  }));
}
