import { FAILURE_REASONS, type FailureReason } from '../failure';
import { type Attempt, isYoungerThan } from './freshness';
import { worthAFile } from './regions';
import { endOf } from '../days';
import { type Batch, isFinal } from '../fires/batch';
import { type Feed, instrumentOf } from '../fires/feeds';
import { LIVE, type Period, type Slot, slotsOf } from '../fires/period';
import type { Cell } from '../geo/grid';

/** Why something that nobody is fetching has not been checked, failures aside. */
export type Hindrance = 'offline' | 'needsKey' | 'beyondFiles' | 'unasked';

export type GapReason = 'loading' | FailureReason | Hindrance | 'noData';

/** The most telling reason comes first. */
const GAP_PRIORITY: GapReason[] = [
  'loading',
  'offline',
  'needsKey',
  ...FAILURE_REASONS,
  'unasked',
  'noData',
  'beyondFiles',
];

/** How well an area and period were checked. Every count on screen comes with one. */
export interface Coverage {
  /** Whether any part was checked. */
  touched: boolean;
  /** Why some part was not checked; null when all of it was. */
  gap: GapReason | null;
  missingFeeds: Feed[];
  /** When the oldest part that can still change was fetched. */
  checkedAt: number | null;
  stale: boolean;
  loading: boolean;
  /** The latest try at some part failed, though older data may stand in for it. */
  failure: FailureReason | null;
  batches: Batch[];
}

/** What is known about fetching, as cell-indexed lists. */
export interface Ledger {
  now: number;
  batchesOf(feed: Feed, slot: Slot): readonly (Batch | undefined)[];
  attemptsOf(feed: Feed, slot: Slot): readonly ({ attempt: Attempt } | undefined)[];
  /** Why a cell with no data and no request in flight is unchecked. */
  explain(slot: Slot, cell: Cell, failure: FailureReason | null): GapReason;
}

export interface Scope {
  cells: readonly Cell[];
  period: Period;
  feeds: readonly Feed[];
  /** Older data counts as stale. */
  maxAge: number;
}

/** True if, in some cell, every feed of one instrument is absent. One absent feed is no gap. */
function hasAbsentInstrument(
  feeds: readonly Feed[],
  batchesByFeed: (readonly (Batch | undefined)[])[],
  cells: readonly Cell[],
): boolean {
  return Array.from(new Set(feeds.map(instrumentOf))).some((instrument) => {
    const instrumentBatches = batchesByFeed.filter(
      (_, index) => instrumentOf(feeds[index]!) === instrument,
    );
    const isAbsent = (cell: Cell) => instrumentBatches.every((batchAt) => batchAt[cell]?.absent);
    return cells.some((cell) => instrumentBatches[0]![cell]?.absent && isAbsent(cell));
  });
}

export function coverageOf(ledger: Ledger, { cells, period, feeds, maxAge }: Scope): Coverage {
  const gaps = new Set<GapReason>();
  const missing = new Set<Feed>();
  const batches = new Set<Batch>();
  let failure: FailureReason | null = null;
  let loading = false;
  let hasAbsentBatch = false;
  /** A day that has ended was last fetched while it was still in progress. */
  let hasTruncatedDay = false;
  let [oldest, newest] = [Infinity, -Infinity];

  function recordCell(feed: Feed, slot: Slot, cell: Cell, batch?: Batch, attempt?: Attempt): void {
    const isSettled = batch && isFinal(batch, slot, ledger.now);
    hasAbsentBatch ||= batch?.absent ?? false;
    if (batch && slot !== LIVE)
      hasTruncatedDay ||= batch.fetchedAt < endOf(slot) && ledger.now >= endOf(slot);
    if (batch && !isSettled)
      [oldest, newest] = [Math.min(oldest, batch.fetchedAt), Math.max(newest, batch.fetchedAt)];
    if (batch && !batch.absent) {
      batches.add(batch);
      if (isSettled) return;
    }
    const failed = attempt?.state === 'failed' ? attempt.reason : null;
    const isLoading = attempt?.state === 'loading';
    loading ||= isLoading;
    failure ??= failed;
    // A feed that was absent and is now asked for may have turned up since.
    if (batch && !(batch.absent && (failed || isLoading))) return;
    gaps.add(isLoading ? 'loading' : ledger.explain(slot, cell, failed));
    missing.add(feed);
  }

  for (const slot of slotsOf(period)) {
    const batchesByFeed = feeds.map((feed) => ledger.batchesOf(feed, slot));
    feeds.forEach((feed, index) => {
      const [batchAt, jobAt] = [batchesByFeed[index]!, ledger.attemptsOf(feed, slot)];
      // Adjacent cells nearly always share their batch and job, which are recorded once.
      for (let at = 0, previous = -1; at < cells.length; at++) {
        const cell = cells[at]!;
        const batch = batchAt[cell];
        const job = jobAt[cell];
        if (at > 0 && (batch || job) && batch === batchAt[previous] && job === jobAt[previous])
          continue;
        recordCell(feed, slot, cell, batch, job?.attempt);
        previous = cell;
      }
    });
    if (hasAbsentBatch && hasAbsentInstrument(feeds, batchesByFeed, cells)) gaps.add('noData');
  }

  const checkedAt = oldest === Infinity ? null : oldest;
  return {
    touched: batches.size > 0,
    gap: GAP_PRIORITY.find((reason) => gaps.has(reason)) ?? null,
    missingFeeds: feeds.filter((feed) => missing.has(feed)),
    checkedAt,
    stale:
      checkedAt !== null &&
      (hasTruncatedDay || newest > ledger.now || !isYoungerThan(maxAge, checkedAt, ledger.now)),
    loading: loading || gaps.has('loading'),
    failure,
    batches: Array.from(batches),
  };
}

/** Without a key the sea beside land is not kept current, so once it lags it counts as left out. */
export function keylessCoverageOf(ledger: Ledger, scope: Scope): Coverage {
  const whole = coverageOf(ledger, scope);
  const land = coverageOf(ledger, { ...scope, cells: worthAFile(scope.cells) });
  const seaLags = (['checkedAt', 'stale', 'failure'] as const).some(
    (fact) => whole[fact] !== land[fact],
  );
  return seaLags ? { ...land, gap: land.gap ?? 'beyondFiles' } : whole;
}
