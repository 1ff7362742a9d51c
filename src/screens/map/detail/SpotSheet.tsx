import { useMemo } from 'react';

import { SourceBadge } from '@/components/badges';
import { ListRow } from '@/components/ui/ListRow';
import { describePosition } from '@/components/wording';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { idOf } from '@/models/fires/detection';
import { boxContains } from '@/models/geo/box';
import { boxOfRing, type Ring } from '@/models/places/ring';
import { listRing } from '@/models/places/ringQueries';

import { DetectionRow } from './DetectionRow';
import { useCanadaLayers } from '../canvas/useCanadaLayers';
import { ListSheetFrame } from '../sheets/SheetFrame';
import { useFraming } from '../sheets/useFraming';

/** The detections and hotspots whose markers cover each other at a spot. */
export function useSpotItems(spot: Ring) {
  const selection = useSelection(usePeriod());
  const { hotspots } = useCanadaLayers();
  return useMemo(() => {
    const box = boxOfRing(spot);
    const sightings = listRing(selection, spot).map(({ sighting }) => sighting);
    return [
      ...sightings.sort((a, b) => b.seenAt - a.seenAt),
      ...hotspots.filter((one) => boxContains(box, one)),
    ];
  }, [selection, hotspots, spot]);
}

export function SpotSheet({ spot }: { spot: Ring }) {
  const format = useFormat();
  const { t } = format;
  const { panels } = useStores();
  const items = useSpotItems(spot);
  useFraming(boxOfRing(spot));

  return (
    <ListSheetFrame
      title={t('detail.spot')}
      subtitle={describePosition(spot, format)}
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : idOf(item))}
      renderItem={({ item }) =>
        'id' in item ? (
          <ListRow
            title={format.time(Date.parse(item.reportDate))}
            detail={dotted(t('legend.hotspot'), item.agency)}
            trailing={<SourceBadge source="CWFIS" />}
            onPress={() =>
              panels.record({ type: 'followed', panel: { kind: 'hotspot', hotspot: item } })
            }
          />
        ) : (
          <DetectionRow sighting={item} />
        )
      }
    />
  );
}
