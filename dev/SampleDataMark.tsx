import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** Hangs from the top edge of every screen, so that nobody takes a made-up fire for a real one. */
export function SampleDataMark() {
  const styles = useStyles();
  return (
    <View style={styles.tab}>
      <Text variant="tiny" color="onModis" allowFontScaling={false} style={styles.text}>
        Sample data
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    borderBottomLeftRadius: RADIUS.badge,
    borderBottomRightRadius: RADIUS.badge,
    backgroundColor: colors.modis,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 14 },
}));
