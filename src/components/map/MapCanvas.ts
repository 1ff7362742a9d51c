import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { Position } from '@/models/geo/position';
import type { Camera, Insets, Size } from '@/models/map/camera';
import type { BaseMap, DataMarker, Scene, SceneMarker, ScenePolygon } from '@/models/map/scene';

export interface MapCanvasHandle {
  /** The URI of a picture of the whole canvas. It may leave markers out. */
  snapshot(): Promise<string>;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  scene: Scene;
  /** Where the map starts. Each new object moves it there; in between, the user moves it freely. */
  target: Camera;
  /** Whether moves to a new target are animated. */
  animated: boolean;
  /** The canvas fills its parent, which has this size. */
  size: Size;
  /** The provider's logo and the scale bar stay clear of these. Changing them moves nothing else. */
  covered: Insets;
  baseMap: BaseMap;
  colorScheme: ColorScheme;
  /** A marker's name for screen readers. */
  describe(marker: SceneMarker): string;
  /** The map came to rest, whoever moved it. */
  onMoved(camera: Camera): void;
  onMarkerPress(marker: DataMarker): void;
  onPolygonPress(polygon: ScenePolygon): void;
  onLongPress(position: Position): void;
}

/** Draws a scene north up and reports taps and moves. It decides nothing. */
export type MapCanvas = ComponentType<MapCanvasProps>;
