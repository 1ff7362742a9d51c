import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { MEGABYTE } from '@/constants/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { type Day, type DayRange, startOf } from '@/models/days';
import { compassPoint, type Offset } from '@/models/geo/position';
import { firstDayOf, type Month } from '@/models/history/months';
import { memoize } from '@/models/memoize';
import { type DistanceUnit, inUnit } from '@/models/units';

const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const DATE = { month: 'short', day: 'numeric' } as const;
/** As in "17 h 05", which must not wrap. */
const FRENCH_HOUR_SEPARATOR = ' h ';
const DATE_STYLES = {
  clock: CLOCK,
  dated: { ...DATE, ...CLOCK },
  zoned: { ...DATE, ...CLOCK, timeZoneName: 'short' },
  day: { ...DATE, timeZone: 'UTC' },
  longMonth: { month: 'long', year: 'numeric', timeZone: 'UTC' },
  shortMonth: { month: 'short', year: 'numeric', timeZone: 'UTC' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Making a formatter takes milliseconds on a phone, so each is made once. */
const formattersOf = memoize((locale: string) => ({
  date: memoize(
    (style: keyof typeof DATE_STYLES) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  ),
  number: memoize(
    (places: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: places }),
  ),
}));

export type Format = ReturnType<typeof createFormat>;

/** Words, numbers, distances and times in the user's language and unit. */
export function createFormat(t: TFunction, locale: string, unit: DistanceUnit, now: number) {
  const formatters = formattersOf(locale);
  const date = (style: keyof typeof DATE_STYLES, time: number) =>
    formatters.date(style).format(time).replace(FRENCH_HOUR_SEPARATOR, '\u00a0h\u00a0');
  const number = (value: number, places = 0) => formatters.number(places).format(value);
  const rough = (value: number) => number(value, value < 10 ? 1 : 0);
  const distance = (km: number) => t('units.distance', { value: rough(inUnit(km, unit)), unit });
  const day = (utcDay: Day) => date('day', startOf(utcDay));
  const styleOf = (time: number) =>
    new Date(time).toDateString() === new Date(now).toDateString() ? 'clock' : 'dated';

  return {
    t,
    now,
    number,
    distance,
    day,
    offset: ({ km, bearingDeg }: Offset) =>
      t('units.offset', {
        distance: distance(km),
        point: t(`compass.${compassPoint(bearingDeg)}`),
      }),
    sides: (...km: number[]) =>
      `${km.map((side) => number(inUnit(side, unit), 1)).join(' × ')} ${unit}`,
    power: (megawatts: number) => `${rough(megawatts)} MW`,
    size: (bytes: number) =>
      t('units.megabytes', { value: number(Math.max(0.1, bytes / MEGABYTE), 1) }),
    /** Local time, with its date unless that is today. */
    time: (time: number) => date(styleOf(time), time),
    /** The same within a sentence, where French needs "à" or "le" before it. */
    atTime(time: number): string {
      const style = styleOf(time);
      return t(`atTime.${style}`, { time: date(style, time) });
    },
    zonedTime: (time: number) => date('zoned', time),
    days: ({ first, last }: DayRange) =>
      first === last ? day(first) : `${day(first)} – ${day(last)}`,
    month: (month: Month, length: 'long' | 'short') =>
      date(`${length}Month`, startOf(firstDayOf(month))),
    age(time: number): string {
      const age = now - time;
      if (age < HOUR) return t('age.minutes', { value: Math.max(1, Math.floor(age / MINUTE)) });
      if (age < 2 * DAY) return t('age.hours', { value: Math.floor(age / HOUR) });
      return t('age.days', { value: Math.floor(age / DAY) });
    },
    countdown(remaining: number): string {
      const seconds = Math.ceil(remaining / SECOND);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
}

/** Joins the facts of one line, leaving out those that do not apply. */
export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatContext above it.');
  return format;
}
