import { HOUR } from '@/constants/time';
import type { Processing } from '@/models/coverage/availability';
import type { FireRequest } from '@/models/coverage/plan';
import { dayOf, formatDay } from '@/models/days';
import type { Feed } from '@/models/fires/feeds';

const PRODUCTS: Record<Feed, { source: string; file: string }> = {
  modis: { source: 'MODIS', file: 'modis-c6.1/csv/MODIS_C6_1' },
  noaa20: { source: 'VIIRS_NOAA20', file: 'noaa-20-viirs-c2/csv/J1_VIIRS_C2' },
  noaa21: { source: 'VIIRS_NOAA21', file: 'noaa-21-viirs-c2/csv/J2_VIIRS_C2' },
  snpp: { source: 'VIIRS_SNPP', file: 'suomi-npp-viirs-c2/csv/SUOMI_VIIRS_C2' },
};

export const sourceName = (feed: Feed, processing: Processing) =>
  `${PRODUCTS[feed].source}_${processing}`;

export function detectionsPath({ feed, box, days, via }: FireRequest, now: number): string {
  if (via.kind === 'file') {
    // A file cannot name its dates, and "24h" drops yesterday at midnight by the server's clock.
    const daysBack = dayOf(now + HOUR / 4) - days.first;
    const span = daysBack <= 1 ? '24h' : daysBack === 2 ? '48h' : '7d';
    return `/data/active_fire/${PRODUCTS[feed].file}_${via.region}_${span}.csv`;
  }
  return [
    '/api/area/csv',
    encodeURIComponent(via.mapKey),
    sourceName(feed, via.processing),
    // FIRMS refuses encoded commas.
    [box.west, box.south, box.east, box.north].join(','),
    days.last - days.first + 1,
    formatDay(days.first),
  ].join('/');
}

export const availabilityPath = (mapKey: string) =>
  `/api/data_availability/csv/${encodeURIComponent(mapKey)}/ALL`;

export const keyStatusPath = (mapKey: string) =>
  `/mapserver/mapkey_status/?MAP_KEY=${encodeURIComponent(mapKey)}`;
