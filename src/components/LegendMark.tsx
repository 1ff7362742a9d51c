import { View } from 'react-native';

import { MARK_COLORS, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { MarkSource } from '@/models/map/scene';

import { pointPlate } from './map/sceneLook';

export type MarkKind = MarkSource | 'perimeter' | 'older' | 'cluster';

/** A map symbol at the size of a line of text. */
export function LegendMark({ kind }: { kind: MarkKind }) {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <View style={[styles.mark, styles[kind]]} />
    </View>
  );
}

const circle = { borderRadius: RADIUS.pill, backgroundColor: MARK_COLORS.viirs };

const useStyles = themedStyles((colors) => ({
  slot: { width: 24, alignItems: 'center' },
  mark: { width: 16, height: 16, borderWidth: 1.5, borderColor: colors.outline },
  VIIRS: circle,
  MODIS: { borderRadius: 4, backgroundColor: colors.modis },
  older: { ...circle, backgroundColor: pointPlate({ source: 'VIIRS', older: true }).fill },
  cluster: { ...circle, width: 22, height: 22, borderWidth: 2.5, borderColor: colors.modis },
  hotspot: {
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.canada,
    transform: 'rotate(45deg)',
  },
  perimeter: {
    width: 20,
    borderRadius: 4,
    borderTopLeftRadius: 12,
    borderBottomRightRadius: 9,
    borderColor: colors.canada,
    backgroundColor: colors.perimeterFill,
  },
}));
