// Draws assets/base-maps from the browser map's tiles.
// Run with: npx tsx scripts/markers/drawBaseMaps.ts

import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { constants } from 'node:zlib';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { viewportOf } from '@/models/map/camera';

import { tilePicture } from '../../dev/map/server/tilePicture';
import { cornerOf, TILE_STYLES, tilesIn, type TileStyle } from '../../dev/map/tiles';

const FOLDER = path.join(__dirname, '../../assets/base-maps');
const SOUTH_WEST_CANADA = viewportOf(
  { lat: 49.9, lon: -122.6, zoom: 5 },
  { width: 480, height: 270 },
);

/** A picture compresses far better with its levels rounded to a step, and looks the same. */
const FILES = {
  light: { name: 'standard-light.png', step: 3 },
  dark: { name: 'standard-dark.png', step: 2 },
  satellite: { name: 'satellite.png', step: 12 },
};

async function draw(style: TileStyle) {
  const { width, height } = SOUTH_WEST_CANADA;
  const tiles = await Promise.all(
    tilesIn(SOUTH_WEST_CANADA).map(async (tile) => {
      const { x, y } = cornerOf(tile, SOUTH_WEST_CANADA);
      const picture = await tilePicture(tile, style);
      return `<g transform="translate(${Math.round(x)} ${Math.round(y)})">${picture}</g>`;
    }),
  );
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${tiles.join('')}</svg>`,
  ).render();
  const { name, step } = FILES[style];
  const png = new PNG({ width, height });
  png.data.set(pixels.map((level) => Math.min(255, Math.round(level / step) * step)));
  const packing = {
    colorType: 2,
    filterType: 0,
    deflateStrategy: constants.Z_DEFAULT_STRATEGY,
  } as const;
  writeFileSync(path.join(FOLDER, name), PNG.sync.write(png, packing));
}

void Promise.all(TILE_STYLES.map(draw));
