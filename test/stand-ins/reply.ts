import { STATUS_CODES } from 'node:http';

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
  /** How long until the reply starts: Infinity for never. */
  delayMs?: number;
  /** The connection breaks after this much of the body. */
  cutAfterBytes?: number;
}

const replyOf =
  (contentType: string) =>
  (body: string, status = 200): Reply => ({
    status,
    headers: { 'content-type': `${contentType};charset=UTF-8` },
    body,
  });

export const textReply = replyOf('text/plain');
export const htmlReply = replyOf('text/html');
export const xmlReply = replyOf('application/xml');

export function jsonReply(value: unknown, status?: number): Reply {
  return replyOf('application/json')(JSON.stringify(value), status);
}

/** What the web server in front of a service sends. */
export function errorPage(status: number): Reply {
  return htmlReply(`<html><body><h1>${status} ${STATUS_CODES[status]}</h1></body></html>`, status);
}

/** The part of the body that reaches the client. */
export function bytesSent({ body, cutAfterBytes }: Reply): Uint8Array<ArrayBuffer> {
  return Buffer.from(body).subarray(0, cutAfterBytes);
}

/** The services print numbers without trailing zeros. */
export function rounded(value: number, places: number): number {
  const scale = 10 ** places;
  return Math.round(value * scale) / scale;
}
