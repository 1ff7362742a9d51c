import type { ReactNode } from 'react';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second control, beside the row's own touch target. */
  accessory?: ReactNode;
  /** Picked with the arrow keys. */
  highlighted?: boolean;
  /** Further lines under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  accessory,
  highlighted,
  children,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Row style={[styles.row, highlighted && styles.highlighted]}>
      <Row grow style={styles.ruled}>
        <Touchable {...props} style={styles.target}>
          {leading}
          <Column grow gap="xxs">
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            )}
            {children}
          </Column>
          {trailing}
        </Touchable>
        {accessory && <Column style={styles.accessory}>{accessory}</Column>}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.lg, backgroundColor: colors.background },
  highlighted: { backgroundColor: colors.accentTint },
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  accessory: { marginRight: -SPACE.md },
}));
