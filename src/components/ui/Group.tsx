import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A captioned, rounded card of rows. */
export function Group({ caption, children }: { caption?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {caption && (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

/** Small print under a group. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted" style={useStyles().caption}>
      {children}
    </Text>
  );
}

interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  label: string;
  value?: string;
  leading?: ReactNode;
  icon?: IconName;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function GroupRow({ label, value, leading, icon, children, onPress, ...props }: RowProps) {
  const styles = useStyles();
  const content = (
    <View style={styles.row}>
      {leading}
      <Text style={styles.label}>{label}</Text>
      {!!value && (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {icon && <Icon name={icon} color={icon === 'check' ? 'accent' : 'muted'} size={20} />}
    </View>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = themedStyles((colors) => ({
  caption: { marginHorizontal: SPACE.lg },
  card: { paddingVertical: 0 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.row,
    paddingVertical: SPACE.xs,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  value: { maxWidth: '50%' },
}));
