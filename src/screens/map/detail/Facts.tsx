import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

export interface Fact {
  label: string;
  /** Null when the source did not give it. */
  value: string | null;
}

/** Caption-over-value pairs, two to a line. */
export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible testID="fact" style={styles.fact}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value ?? '—'}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  fact: { width: '50%', paddingRight: SPACE.md },
});
