import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, FONTS, RADIUS, TEXT_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';

interface Props {
  fill?: ColorName;
  ink?: ColorName;
  size?: number;
  children: ReactNode;
}

/** The coloured square at the end of a row. Short text is set larger than long. */
export function Badge({ fill = 'card', ink = 'muted', size = 46, children }: Props) {
  const square = { width: size, height: size, backgroundColor: useColors()[fill] };
  return (
    <View style={[styles.badge, square]}>
      {typeof children === 'string' ? (
        <Text
          color={ink}
          maxFontSizeMultiplier={TEXT_SCALE.none}
          style={[
            styles.text,
            { fontSize: Math.round(size * (children.length > 4 ? 0.23 : 0.34)) },
          ]}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge + 1 },
  text: { fontFamily: FONTS.bold },
});
