import type { default as MapView, MapViewProps } from 'react-native-maps';

import { type Camera, centreOn, type Insets, type Size } from '@/models/map/camera';

import type { MapCanvasProps } from './MapCanvas';

/** The canvas, and the edges that a provider leaves out when it centres its own camera. */
export type Frame = Size & Insets;

/** What a camera shows in the middle of a frame's insets: the inverse of `centreOn`. */
export function middleOf({ top, right, bottom, left }: Frame, camera: Camera): Camera {
  return centreOn(camera, camera.zoom, { top: bottom, right: left, bottom: top, left: right });
}

/** What differs between Google's map and Apple's. */
export interface MapProvider {
  frame(size: Size, covered: Insets, safeArea: Insets): Frame;
  startAt(camera: Camera, frame: Frame): MapViewProps;
  viewProps(
    props: Pick<MapCanvasProps, 'baseMap' | 'colorScheme' | 'covered'>,
    frame: Frame,
  ): MapViewProps;
  move(map: MapView, camera: Camera, frame: Frame, durationMs: number): void;
  read(map: MapView, frame: Frame): Promise<Camera>;
}
