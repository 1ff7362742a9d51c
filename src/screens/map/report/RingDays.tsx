import { useMemo } from 'react';

import { useSelection } from '@/hooks/useFireData';
import { useFormat } from '@/hooks/useFormat';
import { useRecentDays } from '@/hooks/useRingSources';
import { cellsOfRing, cellsToFetchAround, type Ring } from '@/models/places/ring';
import { ringByDay } from '@/models/places/ringQueries';

import { RecentDays } from './RecentDays';

/** The ring's last days, so that one cloudy day does not erase a fire. */
export function RingDays({ ring }: { ring: Ring }) {
  const format = useFormat();
  const days = useRecentDays();
  const recent = useSelection(days);
  const { counts, nearestKm } = useMemo(() => ringByDay(recent, ring), [recent, ring]);
  const cells = useMemo(() => cellsOfRing(ring), [ring]);

  const distances = Array.from(nearestKm)
    .sort(([a], [b]) => b - a)
    .map(([day, km]) => {
      const when = (['today', 'yesterday'] as const)[days.last - day] ?? 'onDay';
      return format.t(`days.${when}`, { distance: format.distance(km), day: format.day(day) });
    });
  const caption =
    distances.length > 0 ? format.t('days.nearest', { list: distances.join(', ') }) : undefined;

  return (
    <RecentDays
      cells={cells}
      cellsToFetch={cellsToFetchAround(ring)}
      counts={counts}
      caption={caption}
    />
  );
}
