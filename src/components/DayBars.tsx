import { View } from 'react-native';

import { SPACE, TEXT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { type DayVerdict, isFailed, knownCount } from '@/models/coverage/verdict';
import type { DayRange } from '@/models/days';

import { Text } from './ui/Text';
import { describeDoubt } from './wording';

const STUB = 3;

interface Props {
  days: DayVerdict[];
  /** Points, for the tallest bar. */
  height: number;
  /** Days outside it are greyed. */
  chosen?: DayRange;
  /** Adds each day's count and date, where there is room. */
  labelled?: boolean;
}

/** A bar per UTC day. An unknown day is a hollow box, so that it cannot pass for a quiet one. */
export function DayBars({ days, height, chosen, labelled }: Props) {
  const format = useFormat();
  const styles = useStyles();
  const tallest = Math.max(1, ...days.map(({ verdict }) => knownCount(verdict) ?? 0));
  const spoken = days.map(
    ({ day, verdict }) =>
      `${format.day(day)}: ${describeDoubt(verdict, format) ?? knownCount(verdict)}`,
  );
  const caption = (text: string, color: 'text' | 'muted') =>
    labelled && (
      <Text
        variant="tiny"
        color={color}
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={TEXT_SCALE.tight}
      >
        {text}
      </Text>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join('; ')}
      testID="day-bars"
      style={[styles.chart, labelled && styles.roomy, { minHeight: height }]}
    >
      {days.map(({ day, verdict, settled }) => {
        const count = knownCount(verdict);
        const isChosen = !chosen || (day >= chosen.first && day <= chosen.last);
        const look =
          count === null
            ? [styles.unknown, { height: height / 3 }]
            : [
                count > 0 && isChosen && styles.lit,
                !settled && styles.partial,
                { height: STUB + (count / tallest) * (height - STUB) },
              ];
        return (
          <View key={day} style={styles.day}>
            {caption(count === null ? '?' : format.number(count), count ? 'text' : 'muted')}
            <View style={[styles.bar, look, isFailed(verdict) && styles.failed]} />
            {caption(format.day(day), 'muted')}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 3 },
  roomy: { gap: SPACE.sm },
  day: { flex: 1, gap: SPACE.xxs },
  bar: { borderRadius: 3, backgroundColor: colors.track },
  lit: { backgroundColor: colors.modis },
  partial: { opacity: 0.45 },
  unknown: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: 'transparent',
  },
  failed: { borderWidth: 1.5, borderStyle: 'solid', borderColor: colors.danger },
}));
