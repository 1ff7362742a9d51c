import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Announced } from './Announced';
import { Input, type InputProps } from './Input';
import { Column } from './Stack';
import { Text } from './Text';

export function TextField({ error, ...input }: InputProps & { error?: string | null }) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {input.label}
      </Text>
      <Input {...input} style={[styles.field, !!error && styles.refused]} />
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
  refused: { borderColor: colors.danger },
}));
