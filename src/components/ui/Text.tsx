import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  trailing?: boolean;
}

/** How far text inside a fixed shape, such as a badge or a bar, follows the system's text size. */
export const TIGHT_SCALING = 1.15;

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  trailing,
  style,
  ...props
}: Props) {
  const look = {
    color: useColors()[color],
    textAlign: centered ? 'center' : trailing ? 'right' : undefined,
  } as const;
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[TYPE[variant], look, style]} />;
}
