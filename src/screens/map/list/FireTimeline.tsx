import { useMemo } from 'react';

import { DayBars } from '@/components/DayBars';
import { useDayVerdicts } from '@/hooks/useDayVerdicts';
import { useFormat } from '@/hooks/useFormat';
import { type Day, dayOf, type DayRange } from '@/models/days';
import { boxOf } from '@/models/geo/box';
import { cellsTouching } from '@/models/geo/grid';
import type { Fire } from '@/models/grouping/fire';
import { cellsToFetchAround } from '@/models/places/ring';

import { Facts } from '../detail/Facts';
import { RecentDays } from '../report/RecentDays';

const CHART_HEIGHT = 40;
const MOST_LABELLED_DAYS = 7;

interface Props {
  fire: Fire;
  days: DayRange;
  isLive: boolean;
  /** True while `fire` has not been traced through all the loaded days. */
  isTracing: boolean;
}

export function FireTimeline({ fire, days, isLive, isTracing }: Props) {
  const format = useFormat();
  const { t } = format;
  const cells = useMemo(() => cellsTouching(boxOf(fire.sightings)), [fire]);
  const counts = useMemo(() => {
    const byDay = new Map<Day, number>();
    fire.sightings.forEach(({ seenAt }) =>
      byDay.set(dayOf(seenAt), (byDay.get(dayOf(seenAt)) ?? 0) + 1),
    );
    return byDay;
  }, [fire]);
  const verdicts = useDayVerdicts(cells, days, counts, isTracing);

  // A start is known only if the day before it was checked too.
  const firstDay = dayOf(fire.firstSeenAt);
  const isStartKnown = verdicts.some(({ day, settled }) => day === firstDay - 1 && settled);
  const firstSeen = isStartKnown
    ? format.time(fire.firstSeenAt)
    : t('fire.sinceAtLeast', { day: format.day(firstDay) });

  return (
    <>
      <Facts
        facts={[
          { label: t('fire.firstSeen'), value: firstSeen },
          { label: t('fire.lastSeen'), value: format.time(fire.lastSeenAt) },
        ]}
      />
      {isLive ? (
        <RecentDays
          cells={cells}
          cellsToFetch={cellsToFetchAround(fire)}
          counts={counts}
          areCountsPending={isTracing}
        />
      ) : (
        <DayBars
          days={verdicts}
          height={CHART_HEIGHT}
          labelled={verdicts.length <= MOST_LABELLED_DAYS}
        />
      )}
    </>
  );
}
