import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

export function Row({ style, wrap, ...props }: Props & { wrap?: boolean }) {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
