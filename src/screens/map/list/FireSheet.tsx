import { useCallback, useMemo } from 'react';

import { CountBadge } from '@/components/badges';
import { EmptyState } from '@/components/ui/EmptyState';
import { describePeriod, describePosition } from '@/components/wording';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useRecentDays } from '@/hooks/useRingSources';
import { useSliced } from '@/hooks/useSliced';
import { idOf, type Sighting } from '@/models/fires/detection';
import { LIVE, type Period } from '@/models/fires/period';
import { boxOf } from '@/models/geo/box';
import { traceFire } from '@/models/grouping/traceFire';

import { FireTimeline } from './FireTimeline';
import { DetectionRow } from '../detail/DetectionRow';
import { ListSheetFrame } from '../sheets/SheetFrame';
import { useFraming } from '../sheets/useFraming';

const FIRE_ZOOM = 11;

function useFire(seed: Sighting, period: Period) {
  const selection = useSelection(period);
  return useSliced(useCallback(() => traceFire(selection, seed), [selection, seed]));
}

const renderItem = ({ item }: { item: Sighting }) => <DetectionRow sighting={item} />;

/** The fire that one detection belongs to. */
export function FireSheet({ seed }: { seed: Sighting }) {
  const format = useFormat();
  const { t } = format;
  const period = usePeriod();
  const recentDays = useRecentDays();
  const days = period === LIVE ? recentDays : period;
  const fire = useFire(seed, period).result;
  const multiDayTrace = useFire(seed, days);
  const newestFirst = useMemo(
    () => [...(fire?.sightings ?? [])].sort((a, b) => b.seenAt - a.seenAt),
    [fire],
  );
  useFraming(fire ? boxOf(fire.sightings) : null, FIRE_ZOOM);

  return (
    <ListSheetFrame
      title={describePosition(fire ?? seed, format)}
      subtitle={dotted(
        fire && t('map.detections', { count: newestFirst.length }),
        describePeriod(period, format),
      )}
      badge={fire && <CountBadge count={newestFirst.length} />}
      data={newestFirst}
      keyExtractor={idOf}
      renderItem={renderItem}
    >
      {fire && (
        <FireTimeline
          fire={multiDayTrace.result ?? fire}
          days={days}
          isLive={period === LIVE}
          isTracing={!multiDayTrace.current}
        />
      )}
      {fire === undefined && <EmptyState icon="spinner" title={t('verdict.loading')} />}
      {fire === null && (
        <EmptyState
          icon="help-circle-outline"
          title={t('fire.gone')}
          message={t('disclaimer.cloud')}
        />
      )}
    </ListSheetFrame>
  );
}
