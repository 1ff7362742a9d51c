import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SIZE, SPACE, TEXT_SCALE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { fill: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentTint', ink: 'accent' },
  neutral: { fill: 'card', ink: 'text' },
  danger: { fill: 'danger', ink: 'onDanger' },
  link: { fill: null, ink: 'accent' },
  dangerLink: { fill: null, ink: 'danger' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** A tile has its icon above its label, and shares a row equally with its siblings. */
  shape?: 'block' | 'pill' | 'tile';
  busy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  shape = 'block',
  busy,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  const surface = fill ? [styles[shape], { backgroundColor: colors[fill] }] : null;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      style={[styles.button, surface, style]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={20} />}
      <Text
        variant={shape === 'block' && fill ? 'heading' : 'label'}
        color={ink}
        centered
        {...(shape === 'tile' && { maxFontSizeMultiplier: TEXT_SCALE.pinned })}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'muted', style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  block: {
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  pill: { paddingHorizontal: 14, borderRadius: RADIUS.pill },
  tile: {
    flex: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    alignSelf: 'stretch',
  },
});
