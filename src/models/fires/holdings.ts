import { type Day, daysIn } from '../days';
import { type Batch, liveDaysAt, spansLiveWindow } from './batch';
import type { Block, Unit } from './block';
import { CellTable } from './cellTable';
import { type Feed, FEEDS } from './feeds';
import { LIVE, type Slot } from './period';
import { type Cell, CELL_COUNT, cellsInside } from '../geo/grid';

/** What one batch holds for one day. Cells without a block were checked and found empty. */
export interface DayShare {
  batch: Batch;
  day: Day;
  cells: Cell[];
  blocks: Block[];
}

/** The cells whose live window ends at this batch. */
export interface LiveShare {
  batch: Batch;
  cells: Cell[];
}

/** Fire data on its way between a reply, memory and the cache. */
export interface Delivery {
  days: DayShare[];
  live: LiveShare[];
}

/** Blocks outside the batch's cells and days are left out: only part of such a unit was seen. */
export function deliveryOf(batch: Batch, blocks: Block[]): Delivery {
  const cells = cellsInside(batch.box);
  const isLive = !batch.absent && spansLiveWindow(batch.days, batch.fetchedAt);
  return {
    days: daysIn(batch.days).map((day) => ({
      batch,
      day,
      cells,
      blocks: blocks.filter((block) => block.day === day),
    })),
    live: isLive ? [{ batch, cells }] : [],
  };
}

const keyOf = ({ feed, day, cell }: Unit) =>
  (day * FEEDS.length + FEEDS.indexOf(feed)) * CELL_COUNT + cell;

/** The fire data in memory, and the batch that vouches for each part of it. */
export class Holdings {
  private readonly batches = new CellTable<Batch>();
  private readonly blocks = new Map<number, Block>();

  batchesOf(feed: Feed, slot: Slot) {
    return this.batches.cells(feed, slot);
  }

  forEachBlock(visit: (block: Block) => void): void {
    this.blocks.forEach(visit);
  }

  /** Takes whatever is newer than what is held, and returns just that. */
  accept({ days, live }: Delivery): Delivery {
    return {
      days: days.map((share) => this.acceptDay(share)),
      live: live.map((share) => this.acceptLive(share)),
    };
  }

  /** Frees the days before this one, except where they are a cell's live window. */
  releaseBefore(firstKept: Day): void {
    const spared = FEEDS.flatMap((feed) => this.liveUnitsBefore(firstKept, feed));
    this.batches.dropSlots((slot) => slot !== LIVE && slot < firstKept);
    spared.forEach(({ day, cell, batch }) => this.batches.set(batch.feed, day, [cell], batch));
    this.blocks.forEach(({ feed, day, cell }, key) => {
      if (!this.batchesOf(feed, day)[cell]) this.blocks.delete(key);
    });
  }

  private liveUnitsBefore(firstKept: Day, feed: Feed) {
    return this.batchesOf(feed, LIVE).flatMap((window, cell) =>
      (window ? daysIn(liveDaysAt(window.fetchedAt)) : [])
        .filter((day) => day < firstKept)
        .map((day) => ({ day, cell, batch: this.batchesOf(feed, day)[cell]! })),
    );
  }

  private acceptDay({ batch, day, cells, blocks }: DayShare): DayShare {
    const held = this.batches.writableCells(batch.feed, day);
    const firstKey = keyOf({ feed: batch.feed, day, cell: 0 });
    const taken = cells.filter((cell) => {
      const rival = held[cell];
      if (rival && !supersedes(batch, rival)) return false;
      held[cell] = batch;
      this.blocks.delete(firstKey + cell);
      return true;
    });
    const takenBlocks = blocks.filter((block) => held[block.cell] === batch);
    takenBlocks.forEach((block) => this.blocks.set(firstKey + block.cell, block));
    return { batch, day, cells: taken, blocks: takenBlocks };
  }

  private acceptLive({ batch, cells }: LiveShare): LiveShare {
    const held = this.batches.writableCells(batch.feed, LIVE);
    const { first, last } = liveDaysAt(batch.fetchedAt);
    const yesterday = this.batchesOf(batch.feed, first);
    const today = this.batchesOf(batch.feed, last);
    // A window counts only with both of its days: the cache may have lost one.
    const backs = (day?: Batch) => day !== undefined && !day.absent && day.id >= batch.id;
    const taken = cells.filter(
      (cell) => (held[cell]?.id ?? 0) < batch.id && backs(yesterday[cell]) && backs(today[cell]),
    );
    this.batches.set(batch.feed, LIVE, taken, batch);
    return { batch, cells: taken };
  }
}

/** Real data beats a note of absence; otherwise the later request wins. */
function supersedes(batch: Batch, rival: Batch): boolean {
  return batch.absent === rival.absent ? batch.id > rival.id : rival.absent;
}
