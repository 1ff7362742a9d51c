import { WORDS_PER_ROW } from './block';
import { PASS_MASK } from './stamp';
import type { Day } from '../days';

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

/** A linked list of rows in the buffer, newest first. */
export interface RowList {
  lastOffset: number;
  rowCount: number;
}

// Each row is a block's six words, followed by these three.
const DAY_WORD = 6;
const PREVIOUS_IN_BUCKET_WORD = 7;
const PREVIOUS_IN_LIST_WORD = 8;
const STRIDE = 9;
const HASH_MASK = 0xffff;

/** Holds a reply's rows in one typed array, which the garbage collector need not trace. */
export function createRowBuffer() {
  const lastOffsetByHash = new Int32Array(HASH_MASK + 1);
  let capacity = 256 * STRIDE;
  let buffer = new Int32Array(capacity);
  // Offset 0 is unused, so that it can terminate a list.
  let nextOffset = STRIDE;

  function growBuffer(): void {
    const previousBuffer = buffer;
    buffer = new Int32Array((capacity *= 2));
    buffer.set(previousBuffer);
  }

  /** Ignores a duplicate: a row with the same satellite, minute and position as an earlier one. */
  const appendRow: (list: RowList, ...values: RowValues) => void = (
    list,
    day,
    lat,
    lon,
    stamp,
    power,
    brightness,
    pixel,
  ) => {
    if (nextOffset === capacity) growBuffer();
    const words = buffer;
    const hash = (lat * 251 + lon) & HASH_MASK;
    const previousInBucket = lastOffsetByHash[hash]!;
    for (
      let other = previousInBucket;
      other !== 0;
      other = words[other + PREVIOUS_IN_BUCKET_WORD]!
    ) {
      if (words[other] !== lat || words[other + 1] !== lon) continue;
      if (words[other + DAY_WORD] === day && ((words[other + 2]! ^ stamp) & PASS_MASK) === 0)
        return;
    }
    const offset = nextOffset;
    words[offset] = lat;
    words[offset + 1] = lon;
    words[offset + 2] = stamp;
    words[offset + 3] = power;
    words[offset + 4] = brightness;
    words[offset + 5] = pixel;
    words[offset + DAY_WORD] = day;
    words[offset + PREVIOUS_IN_BUCKET_WORD] = previousInBucket;
    words[offset + PREVIOUS_IN_LIST_WORD] = list.lastOffset;
    lastOffsetByHash[hash] = offset;
    list.lastOffset = offset;
    list.rowCount++;
    nextOffset += STRIDE;
  };

  /** Transposes `list` into a block of `size` rows, so that it ends before `endRow`. */
  function copyToColumns(list: RowList, columns: Int32Array, size: number, endRow: number): void {
    const words = buffer;
    const columnsEnd = size * WORDS_PER_ROW;
    let row = endRow;
    for (
      let offset = list.lastOffset;
      offset !== 0;
      offset = words[offset + PREVIOUS_IN_LIST_WORD]!
    ) {
      let source = offset;
      for (let target = --row; target < columnsEnd; target += size)
        columns[target] = words[source++]!;
    }
  }

  return { appendRow, copyToColumns };
}
