import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { themedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { onKey } from './onKey';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Escape closes the dialog, and must not also reach the sheet that opened it. */
const STOP_ESCAPE_PROPAGATION = onKey((key) => key === 'Escape');

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

/** Shows while it is mounted. A tap beside it does nothing, so that typed text is never lost. */
export function Dialog({
  title,
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useFormat();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim} {...STOP_ESCAPE_PROPAGATION}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.container,
            { paddingTop: top + SPACE.xs, paddingBottom: bottom + SPACE.xs },
          ]}
        >
          <Column
            gap={isCompact ? 'sm' : 'lg'}
            style={[styles.dialog, isCompact && styles.compactDialog]}
          >
            <Column gap="sm">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message && <Text color="muted">{message}</Text>}
            </Column>
            {children}
            <Row wrap gap="sm">
              <Button
                label={t('common.cancel')}
                tone="neutral"
                onPress={onCancel}
                style={styles.choice}
              />
              <Button
                label={confirmLabel}
                tone={destructive ? 'danger' : 'primary'}
                onPress={onConfirm}
                style={styles.choice}
              />
            </Row>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  compactDialog: { paddingVertical: SPACE.md },
  choice: { flexGrow: 1, minWidth: '45%' },
}));
