import { useMemo } from 'react';

import { Callout } from '@/components/ui/Callout';
import { useFormat } from '@/hooks/useFormat';
import type { CanadaHotspot, Perimeter } from '@/models/canada/layers';
import { positionInside } from '@/models/canada/proximity';
import { formatUtc } from '@/models/days';

import { DetailSheet } from './DetailSheet';

const PERIMETER_ZOOM = 12;

export function HotspotSheet({ hotspot }: { hotspot: CanadaHotspot }) {
  const { t, zonedTime, number } = useFormat();
  const { agency, frp } = hotspot;
  const seenAt = Date.parse(hotspot.reportDate);
  const qualifier = agency && t('share.agency', { agency });
  return (
    <DetailSheet
      subject={{
        kind: 'hotspot',
        title: t('legend.hotspot'),
        source: 'CWFIS',
        qualifier,
        position: hotspot,
        seenAt,
      }}
      positionNote={t('detail.hotspotNote')}
      facts={[
        { label: t('detail.reported'), value: formatUtc(seenAt) },
        { label: t('detail.localTime'), value: zonedTime(seenAt) },
        { label: t('detail.agency'), value: agency },
        { label: t('detail.power'), value: frp === null ? null : `${number(frp, 1)} MW` },
      ]}
    />
  );
}

export function PerimeterSheet({ perimeter }: { perimeter: Perimeter }) {
  const { t, number } = useFormat();
  const position = useMemo(() => positionInside(perimeter), [perimeter]);
  const seenAt = Date.parse(perimeter.lastDate);
  const area = `${number(perimeter.areaHa, perimeter.areaHa < 100 ? 1 : 0)} ha`;
  return (
    <DetailSheet
      subject={{
        kind: 'perimeter',
        title: t('legend.perimeter'),
        source: 'CWFIS',
        qualifier: area,
        position,
        seenAt,
      }}
      positionNote={t('detail.insideNote')}
      extent={perimeter.box}
      maxZoom={PERIMETER_ZOOM}
      facts={[
        { label: t('detail.fireId'), value: perimeter.id },
        { label: t('detail.area'), value: area },
        { label: t('detail.firstDate'), value: formatUtc(Date.parse(perimeter.firstDate)) },
        { label: t('detail.lastDate'), value: formatUtc(seenAt) },
      ]}
      caveat={<Callout icon="information-outline" lines={[t('detail.perimeterNote')]} />}
    />
  );
}
