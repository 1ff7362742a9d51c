import { Callout } from '@/components/ui/Callout';
import { MINUTE } from '@/constants/time';
import { useFormat } from '@/hooks/useFormat';
import { useLocate } from '@/hooks/useStores';

const MAX_FIX_AGE = 2 * MINUTE;
const MAX_PRECISE_ACCURACY_M = 1000;

/** Warns when distances from the user rest on an old or approximate fix. */
export function FixWarning() {
  const { t, now, age, distance } = useFormat();
  const { fix, approximate } = useLocate((state) => state);
  if (!fix) return null;

  const accuracyM = fix.accuracyM ?? 0;
  const isApproximate = approximate || accuracyM > MAX_PRECISE_ACCURACY_M;
  const isOld = now - fix.takenAt > MAX_FIX_AGE;
  if (!isOld && !isApproximate) return null;

  const errorKm = Math.max(MAX_PRECISE_ACCURACY_M, accuracyM) / 1000;
  return (
    <Callout
      icon="crosshairs-question"
      color="caution"
      cautions={[
        isOld && t('locate.oldFix', { age: age(fix.takenAt) }),
        isApproximate && t('locate.approximate', { distance: distance(errorKm) }),
      ]}
    />
  );
}
