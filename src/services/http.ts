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
    const connection = new AbortController();
    const hangUp = () => connection.abort();
    const deadline = setTimeout(hangUp, REPLY_TOTAL_TIMEOUT);
    signal?.addEventListener('abort', hangUp);
    if (signal?.aborted) hangUp();

    /** Only waits on the network count as idle, not the time that we spend reading. */
    async function fromNetwork<T>(pending: Promise<T>): Promise<T> {
      const idle = setTimeout(hangUp, idleTimeout);
      try {
        return await pending;
      } catch {
        const timedOut = connection.signal.aborted && !signal?.aborted;
        throw new ServiceFailure(timedOut ? 'timeout' : 'unreachable');
      } finally {
        clearTimeout(idle);
      }
    }

    try {
      const reply = await fromNetwork(fetch(url, { signal: connection.signal, headers }));
      const reader = reply.body?.getReader();
      const decoder = new TextDecoder();
      let bytes = 0;
      if (Number(reply.headers.get('content-length')) > MAX_REPLY_BYTES) {
        throw new ServiceFailure('tooLarge');
      }
      while (reader) {
        const { done, value } = await fromNetwork(reader.read());
        if (done) break;
        bytes += value.byteLength;
        if (bytes > MAX_REPLY_BYTES) throw new ServiceFailure('tooLarge');
        await onText(decoder.decode(value, { stream: true }));
      }
      return { status: reply.status, headers: reply.headers };
    } catch (error) {
      hangUp();
      throw error;
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', hangUp);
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
