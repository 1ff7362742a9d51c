import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { STALE_AFTER } from '@/constants/limits';
import type { Coverage } from '@/models/coverage/coverage';
import type { Filters } from '@/models/fires/filters';
import { enabledFeeds, type Period } from '@/models/fires/period';
import type { Selection } from '@/models/fires/selection';
import { type Cell, cellsTouching } from '@/models/geo/grid';
import { periodOf } from '@/models/history/viewMode';

import { useCamera, useFires, useHistory, useSettings } from './useStores';

/** Live, the chosen days of History, or the one day that is playing. */
export function usePeriod(): Period {
  const viewMode = useSettings((settings) => settings.viewMode);
  const day = useHistory((history) => history.playingDay);
  return useMemo(
    () => (day === null ? periodOf(viewMode) : { first: day, last: day }),
    [viewMode, day],
  );
}

/** Under the user's filters, unless others are given. */
export function useSelection(period: Period, filters?: Filters): Selection {
  const select = useFires((fires) => fires.select);
  const applied = useSettings((settings) => filters ?? settings.filters);
  return useMemo(() => select(period, applied), [select, period, applied]);
}

/** How well the feeds that the user has switched on were checked. */
export function useCoverage(
  cells: readonly Cell[],
  period: Period,
  maxAge = STALE_AFTER,
): Coverage {
  const cover = useFires((fires) => fires.cover);
  const filters = useSettings((settings) => settings.filters);
  return useMemo(
    () => cover({ cells, period, feeds: enabledFeeds(period, filters), maxAge }),
    [cover, cells, period, filters, maxAge],
  );
}

/** Changes only when the view enters or leaves a cell, not on every pan. */
export function useViewCells(): readonly Cell[] {
  return useCamera(useShallow(({ viewport }) => (viewport ? cellsTouching(viewport.box) : [])));
}
