import type { Day } from '../days';
import type { Feed } from './feeds';
import { CELL_STEPS, southOf, tileAt, westOf } from './tiles';
import type { Cell } from '../geo/grid';

/** The unit that is fetched, stored and replaced whole. */
export interface Unit {
  feed: Feed;
  day: Day;
  cell: Cell;
}

/** A block's columns in their stored order, each of `size` 32-bit integers. */
export const COLUMN = {
  /** Steps of 0.00001°. */
  lat: 0,
  lon: 1,
  /** See stamp.ts. */
  stamp: 2,
  /** Hundredths of a megawatt, or NO_POWER. */
  power: 3,
  /** Hundredths of a kelvin; 0 when unknown. */
  brightness: 4,
  /** Scan in the high half and track in the low, in hundredths of a km; 0 when unknown. */
  pixel: 5,
} as const;
export const WORDS_PER_ROW = 6;
export const NO_POWER = -(2 ** 31);

/** The detections of one unit. Rows of one tile lie together, as a run. */
export interface Block extends Unit {
  size: number;
  /** The columns one after another. */
  words: Int32Array;
  /** For each run, its end row (exclusive) shifted above its 8-bit tile. */
  runs: number[];
}

export const RUN_TILE_MASK = 0xff;
export const RUN_END_SHIFT = 8;

function computeChecksum(words: Int32Array, day: Day): number {
  let sum = day;
  for (let index = words.length - 1; index >= 0; index--) sum = (sum * 31 + words[index]!) | 0;
  return sum;
}

/** The stored format: `words`, then a 32-bit checksum. */
export function blockToBytes({ words, day }: Block): Uint8Array {
  const storedWords = new Int32Array(words.length + 1);
  storedWords.set(words);
  storedWords[words.length] = computeChecksum(words, day);
  return new Uint8Array(storedWords.buffer);
}

/** Null unless the bytes are an undamaged block of this very unit. */
export function blockFromBytes({ feed, day, cell }: Unit, bytes: Uint8Array): Block | null {
  const size = (bytes.byteLength / Int32Array.BYTES_PER_ELEMENT - 1) / WORDS_PER_ROW;
  if (!Number.isInteger(size) || size < 1) return null;
  // A copy, since the database's bytes need not be aligned.
  const storedWords = new Int32Array(bytes.slice().buffer);
  const words = storedWords.subarray(0, -1);
  if (storedWords[words.length] !== computeChecksum(words, day)) return null;

  const south = southOf(cell);
  const west = westOf(cell);
  const span = CELL_STEPS;
  const runs: number[] = [];
  let tile = tileAt(words[0]! - south, words[size]! - west);
  for (let row = 0; row < size; row++) {
    const north = words[row]! - south;
    const east = words[size + row]! - west;
    if (north < 0 || north > span || east < 0 || east > span) return null;
    const next = tileAt(north, east);
    if (next !== tile) runs.push((row << RUN_END_SHIFT) | tile);
    tile = next;
  }
  runs.push((size << RUN_END_SHIFT) | tile);
  return { feed, day, cell, size, words, runs };
}
