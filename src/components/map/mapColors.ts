import { type ColorScheme, PALETTES } from '@/constants/theme';
import type { BaseMap } from '@/models/map/scene';

/** The standard base map is kept quiet, so that only the fires have strong colours. */
export const MAP_COLORS = {
  light: {
    land: PALETTES.light.land,
    water: '#BCDAEA',
    road: '#FFFFFF',
    country: '#9CA0A3',
    province: '#B8BAB6',
    label: PALETTES.light.muted,
  },
  dark: {
    land: PALETTES.dark.land,
    water: '#0E1C26',
    road: '#3A4043',
    country: '#6D757B',
    province: '#50575C',
    label: PALETTES.dark.muted,
  },
} satisfies Record<ColorScheme, Record<string, string>>;

/** The scheme for what is drawn over a base map. Imagery is dark whatever the theme. */
export function overlayScheme(baseMap: BaseMap, colorScheme: ColorScheme): ColorScheme {
  return baseMap === 'satellite' ? 'dark' : colorScheme;
}
