import { latToY, lonToX, worldSize } from '@/models/geo/mercator';
import type { Position } from '@/models/geo/position';
import type { Viewport } from '@/models/map/camera';

// What the browser map and the module that serves it agree on.

/** A tile's side in points when the map is at the tile's zoom. */
export const TILE_SIZE = 512;
/** Pictures overlap to the east and south, or seams would show. map.css has this number too. */
export const PICTURE_SIZE = 514;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export const TILE_STYLES = ['light', 'dark', 'satellite'] as const;
export type TileStyle = (typeof TILE_STYLES)[number];

export interface Label extends Position {
  kind: 'country' | 'province' | 'city' | 'town';
  name: string;
  /** Decides which of two labels gets the room. For a town it is roughly the population. */
  prominence: number;
}

export const tilesAcross = (zoom: number) => 2 ** (zoom - 1);

/** Templates in Leaflet's form. */
export const picturePath = (style: TileStyle) => `/base-map/{z}/{x}/{y}/${style}.svg`;
export const LABELS_PATH = '/base-map/{z}/{x}/{y}/labels.json';

export function tilePath(template: string, { zoom, x, y }: Tile): string {
  const across = tilesAcross(zoom);
  return template.replace('{z}/{x}/{y}', `${zoom}/${((x % across) + across) % across}/${y}`);
}

/** Past the date line `x` keeps counting, so that it tells where to draw the tile. */
export function tilesIn({ box, zoom: exactZoom }: Viewport): Tile[] {
  const zoom = Math.round(exactZoom);
  const across = tilesAcross(zoom);
  const top = Math.max(0, Math.floor(latToY(box.north) * across));
  const bottom = Math.min(across, latToY(box.south) * across);
  const tiles = [];
  for (let x = Math.floor(lonToX(box.west) * across); x < lonToX(box.east) * across; x++) {
    for (let y = top; y < bottom; y++) tiles.push({ zoom, x, y });
  }
  return tiles;
}

/** Where a tile's north-west corner falls on the canvas, in points. */
export function cornerOf({ zoom, x, y }: Tile, view: Viewport): { x: number; y: number } {
  const scale = worldSize(view.zoom);
  return {
    x: view.width / 2 + (x / tilesAcross(zoom) - lonToX(view.lon)) * scale,
    y: view.height / 2 + (y / tilesAcross(zoom) - latToY(view.lat)) * scale,
  };
}
