import { setTimeout as sleep } from 'node:timers/promises';

import type { BrowserContext } from '@playwright/test';

import { SECOND } from '@/constants/time';

const SLOW_TICK_MS = 50;
const SLOWDOWN_FACTOR = 3;
/** `pauseAt` rejects a time that the page's clock has already passed. */
const PAUSE_MARGIN_MS = 10 * SECOND;

export type Clock = Awaited<ReturnType<typeof installClock>>;

/** One running clock for the browser and the stand-in server, starting at `startTime`. */
export async function installClock(context: BrowserContext, startTime: string) {
  let offsetMs = Date.parse(startTime) - Date.now();
  const now = () => Date.now() + offsetMs;
  await context.clock.install({ time: startTime });
  // Chromium timestamps positions with the real clock.
  await context.addInitScript(() => {
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() });
  });

  return {
    now,
    /** Jumps forward. Each timer that is due fires once, request timeouts included. */
    async advanceBy(durationMs: number) {
      offsetMs += durationMs;
      await context.clock.fastForward(durationMs);
    },
    /** Slows the page's clock during `action`, so that CPU load cannot trigger an app timeout. */
    async runSlowed(action: () => Promise<unknown>) {
      await context.clock.pauseAt(now() + PAUSE_MARGIN_MS);
      let isRunning = true;
      async function tickUntilDone() {
        while (isRunning)
          await Promise.all([
            context.clock.runFor(SLOW_TICK_MS),
            sleep(SLOW_TICK_MS * SLOWDOWN_FACTOR),
          ]);
      }
      await Promise.all([action().finally(() => (isRunning = false)), tickUntilDone()]);
      offsetMs += PAUSE_MARGIN_MS;
      await context.clock.setSystemTime(now());
      await context.clock.resume();
    },
  };
}
