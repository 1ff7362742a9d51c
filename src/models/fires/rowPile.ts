import type { Day } from '../days';
import { PASS_MASK } from './stamp';

/** One detection: its day, then a block's columns in their order and units. */
export type RowValues = [
  day: Day,
  lat: number,
  lon: number,
  stamp: number,
  power: number,
  brightness: number,
  pixel: number,
];

/** A block's six words, the day, and the previous row whose position has the same hash. */
const STRIDE = 8;
const HASH_MASK = 0xffff;

/** A reply's rows as they arrive, with no object for the garbage collector to trace. */
export function createRowPile() {
  const lastWithHash = new Int32Array(HASH_MASK + 1);
  let capacity = 256 * STRIDE;
  let words = new Int32Array(capacity);
  // Offset 0 stays empty, so that it can stand for "no row".
  let end = STRIDE;

  /** Returns the row's offset, or null if it repeats an id: the same satellite, minute and position. */
  const append: (...values: RowValues) => number | null = (
    day,
    lat,
    lon,
    stamp,
    power,
    brightness,
    pixel,
  ) => {
    const hash = (lat * 251 + lon) & HASH_MASK;
    const previous = lastWithHash[hash]!;
    for (let at = previous; at !== 0; at = words[at + 7]!) {
      const isSameSpot = words[at] === lat && words[at + 1] === lon;
      if (isSameSpot && words[at + 6] === day && ((words[at + 2]! ^ stamp) & PASS_MASK) === 0)
        return null;
    }
    if (end === capacity) grow();
    const at = (lastWithHash[hash] = end);
    words[at] = lat;
    words[at + 1] = lon;
    words[at + 2] = stamp;
    words[at + 3] = power;
    words[at + 4] = brightness;
    words[at + 5] = pixel;
    words[at + 6] = day;
    words[at + 7] = previous;
    end += STRIDE;
    return at;
  };

  function grow(): void {
    const filled = words;
    words = new Int32Array((capacity *= 2));
    words.set(filled);
  }

  return { append, words: () => words };
}
