import { DAY } from '@/constants/time';
import { formatDay, type Day, dayOf, parseDay, type DayRange } from '@/models/days';

import { AQUA, NOAA_20, NOAA_21, SUOMI_NPP, TERRA } from '../world/satellites';

export const FEED_SATELLITES = {
  modis: [TERRA, AQUA],
  noaa20: [NOAA_20],
  noaa21: [NOAA_21],
  snpp: [SUOMI_NPP],
};
export type Feed = keyof typeof FEED_SATELLITES;

export const SOURCES = {
  MODIS_NRT: { feed: 'modis', form: 'live' },
  MODIS_SP: { feed: 'modis', form: 'archive' },
  VIIRS_NOAA20_NRT: { feed: 'noaa20', form: 'live' },
  VIIRS_NOAA20_SP: { feed: 'noaa20', form: 'archive' },
  VIIRS_NOAA21_NRT: { feed: 'noaa21', form: 'live' },
  VIIRS_NOAA21_SP: { feed: 'noaa21', form: 'archive' },
  VIIRS_SNPP_NRT: { feed: 'snpp', form: 'live' },
  VIIRS_SNPP_SP: { feed: 'snpp', form: 'archive' },
} as const;
export type Source = keyof typeof SOURCES;

export const isSource = (name: string): name is Source => Object.hasOwn(SOURCES, name);

const SUOMI_NPP_LAST_DAY = parseDay('2026-11-02')!;

/** Never empty, so that a clock set before a satellite's launch still finds it in the table. */
function since(date: string, last: Day): DayRange {
  const first = parseDay(date)!;
  return { first, last: Math.max(first, last) };
}

/** The days that each source holds. A range that ends before it starts holds none. */
export function availabilityOn(today: Day): Record<Source, DayRange> {
  const date = new Date(today * DAY);
  const monthStart = (monthsAgo: number) =>
    dayOf(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - monthsAgo));
  // The MODIS archive ends with a month, and those of VIIRS on the 15th and the 20th.
  const modis = monthStart(2) - 1;
  const viirs = monthStart(3) + 14;
  const noaa21 = monthStart(4) + 19;
  return {
    MODIS_NRT: { first: modis + 1, last: today },
    MODIS_SP: since('2000-11-01', modis),
    VIIRS_NOAA20_NRT: { first: viirs + 1, last: today },
    VIIRS_NOAA20_SP: since('2018-04-01', viirs),
    VIIRS_NOAA21_NRT: since('2024-01-17', today),
    VIIRS_NOAA21_SP: since('2023-03-01', noaa21),
    VIIRS_SNPP_NRT: { first: viirs + 1, last: Math.min(today, SUOMI_NPP_LAST_DAY) },
    VIIRS_SNPP_SP: since('2012-01-20', Math.min(viirs, SUOMI_NPP_LAST_DAY)),
  };
}

export function availabilityCsv(today: Day): string {
  const otherProducts = {
    LANDSAT_NRT: since('2022-06-20', today),
    GOES_NRT: since('2022-08-09', today),
  };
  const rows = Object.entries({ ...availabilityOn(today), ...otherProducts })
    .filter(([, { first, last }]) => first <= last)
    .map(([id, { first, last }]) => `${id},${formatDay(first)},${formatDay(last)}`);
  return ['data_id,min_date,max_date', ...rows].join('\n');
}
