import pLimit from 'p-limit';

import { MAX_CONCURRENT_REQUESTS } from '@/constants/limits';
import { type Attempt, type Failure, isPaused } from '@/models/coverage/freshness';
import { reasonOf } from '@/models/failure';

/** Requests of one errand are cancelled and awaited together. */
export type Errand = 'live' | 'past';

export interface Job {
  attempt: Attempt;
  settled: Promise<Attempt>;
  cancel(): void;
}

interface RunningJob extends Job {
  errand: Errand;
  name: string;
}

export type Requests = ReturnType<typeof createRequests>;

/** Runs one service's requests a few at a time, and records how each one ends. */
export function createRequests(clock: () => number, onChange: () => void) {
  const inTurn = pLimit(MAX_CONCURRENT_REQUESTS);
  const running = new Set<RunningJob>();
  const startedSinceIdle = { live: 0, past: 0 };
  /** A refused key would be refused again, so the requests behind it are not sent. */
  let refusal: Failure | undefined;

  const jobsOf = (errand: Errand) => Array.from(running).filter((job) => job.errand === errand);

  async function attemptTask(task: () => Promise<void>): Promise<Attempt> {
    if (refusal && isPaused(refusal, clock())) return refusal;
    try {
      await task();
      return { state: 'answered' };
    } catch (error) {
      const failure = { state: 'failed', reason: reasonOf(error), at: clock() } as const;
      if (failure.reason === 'quota' || failure.reason === 'badKey') refusal = failure;
      return failure;
    }
  }

  /** A job of this name that is already under way is returned instead. */
  function start(errand: Errand, name: string, task: (signal: AbortSignal) => Promise<void>): Job {
    const twin = jobsOf(errand).find((other) => other.name === name);
    if (twin) return twin;
    const connection = new AbortController();
    let announce: (attempt: Attempt) => void;
    function end(attempt: Attempt): void {
      if (!running.delete(job)) return;
      job.attempt = attempt;
      announce(attempt);
      onChange();
    }
    const job: RunningJob = {
      errand,
      name,
      attempt: { state: 'loading' },
      settled: new Promise((resolve) => (announce = resolve)),
      cancel() {
        connection.abort();
        end({ state: 'cancelled' });
      },
    };
    startedSinceIdle[errand] = jobsOf(errand).length === 0 ? 1 : startedSinceIdle[errand] + 1;
    running.add(job);
    void inTurn(
      async () => running.has(job) && end(await attemptTask(() => task(connection.signal))),
    );
    return job;
  }

  return {
    start,
    cancel: (errand: Errand) => jobsOf(errand).forEach((job) => job.cancel()),
    /** How the requests that are under way now will end. */
    settled: (errand: Errand) => Promise.all(jobsOf(errand).map((job) => job.settled)),
    /** From 0 to 1, or null when idle. */
    progress(errand: Errand): number | null {
      const left = jobsOf(errand).length;
      return left === 0 ? null : 1 - left / startedSinceIdle[errand];
    },
    forgetRefusal(): void {
      refusal = undefined;
    },
  };
}
