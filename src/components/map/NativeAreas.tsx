import { memo } from 'react';
import { Circle, Polygon } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { SceneCircle, ScenePolygon } from '@/models/map/scene';

import { toLatLng } from './latLng';
import { circleLook, PERIMETER_LOOK } from './sceneLook';

interface PolygonProps {
  polygon: ScenePolygon;
  onPress(polygon: ScenePolygon): void;
}

export const NativePolygon = memo(function NativePolygon({ polygon, onPress }: PolygonProps) {
  return (
    <Polygon
      testID="perimeter"
      coordinates={polygon.outline.map(toLatLng)}
      holes={polygon.holes.map((hole) => hole.map(toLatLng))}
      {...PERIMETER_LOOK}
      tappable
      onPress={() => onPress(polygon)}
    />
  );
});

interface CircleProps {
  circle: SceneCircle;
  scheme: ColorScheme;
}

export const NativeCircle = memo(function NativeCircle({ circle, scheme }: CircleProps) {
  return (
    <Circle
      testID={`circle-${circle.kind}`}
      center={toLatLng(circle)}
      radius={circle.radiusKm * 1000}
      {...circleLook(circle.kind, scheme)}
    />
  );
});
