import { MAP_COLORS } from '@/components/map/mapColors';

import { PICTURE_SIZE, type Tile, TILE_SIZE, tilesAcross, type TileStyle } from '../tiles';
import { geographyAt } from './geography';
import { ground } from './ground';
import { areaPath, linePath, type Outline } from './outlines';

const COLORS = {
  light: { ...MAP_COLORS.light, river: MAP_COLORS.light.water },
  dark: { ...MAP_COLORS.dark, river: '#1F3D4F' },
  satellite: { water: '#12305A', river: '#12305A', country: '#FFFFFFB3', province: '#FFFFFF80' },
};

/** Runs from 0 at one zoom to 1 at another. */
const ramp = (zoom: number, from: number, to: number) =>
  Math.max(0, Math.min(1, (zoom - from) / (to - from)));

/** A tile as an SVG, which stays sharp at any fractional zoom. */
export async function tilePicture(tile: Tile, style: TileStyle): Promise<string> {
  const { zoom } = tile;
  const [{ land, lakes, rivers, provinces, borders }, terrain] = await Promise.all([
    geographyAt(zoom),
    ground(tile, style),
  ]);
  const colors = COLORS[style];
  // Antarctica's outline stops at the bottom of the world, and so must the sea.
  const depth = tile.y === tilesAcross(zoom) - 1 ? TILE_SIZE : PICTURE_SIZE + 1;
  const sea = `M-1 -1H${PICTURE_SIZE + 1}V${depth}H-1Z${areaPath(land, tile)}`;
  // Where the photograph turns to blur, drawn water keeps the shores sharp.
  const waterOpacity = style === 'satellite' ? ramp(zoom, 3, 7) : 1;
  const stroke = (lines: Outline[], color: string, width: number, dashes = 'none') =>
    `<path d="${linePath(lines, tile)}" fill="none" stroke="${color}"
      stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linejoin="round"/>`;
  // The opacity flattens the tile before its edge is smoothed, or land would seep through the sea.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}"
    viewBox="0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}" preserveAspectRatio="none" opacity="0.999">
    ${terrain}
    <g opacity="${waterOpacity}" fill="${colors.water}" fill-rule="evenodd">
      <path d="${sea}"/>
      <path d="${areaPath(lakes, tile)}"/>
      ${zoom < 3 ? '' : stroke(rivers, colors.river, 0.75 + 2 * ramp(zoom, 3, 11))}
    </g>
    ${zoom < 2 ? '' : stroke(provinces, colors.province, 0.6 + 0.6 * ramp(zoom, 2, 5), '4 2.5')}
    ${stroke(borders, colors.country, 0.5 + ramp(zoom, 1, 8))}
  </svg>`;
}
