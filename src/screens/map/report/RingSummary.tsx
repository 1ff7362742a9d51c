import { useMemo } from 'react';

import { Remedy } from '@/components/Remedy';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { describeDoubt, describePerimeter } from '@/components/wording';
import { RING_MAX_AGE } from '@/constants/limits';
import { useCoverage } from '@/hooks/useFireData';
import { dotted, type Format, useFormat } from '@/hooks/useFormat';
import { useRingSources } from '@/hooks/useRingSources';
import { WORTH_NAMING_KM } from '@/hooks/useSavedPlaces';
import { useDevice } from '@/hooks/useStores';
import { type Verdict, verdictOf } from '@/models/coverage/verdict';
import { LIVE, type Period } from '@/models/fires/period';
import { offsetBetween } from '@/models/geo/position';
import { examineRing } from '@/models/places/placeStatus';
import { cellsOfRing, type Ring } from '@/models/places/ring';

const EMPTY_ICONS = {
  loading: 'spinner',
  none: 'satellite-variant',
  hidden: 'eye-off-outline',
} as const;

function headline(verdict: Verdict, count: number, ring: Ring, format: Format): string {
  const { t } = format;
  const radius = format.distance(ring.radiusKm);
  if (count > 0)
    return t(verdict.kind === 'found' ? 'ring.found' : 'ring.atLeast', { count, radius });
  return describeDoubt(verdict, format) ?? t('ring.none', { radius });
}

export function RingSummary({ ring, period }: { ring: Ring; period: Period }) {
  const format = useFormat();
  const { t } = format;
  const online = useDevice((device) => device.online);
  const sources = useRingSources(period);
  const coverage = useCoverage(
    useMemo(() => cellsOfRing(ring), [ring]),
    period,
    RING_MAX_AGE,
  );
  const { summary, hidden, perimeter, beyond, earlier } = useMemo(
    () => examineRing(ring, sources),
    [ring, sources],
  );
  const { count, newestAt } = summary;
  const verdict = verdictOf(count, coverage);
  const isEmpty = verdict.kind === 'none' || verdict.kind === 'noneAsOf';
  const outside = beyond && offsetBetween(ring, beyond.sighting);
  const outdatedBy = coverage.stale && !coverage.gap && (online ? coverage.failure : 'offline');

  return (
    <Card testID="place-summary">
      <Callout
        icon={
          count > 0
            ? 'fire'
            : (EMPTY_ICONS[verdict.kind as keyof typeof EMPTY_ICONS] ?? 'help-circle-outline')
        }
        color={count > 0 ? 'danger' : 'muted'}
        title={headline(verdict, count, ring, format)}
        cautions={[
          count > 0 && 'reason' in verdict && describeDoubt(verdict, format),
          outdatedBy && t('status.trouble', { reason: t(`gap.${outdatedBy}`) }),
          perimeter && describePerimeter(perimeter, format),
          earlier > 0 && t('ring.earlier', { count: earlier }),
        ]}
        lines={[
          period !== LIVE && t('ring.period', { days: format.days(period) }),
          dotted(
            newestAt !== null && t('ring.newest', { age: format.age(newestAt) }),
            coverage.checkedAt !== null &&
              verdict.kind !== 'noneAsOf' &&
              t('ring.checkedAt', { time: format.atTime(coverage.checkedAt) }),
          ),
          hidden > 0 && t(count > 0 ? 'ring.moreHidden' : 'ring.hidden', { count: hidden }),
          // Beside an unchecked ring, a far detection would suggest that there is none nearer.
          outside &&
            (isEmpty || outside.km <= WORTH_NAMING_KM) &&
            t('ring.beyond', { offset: format.offset(outside) }),
          isEmpty && t('disclaimer.cloud'),
        ]}
        action={<Remedy verdict={verdict} />}
      />
    </Card>
  );
}
