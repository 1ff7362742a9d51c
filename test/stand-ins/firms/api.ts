import type { URL } from 'node:url';

import { dayOf, parseDay } from '@/models/days';
import { type Box, WORLD } from '@/models/geo/box';

import { servedCsv } from './csv';
import { availabilityCsv, availabilityOn, isSource, SOURCES } from './sources';
import type { Context } from '../context';
import { jsonReply, type Reply, textReply } from '../reply';

const AREA_PATH = /^\/api\/area\/csv\/([^/]*)\/([^/]+)\/([^/]+)\/([^/]+)(?:\/([^/]+))?\/?$/;
const AVAILABILITY_PATH = /^\/api\/data_availability\/csv\/([^/]*)\/ALL\/?$/;

export const KEY_CHECK_REFUSAL = textReply(
  'MAP_KEY is invalid or your have exceeded your transaction/time limit. Please try again later.',
  403,
);

const refusal = (message: string) => textReply(message, 400);

/** Transactions are not counted: under a stopped clock the quota would never come back. */
export function answerKeyCheck({ searchParams }: URL, { mapKey }: Context): Reply {
  if (searchParams.get('MAP_KEY') !== mapKey) return KEY_CHECK_REFUSAL;
  return jsonReply({
    transaction_limit: 5000,
    current_transactions: 0,
    transaction_interval: '10 minutes',
  });
}

export function answerFirmsApi({ pathname }: URL, context: Context): Reply {
  const call = AREA_PATH.exec(pathname) ?? AVAILABILITY_PATH.exec(pathname);
  if (!call) return refusal('Invalid API call.');
  const [, key, source, area = '', dayCount = '', date] = call;
  if (key !== context.mapKey) return refusal('Invalid MAP_KEY.');
  const today = dayOf(context.now);
  if (source === undefined) return textReply(availabilityCsv(today));

  if (!isSource(source)) return refusal('Invalid source.');
  const box = readArea(area);
  if (!box) return refusal('Invalid area. Expects: [west,south,east,north].');
  if (!/^[1-5]$/.test(dayCount)) return refusal('Invalid day range. Expects [1..5].');
  const laterDays = Number(dayCount) - 1;
  const first = date === undefined ? today - laterDays : parseDay(date);
  if (first === null) return refusal('Invalid date format. Expects YYYY-MM-DD.');

  const held = availabilityOn(today)[source];
  const days = { first: Math.max(first, held.first), last: Math.min(first + laterDays, held.last) };
  return textReply(servedCsv({ ...SOURCES[source], box, days }, context));
}

/** The text is not percent-decoded, which is why an encoded comma is refused. */
function readArea(text: string): Box | undefined {
  if (text === 'world') return WORLD;
  const edges = text.split(',');
  if (edges.length !== 4 || !edges.every((edge) => /^-?\d+(\.\d+)?$/.test(edge))) return undefined;
  const [west, south, east, north] = edges.map(Number) as [number, number, number, number];
  const onGlobe = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  return onGlobe && west < east && south < north ? { west, south, east, north } : undefined;
}
