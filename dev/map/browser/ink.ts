import { MAP_COLORS } from '@/components/map/mapColors';
import type { Size } from '@/models/map/camera';

import type { TileStyle } from '../tiles';

/** Colours for what is written on each base map. `ground` shows until the tiles arrive. */
export const INKS = {
  light: {
    strong: '#3A4248',
    plain: MAP_COLORS.light.label,
    faint: '#7C8180',
    halo: `${MAP_COLORS.light.land}D9`,
    ground: MAP_COLORS.light.land,
  },
  dark: {
    strong: '#C9CED2',
    plain: MAP_COLORS.dark.label,
    faint: '#848B90',
    halo: '#1F2325D9',
    ground: MAP_COLORS.dark.land,
  },
  satellite: {
    strong: '#FFFFFF',
    plain: '#FFFFFF',
    faint: '#E8ECEF',
    halo: '#10181EB3',
    ground: '#1B2A33',
  },
} satisfies Record<TileStyle, Record<string, string>>;

/** A canvas at the device's pixel ratio, to be drawn on in points. */
export function createPen({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * devicePixelRatio);
  canvas.height = Math.round(height * devicePixelRatio);
  canvas.style.width = `${width}px`;
  const pen = canvas.getContext('2d')!;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.lineJoin = 'round';
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  return pen;
}

/** In the pen's fill, on a halo of its stroke. */
export function write(pen: CanvasRenderingContext2D, text: string, x: number, y: number) {
  pen.lineWidth = 3;
  pen.strokeText(text, x, y);
  pen.fillText(text, x, y);
}
