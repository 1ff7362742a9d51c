import type { Box } from '../geo/box';
import type { Position } from '../geo/position';

/** Red circle, orange rounded square, purple diamond. */
export type MarkSource = 'VIIRS' | 'MODIS' | 'hotspot';

interface Placed extends Position {
  /** Stable across pans and refreshes, so that a map keeps what it has mounted. */
  key: string;
}

export interface PointMarker extends Placed {
  kind: 'point';
  source: MarkSource;
  /** Seen in the older half of the period, and drawn paler. */
  older: boolean;
}

export interface ClusterMarker extends Placed {
  kind: 'cluster';
  /** The source of most of its members, which gives the fill and the shape. */
  source: MarkSource;
  /** Holds both VIIRS and MODIS, and is ringed with the lesser one's colour. */
  mixed: boolean;
  count: number;
  /** The count as it is drawn: "312", "1.2k". */
  text: string;
  /** Width and height in points. */
  size: number;
  /** Holds all of its members. */
  box: Box;
}

/** Takes no taps: the user's blue dot, the centre of a ring, or the halo on the open detection. */
export interface PinMarker extends Placed {
  kind: 'user' | 'place' | 'selection';
}

export type DataMarker = PointMarker | ClusterMarker;
export type SceneMarker = DataMarker | PinMarker;

/** One polygon of a perimeter. */
export interface ScenePolygon {
  key: string;
  perimeterId: string;
  outline: Position[];
  holes: Position[][];
}

export interface SceneCircle extends Placed {
  kind: 'ring' | 'accuracy';
  radiusKm: number;
}

/** All that a map draws. An item that did not change stays the same object from scene to scene. */
export interface Scene {
  markers: readonly SceneMarker[];
  polygons: readonly ScenePolygon[];
  circles: readonly SceneCircle[];
}

export const BASE_MAPS = ['standard', 'satellite'] as const;
export type BaseMap = (typeof BASE_MAPS)[number];
