/** Long work that yields wherever it can be paused, so that its caller can let the UI draw. */
export type Sliced<Result> = Generator<void, Result, void>;

const ITEMS_PER_SLICE = 200;

export function* inSlices<Item>(items: readonly Item[], visit: (item: Item) => void): Sliced<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    items.slice(start, start + ITEMS_PER_SLICE).forEach(visit);
    yield;
  }
}
