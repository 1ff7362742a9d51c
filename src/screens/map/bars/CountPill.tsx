import { describePeriod } from '@/components/wording';
import { usePeriod } from '@/hooks/useFireData';
import { dotted, type Format, useFormat } from '@/hooks/useFormat';
import { knownCount, type Verdict } from '@/models/coverage/verdict';

import { useViewAnswer } from '../ViewAnswer';
import { Pill } from './Pill';

/** The count in view and its unit or, in place of an unearned zero, a word on why there is none. */
export function describeCount(verdict: Verdict, { t, number }: Format) {
  const count = knownCount(verdict);
  const doubt =
    verdict.kind === 'found' || verdict.kind === 'none' ? '' : t(`map.short.${verdict.kind}`);
  return count === null
    ? { lead: doubt, unit: '', doubt: '' }
    : { lead: number(count), unit: t('map.detectionsUnit', { count }), doubt };
}

export function CountPill() {
  const format = useFormat();
  const period = usePeriod();
  const { verdict } = useViewAnswer();
  const { lead, unit, doubt } = describeCount(verdict, format);
  return (
    <Pill
      testID="map-count"
      lead={lead}
      busy={verdict.kind === 'loading'}
      detail={unit && dotted(unit, doubt || describePeriod(period, format))}
    />
  );
}
