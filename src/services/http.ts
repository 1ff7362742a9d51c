import { MAX_REPLY_BYTES, REPLY_IDLE_TIMEOUT, REPLY_TOTAL_TIMEOUT } from '@/constants/limits';
import { ServiceFailure } from '@/models/failure';

export interface RequestOptions {
  signal?: AbortSignal;
  headers?: Record<string, string>;
  /** How long to wait for a reply, or for its next bytes. */
  idleTimeout?: number;
}

export type Fetch = (
  url: string,
  init: Pick<RequestOptions, 'signal' | 'headers'>,
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

export type ReplyHead = Pick<Response, 'status' | 'headers'>;

/** GETs under the app's time and size limits. Any status is a reply; the rest is a ServiceFailure. */
export interface Http {
  stream(
    url: string,
    onText: (text: string) => void | Promise<void>,
    options?: RequestOptions,
  ): Promise<ReplyHead>;
  text(url: string, options?: RequestOptions): Promise<ReplyHead & { body: string }>;
}

export function createHttp(fetch: Fetch): Http {
  const stream: Http['stream'] = async (url, onText, options = {}) => {
    const { signal, headers, idleTimeout = REPLY_IDLE_TIMEOUT } = options;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // On iOS, a read of a connection that broke before it began never settles, even on an abort.
    const abortRejection = new Promise<never>((_, reject) => {
      controller.signal.addEventListener('abort', reject);
    });
    const deadline = setTimeout(abortRequest, REPLY_TOTAL_TIMEOUT);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    /** Only waits on the network count as idle, not the time that we spend reading. */
    async function fromNetwork<T>(pending: Promise<T>): Promise<T> {
      const idle = setTimeout(abortRequest, idleTimeout);
      try {
        return await Promise.race([abortRejection, pending]);
      } catch {
        const timedOut = controller.signal.aborted && !signal?.aborted;
        throw new ServiceFailure(timedOut ? 'timeout' : 'unreachable');
      } finally {
        clearTimeout(idle);
      }
    }

    try {
      const reply = await fromNetwork(fetch(url, { signal: controller.signal, headers }));
      const reader = reply.body?.getReader();
      const decoder = new TextDecoder();
      let bytes = 0;
      const announced = Number(reply.headers.get('content-length'));
      if (announced > MAX_REPLY_BYTES) throw new ServiceFailure('tooLarge');
      while (reader) {
        const { done, value } = await fromNetwork(reader.read());
        if (done) break;
        bytes += value.byteLength;
        if (bytes > MAX_REPLY_BYTES) throw new ServiceFailure('tooLarge');
        await onText(decoder.decode(value, { stream: true }));
      }
      // On Android, a connection that broke before the first read ends as if the reply were whole.
      if (bytes < announced && !reply.headers.has('content-encoding')) {
        throw new ServiceFailure('unreachable');
      }
      return { status: reply.status, headers: reply.headers };
    } catch (error) {
      abortRequest();
      throw error;
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  return {
    stream,
    async text(url, options) {
      const parts: string[] = [];
      const head = await stream(url, (text) => void parts.push(text), options);
      return { ...head, body: parts.join('') };
    },
  };
}
