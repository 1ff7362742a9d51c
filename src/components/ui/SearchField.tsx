import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Input, type InputProps } from './Input';
import { Spinner } from './Spinner';
import { Row } from './Stack';

interface Props extends InputProps {
  leading: ReactNode;
  busy?: boolean;
  onClear(): void;
}

export function SearchField({ leading, busy, onClear, ...input }: Props) {
  const { t } = useFormat();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      {leading}
      <Input enterKeyHint="search" placeholder={input.label} {...input} style={styles.input} />
      {busy && <Spinner color="muted" />}
      {!!input.value && <IconButton icon="close" label={t('common.clearText')} onPress={onClear} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { paddingHorizontal: SPACE.xxs, borderRadius: RADIUS.card, backgroundColor: colors.card },
  input: { flex: 1 },
}));
