import { memo } from 'react';

import { CountBadge } from '@/components/badges';
import { ListRow } from '@/components/ui/ListRow';
import { describePosition } from '@/components/wording';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useLocate, useStores } from '@/hooks/useStores';
import { offsetBetween } from '@/models/geo/position';
import { type Fire, nearestSighting } from '@/models/grouping/fire';

export const FireRow = memo(function FireRow({ fire }: { fire: Fire }) {
  const format = useFormat();
  const { t } = format;
  const { panels } = useStores();
  const fix = useLocate((locate) => locate.fix);
  const count = fire.sightings.length;
  const title = describePosition(fire, format);
  const detail = dotted(
    t('fire.seen', { age: format.age(fire.lastSeenAt) }),
    fire.peakPower !== null && t('fire.upTo', { power: format.power(fire.peakPower) }),
    fix &&
      t('fire.fromYou', { offset: format.offset(offsetBetween(fix, nearestSighting(fire, fix))) }),
  );
  return (
    <ListRow
      testID="fire-row"
      aria-label={[title, detail, t('map.detections', { count })].join('. ')}
      title={title}
      detail={detail}
      trailing={<CountBadge count={count} />}
      onPress={() =>
        panels.record({ type: 'opened', panel: { kind: 'fire', seed: fire.sightings[0]! } })
      }
    />
  );
});
