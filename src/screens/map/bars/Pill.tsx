import { StyleSheet } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';

export function Pill({ lead, detail, testID }: { lead: string; detail: string; testID?: string }) {
  return (
    <Glass radius={RADIUS.sheet} style={styles.pill}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        <Text variant="label" testID={testID} maxFontSizeMultiplier={1.4}>
          {lead}
        </Text>
        {detail && ` ${detail}`}
      </Text>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
