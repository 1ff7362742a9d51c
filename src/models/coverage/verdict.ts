import type { Day } from '../days';
import { FAILURE_REASONS } from '../failure';
import type { Coverage, GapReason } from './coverage';
import type { Feed } from '../fires/feeds';

/** What may honestly be said about a count. Only `none` is an all-clear. */
export type Verdict =
  | { kind: 'hidden' }
  | { kind: 'none' }
  | { kind: 'noneAsOf'; checkedAt: number }
  | { kind: 'found' | 'loading'; count: number }
  | { kind: 'partial'; count: number; reason: GapReason; missingFeeds: Feed[] }
  | { kind: 'unchecked'; reason: GapReason };

/** The one place where a count becomes an answer, for the map, a ring and a saved place alike. */
export function verdictOf(count: number, coverage: Coverage): Verdict {
  const { touched, gap, missingFeeds, checkedAt, stale, loading } = coverage;
  if (gap === 'loading') return { kind: 'loading', count };
  if (!touched) return gap ? { kind: 'unchecked', reason: gap } : { kind: 'hidden' };
  // Unchecked sea and ice rule out a zero, but are no reason to doubt the fires that were found.
  if (count > 0 && (!gap || gap === 'beyondFiles')) return { kind: 'found', count };
  if (gap) return { kind: 'partial', count, reason: gap, missingFeeds };
  if (!stale || checkedAt === null) return { kind: 'none' };
  return loading ? { kind: 'loading', count } : { kind: 'noneAsOf', checkedAt };
}

/** The count that a badge or a bar may show, or null when it would pass for an unearned zero. */
export function knownCount(verdict: Verdict): number | null {
  if (verdict.kind === 'none') return 0;
  return 'count' in verdict && verdict.count > 0 ? verdict.count : null;
}

export type BatchStatus = 'idle' | 'loading' | 'fresh' | 'stale' | 'error';

export function statusOf(
  state: Pick<Coverage, 'touched' | 'stale' | 'loading' | 'failure'>,
): BatchStatus {
  if (state.loading) return 'loading';
  if (state.failure) return 'error';
  if (!state.touched) return 'idle';
  return state.stale ? 'stale' : 'fresh';
}

export interface DayVerdict {
  day: Day;
  verdict: Verdict;
  /** Wholly checked and not stale, so fetching it again would add nothing. */
  settled: boolean;
}

export const gapOf = (verdict: Verdict) => ('reason' in verdict ? verdict.reason : null);

/** A request went wrong, so trying again may help. */
export const isFailed = (verdict: Verdict) =>
  FAILURE_REASONS.some((reason) => reason === gapOf(verdict));
