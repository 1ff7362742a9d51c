import { useMemo } from 'react';

import { STALE_AFTER } from '@/constants/limits';
import { verdictOf } from '@/models/coverage/verdict';
import { enabledFeeds, LIVE } from '@/models/fires/period';
import type { Position } from '@/models/geo/position';
import { byUrgency, examineRing, type PlaceStatus } from '@/models/places/placeStatus';
import { cellsOfRing } from '@/models/places/ring';
import { isSameSpot, type SavedPlace } from '@/models/places/savedPlace';

import { useRingSources } from './useRingSources';
import { useFires, usePlaces, useSettings } from './useStores';

/** A row names a detection outside its ring only if it is this close. */
export const WORTH_NAMING_KM = 200;

export function useSavedPlaceAt(position: Position): SavedPlace | undefined {
  return usePlaces(({ saved }) => saved.find((place) => isSameSpot(place, position)));
}

/** Every saved place with its live answer, the most urgent first. */
export function usePlaceStatuses(): PlaceStatus[] {
  const saved = usePlaces((places) => places.saved);
  const filters = useSettings((settings) => settings.filters);
  const cover = useFires((fires) => fires.cover);
  const sources = useRingSources(LIVE);

  const examined = useMemo(
    () =>
      saved
        .map((place) => ({ place, ...examineRing(place, sources, WORTH_NAMING_KM) }))
        .sort(byUrgency),
    [saved, sources],
  );
  return useMemo(() => {
    const scope = {
      period: LIVE,
      feeds: enabledFeeds(LIVE, filters),
      maxAge: STALE_AFTER,
    } as const;
    return examined.map((findings) => {
      const coverage = cover({ ...scope, cells: cellsOfRing(findings.place) });
      return { ...findings, coverage, verdict: verdictOf(findings.summary.count, coverage) };
    });
  }, [examined, cover, filters]);
}
