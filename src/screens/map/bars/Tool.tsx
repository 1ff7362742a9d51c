import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TEXT_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props extends TouchableProps {
  name: string;
  icon: IconName;
  /** Shown in place of the icon. */
  countdown?: string;
  active?: boolean;
  busy?: boolean;
  /** What the dot on the icon means. Without it there is no dot. */
  mark?: string;
}

export function Tool({ name, icon, countdown, active, busy, mark, ...props }: Props) {
  const styles = useStyles();
  const color = active ? 'accent' : props.disabled ? 'muted' : 'text';
  const symbol = countdown ? (
    <Text aria-hidden variant="heading" color={color} maxFontSizeMultiplier={TEXT_SCALE.tight}>
      {countdown}
    </Text>
  ) : (
    <Icon name={icon} color={color} />
  );
  return (
    <Touchable
      // A label must include all visible text (WCAG 2.5.3), so the countdown state has none.
      aria-label={countdown ? undefined : name}
      aria-busy={busy}
      accessibilityHint={mark ?? countdown}
      {...props}
      style={styles.tool}
    >
      <View style={styles.icon}>
        {busy ? <Spinner /> : symbol}
        {mark && <View testID="tool-mark" style={styles.mark} />}
      </View>
      <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE.tight}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
  },
  icon: { height: 24, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    top: 0,
    right: -8,
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
