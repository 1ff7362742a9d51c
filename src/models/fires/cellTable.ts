import { type Feed, FEEDS } from './feeds';
import type { Slot } from './period';
import { type Cell, CELL_COUNT } from '../geo/grid';

/** A value for each feed, slot and cell. */
export class CellTable<Value> {
  private readonly slots = new Map<Slot, (Value | undefined)[][]>();

  /** Indexed by cell, so that a loop over cells makes one look-up in all. */
  cells(feed: Feed, slot: Slot): readonly (Value | undefined)[] {
    return this.slots.get(slot)?.[FEEDS.indexOf(feed)] ?? [];
  }

  writableCells(feed: Feed, slot: Slot): (Value | undefined)[] {
    if (!this.slots.has(slot)) this.slots.set(slot, []);
    return (this.slots.get(slot)![FEEDS.indexOf(feed)] ??= new Array(CELL_COUNT).fill(undefined));
  }

  set(feed: Feed, slot: Slot, cells: readonly Cell[], value: Value): void {
    const values = this.writableCells(feed, slot);
    cells.forEach((cell) => (values[cell] = value));
  }

  dropSlots(isDropped: (slot: Slot) => boolean): void {
    for (const slot of this.slots.keys()) if (isDropped(slot)) this.slots.delete(slot);
  }
}
