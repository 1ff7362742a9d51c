import { ReadableStream } from 'node:stream/web';

import type { Fetch } from '@/services/http';

import { bytesSent, type Reply } from './reply';

/** Small enough that most replies have a row split between chunks. */
const CHUNK_BYTES = 16 * 1024;

/** Delivers replies with no socket, and with no timer unless one is delayed. */
export function inProcessFetch(answer: (url: string) => Reply): Fetch {
  return async (url, { signal }) => {
    if (signal?.aborted) throw abortError();
    const reply = answer(url);
    if (reply.delayMs) await wait(reply.delayMs, signal);
    // Node and the DOM each declare their own type for the same stream.
    const body = streamOf(reply, signal) as Response['body'];
    return { status: reply.status, headers: new Headers(reply.headers), body };
  };
}

const abortError = () =>
  Object.assign(new Error('The request was aborted'), { name: 'AbortError' });

function wait(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(abortError());
    });
  });
}

function streamOf(reply: Reply, signal?: AbortSignal) {
  let unsent = bytesSent(reply);
  return new ReadableStream<Uint8Array<ArrayBuffer>>(
    {
      pull(controller) {
        if (signal?.aborted) controller.error(abortError());
        else if (unsent.length > 0) controller.enqueue(unsent.subarray(0, CHUNK_BYTES));
        else if (reply.cutAfterBytes === undefined) controller.close();
        else controller.error(new TypeError('The connection was lost'));
        unsent = unsent.subarray(CHUNK_BYTES);
      },
    },
    // Nothing is queued ahead of the reader, so an abort fails its very next read.
    { highWaterMark: 0 },
  );
}
