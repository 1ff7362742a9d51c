import type { Map as LeafletMap } from 'leaflet';
import pLimit from 'p-limit';

import { boxContains } from '@/models/geo/box';
import { toScreen, type Viewport, widen } from '@/models/map/camera';
import type { SceneMarker } from '@/models/map/scene';

import { type Label, LABELS_PATH, type Tile, tilePath, tilesIn, type TileStyle } from '../tiles';
import { createPen } from './ink';
import { layOut, type Patch } from './labelLayout';
import {
  drawLabel,
  fontsLoaded,
  isTown,
  measure,
  type MeasuredLabel,
  type PlacedLabel,
} from './lettering';
import { radiusOf } from './markers';
import { createPinboard } from './pinboard';

/** Points around the view that are labelled too, ready for a drag. */
const MARGIN = 80;
const HALO_ROOM = 4;

/** A picture and not text, so that searching the page for a town finds only the app's own words. */
function labelElement(label: PlacedLabel): HTMLElement {
  const x = Math.ceil(Math.abs(label.offset.x) + label.width / 2) + HALO_ROOM;
  const y = Math.ceil(Math.abs(label.offset.y) + label.height / 2) + HALO_ROOM;
  const pen = createPen({ width: 2 * x, height: 2 * y });
  drawLabel(pen, label, { x, y });
  pen.canvas.style.margin = `${-y}px ${-x}px`;
  pen.canvas.dataset.label = label.name;
  return pen.canvas;
}

export interface LabelSetting {
  view: Viewport;
  style: TileStyle;
  markers: readonly SceneMarker[];
  /** What else the labels keep away from. */
  reserved: Patch[];
}

export function createLabels(map: LeafletMap, origin: string) {
  const board = createPinboard(map, map.createPane('label'), labelElement);
  const ruler = createPen({ width: 1, height: 1 });
  const tiles = new Map<string, Promise<MeasuredLabel[]>>();
  // The first reply waits for the towns to load, and must leave connections for the fire data.
  const inTurn = pLimit(2);
  let latest: LabelSetting | undefined;

  async function download(path: string) {
    try {
      const labels: Label[] = await (await fetch(origin + path)).json();
      await fontsLoaded();
      return labels.map((label) => measure(ruler, label));
    } catch {
      // The map works without names, and the next move asks again.
      tiles.delete(path);
      return [];
    }
  }

  function labelsOn(tile: Tile) {
    const path = tilePath(LABELS_PATH, tile);
    const labels = tiles.get(path) ?? inTurn(download, path);
    tiles.set(path, labels);
    return labels;
  }

  async function place({ view, style, markers, reserved }: LabelSetting): Promise<PlacedLabel[]> {
    const area = widen(view, MARGIN);
    const loaded = await Promise.all(tilesIn(area).map(labelsOn));
    const claims = [...new Set(loaded.flat())]
      .filter((label) => boxContains(area.box, label))
      .map((label) => ({ ...label, ...toScreen(view, label), isTown: isTown(label) }))
      .sort((a, b) => b.prominence - a.prominence);
    const obstacles = markers.map((marker) => {
      const side = 2 * radiusOf(marker);
      return { ...toScreen(view, marker), width: side, height: side };
    });
    return layOut(claims, [...obstacles, ...reserved], view).flatMap((placement, index) => {
      const label = claims[index]!;
      const key = JSON.stringify([label.name, label.lat, label.lon, style, placement]);
      return placement ? { ...label, ...placement, style, key } : [];
    });
  }

  async function show(setting: LabelSetting) {
    latest = setting;
    // The markers get the next frame to themselves.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    if (latest !== setting) return;
    const placed = await place(setting);
    if (latest !== setting) return;
    const shown = new Map(board.drawn().map(({ item }) => [item.key, item]));
    board.show(placed.map((label) => shown.get(label.key) ?? label));
  }

  map.on('unload', () => (latest = undefined));
  return { place, show };
}
