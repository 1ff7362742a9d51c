import { DAY } from '@/constants/time';

/** A UTC calendar day, counted from 1970-01-01. */
export type Day = number;

/** Both ends included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const dayOf = (time: number): Day => Math.floor(time / DAY);
export const startOf = (day: Day) => day * DAY;
export const endOf = (day: Day) => (day + 1) * DAY;

/** YYYY-MM-DD. */
export const formatDay = (day: Day) => new Date(startOf(day)).toISOString().slice(0, 10);

/** YYYY-MM-DD HH:MM. */
export const formatUtc = (time: number) =>
  new Date(time).toISOString().slice(0, 16).replace('T', ' ');

/** Reads YYYY-MM-DD. Null for any other form, and for a date that the calendar lacks. */
export function parseDay(text: string): Day | null {
  const day = dayOf(Date.parse(`${text}T00:00:00Z`));
  return Number.isFinite(day) && formatDay(day) === text ? day : null;
}

export function daysIn({ first, last }: DayRange): Day[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The given number of days, ending with the day of `now`. */
export function lastDays(count: number, now: number): DayRange {
  return { first: dayOf(now) - count + 1, last: dayOf(now) };
}
