import { QUOTA_PAUSE, REFRESH_COOLDOWN, RETRY_FAILED_AFTER, STALE_AFTER } from '@/constants/limits';
import { HOUR } from '@/constants/time';

import type { FailureReason } from '../failure';

// The rules that fire data and the Canadian layers share.

/** The latest try at fetching something. */
export type Attempt = { state: 'loading' | 'answered' | 'cancelled' } | Failure;

export interface Failure {
  state: 'failed';
  reason: FailureReason;
  at: number;
}

/** How much a caller wants new data. */
export interface Urgency {
  /** Older data is fetched anew. */
  maxAge: number;
  /** The user asked, so whatever failed is tried again at once. */
  insist: boolean;
}

export const ROUTINE: Urgency = { maxAge: STALE_AFTER, insist: false };
export const RETRY: Urgency = { maxAge: STALE_AFTER, insist: true };
export const ANEW: Urgency = { maxAge: 0, insist: true };

export const withinAge = (maxAge: number, urgency: Urgency): Urgency => ({
  ...urgency,
  maxAge: Math.min(maxAge, urgency.maxAge),
});

/** Data is renewed at 00:00 and 12:00 UTC. */
const CHECKPOINT_INTERVAL = 12 * HOUR;

/** A time in the future means that the clock was moved, so its age is unknown. */
export const isYoungerThan = (maxAge: number, time: number, now: number) =>
  time <= now && now - time < maxAge;

export function isOutdated(fetchedAt: number, { maxAge }: Urgency, now: number): boolean {
  return !isYoungerThan(maxAge, fetchedAt, now) || fetchedAt < now - (now % CHECKPOINT_INTERVAL);
}

const LONGER_PAUSES: Partial<Record<FailureReason, number>> = {
  quota: QUOTA_PAUSE,
  outage: HOUR,
  tooLarge: STALE_AFTER,
};

/** What has just failed is left alone for a while. */
export const isPaused = ({ reason, at }: Failure, now: number) =>
  isYoungerThan(LONGER_PAUSES[reason] ?? RETRY_FAILED_AFTER, at, now);

/** Whether to ask now, given whether the data is missing or outdated. Never twice at once. */
export function isDue(
  isWanting: boolean,
  attempt: Attempt | undefined,
  { insist }: Urgency,
  now: number,
): boolean {
  if (attempt?.state !== 'failed') return isWanting && attempt?.state !== 'loading';
  return insist || (isWanting && !isPaused(attempt, now));
}

/** How long until Refresh may be used again. */
export function cooldownLeft(refreshedAt: number | null, now: number): number {
  if (refreshedAt === null || !isYoungerThan(REFRESH_COOLDOWN, refreshedAt, now)) return 0;
  return refreshedAt + REFRESH_COOLDOWN - now;
}
