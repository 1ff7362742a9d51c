import { parseDay } from '@/models/days';
import type { Instrument } from '@/models/fires/feeds';
import { CONFIDENCE_CLASSES, MAX_MODIS_CONFIDENCE, rankOf } from '@/models/fires/filters';
import { type Satellite, SATELLITES } from '@/models/fires/stamp';

// Each reader turns a field with few distinct values into its stored integer.

/** Negative, so that one comparison checks several fields joined by a bitwise OR. */
const UNREADABLE = -1;
const MAX_PIXEL_KM = 10;

const SATELLITE_NAMES = new Map<string, Satellite>([
  ['t', 'Terra'],
  ['terra', 'Terra'],
  ['a', 'Aqua'],
  ['aqua', 'Aqua'],
  ['n', 'Suomi NPP'],
  ['1', 'NOAA-20'],
  ['n20', 'NOAA-20'],
  ['n21', 'NOAA-21'],
]);

export const clean = (field: string) => field.trim().toLowerCase();

export const readDay = (field: string) => parseDay(clean(field)) ?? UNREADABLE;

/** The minute of the day from 6 (00:06), 822, 0822 or 08:22. */
export function readMinute(field: string): number {
  if (!/^(\d{1,4}|\d{1,2}:\d\d)$/.test(clean(field))) return UNREADABLE;
  const digits = Number(field.replace(':', ''));
  const [hours, minutes] = [Math.floor(digits / 100), digits % 100];
  return hours < 24 && minutes < 60 ? hours * 60 + minutes : UNREADABLE;
}

export const CONFIDENCE_READERS: Record<Instrument, (field: string) => number> = {
  MODIS: (field) =>
    /^\d+$/.test(clean(field)) && Number(field) <= MAX_MODIS_CONFIDENCE
      ? Number(field)
      : UNREADABLE,
  VIIRS(field) {
    const level = CONFIDENCE_CLASSES.find((name) => [name, name[0]].includes(clean(field)));
    return level ? rankOf(level) : UNREADABLE;
  },
};

export const readSatellite = (field: string) =>
  SATELLITES.indexOf(SATELLITE_NAMES.get(clean(field)) ?? null);

export const readNight = (field: string) => (clean(field) === 'n' ? 1 : 0);

export const readHeatSource = (field: string) =>
  /^[0-3]$/.test(clean(field)) ? Number(field) + 1 : 0;

/** Hundredths of a km, or 0 when the field is invalid. */
export function readPixelSide(field: string): number {
  const lengthKm = Number(field);
  return lengthKm > 0 && lengthKm < MAX_PIXEL_KM ? Math.round(lengthKm * 100) : 0;
}
