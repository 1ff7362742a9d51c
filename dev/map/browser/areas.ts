import {
  circle,
  type LatLngTuple,
  type LeafletMouseEvent,
  type Map as LeafletMap,
  type Path,
  polygon,
} from 'leaflet';

import { type AreaLook, circleLook, PERIMETER_LOOK } from '@/components/map/sceneLook';
import type { ColorScheme } from '@/constants/theme';
import { wrapLongitude } from '@/models/geo/position';
import type { Scene, SceneCircle, ScenePolygon } from '@/models/map/scene';

import { type Copy, createCopies } from './copies';

const pathOptions = ({ fillColor, strokeColor, strokeWidth }: AreaLook) => ({
  fillColor,
  fillOpacity: 1,
  color: strokeColor,
  weight: strokeWidth,
});

const firstLon = ({ outline }: ScenePolygon) => outline[0]?.lon ?? 0;

/** The scene's perimeters and circles. */
export function createAreas(map: LeafletMap, scheme: () => ColorScheme) {
  function add(path: Path, { echo }: Copy, data: Record<string, string | number>) {
    const element = path.addTo(map).getElement();
    if (!echo && element instanceof SVGElement) Object.assign(element.dataset, data);
    return path;
  }

  const polygons = createCopies(map, {
    lonOf: firstLon,
    draw(item, copy) {
      const first = firstLon(item);
      // Measured from the first corner, so that a ring across the date line stays in one piece.
      const unbroken = (lon: number) => first + wrapLongitude(lon - first) + copy.shift;
      const rings = [item.outline, ...item.holes].map((ring) =>
        ring.map(({ lat, lon }): LatLngTuple => [lat, unbroken(lon)]),
      );
      return add(polygon(rings, pathOptions(PERIMETER_LOOK)), copy, { testid: 'perimeter' });
    },
  });

  const circles = createCopies(map, {
    lonOf: (item: SceneCircle) => item.lon,
    draw({ kind, lat, lon, radiusKm }, copy) {
      const look = pathOptions(circleLook(kind, scheme()));
      const options = { ...look, radius: radiusKm * 1000, interactive: false };
      const data = { testid: `circle-${kind}`, radiusKm };
      return add(circle([lat, lon + copy.shift], options), copy, data);
    },
  });

  return {
    show(scene: Scene) {
      polygons.show(scene.polygons);
      circles.show(scene.circles);
    },
    pressedBy: ({ originalEvent }: LeafletMouseEvent) =>
      polygons.drawn().find(({ drawing }) => drawing.getElement() === originalEvent.target)?.item,
  };
}
