import { type AreaLook, circleLook, clusterText, PERIMETER_LOOK } from '@/components/map/sceneLook';
import { type ColorScheme, FONTS } from '@/constants/theme';
import { boxAround } from '@/models/geo/box';
import { toScreen, type Viewport } from '@/models/map/camera';
import type { Scene, SceneCircle, SceneMarker, ScenePolygon } from '@/models/map/scene';

import {
  cornerOf,
  PICTURE_SIZE,
  picturePath,
  type Tile,
  tilePath,
  tilesIn,
  type TileStyle,
} from '../tiles';
import { createPen, INKS } from './ink';
import { drawLabel, type PlacedLabel } from './lettering';
import { plateOf } from './markers';

type Pen = CanvasRenderingContext2D;

async function drawTile(pen: Pen, view: Viewport, tile: Tile, address: string) {
  const image = Object.assign(new Image(), { crossOrigin: 'anonymous', src: address });
  await image.decode();
  const { x, y } = cornerOf(tile, view);
  const side = PICTURE_SIZE * 2 ** (view.zoom - tile.zoom);
  pen.drawImage(image, x, y, side, side);
}

function paint(pen: Pen, path: Path2D, { fillColor, strokeColor, strokeWidth }: AreaLook) {
  pen.fillStyle = fillColor;
  pen.strokeStyle = strokeColor;
  pen.lineWidth = strokeWidth;
  pen.fill(path, 'evenodd');
  pen.stroke(path);
}

function polygonPath(view: Viewport, { outline, holes }: ScenePolygon): Path2D {
  const rings = [outline, ...holes].map((ring) => ring.map((corner) => toScreen(view, corner)));
  return new Path2D(rings.map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`)}Z`).join(''));
}

function circlePath(view: Viewport, circle: SceneCircle): Path2D {
  const { north, south } = boxAround(circle, circle.radiusKm);
  const top = toScreen(view, { lat: north, lon: circle.lon });
  const radius = (toScreen(view, { lat: south, lon: circle.lon }).y - top.y) / 2;
  const path = new Path2D();
  path.arc(top.x, top.y + radius, radius, 0, 2 * Math.PI);
  return path;
}

function drawMarker(pen: Pen, view: Viewport, marker: SceneMarker, scheme: ColorScheme) {
  const { side, cornerRadius, turnDeg, fill, edge, edgeWidth } = plateOf(marker, scheme);
  const { x, y } = toScreen(view, marker);
  const inner = side - edgeWidth;
  const [plate, placed] = [new Path2D(), new Path2D()];
  plate.roundRect(-inner / 2, -inner / 2, inner, inner, cornerRadius - edgeWidth / 2);
  placed.addPath(plate, new DOMMatrix().translate(x, y).rotate(turnDeg));
  paint(pen, placed, { fillColor: fill, strokeColor: edge, strokeWidth: edgeWidth });
  if (marker.kind !== 'cluster') return;
  const { color, fontSize } = clusterText(marker);
  pen.font = `${fontSize}px ${FONTS.bold}, sans-serif`;
  pen.fillStyle = color;
  pen.fillText(marker.text, x, y + 0.5);
}

interface Subject {
  view: Viewport;
  scene: Scene;
  labels: PlacedLabel[];
  style: TileStyle;
  scheme: ColorScheme;
}

/** Draws the map anew, so the picture is whole even while tiles on screen are still arriving. */
export async function drawSnapshot(origin: string, subject: Subject): Promise<string> {
  const { view, scene, labels, style, scheme } = subject;
  const pen = createPen(view);
  pen.fillStyle = INKS[style].ground;
  pen.fillRect(0, 0, view.width, view.height);
  const address = origin + picturePath(style);
  await Promise.allSettled(
    tilesIn(view).map((tile) => drawTile(pen, view, tile, tilePath(address, tile))),
  );
  for (const polygon of scene.polygons) paint(pen, polygonPath(view, polygon), PERIMETER_LOOK);
  for (const it of scene.circles) paint(pen, circlePath(view, it), circleLook(it.kind, scheme));
  for (const label of labels) drawLabel(pen, label, toScreen(view, label));
  for (const marker of scene.markers) drawMarker(pen, view, marker, scheme);
  return pen.canvas.toDataURL('image/png');
}
