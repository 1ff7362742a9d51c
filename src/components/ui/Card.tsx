import type { ComponentProps } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Column } from './Stack';

/** A `snug` card holds controls that bring their own padding. */
export function Card({
  snug,
  style,
  ...props
}: ComponentProps<typeof Column> & { snug?: boolean }) {
  const styles = useStyles();
  return <Column {...props} style={[styles.card, snug && styles.snug, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  snug: { paddingVertical: SPACE.sm },
}));
