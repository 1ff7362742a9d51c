import createIconSet from '@expo/vector-icons/createIconSet';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import iconFont from '@assets/fonts/icons.ttf';

import glyphs from './glyphs.generated.json';

const Glyph = createIconSet(glyphs, 'EmberglassIcons', iconFont);

export const ICON_FONT = Glyph.font;

/** To add one, list it in scripts/icons/generate.ts. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: Props) {
  return <Glyph aria-hidden name={name} size={size} color={useColors()[color]} />;
}
