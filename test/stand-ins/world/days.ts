import { DAY } from '@/constants/time';

/** A UTC day, counted from 1970-01-01. */
export type Day = number;

/** Both ends included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const dayAt = (time: number): Day => Math.floor(time / DAY);
export const dayOfDate = (date: string): Day => dayAt(Date.parse(date));
export const dateOfDay = (day: Day) => new Date(day * DAY).toISOString().slice(0, 10);

export function daysIn({ first, last }: DayRange): Day[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
