import { PNG } from 'pngjs';

import { MAP_COLORS } from '@/components/map/mapColors';
import type { ColorScheme } from '@/constants/theme';

import { PICTURE_SIZE, type Tile, type TileStyle } from '../tiles';
import { contourPath } from './contours';
import { heights, imagery, relief, sample } from './rasters';

/** `depth` is how far the steepest slope moves the land's red, green and blue. */
const TERRAIN = {
  light: { depth: [24, 22, 23], contour: '#DFDCCD' },
  dark: { depth: [14, 15, 15], contour: '#33383B' },
};

/** The heights are 20 km apart. Shading them shows ranges from afar, but smudges from close by. */
const CONTOURS_FROM_ZOOM = 7;
const CONTOUR_SAMPLES = 97;

const WHOLE = `width="${PICTURE_SIZE}" height="${PICTURE_SIZE}"`;

/** From zoom 6 the rasters have far less detail than a tile, and fewer samples lose nothing. */
const samplesAcross = ({ zoom }: Tile) => (zoom < 6 ? PICTURE_SIZE : PICTURE_SIZE / 2);

function image(side: number, levelAt: (index: number, channel: number) => number): string {
  const levels = new Uint8ClampedArray(side * side * 3);
  for (let at = 0; at < levels.length; at++) levels[at] = levelAt(Math.floor(at / 3), at % 3);
  const png = Object.assign(new PNG(), { width: side, height: side, data: Buffer.from(levels) });
  const file = PNG.sync.write(png, {
    colorType: 2,
    inputColorType: 2,
    inputHasAlpha: false,
    filterType: 1,
  });
  return `<image ${WHOLE} href="data:image/png;base64,${file.toString('base64')}"/>`;
}

async function shaded(tile: Tile, scheme: ColorScheme): Promise<string> {
  const side = samplesAcross(tile);
  const light = sample(await relief(), 0, tile, side);
  const land = Buffer.from(MAP_COLORS[scheme].land.slice(1), 'hex');
  const strength = Math.min(1, (CONTOURS_FROM_ZOOM + 1 - tile.zoom) / 4);
  const depth = TERRAIN[scheme].depth.map((levels) => levels * strength);
  return image(side, (at, channel) => land[channel]! + (light[at]! / 128 - 1) * depth[channel]!);
}

async function contoured(tile: Tile, scheme: ColorScheme): Promise<string> {
  const grid = sample(await heights(), 0, tile, CONTOUR_SAMPLES);
  const interval = Math.max(0.5, 12 / 1.7 ** (tile.zoom - CONTOURS_FROM_ZOOM));
  const path = contourPath(grid, CONTOUR_SAMPLES, interval);
  return `<rect ${WHOLE} fill="${MAP_COLORS[scheme].land}"/>
    <path d="${path}" fill="none" stroke="${TERRAIN[scheme].contour}" stroke-width="0.8"/>`;
}

async function photographed(tile: Tile): Promise<string> {
  const [raster, side] = [await imagery(), samplesAcross(tile)];
  const channels = [0, 1, 2].map((channel) => sample(raster, channel, tile, side));
  // Lifts the forests and dims the snow, so that white labels read on both.
  const toned = (level: number) => (300 * level) / (level + 150);
  return image(side, (at, channel) => toned(channels[channel]![at]!));
}

/** SVG elements that cover a tile with land, for the water to be drawn over. */
export function ground(tile: Tile, style: TileStyle): Promise<string> {
  if (style === 'satellite') return photographed(tile);
  return tile.zoom < CONTOURS_FROM_ZOOM ? shaded(tile, style) : contoured(tile, style);
}
