import { z } from 'zod';

import { SECOND } from '@/constants/time';

import { exceptionReport } from './cwfis/exception';
import { errorPage, htmlReply, type Reply, textReply } from './reply';
import type { Route } from './routes';

export const faultSchema = z.strictObject({
  /** Part of the address. With none, the fault strikes every request. */
  match: z.string().optional(),
  kind: z.enum(['empty', 'quota', 'timeout', 'malformed', 'error', 'html', 'xml', 'cut', 'slow']),
  /** Holds back a reply of any kind. */
  delayMs: z.int32().nonnegative().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

const SLOW_DELAY = 3 * SECOND;
const SIGN_IN_PAGE =
  '<!DOCTYPE html>\n<html><body><h1>Sign in to use this Wi-Fi</h1></body></html>';

const EFFECTS: Record<Fault['kind'], (sound: () => Reply, route: Route) => Reply> = {
  empty: () => textReply(''),
  quota: (_, route) => route.overQuota ?? errorPage(429),
  error: () => errorPage(502),
  html: (_, route) => route.overloaded ?? htmlReply(SIGN_IN_PAGE),
  xml: () => exceptionReport('Unable to obtain connection: the pool is exhausted'),
  timeout: () => ({ ...errorPage(504), delayMs: Infinity }),
  slow: (sound) => sound(),
  malformed(sound) {
    const reply = sound();
    return { ...reply, body: spoiled(reply.body) };
  },
  cut(sound) {
    const reply = sound();
    return { ...reply, cutAfterBytes: Math.floor(Buffer.byteLength(reply.body) / 2) };
  },
};

/** `sound` makes the reply that would have been sent, for the faults that need it. */
export function faultyReply({ kind, delayMs }: Fault, sound: () => Reply, route: Route): Reply {
  return { delayMs: delayMs ?? (kind === 'slow' ? SLOW_DELAY : 0), ...EFFECTS[kind](sound, route) };
}

/** Detections keep every good row and gain six bad ones. Any other text loses its second half. */
function spoiled(body: string): string {
  const [header = '', sample, ...rows] = body.split('\n');
  const names = header.split(',');
  if (!names.includes('latitude')) return body.slice(0, body.length / 2);
  if (!sample) return body;

  const fields = sample.split(',');
  const withField = (name: string, value: string) =>
    fields.map((field, index) => (names[index] === name ? value : field)).join(',');
  return [
    header,
    fields.slice(0, 4).join(','),
    sample,
    `${sample},1,2`,
    withField('longitude', ''),
    withField('latitude', '95.5'),
    withField('acq_date', '2026-02-30'),
    withField('acq_time', '2575'),
    ...rows,
  ].join('\n');
}
