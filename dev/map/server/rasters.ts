import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';

import { yToLat } from '@/models/geo/mercator';
import { RADIANS_PER_DEGREE } from '@/models/geo/position';

import { PICTURE_SIZE, type Tile, TILE_SIZE, tilesAcross } from '../tiles';
import { once } from './once';

/** RGBA pixels of the whole globe, equirectangular. */
interface Raster {
  width: number;
  height: number;
  pixels: Uint8Array | Uint8ClampedArray;
}

/** Goes through an SVG because resvg reads both JPEG and PNG, and off the main thread. */
async function decode(file: string, type: string, width: number): Promise<Raster> {
  const folder = path.join(require.resolve('three-globe'), '../../example/img');
  const data = await readFile(path.join(folder, file), 'base64');
  const size = `width="${width}" height="${width / 2}"`;
  const { height, pixels } = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
      <image ${size} image-rendering="optimizeSpeed" href="data:${type};base64,${data}"/>
    </svg>`,
    { font: { loadSystemFonts: false } },
  );
  return { width, height, pixels };
}

/** NASA's Blue Marble. */
export const imagery = once(() => decode('earth-blue-marble.jpg', 'image/jpeg', 4096));

/** Height above the sea, at about 25 m a grey level. */
export const heights = once(() => decode('earth-topology.png', 'image/png', 2048));

/** Slopes lit from the north-west, in greys. Flat ground is mid grey. */
export const relief = once(async (): Promise<Raster> => {
  const { width, height, pixels: levels } = await heights();
  const pixels = new Uint8ClampedArray(levels.length).fill(128);
  const row = width * 4;
  for (let y = 1; y < height - 1; y++) {
    const stretch = 1 / Math.max(0.4, Math.cos((90 - (180 * y) / height) * RADIANS_PER_DEGREE));
    for (let at = y * row; at < (y + 1) * row; at += 4) {
      const eastward = (levels[at + 4]! - levels[at - 4]!) * stretch;
      const southward = levels[at + row]! - levels[at - row]!;
      const slope = eastward + southward;
      pixels[at] = 128 + (127 * slope) / (Math.abs(slope) + 30);
    }
  }
  return { width, height, pixels };
});

/** The four pixels around a position along one axis, with their Catmull-Rom weights. */
function taps(position: number) {
  const before = Math.floor(position - 0.5);
  const t = position - 0.5 - before;
  return [
    ((2 - t) * t - 1) * t,
    (3 * t - 5) * t * t + 2,
    ((4 - 3 * t) * t + 1) * t,
    (t - 1) * t * t,
  ].map((weight, index) => ({ pixel: before - 1 + index, weight: weight / 2 }));
}

/** One channel of a raster, reprojected onto `side` × `side` samples that span a tile. */
export function sample(raster: Raster, channel: number, tile: Tile, side: number) {
  const { width, height, pixels } = raster;
  const step = PICTURE_SIZE / TILE_SIZE / (side - 1);
  const inWorld = (start: number, index: number) => (start + index * step) / tilesAcross(tile.zoom);
  const columns = Array.from({ length: side }, (_, x) => taps(inWorld(tile.x, x) * width));
  const first = columns[0]![0]!.pixel;
  const line = new Float32Array(columns.at(-1)!.at(-1)!.pixel - first + 1);
  const samples = new Float32Array(side * side);
  for (let y = 0; y < side; y++) {
    line.fill(0);
    for (const { pixel, weight } of taps((0.5 - yToLat(inWorld(tile.y, y)) / 180) * height)) {
      for (let x = 0; x < line.length; x++) {
        line[x]! += weight * pixels[(pixel * width + ((first + x + width) % width)) * 4 + channel]!;
      }
    }
    columns.forEach((column, x) => {
      let value = 0;
      for (const { pixel, weight } of column) value += weight * line[pixel - first]!;
      samples[y * side + x] = value;
    });
  }
  return samples;
}
