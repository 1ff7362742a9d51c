import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles, useScheme } from '@/hooks/useTheme';

/** A surface that floats over the map. */
export function Glass({
  radius = RADIUS.card,
  style,
  children,
  ...props
}: ViewProps & { radius?: number }) {
  const styles = useStyles();
  const rounded = { borderRadius: radius };
  return (
    <View {...props} style={[styles.lifted, rounded, style]}>
      <View style={[styles.pane, rounded]}>
        <BlurView tint={useScheme()} intensity={40} style={[StyleSheet.absoluteFill, rounded]} />
        <View style={styles.tint} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lifted: { boxShadow: `0 0 0 1px ${colors.rim}, 0 2px 10px ${colors.shadow}` },
  pane: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Nearly opaque, so that text keeps its contrast over any part of the map.
  tint: { flex: 1, backgroundColor: colors.glass },
}));
