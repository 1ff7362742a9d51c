import { useMemo } from 'react';

import { RECENT_DAYS } from '@/constants/limits';
import { dayOf, type DayRange, lastDays, startOf } from '@/models/days';
import { NO_FILTERS } from '@/models/fires/filters';
import { LIVE, type Period } from '@/models/fires/period';
import type { RingSources } from '@/models/places/placeStatus';

import { useSelection } from './useFireData';
import { useDevice, usePerimeters } from './useStores';

export function useRecentDays(): DayRange {
  const today = useDevice((device) => dayOf(device.now));
  return useMemo(() => lastDays(RECENT_DAYS, startOf(today)), [today]);
}

export function useRingSources(period: Period): RingSources {
  const shown = useSelection(period);
  const unfiltered = useSelection(period, NO_FILTERS);
  const recent = useSelection(useRecentDays());
  const perimeters = usePerimeters((layer) => layer.items);
  return useMemo(
    // Recent days and perimeters describe today, so they have no part in an answer about the past.
    () => ({
      shown,
      unfiltered,
      ...(period === LIVE ? { recent, perimeters } : { recent: [], perimeters: [] }),
    }),
    [shown, unfiltered, recent, perimeters, period],
  );
}
