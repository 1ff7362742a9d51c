import type { Box } from '../geo/box';
import { latToY, lonToX, worldSize, xToLon, yToLat, zoomForWorldSize } from '../geo/mercator';
import { type Position, wrapLongitude } from '../geo/position';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 16;

/** The centre of the whole map canvas, covered parts included, and its Web Mercator zoom. */
export interface Camera extends Position {
  zoom: number;
}

/** Screen points. */
export interface Size {
  width: number;
  height: number;
}

/** Screen points that bars and sheets cover at each edge of the canvas. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Camera, Size {
  box: Box;
}

/** `box` excludes the lowest `clippedHeight` points of the canvas. */
export function viewportOf(
  { lat, lon, zoom }: Camera,
  { width, height }: Size,
  clippedHeight = 0,
): Viewport {
  const halfWidth = width / 2 / worldSize(zoom);
  const halfHeight = height / 2 / worldSize(zoom);
  const x = lonToX(wrapLongitude(lon));
  const y = latToY(lat);
  const box = {
    west: xToLon(x - halfWidth),
    south: yToLat(y + halfHeight - clippedHeight / worldSize(zoom)),
    east: xToLon(x + halfWidth),
    north: yToLat(y - halfHeight),
  };
  return { lat, lon: wrapLongitude(lon), zoom, width, height, box };
}

/** Where longitudes and latitudes fall on the canvas, in points from its top left corner. */
export function projectorOf(view: Viewport) {
  const scale = worldSize(view.zoom);
  const top = latToY(view.lat) * scale - view.height / 2;
  return {
    x: (lon: number) => view.width / 2 + (wrapLongitude(lon - view.lon) / 360) * scale,
    y: (lat: number) => latToY(lat) * scale - top,
  };
}

export function toScreen(view: Viewport, { lat, lon }: Position): { x: number; y: number } {
  const project = projectorOf(view);
  return { x: project.x(lon), y: project.y(lat) };
}

/** The same view on a canvas that is larger by `points` on every side. */
export function widen(view: Viewport, points: number): Viewport {
  return viewportOf(view, { width: view.width + 2 * points, height: view.height + 2 * points });
}

/** The camera that shows a position in the middle of the uncovered part of the canvas. */
export function centreOn({ lat, lon }: Position, zoom: number, covered: Insets): Camera {
  const scale = worldSize(zoom);
  return {
    lat: yToLat(latToY(lat) + (covered.bottom - covered.top) / 2 / scale),
    lon: wrapLongitude(xToLon(lonToX(lon) + (covered.right - covered.left) / 2 / scale)),
    zoom,
  };
}

const FIT_MARGIN = 20;
const SMALLEST_FIT = 60;

/** The closest camera, up to `maxZoom`, that shows a whole box in the uncovered part. */
export function fitBox(box: Box, size: Size, covered: Insets, maxZoom = MAX_ZOOM): Camera {
  const room = (points: number) => Math.max(SMALLEST_FIT, points - 2 * FIT_MARGIN);
  const top = latToY(box.north);
  const bottom = latToY(box.south);
  const fitting = zoomForWorldSize(
    Math.min(
      room(size.width - covered.left - covered.right) / ((box.east - box.west) / 360),
      room(size.height - covered.top - covered.bottom) / (bottom - top),
    ),
  );
  const middle = { lat: yToLat((top + bottom) / 2), lon: (box.west + box.east) / 2 };
  return centreOn(middle, Math.max(MIN_ZOOM, Math.min(maxZoom, fitting)), covered);
}

/** Within what a map rounds off when it is sent somewhere. */
export function isSameCamera(camera: Camera, view: Viewport): boolean {
  const { x, y } = toScreen(view, camera);
  const drift = Math.hypot(x - view.width / 2, y - view.height / 2);
  return drift < 2 && Math.abs(camera.zoom - view.zoom) < 0.01;
}
