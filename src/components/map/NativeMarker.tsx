import { memo } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { Marker } from 'react-native-maps';

import { type ColorScheme, FONTS, SIZE } from '@/constants/theme';
import type { DataMarker, SceneMarker } from '@/models/map/scene';

import { toLatLng } from './latLng';
import { PIN_IMAGES, POINT_IMAGES } from './markerImages';
import { clusterPlate, clusterText, pinPlate, pointPlate } from './sceneLook';
import { ViewMarker } from './ViewMarker';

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

interface Props {
  marker: SceneMarker;
  name: string;
  scheme: ColorScheme;
  onPress(marker: DataMarker): void;
}

export const NativeMarker = memo(function NativeMarker({ marker, name, scheme, onPress }: Props) {
  const isPressable = marker.kind === 'point' || marker.kind === 'cluster';
  const markerProps = {
    testID: `marker-${marker.kind}`,
    accessibilityLabel: name,
    coordinate: toLatLng(marker),
    anchor: CENTRE,
    zIndex: zIndexOf(marker),
    ...(isPressable ? { onPress: () => onPress(marker) } : { tappable: false }),
  };

  if (marker.kind === 'cluster') {
    return (
      <ViewMarker
        {...markerProps}
        shape={clusterPlate(marker)}
        hitSize={SIZE.touch}
        contentKey={marker.text}
      >
        <Text allowFontScaling={false} style={[styles.count, clusterText(marker)]}>
          {marker.text}
        </Text>
      </ViewMarker>
    );
  }

  // On iOS the library loads marker images through RCTBridge, which React Native 0.86 lacks.
  if (Platform.OS === 'ios') {
    const shape = marker.kind === 'point' ? pointPlate(marker) : pinPlate(marker.kind, scheme);
    return (
      <ViewMarker {...markerProps} shape={shape} hitSize={isPressable ? SIZE.touch : shape.side} />
    );
  }

  const image =
    marker.kind === 'point'
      ? POINT_IMAGES[marker.source][marker.older ? 'older' : 'newer']
      : PIN_IMAGES[marker.kind][scheme];
  return <Marker {...markerProps} image={image} tracksViewChanges={false} />;
});

const styles = StyleSheet.create({ count: { fontFamily: FONTS.bold, includeFontPadding: false } });
