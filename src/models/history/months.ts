import { HISTORY_MONTHS } from '@/constants/limits';

import { type Day, dayOf, type DayRange, formatDay } from '../days';

/** A UTC month as YYYY-MM. */
export type Month = string;

export const monthOf = (day: Day): Month => formatDay(day).slice(0, 7);

export function firstDayOf(month: Month, monthsLater = 0): Day {
  return dayOf(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + monthsLater));
}

/** The month's days that have begun. */
export function daysOfMonth(month: Month, now: number): DayRange {
  return { first: firstDayOf(month), last: Math.min(firstDayOf(month, 1) - 1, dayOf(now)) };
}

/** Oldest first, ending with the current month. */
export function historyMonths(now: number): Month[] {
  return Array.from({ length: HISTORY_MONTHS + 1 }, (_, index) =>
    monthOf(firstDayOf(monthOf(dayOf(now)), index - HISTORY_MONTHS)),
  );
}
