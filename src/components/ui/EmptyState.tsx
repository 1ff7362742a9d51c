import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { Announced } from './Announced';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName | 'spinner';
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="md" style={[styles.state, isCompact && styles.compact]}>
      <Badge fill="accentTint" size={isCompact ? 40 : 56}>
        {icon === 'spinner' ? <Spinner /> : <Icon name={icon} color="accent" size={28} />}
      </Badge>
      <Announced message={title} style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color="muted" centered>
            {message}
          </Text>
        )}
      </Announced>
      {children && (
        <Row wrap gap="sm" style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg },
  compact: { paddingVertical: SPACE.sm },
  words: { gap: SPACE.xs, maxWidth: 340 },
  actions: { justifyContent: 'center', marginTop: SPACE.xs },
});
