import { HISTORY_BUDGET } from '@/constants/limits';

import type { DayRange } from '../days';
import { daysOfMonth, firstDayOf, historyMonths, type Month } from './months';
import { LIVE, type Period } from '../fires/period';

/** Days of the month count from 1. */
export interface HistoryMode {
  mode: 'history';
  month: Month;
  startDay: number;
  endDay: number;
}

export type ViewMode = { mode: 'live' } | HistoryMode;

export const LIVE_MODE: ViewMode = { mode: 'live' };

export function wholeMonth(month: Month, now: number): HistoryMode {
  const { first, last } = daysOfMonth(month, now);
  return { mode: 'history', month, startDay: 1, endDay: last - first + 1 };
}

export function daysOf({ month, startDay, endDay }: HistoryMode): DayRange {
  return { first: firstDayOf(month) + startDay - 1, last: firstDayOf(month) + endDay - 1 };
}

export const periodOf = (view: ViewMode): Period => (view.mode === 'live' ? LIVE : daysOf(view));

/** The same object while it is valid. A saved month can age out, and the clock can go back. */
export function validAt(view: ViewMode, now: number): ViewMode {
  if (view.mode === 'live') return view;
  if (!historyMonths(now).includes(view.month)) return LIVE_MODE;
  const { endDay } = wholeMonth(view.month, now);
  return view.endDay <= endDay
    ? view
    : { ...view, startDay: Math.min(view.startDay, endDay), endDay };
}

export function exceedsBudget(cellCount: number, period: Period): boolean {
  return period !== LIVE && cellCount * (period.last - period.first + 1) > HISTORY_BUDGET;
}
