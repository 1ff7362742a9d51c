import { type ColorScheme, MARK_COLORS, PALETTES } from '@/constants/theme';

// SVG fragments of the mark, a flame seen through a lens. The origin is the centre of the lens.

const { light, dark } = PALETTES;

export const LENS_DIAMETER = 200;
const RIM_WIDTH = 11;
const RIM = `r="${(LENS_DIAMETER - RIM_WIDTH) / 2}" stroke-width="${RIM_WIDTH}"`;

const FLAME = `M9 -70 C3 -42 46 -28 46 15 C46 43 26 62 0 62 C-26 62 -46 43 -46 17
  C-46 0 -39 -13 -29 -23 C-28 -14 -24 -7 -18 -4 C-24 -33 -13 -58 9 -70Z`;
const CORE = `M4 -1 C3 14 21 19 21 35 C21 46 12 54 0 54 C-12 54 -21 46 -21 35
  C-21 21 -9 7 4 -1Z`;
/** A crescent of light on the glass. */
const GLINT = 'M-78.4 -10 A79 79 0 0 1 -22 -75.9 A150 150 0 0 0 -78.4 -10Z';

function downwardGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

const RIM_COLORS: Record<ColorScheme, string[]> = {
  light: [dark.accent, light.accent],
  dark: [light.accentTint, dark.accent, light.accent],
};

/** The mark in colour, for a light or a dark ground. */
export const lens = (ground: ColorScheme) => `
  ${downwardGradient('rim', RIM_COLORS[ground])}
  ${downwardGradient('flame', [MARK_COLORS.modis, MARK_COLORS.viirs])}
  ${downwardGradient('core', [light.cautionTint, dark.caution])}
  <filter id="glow" x="-1" y="-1" width="3" height="3" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="12"/>
  </filter>
  <circle ${RIM} fill="${dark.onAccent}" stroke="url(#rim)" transform="rotate(-40)"/>
  <path d="${GLINT}" fill="${dark.accent}"/>
  <path d="${FLAME}" fill="${MARK_COLORS.viirs}" opacity="0.6" filter="url(#glow)"/>
  <path d="${FLAME}" fill="url(#flame)"/>
  <path d="${CORE}" fill="url(#core)"/>`;

/** The mark in one colour, which Android tints to match the wallpaper. */
export const SILHOUETTE = `
  <circle ${RIM} fill="none" stroke="white"/>
  <path d="${GLINT} ${FLAME} ${CORE}" fill="white" fill-rule="evenodd"/>`;

/** The square of night behind the lens. `rounding` is its corner radius as a share of its side. */
export const tile = (rounding: number) => `
  ${downwardGradient('night', [dark.accentTint, dark.onAccent])}
  <rect x="-50%" y="-50%" width="100%" height="100%" rx="${rounding * 100}%" fill="url(#night)"/>`;
