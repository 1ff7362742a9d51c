import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/theme';
import { MAX_ZOOM } from '@/models/map/camera';
import type { DataMarker } from '@/models/map/scene';

import { appleMaps, regionAround } from './appleMaps';
import { googleMaps } from './googleMaps';
import { toPosition } from './latLng';
import type { MapCanvasProps } from './MapCanvas';
import { overlayScheme } from './mapColors';
import { isGoogleOnIos } from './mapKeys';
import { renderAreas } from './NativeAreas';
import { NativeMarker, zIndexOf } from './NativeMarker';
import { useNativeCamera } from './useNativeCamera';
import { useSteadyHandler } from './useSteadyHandler';

const FLAT_AND_BARE: MapViewProps = {
  rotateEnabled: false,
  pitchEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
  showsCompass: false,
  showsMyLocationButton: false,
};

/** The phone's `MapCanvas`. */
export function NativeMap({ ref, ...props }: MapCanvasProps) {
  const { scene, size, covered, baseMap, colorScheme, describe } = props;
  const provider = Platform.OS === 'android' || isGoogleOnIos() ? googleMaps : appleMaps;
  const frame = provider.frame(size, covered, useSafeAreaInsets());
  const map = useRef<MapView>(null);
  const camera = useNativeCamera(map, provider, frame, props);

  const pressPolygon = useSteadyHandler(props.onPolygonPress);
  const pressMarker = useSteadyHandler((marker: DataMarker) => {
    // There the map sets off for a pressed marker whatever `moveOnMarkerPress` says.
    if (isGoogleOnIos()) camera.holdStill();
    props.onMarkerPress(marker);
  });

  useImperativeHandle(ref, () => ({
    async snapshot() {
      const view = map.current!;
      // Apple draws its picture anew, of 0°N 0°E unless it is given a region.
      const region = regionAround(await provider.read(view, frame), size.width);
      const file = await view.takeSnapshot({ region });
      return file.startsWith('/') ? `file://${file}` : file;
    },
  }));

  const { land } = PALETTES[colorScheme];
  const scheme = overlayScheme(baseMap, colorScheme);
  return (
    <MapView
      ref={map}
      testID="map"
      style={[StyleSheet.absoluteFill, { backgroundColor: land }]}
      loadingBackgroundColor={land}
      userInterfaceStyle={colorScheme}
      maxZoomLevel={MAX_ZOOM}
      {...FLAT_AND_BARE}
      {...provider.viewProps(props, frame)}
      {...camera.viewProps}
      onLongPress={({ nativeEvent }) => props.onLongPress(toPosition(nativeEvent.coordinate))}
    >
      {renderAreas(scene, scheme, pressPolygon)}
      {scene.markers.map((marker) => (
        <NativeMarker
          // Android reads a marker's z-index only when it creates it.
          key={`${marker.key} ${zIndexOf(marker)}`}
          marker={marker}
          name={describe(marker)}
          scheme={scheme}
          onPress={pressMarker}
        />
      ))}
    </MapView>
  );
}
