import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';

import type { Plate } from './sceneLook';

/** Long enough for the view to be laid out and painted. */
const PAINT_DELAY_MS = 200;

interface Props extends MapMarkerProps {
  shape: Plate;
  /** The side of the square that takes taps, in points. */
  hitSize: number;
  /** Must change whenever `children` do. */
  contentKey?: string;
  children?: ReactNode;
}

/** Google Maps rasterises the view on every frame while `tracksViewChanges` is on. */
export function ViewMarker({ shape, hitSize, contentKey, children, ...markerProps }: Props) {
  const markerRef = useRef<MapMarker>(null);
  const appearanceKey = JSON.stringify([shape, contentKey]);
  const [paintedKey, setPaintedKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking misses a change that does not affect layout.
      markerRef.current?.redraw();
      setPaintedKey(appearanceKey);
    }, PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  const shapeStyle = {
    width: shape.side,
    height: shape.side,
    borderRadius: shape.cornerRadius,
    borderWidth: shape.edgeWidth,
    borderColor: shape.edge,
    backgroundColor: shape.fill,
    transform: [{ rotate: `${shape.turnDeg}deg` }],
  };
  return (
    <Marker ref={markerRef} {...markerProps} tracksViewChanges={paintedKey !== appearanceKey}>
      <View
        collapsable={false}
        // Apple Maps exposes this view to VoiceOver, and ignores the Marker's own label.
        accessible
        accessibilityLabel={markerProps.accessibilityLabel}
        style={[styles.hitArea, { width: hitSize, height: hitSize }]}
      >
        <View style={[styles.shape, shapeStyle]} />
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  hitArea: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
