import { parse } from 'papaparse';

import { ServiceFailure } from '@/models/failure';
import { createBlockBuilder } from '@/models/fires/blockBuilder';
import { type Feed, instrumentOf } from '@/models/fires/feeds';
import type { Sliced } from '@/models/sliced';

import type { FireReply } from './fireSource';
import { refusalOf } from './refusal';
import { createRowReader, type RowReader } from './rowReader';

/** About 800 rows, which take a few milliseconds to parse. */
const SLICE_LENGTH = 64 * 1024;
/** A row is about 80 characters, so a line this long is malformed however it goes on. */
const LONGEST_LINE = 1024;

/** Reads one feed's reply as its text arrives. Anything but a detection table is a failure. */
export function createCsvReader(feed: Feed) {
  const builder = createBlockBuilder(feed);
  let readRow: RowReader | null = null;
  let unfinishedLine = '';
  let skippedRows = 0;

  /** A row that is no detection is blank, the header or malformed. */
  function handleRejectedRow(row: string[]): void {
    if (row.join().trim() === '') return;
    if (readRow) {
      skippedRows++;
      return;
    }
    readRow = createRowReader(row, instrumentOf(feed), builder.addRow);
    if (!readRow) throw refusalOf(row.join());
  }

  function readLines(text: string): void {
    // FIRMS quotes no field, and fast mode keeps a stray quote from swallowing the next rows.
    const rows = parse<string[]>(text, { delimiter: ',', newline: '\n', fastMode: true }).data;
    for (let index = 0; index < rows.length; index++) {
      if (!readRow?.(rows[index]!)) handleRejectedRow(rows[index]!);
    }
  }

  return {
    *read(text: string): Sliced<void> {
      for (let start = 0; start < text.length; start += SLICE_LENGTH) {
        const slice = unfinishedLine + text.slice(start, start + SLICE_LENGTH);
        const lastBreak = slice.lastIndexOf('\n');
        if (lastBreak >= 0) readLines(slice.slice(0, lastBreak));
        unfinishedLine = slice.slice(lastBreak + 1, lastBreak + 1 + LONGEST_LINE);
        yield;
      }
    },

    *end(): Sliced<FireReply> {
      readLines(unfinishedLine);
      const built = yield* builder.buildBlocks();
      if (!readRow || (built.rowCount === 0 && skippedRows > 0))
        throw new ServiceFailure('badReply');
      return { ...built, skippedRows };
    },
  };
}
