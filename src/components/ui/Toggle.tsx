import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  /** What stands beside the switch. The whole row takes the tap. */
  children: ReactNode;
}

export function Toggle({ label, on, onChange, children }: Props) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={on} onPress={() => onChange(!on)}>
      <Row gap="md">
        {children}
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
}));
