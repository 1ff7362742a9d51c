import { memo, type Ref, use, useCallback } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCanvasHandle } from '@/components/map/MapCanvas';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/useFormat';
import { useCamera, usePanels, useSettings, useStores } from '@/hooks/useStores';
import { themedStyles, useScheme } from '@/hooks/useTheme';
import type { SceneMarker } from '@/models/map/scene';
import { needsMap } from '@/models/panels';

import { MapCanvasContext } from './MapCanvasContext';
import { useMapTaps } from './useMapTaps';
import { useScene } from './useScene';

interface Props {
  ref: Ref<MapCanvasHandle>;
  /** Leaves out the user's position and rings, for a picture that others will see. */
  impersonal: boolean;
}

export const FireMap = memo(function FireMap({ ref, impersonal }: Props) {
  const { t } = useFormat();
  const styles = useStyles();
  const map = use(MapCanvasContext);
  const { target, size, covered } = useCamera((camera) => camera);
  const underList = usePanels(({ listed, stack }) => listed && !needsMap(stack));
  const describe = useCallback(
    (marker: SceneMarker) => {
      if (marker.kind === 'point') return t(`legend.${marker.source}`);
      if (marker.kind !== 'cluster') return t(`marker.${marker.kind}`);
      return t(marker.source === 'hotspot' ? 'marker.hotspots' : 'map.detections', {
        count: marker.count,
      });
    },
    [t],
  );
  const props = {
    scene: useScene(impersonal),
    animated: !useReducedMotion(),
    baseMap: useSettings((settings) => settings.baseMap),
    colorScheme: useScheme(),
    onMoved: useStores().camera.moved,
    ...useMapTaps(),
  };

  return (
    <View aria-hidden={underList} {...{ inert: underList }} style={styles.map}>
      {!map && (
        <EmptyState icon="map-outline" title={t('map.noMap')} message={t('map.noMapHelp')} />
      )}
      {map && target && size && (
        <map.Canvas
          ref={ref}
          target={target}
          size={size}
          covered={covered}
          describe={describe}
          {...props}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  map: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.land },
}));
