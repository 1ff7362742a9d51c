import { useMemo } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Group, GroupRow } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { formatUtc } from '@/models/days';
import { type Sighting, toDetection } from '@/models/fires/detection';
import { SAME_SPOT_KM } from '@/models/map/taps';
import type { Panel } from '@/models/panels';

import { DetailSheet } from './DetailSheet';
import { useSpotItems } from './SpotSheet';

/** A detection picked from a list may lie in a cluster, so the map comes this close to it. */
const CLOSE_UP_ZOOM = 12;

export function DetectionSheet({ sighting, closeUp }: { sighting: Sighting; closeUp?: boolean }) {
  const format = useFormat();
  const { t } = format;
  const { panels } = useStores();
  const {
    source,
    satellite,
    seenAt,
    confidenceClass,
    confidenceNum,
    frp,
    scan,
    track,
    dayNight,
    type,
  } = toDetection(sighting);
  const spot = useMemo(
    () => ({ lat: sighting.lat, lon: sighting.lon, radiusKm: SAME_SPOT_KM }),
    [sighting],
  );
  const others = useSpotItems(spot).length - 1;
  const follow = (panel: Panel) => panels.record({ type: 'followed', panel });
  const confidence = confidenceClass
    ? t(`share.confidence.${confidenceClass}`)
    : t('share.confidence.percent', { value: confidenceNum });

  return (
    <DetailSheet
      subject={{
        kind: 'detection',
        title: t('detail.detection'),
        source,
        qualifier: confidence,
        position: sighting,
        seenAt,
      }}
      maxZoom={closeUp ? CLOSE_UP_ZOOM : undefined}
      positionNote={scan && track ? t('detail.pixel', { size: format.sides(scan, track) }) : null}
      facts={[
        { label: t('detail.utc'), value: formatUtc(seenAt) },
        { label: t('detail.localTime'), value: format.zonedTime(seenAt) },
        { label: t('detail.instrument'), value: dotted(source, satellite !== source && satellite) },
        {
          label: t('detail.confidence'),
          value: confidenceClass ? t(`confidence.${confidenceClass}`) : `${confidenceNum} / 100`,
        },
        { label: t('detail.power'), value: frp === null ? null : `${format.number(frp, 1)} MW` },
        { label: t('detail.pass'), value: t(dayNight === 'D' ? 'detail.day' : 'detail.night') },
      ]}
      caveat={
        type &&
        type !== 'vegetation' && (
          <Callout
            icon="information-outline"
            color="caution"
            lines={[t(`detail.heatSource.${type}`)]}
          />
        )
      }
    >
      <Group>
        <GroupRow
          leading={<Icon name="fire" color="danger" />}
          label={t('detail.itsFire')}
          icon="chevron-right"
          onPress={() => follow({ kind: 'fire', seed: sighting })}
        />
        {others > 0 && (
          <GroupRow
            leading={<Icon name="layers-outline" color="muted" />}
            label={t('detail.moreHere', { count: others })}
            icon="chevron-right"
            onPress={() => follow({ kind: 'spot', spot })}
          />
        )}
      </Group>
    </DetailSheet>
  );
}
