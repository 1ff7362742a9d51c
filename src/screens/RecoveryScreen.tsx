import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/useFormat';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useFormat();
  return (
    <View role="alert" style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button label={t('recovery.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
