import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { TextScaleLimit } from '@/components/ui/Text';
import { SIZE, SPACE, TEXT_SCALE } from '@/constants/theme';

/** Lets touches between the controls through to the map. */
export const { seeThrough } = StyleSheet.create({ seeThrough: { pointerEvents: 'box-none' } });

/** A column of floating controls, centred and capped in width. */
export function BarColumn({ at, children }: { at: ViewStyle; children: ReactNode }) {
  return (
    <View style={[styles.strip, seeThrough, at]}>
      <View style={[styles.column, seeThrough]}>
        <TextScaleLimit value={TEXT_SCALE.pinned}>{children}</TextScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', alignItems: 'center', paddingHorizontal: SPACE.md },
  column: { width: '100%', maxWidth: SIZE.panel },
});
