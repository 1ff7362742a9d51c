import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { onKey } from '@/components/ui/onKey';
import { Sheet, type SheetRoom } from '@/components/ui/Sheet';
import { usePanels, useStores } from '@/hooks/useStores';
import { type Panel, topOf } from '@/models/panels';

import { FiltersSheet } from './FiltersSheet';
import { LayersSheet } from './LayersSheet';
import { IsTopContext, ListHeightContext } from './sheetContexts';
import { StatusSheet } from './StatusSheet';
import { useStepBack } from './useStepBack';
import { HotspotSheet, PerimeterSheet } from '../detail/CanadaSheets';
import { DetectionSheet } from '../detail/DetectionSheet';
import { SpotSheet } from '../detail/SpotSheet';
import { HistorySheet } from '../history/HistorySheet';
import { FireSheet } from '../list/FireSheet';
import { LocateSheet } from '../report/LocateSheet';
import { PlaceSheet } from '../report/PlaceSheet';

interface Props extends SheetRoom {
  listHeight: number;
  onHeight(height: number): void;
}

export const PanelHost = memo(function PanelHost({ listHeight, onHeight, ...bounds }: Props) {
  const { panels } = useStores();
  const stack = usePanels((state) => state.stack);
  const stepBack = useStepBack();
  const isOpen = stack.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      }).remove;
    }, [isOpen, stepBack]),
  );

  if (!isOpen) return null;
  return (
    <Sheet room={bounds} onHeight={onHeight} onSwipeDown={() => panels.record({ type: 'closed' })}>
      <ListHeightContext value={listHeight}>
        {stack.map((panel) => (
          // Sheets beneath stay mounted, so that their lists keep their place.
          <View
            key={`${panel.kind}:${panel.key}`}
            style={panel === topOf(stack) ? styles.top : styles.beneath}
            {...onKey((key) => key === 'Escape' && stepBack())}
          >
            <IsTopContext value={panel === topOf(stack)}>
              <PanelContent panel={panel} />
            </IsTopContext>
          </View>
        ))}
      </ListHeightContext>
    </Sheet>
  );
});

const PanelContent = memo(function PanelContent({ panel }: { panel: Panel }) {
  switch (panel.kind) {
    case 'status':
      return <StatusSheet />;
    case 'filters':
      return <FiltersSheet />;
    case 'layers':
      return <LayersSheet />;
    case 'history':
      return <HistorySheet />;
    case 'locate':
      return <LocateSheet radiusKm={panel.radiusKm} />;
    case 'place':
      return <PlaceSheet place={panel.place} radiusKm={panel.radiusKm} />;
    case 'fire':
      return <FireSheet seed={panel.seed} />;
    case 'spot':
      return <SpotSheet spot={panel.spot} />;
    case 'detection':
      return <DetectionSheet sighting={panel.sighting} closeUp={panel.closeUp} />;
    case 'hotspot':
      return <HotspotSheet hotspot={panel.hotspot} />;
    case 'perimeter':
      return <PerimeterSheet perimeter={panel.perimeter} />;
  }
});

const styles = StyleSheet.create({ top: { flexShrink: 1 }, beneath: { display: 'none' } });
