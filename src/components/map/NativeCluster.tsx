import { useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';

import { FONTS, SIZE } from '@/constants/theme';
import type { ClusterMarker } from '@/models/map/scene';

import { clusterPlate, clusterText } from './sceneLook';

/** Long enough for the view to be laid out and painted. */
const PAINT_MS = 200;

/** Google's map shows a picture of the view, and retakes it every frame while tracking changes. */
export function NativeCluster({ cluster, ...props }: MapMarkerProps & { cluster: ClusterMarker }) {
  const marker = useRef<MapMarker>(null);
  const look = [cluster.text, cluster.size, cluster.source, cluster.mixed].join();
  const [painted, setPainted] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking misses a change that leaves the layout as it was.
      marker.current?.redraw();
      setPainted(look);
    }, PAINT_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const { side, cornerRadius, turnDeg, fill, edge, edgeWidth } = clusterPlate(cluster);
  const reach = Math.max(SIZE.touch, cluster.size);
  const plate = {
    width: side,
    height: side,
    borderRadius: cornerRadius,
    borderWidth: edgeWidth,
    borderColor: edge,
    backgroundColor: fill,
    transform: [{ rotate: `${turnDeg}deg` }],
  };
  return (
    <Marker ref={marker} {...props} tracksViewChanges={painted !== look}>
      <View collapsable={false} style={[styles.target, { width: reach, height: reach }]}>
        <View style={[styles.plate, plate]} />
        <Text allowFontScaling={false} style={[styles.count, clusterText(cluster)]}>
          {cluster.text}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  plate: { position: 'absolute' },
  count: { fontFamily: FONTS.bold, includeFontPadding: false },
});
