import { MAP_COLORS } from '@/components/map/mapColors';
import type { ColorScheme } from '@/constants/theme';

import { type Tile, TILE_SIZE, type TileStyle } from '../tiles';
import { geographyAt } from './geography';
import { areaPath, linePath, type Outline } from './outlines';
import { imagery, pngUri, relief, sample } from './rasters';

const COLORS = {
  ...MAP_COLORS,
  satellite: { water: '#12305A', country: '#FFFFFFB3', province: '#FFFFFF80' },
};

/** How far the steepest slope moves the land's red, green and blue. */
const RELIEF_DEPTH = { light: [26, 23, 24], dark: [15, 16, 16] };

const WHOLE = `width="${TILE_SIZE}" height="${TILE_SIZE}"`;

/** Runs from 0 at one zoom to 1 at another. */
const ramp = (zoom: number, from: number, to: number) =>
  Math.max(0, Math.min(1, (zoom - from) / (to - from)));

/** Past zoom 4 the rasters have less detail than a tile, and fewer samples lose nothing. */
const samplesAcross = ({ zoom }: Tile) => (zoom < 6 ? TILE_SIZE : TILE_SIZE / 2);

async function shadedLand(tile: Tile, scheme: ColorScheme): Promise<string> {
  const { land } = MAP_COLORS[scheme];
  // A height every 20 km shows mountain ranges from afar, and only smudges from close by.
  const strength = ramp(tile.zoom, 8, 3.5);
  if (strength === 0) return `<rect ${WHOLE} fill="${land}"/>`;
  const side = samplesAcross(tile);
  const light = sample(await relief(), 0, tile, side);
  const channels = [...Buffer.from(land.slice(1), 'hex')].map((level, channel) => {
    const depth = RELIEF_DEPTH[scheme][channel]! * strength;
    return light.map((value) => level + (value / 128 - 1) * depth);
  });
  return `<image ${WHOLE} href="${pngUri(channels, side)}"/>`;
}

async function photographedLand(tile: Tile): Promise<string> {
  const [raster, side] = [await imagery(), samplesAcross(tile)];
  // Lifts the forests and dims the snow, so that white labels read on both.
  const tones = Array.from({ length: 256 }, (_, value) => (300 * value) / (value + 150));
  const channels = [0, 1, 2].map((channel) =>
    sample(raster, channel, tile, side).map((value) => tones[value]!),
  );
  return `<image ${WHOLE} href="${pngUri(channels, side)}"/>`;
}

/** A tile as an SVG, which stays sharp at any fractional zoom. */
export async function tilePicture(tile: Tile, style: TileStyle): Promise<string> {
  const { zoom } = tile;
  const [{ land, lakes, rivers, provinces, borders }, ground] = await Promise.all([
    geographyAt(zoom),
    style === 'satellite' ? photographedLand(tile) : shadedLand(tile, style),
  ]);
  const colors = COLORS[style];
  const sea = `M-1 -1H${TILE_SIZE + 1}V${TILE_SIZE + 1}H-1Z${areaPath(land, tile)}`;
  // Where the photograph turns to blur, drawn water keeps the shores sharp.
  const waterOpacity = style === 'satellite' ? ramp(zoom, 3, 7) : 1;
  const stroke = (lines: Outline[], color: string, width: number, dashes = 'none') =>
    `<path d="${linePath(lines, tile)}" fill="none" stroke="${color}"
      stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linejoin="round"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${WHOLE} viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}"
    preserveAspectRatio="none">
    ${ground}
    <g opacity="${waterOpacity}" fill="${colors.water}" fill-rule="evenodd">
      <path d="${sea}"/>
      <path d="${areaPath(lakes, tile)}"/>
      ${zoom < 3 ? '' : stroke(rivers, colors.water, 0.6 + 2 * ramp(zoom, 3, 11))}
    </g>
    ${zoom < 2 ? '' : stroke(provinces, colors.province, 0.6 + 0.6 * ramp(zoom, 2, 7), '4 2.5')}
    ${stroke(borders, colors.country, 0.5 + ramp(zoom, 1, 8))}
  </svg>`;
}
