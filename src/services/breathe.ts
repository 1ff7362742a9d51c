import type { Sliced } from '@/models/sliced';

/** Long enough that waiting for timers costs little, short enough that taps still feel instant. */
const STRETCH_MS = 16;

// There is one JavaScript thread, so all long work shares one stretch. Otherwise four replies
// read side by side would each take a stretch between two frames.
let stretch: { startedAt: number; over: Promise<void> } | null = null;

/** Await this often during long work: it lets the UI run once the current stretch is used up. */
export async function breathe(): Promise<void> {
  for (let pause = pauseIfDue(); pause; pause = pauseIfDue()) await pause;
}

function pauseIfDue(): Promise<void> | null {
  stretch ??= {
    startedAt: performance.now(),
    over: new Promise((resume) =>
      setTimeout(() => {
        stretch = null;
        resume();
      }, 0),
    ),
  };
  return performance.now() - stretch.startedAt < STRETCH_MS ? null : stretch.over;
}

/** Runs sliced work to its end. Once the signal aborts, it rejects instead. */
export async function finish<Result>(work: Sliced<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    if (pauseIfDue()) await breathe();
    if (signal?.aborted) throw new Error('Cancelled');
    const step = work.next();
    if (step.done) return step.value;
  }
}
