import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, TEXT_SCALE, TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  trailing?: boolean;
}

/** The most that the system's text size may enlarge the text inside. */
export const TextScaleLimit = createContext<number>(TEXT_SCALE.full);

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
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      {...props}
      style={[TYPE[variant], look, style]}
    />
  );
}
