import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  fill: ColorName;
  ink: ColorName;
  icon?: IconName;
}

export function Chip({ label, fill, ink, icon }: Props) {
  return (
    <Row
      gap="xs"
      style={[styles.chip, icon && styles.tall, { backgroundColor: useColors()[fill] }]}
    >
      {icon && <Icon name={icon} color={ink} size={16} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.sheet,
  },
  tall: { minHeight: 34 },
  label: { flexShrink: 1 },
});
