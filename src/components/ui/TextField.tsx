import { useState } from 'react';

import { RADIUS, SPACE, TEXT_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Announced } from './Announced';
import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

export function TextField({ error, ...input }: InputProps & { error?: string | null }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {input.label}
      </Text>
      <Input
        {...input}
        maxFontSizeMultiplier={TEXT_SCALE.full}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.field, focused && styles.focused, !!error && styles.refused]}
      />
      {error && (
        <Announced message={error}>
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Announced>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  refused: { borderColor: colors.danger },
}));
