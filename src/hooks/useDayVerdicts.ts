import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { STALE_AFTER } from '@/constants/limits';
import { type DayVerdict, verdictOf } from '@/models/coverage/verdict';
import { type Day, type DayRange, daysIn } from '@/models/days';
import { enabledFeeds } from '@/models/fires/period';
import type { Cell } from '@/models/geo/grid';
import { periodOf } from '@/models/history/viewMode';

import { useFires, useSettings } from './useStores';

/** Each day's count with what may be said about it. Live mode does not expect Suomi NPP. */
export function useDayVerdicts(
  cells: readonly Cell[],
  days: DayRange,
  counts: ReadonlyMap<Day, number>,
  /** True while `counts` lag behind the loaded data. */
  areCountsPending = false,
): DayVerdict[] {
  const cover = useFires((fires) => fires.cover);
  const feeds = useSettings(
    useShallow(({ viewMode, filters }) => enabledFeeds(periodOf(viewMode), filters)),
  );
  return useMemo(
    () =>
      daysIn(days).map((day): DayVerdict => {
        const count = counts.get(day) ?? 0;
        if (areCountsPending) return { day, verdict: { kind: 'loading', count }, settled: false };
        const coverage = cover({
          cells,
          period: { first: day, last: day },
          feeds,
          maxAge: STALE_AFTER,
        });
        return {
          day,
          verdict: verdictOf(count, coverage),
          settled: !coverage.gap && !coverage.stale,
        };
      }),
    [cover, cells, days, feeds, counts, areCountsPending],
  );
}
