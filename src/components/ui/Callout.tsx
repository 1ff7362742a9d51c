import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACE } from '@/constants/theme';

import { Announced } from './Announced';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Those that do not apply are left out. */
type Lines = (string | false | null | undefined)[];

export interface CalloutProps {
  icon: IconName | 'spinner';
  color?: ColorName;
  title?: string;
  cautions?: Lines;
  lines?: Lines;
  action?: ReactNode;
}

export function Captions({ lines = [], color }: { lines?: Lines; color: ColorName }) {
  return lines.map(
    (line) =>
      !!line && (
        <Text key={line} variant="caption" color={color}>
          {line}
        </Text>
      ),
  );
}

/** An icon beside a short message, for use on a card or on glass. */
export function Callout({
  icon,
  color = 'muted',
  title,
  cautions = [],
  lines = [],
  action,
}: CalloutProps) {
  // A titled message is several lines long, and needs the whole width.
  return (
    <Row gap="md" style={!!title && styles.titled}>
      {icon === 'spinner' ? <Spinner /> : <Icon name={icon} color={color} size={24} />}
      <Column grow>
        <Announced
          message={title ?? [...cautions, ...lines].filter(Boolean).join(' ')}
          style={styles.words}
        >
          {title && <Text variant="heading">{title}</Text>}
          <Captions lines={cautions} color="caution" />
          <Captions lines={lines} color={title ? 'muted' : 'text'} />
        </Announced>
        {title && <Row>{action}</Row>}
      </Column>
      {!title && action}
    </Row>
  );
}

const styles = StyleSheet.create({
  titled: { alignItems: 'flex-start' },
  words: { gap: SPACE.xxs },
});
