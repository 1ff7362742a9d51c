import type { LeafletMouseEvent, Map as LeafletMap } from 'leaflet';

import {
  clusterPlate,
  clusterText,
  pinPlate,
  type Plate,
  pointPlate,
} from '@/components/map/sceneLook';
import { type ColorScheme, FONTS, SIZE } from '@/constants/theme';
import type { DataMarker, SceneMarker } from '@/models/map/scene';

import { createPinboard } from './pinboard';

const takesTaps = (marker: SceneMarker) => marker.kind === 'point' || marker.kind === 'cluster';

export function plateOf(marker: SceneMarker, scheme: ColorScheme): Plate {
  if (marker.kind === 'point') return pointPlate(marker);
  return marker.kind === 'cluster' ? clusterPlate(marker) : pinPlate(marker.kind, scheme);
}

export const radiusOf = (marker: SceneMarker) =>
  (marker.kind === 'cluster' ? marker.size : plateOf(marker, 'light').side) / 2;

function markerElement(marker: SceneMarker, scheme: ColorScheme): HTMLElement {
  const { side, cornerRadius, turnDeg, fill, edge, edgeWidth } = plateOf(marker, scheme);
  const element = document.createElement('div');
  element.className = 'map-marker';
  element.style.cssText = `width: ${side}px; height: ${side}px; margin: ${-side / 2}px;
    border: ${edgeWidth}px solid ${edge}; border-radius: ${cornerRadius}px;
    background: ${fill} padding-box`;
  if (turnDeg !== 0) element.style.cssText += `rotate: ${turnDeg}deg; --upright: ${-turnDeg}deg`;
  if (marker.kind === 'cluster') {
    const { color, fontSize } = clusterText(marker);
    element.style.font = `${fontSize}px/${side - 2 * edgeWidth}px ${FONTS.bold}, sans-serif`;
    element.style.color = color;
    element.dataset.text = marker.text;
  }
  return element;
}

function identify(element: HTMLElement, marker: SceneMarker, name: string) {
  element.role = takesTaps(marker) ? 'button' : 'img';
  element.ariaLabel = name;
  Object.assign(
    element.dataset,
    { testid: `marker-${marker.kind}`, lat: marker.lat, lon: marker.lon },
    takesTaps(marker) && { source: marker.source, count: 'count' in marker ? marker.count : 1 },
  );
}

interface Setting {
  scheme(): ColorScheme;
  describe(marker: SceneMarker): string;
}

export function createMarkers(map: LeafletMap, { scheme, describe }: Setting) {
  const board = createPinboard<SceneMarker>(map, map.getPanes().markerPane, (marker, { echo }) => {
    const element = markerElement(marker, scheme());
    if (echo) element.ariaHidden = 'true';
    else identify(element, marker, describe(marker));
    return element;
  });

  function rename() {
    for (const { item, drawing, echo } of board.drawn()) {
      if (!echo) drawing.ariaLabel = describe(item);
    }
  }

  /** Of the markers under a click, or failing that within a thumb's reach, the nearest. */
  function pressedBy({ layerPoint, originalEvent }: LeafletMouseEvent): DataMarker | undefined {
    let best: { marker: DataMarker; miss: number } | undefined;
    for (const { item: marker, shift, drawing } of board.drawn()) {
      if (!takesTaps(marker)) continue;
      // A screen reader's click names its element and has no position.
      if (originalEvent.detail === 0 && originalEvent.target === drawing) return marker;
      const centre = map.latLngToLayerPoint([marker.lat, marker.lon + shift]);
      const distance = layerPoint.distanceTo(centre);
      const radius = radiusOf(marker);
      if (distance > Math.max(SIZE.touch / 2, radius) && originalEvent.target !== drawing) continue;
      const miss = distance <= radius ? distance : SIZE.touch + distance - radius;
      if (!best || miss <= best.miss) best = { marker, miss };
    }
    return best?.marker;
  }

  return { show: board.show, rename, pressedBy };
}
