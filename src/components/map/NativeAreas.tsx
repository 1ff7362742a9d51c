import { memo } from 'react';
import { Circle, Polygon } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { Scene, SceneCircle, ScenePolygon } from '@/models/map/scene';

import { toLatLng } from './latLng';
import { circleLook, PERIMETER_LOOK } from './sceneLook';

interface PolygonProps {
  polygon: ScenePolygon;
  onPress(polygon: ScenePolygon): void;
}

const NativePolygon = memo(function NativePolygon({ polygon, onPress }: PolygonProps) {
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

const NativeCircle = memo(function NativeCircle({ circle, scheme }: CircleProps) {
  return (
    <Circle
      testID={`circle-${circle.kind}`}
      center={toLatLng(circle)}
      radius={circle.radiusKm * 1000}
      {...circleLook(circle.kind, scheme)}
    />
  );
});

// When Android reattaches the map it restores each overlay's initial options, so keys include the
// geometry and a change remounts the overlay.
const getPolygonKey = ({ key, perimeterId, outline, holes }: ScenePolygon) =>
  [key, perimeterId, outline.length, holes.length].join();
const getCircleKey = ({ key, lat, lon, radiusKm }: SceneCircle, scheme: ColorScheme) =>
  [key, lat, lon, radiusKm, scheme].join();

export function renderAreas(
  scene: Scene,
  scheme: ColorScheme,
  onPolygonPress: PolygonProps['onPress'],
) {
  // Sorted because Google Maps on iOS loses the path of a polygon that React reorders.
  const polygons = [...scene.polygons].sort((a, b) => (a.key < b.key ? -1 : 1));
  return [
    ...polygons.map((polygon) => (
      <NativePolygon key={getPolygonKey(polygon)} polygon={polygon} onPress={onPolygonPress} />
    )),
    ...scene.circles.map((circle) => (
      <NativeCircle key={getCircleKey(circle, scheme)} circle={circle} scheme={scheme} />
    )),
  ];
}
