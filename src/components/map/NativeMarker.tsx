import { memo } from 'react';
import { Marker } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { DataMarker, SceneMarker } from '@/models/map/scene';

import { toLatLng } from './latLng';
import { isGoogleOnIos } from './mapKeys';
import { PIN_IMAGES, POINT_IMAGES } from './markerImages';
import { NativeCluster } from './NativeCluster';

/** Google stands a marker on its bottom edge unless told otherwise. Apple centres it. */
const CENTRE = { x: 0.5, y: 0.5 };

/**
 * Native maps stack by z-index and not by order. It follows from the marker alone, so that one
 * marker's arrival changes no other.
 */
export function zIndexOf(marker: SceneMarker): number {
  if (marker.kind !== 'point' && marker.kind !== 'cluster') return 4;
  if (marker.source === 'hotspot') return 1;
  return marker.kind === 'point' && marker.older ? 2 : 3;
}

/** Google on iOS wraps an `image` in a view that needs tracking. Only it reads `icon`. */
const pictured = (asset: number) => ({
  tracksViewChanges: false,
  ...(isGoogleOnIos() ? { icon: asset } : { image: asset }),
});

interface Props {
  marker: SceneMarker;
  name: string;
  scheme: ColorScheme;
  onPress(marker: DataMarker): void;
}

export const NativeMarker = memo(function NativeMarker({ marker, name, scheme, onPress }: Props) {
  const shared = {
    testID: `marker-${marker.kind}`,
    accessibilityLabel: name,
    coordinate: toLatLng(marker),
    anchor: CENTRE,
    zIndex: zIndexOf(marker),
  };
  switch (marker.kind) {
    case 'cluster':
      return <NativeCluster {...shared} cluster={marker} onPress={() => onPress(marker)} />;
    case 'point': {
      const asset = POINT_IMAGES[marker.source][marker.older ? 'older' : 'newer'];
      return <Marker {...shared} {...pictured(asset)} onPress={() => onPress(marker)} />;
    }
    default:
      return <Marker {...shared} {...pictured(PIN_IMAGES[marker.kind][scheme])} tappable={false} />;
  }
});
