import type { URL } from 'node:url';

import { dayOf } from '@/models/days';

import { servedCsv } from './csv';
import type { Feed } from './sources';
import type { Context } from '../context';
import { errorPage, type Reply, textReply } from '../reply';

const FILE_PATH = /^\/data\/active_fire\/(.+_(?:C6_1|C2))_([A-Z]\w+)_(\d+[hd])\.csv$/;

const FEEDS: Record<string, Feed> = {
  'modis-c6.1/csv/MODIS_C6_1': 'modis',
  'noaa-20-viirs-c2/csv/J1_VIIRS_C2': 'noaa20',
  'noaa-21-viirs-c2/csv/J2_VIIRS_C2': 'noaa21',
};

/** A file holds today and this many whole days before it. */
const SPAN_DAYS: Record<string, number> = { '24h': 1, '48h': 2, '7d': 7 };

const REGIONS: Record<string, [west: number, south: number, east: number, north: number]> = {
  Global: [-180, -90, 180, 90],
  Canada: [-150, 40, -49, 79],
  Alaska: [-180, 50, -139, 72],
  USA_contiguous_and_Hawaii: [-160.5, 17.5, -63.8, 50],
  Central_America: [-119.5, 7, -58.5, 33.5],
  South_America: [-112, -60, -26, 13],
  Europe: [-26, 34, 35, 82],
  Northern_and_Central_Africa: [-27, -10, 52, 37.5],
  Southern_Africa: [10, -36, 58.5, -4],
  Russia_Asia: [26, 9, 180, 83.5],
  South_Asia: [54, 5.5, 102, 40],
  SouthEast_Asia: [88, -12, 163, 31],
  Australia_NewZealand: [110, -55, 180, -10],
};

export function answerKeylessFile({ pathname }: URL, context: Context): Reply {
  const [, product = '', region = '', span = ''] = FILE_PATH.exec(pathname) ?? [];
  const feed = FEEDS[product];
  const edges = REGIONS[region];
  const daysBack = SPAN_DAYS[span];
  if (!feed || !edges || !daysBack) return errorPage(404);

  const [west, south, east, north] = edges;
  const today = dayOf(context.now);
  const days = { first: today - daysBack, last: today };
  const box = { west, south, east, north };
  return textReply(`${servedCsv({ feed, form: 'keyless', box, days }, context)}\n`);
}
