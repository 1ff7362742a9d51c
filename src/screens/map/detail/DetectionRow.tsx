import { memo } from 'react';

import { SourceBadge } from '@/components/badges';
import { ListRow } from '@/components/ui/ListRow';
import { describeConfidence } from '@/components/wording';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { type Sighting, toDetection } from '@/models/fires/detection';
import { offsetBetween, type Position } from '@/models/geo/position';

interface Props {
  sighting: Sighting;
  /** The row is headed by its distance and bearing from here or, without it, by its time. */
  from?: Position;
}

export const DetectionRow = memo(function DetectionRow({ sighting, from }: Props) {
  const format = useFormat();
  const { panels } = useStores();
  const detection = toDetection(sighting);
  const { seenAt, frp, source, satellite } = detection;
  return (
    <ListRow
      testID="detection-row"
      title={
        from ? format.offset(offsetBetween(from, sighting)) : dotted(format.time(seenAt), satellite)
      }
      detail={dotted(
        format.age(seenAt),
        describeConfidence(detection, format),
        frp !== null && format.power(frp),
      )}
      trailing={<SourceBadge source={source} />}
      onPress={() =>
        panels.record({ type: 'followed', panel: { kind: 'detection', sighting, closeUp: true } })
      }
    />
  );
});
