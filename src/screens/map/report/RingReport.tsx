import { type ReactNode, useCallback, useMemo } from 'react';

import { RadiusPicker } from '@/components/places/RadiusPicker';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { useStores } from '@/hooks/useStores';
import { idOf } from '@/models/fires/detection';
import { LIVE } from '@/models/fires/period';
import type { RadiusKm, Ring } from '@/models/places/ring';
import { listRing, type Nearby } from '@/models/places/ringQueries';

import { RingDays } from './RingDays';
import { RingSummary } from './RingSummary';
import { DetectionRow } from '../detail/DetectionRow';
import { ListSheetFrame, type SheetHeading } from '../sheets/SheetFrame';

interface Props extends SheetHeading {
  ring: Ring & { radiusKm: RadiusKm };
  onRadius?(radiusKm: RadiusKm): void;
  /** Caveats that come before the answer. */
  children?: ReactNode;
}

/** The answer about the surroundings of a place, or of the user. */
export function RingReport({ ring, onRadius, children, ...heading }: Props) {
  const { panels } = useStores();
  const period = usePeriod();
  const selection = useSelection(period);
  const nearby = useMemo(() => listRing(selection, ring), [selection, ring]);
  const renderItem = useCallback(
    ({ item }: { item: Nearby }) => <DetectionRow sighting={item.sighting} from={ring} />,
    [ring],
  );

  function chooseRadius(radiusKm: RadiusKm): void {
    panels.record({ type: 'radiusChosen', radiusKm });
    onRadius?.(radiusKm);
  }

  return (
    <ListSheetFrame
      {...heading}
      data={nearby}
      keyExtractor={({ sighting }) => idOf(sighting)}
      renderItem={renderItem}
    >
      <RadiusPicker chosen={ring.radiusKm} onChoose={chooseRadius} />
      {children}
      <RingSummary ring={ring} period={period} />
      {period === LIVE && <RingDays ring={ring} />}
    </ListSheetFrame>
  );
}
