import { View } from 'react-native';

import { RADIUS, SPACE, TEXT_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf(value: Value): string;
  onChoose(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({
  label,
  values,
  chosen,
  nameOf,
  onChoose,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={styles.segment}
        >
          <View style={[styles.face, value === chosen && styles.chosen]}>
            <Text
              variant="label"
              color={value === chosen ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_SCALE.tight}
            >
              {nameOf(value)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.well },
  segment: { flexGrow: 1, padding: SPACE.xs },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    minWidth: 44,
    borderRadius: RADIUS.badge + 1,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
