import { MINUTE } from '@/constants/time';

import { formatUtc, startOf } from '../days';
import { COLUMN, NO_POWER } from './block';
import { FEED_NAMES, type Instrument, instrumentOf } from './feeds';
import { CONFIDENCE_CLASSES, type ConfidenceClass } from './filters';
import { scan } from './scan';
import type { Selection, Slice } from './selection';
import { type HeatSource, MINUTE_SHIFT, PASS_MASK, unpackStamp } from './stamp';
import { STEPS_PER_DEGREE } from './tiles';
import type { Box } from '../geo/box';
import type { Position } from '../geo/position';

/** A cheap handle on one row: where and when, and where to find the rest. */
export interface Sighting extends Position {
  seenAt: number;
  slice: Slice;
  row: number;
}

/** All that is known of one row. Made on demand, for a list row or a sheet. */
export interface Detection extends Position {
  id: string;
  source: Instrument;
  satellite: string;
  seenAt: number;
  /** YYYY-MM-DD and HHMM, in UTC. */
  acqDate: string;
  acqTime: string;
  confidenceNum: number | null;
  confidenceClass: ConfidenceClass | null;
  /** Megawatts. */
  frp: number | null;
  brightnessK: number | null;
  /** The pixel's sides in km. */
  scan: number | null;
  track: number | null;
  dayNight: 'D' | 'N';
  type: HeatSource | null;
  countryCode: string;
  fetchedAt: string;
}

const wordOf = ({ block }: Slice, column: number, row: number) =>
  block.words[column * block.size + row]!;

export function seenAtOf(slice: Slice, row: number): number {
  return startOf(slice.block.day) + (wordOf(slice, COLUMN.stamp, row) >> MINUTE_SHIFT) * MINUTE;
}

/** Takes a row as a scan visits it. */
export function sightingOf(slice: Slice, row: number, lat: number, lon: number): Sighting {
  const steps = STEPS_PER_DEGREE;
  return { lat: lat / steps, lon: lon / steps, seenAt: seenAtOf(slice, row), slice, row };
}

export function sightingsIn(selection: Selection, area: Box): Sighting[] {
  const sightings: Sighting[] = [];
  scan(selection, area, (slice, row, lat, lon) => sightings.push(sightingOf(slice, row, lat, lon)));
  return sightings;
}

/** The same for the same satellite, minute and position, from one fetch to the next. */
export function idOf({ slice, row, lat, lon }: Sighting): string {
  const pass = wordOf(slice, COLUMN.stamp, row) & PASS_MASK;
  return `${slice.block.feed}:${slice.block.day}:${pass}:${lat}:${lon}`;
}

export function powerOf({ slice, row }: Sighting): number | null {
  const power = wordOf(slice, COLUMN.power, row);
  return power === NO_POWER ? null : power / 100;
}

/** The pixel's longer side in km, or 0 when unknown. */
export function pixelKmOf({ slice, row }: Sighting): number {
  const pixel = wordOf(slice, COLUMN.pixel, row);
  return Math.max(pixel >> 16, pixel & 0xffff) / 100;
}

export function toDetection(sighting: Sighting): Detection {
  const { slice, row, lat, lon, seenAt } = sighting;
  const { confidence, satellite, night, heatSource } = unpackStamp(
    wordOf(slice, COLUMN.stamp, row),
  );
  const pixel = wordOf(slice, COLUMN.pixel, row);
  const source = instrumentOf(slice.block.feed);
  const utc = formatUtc(seenAt);
  return {
    id: idOf(sighting),
    source,
    satellite: satellite ?? FEED_NAMES[slice.block.feed],
    lat,
    lon,
    seenAt,
    acqDate: utc.slice(0, 10),
    acqTime: utc.slice(11).replace(':', ''),
    confidenceNum: source === 'MODIS' ? confidence : null,
    confidenceClass: source === 'VIIRS' ? CONFIDENCE_CLASSES[confidence - 1]! : null,
    frp: powerOf(sighting),
    brightnessK: wordOf(slice, COLUMN.brightness, row) / 100 || null,
    scan: (pixel >> 16) / 100 || null,
    track: (pixel & 0xffff) / 100 || null,
    dayNight: night ? 'N' : 'D',
    type: heatSource,
    countryCode: slice.batch.countryCode,
    fetchedAt: new Date(slice.batch.fetchedAt).toISOString(),
  };
}
