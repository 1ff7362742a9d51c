import { MAX_DAYS_PER_REQUEST } from '@/constants/limits';
import type { Day } from '@/models/days';
import type { Batch } from '@/models/fires/batch';
import type { Block } from '@/models/fires/block';
import type { Filters } from '@/models/fires/filters';
import { deliveryOf, Holdings } from '@/models/fires/holdings';
import { LIVE, type Period, type Slot, slotsOf } from '@/models/fires/period';
import { addUpAhead } from '@/models/fires/totals';
import type { Cell } from '@/models/geo/grid';
import { finish } from '@/services/breathe';
import type { Cache } from '@/services/local/cache';

interface LibraryOptions {
  cache: Cache;
  clock: () => number;
  filters: () => Filters;
  onChange: () => void;
}

export type Library = ReturnType<typeof createLibrary>;

/** Keeps memory and the cache in step: reads what is stored when it is first wanted, stores what arrives. */
export function createLibrary({ cache, clock, filters, onChange }: LibraryOptions) {
  let holdings = new Holdings();
  const restored = new Map<Slot, Set<Cell>>();
  let lastBatchId: number | null = null;

  const isRestored = (slot: Slot, cell: Cell) => restored.get(slot)?.has(cell) ?? false;

  async function restorePart(cells: readonly Cell[], part: Period, signal: AbortSignal) {
    const slots = slotsOf(part);
    const unread = cells.filter((cell) => slots.some((slot) => !isRestored(slot, cell)));
    if (unread.length === 0 || signal.aborted) return;
    const delivery = await cache.readFires(unread, part);
    await finish(addUpAhead(delivery, filters()));
    if (signal.aborted) return;
    holdings.accept(delivery);
    for (const slot of slots)
      restored.set(slot, new Set([...(restored.get(slot) ?? []), ...unread]));
    onChange();
  }

  return {
    holdings: () => holdings,
    isRestored,

    async restore(cells: readonly Cell[], period: Period, signal: AbortSignal): Promise<void> {
      for (const part of partsOf(period)) await restorePart(cells, part, signal);
      lastBatchId ??= await cache.lastBatchId();
    },

    /** Follows the clock where it can, so that ids still rise when the cache could not be read. */
    nextBatchId: () => (lastBatchId = Math.max((lastBatchId ?? 0) + 1, Math.floor(clock()))),

    async add(batch: Batch, blocks: Block[], signal: AbortSignal): Promise<void> {
      const delivery = deliveryOf(batch, blocks);
      await finish(addUpAhead(delivery, filters()));
      if (signal.aborted) return;
      const stored = cache.writeFires(batch, holdings.accept(delivery));
      onChange();
      await stored;
    },

    releaseBefore(firstKept: Day): void {
      holdings.releaseBefore(firstKept);
      for (const slot of restored.keys())
        if (slot !== LIVE && slot < firstKept) restored.delete(slot);
      onChange();
    },

    clear(): Promise<boolean> {
      holdings = new Holdings();
      restored.clear();
      const cleared = cache.clear();
      onChange();
      return cleared;
    },
  };
}

/** A month is read a few days at a time, so that it draws as it comes and never stalls the UI. */
function partsOf(period: Period): Period[] {
  if (period === LIVE) return [LIVE];
  const parts = [];
  for (let { first } = period; first <= period.last; first += MAX_DAYS_PER_REQUEST) {
    parts.push({ first, last: Math.min(period.last, first + MAX_DAYS_PER_REQUEST - 1) });
  }
  return parts;
}
