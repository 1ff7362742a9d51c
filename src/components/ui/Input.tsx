import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, SIZE, TEXT_SCALE } from '@/constants/theme';
import { themedStyles, useColors, useScheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

/** Bare text entry. Place names and keys are not dictionary words, so nothing is autocorrected. */
export function Input({ label, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={useScheme()}
      placeholderTextColor={useColors().muted}
      maxFontSizeMultiplier={TEXT_SCALE.pinned}
      disableFullscreenUI
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: SIZE.row,
    minWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
