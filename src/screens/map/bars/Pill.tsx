import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';

interface Props {
  lead: string;
  detail: string;
  /** Adds a decorative spinner, hidden from screen readers. */
  busy?: boolean;
  testID?: string;
}

export const Pill = memo(function Pill({ lead, detail, busy, testID }: Props) {
  return (
    <Glass radius={RADIUS.sheet} style={styles.pill}>
      {busy && (
        <View aria-hidden style={styles.spinner}>
          <Spinner />
        </View>
      )}
      <Text variant="caption" color="muted" style={styles.words}>
        <Text variant="label" testID={testID}>
          {lead}
        </Text>
        {detail && ` ${detail}`}
      </Text>
    </Glass>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  spinner: { marginVertical: -SPACE.xs, marginLeft: -SPACE.xs },
  words: { flexShrink: 1 },
});
