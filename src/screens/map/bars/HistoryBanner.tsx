import { memo } from 'react';
import { View } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useFires, useSettings, useStores } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';

export const HistoryBanner = memo(function HistoryBanner() {
  const { t, month } = useFormat();
  const styles = useStyles();
  const { history, panels } = useStores();
  const viewMode = useSettings((settings) => settings.viewMode);
  const progress = useFires((fires) => fires.progress);
  const variant = useIsCompactLayout() ? 'label' : 'heading';
  if (viewMode.mode === 'live') return null;

  const title = t('history.viewing', { month: month(viewMode.month, 'long') });
  const percent = Math.round(100 * (progress ?? 0));
  function close(): void {
    panels.record({ type: 'allClosed' });
    history.leave();
  }

  return (
    <Row gap="sm" testID="history-banner" style={styles.banner}>
      <Icon name="history" color="onAccent" />
      <Announced message={title} style={styles.title}>
        <Text variant={variant} color="onAccent">
          {title}
        </Text>
      </Announced>
      <Touchable onPress={close}>
        <Text variant={variant} color="onAccent">
          {t('common.close')}
        </Text>
      </Touchable>
      {progress !== null && (
        <View
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${Math.max(4, percent)}%` }]} />
        </View>
      )}
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  banner: {
    paddingHorizontal: SPACE.md,
    marginBottom: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  title: { flex: 1, paddingVertical: SPACE.xs },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.shadow },
  done: { height: 4, backgroundColor: colors.modis },
}));
