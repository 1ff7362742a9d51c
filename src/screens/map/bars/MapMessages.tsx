import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout, type CalloutProps } from '@/components/ui/Callout';
import { Glass } from '@/components/ui/Glass';
import { Column } from '@/components/ui/Stack';
import { CLUSTERS_ONLY_ABOVE } from '@/constants/limits';
import { SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNotices, useSettings, useStores } from '@/hooks/useStores';

import { useViewMessage } from '../useViewMessage';
import { useViewAnswer } from '../ViewAnswer';
import { seeThrough } from './BarColumn';

/** An open sheet leaves space for one message only. */
export const MapMessages = memo(function MapMessages({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <Column gap="sm" style={seeThrough}>
      <ViewMessages isSheetOpen={isSheetOpen} />
      {!isSheetOpen && <Note />}
    </Column>
  );
});

function ViewMessages({ isSheetOpen }: { isSheetOpen: boolean }) {
  const { t } = useFormat();
  const message = useViewMessage();
  const showsClustersOnly = useViewAnswer().count > CLUSTERS_ONLY_ABOVE;
  return (
    <>
      {message && (
        <Message icon={message.icon} lines={[message.text, message.note]} action={message.action} />
      )}
      {showsClustersOnly && !(message && isSheetOpen) && (
        <Message icon="information-outline" lines={[t('map.zoomIn')]} />
      )}
    </>
  );
}

function Note() {
  const { t } = useFormat();
  const { settings, notices } = useStores();
  const disclaimerRead = useSettings((state) => state.disclaimerRead);
  const trouble = useNotices((state) => state.storageTrouble);
  if (disclaimerRead && !trouble) return null;

  const dismiss = trouble
    ? notices.dismissStorage
    : () => settings.change({ disclaimerRead: true });
  return (
    <Message
      icon={trouble ? 'alert-circle-outline' : 'information-outline'}
      color={trouble ? 'caution' : 'accent'}
      lines={[trouble ? t(`storage.${trouble}`) : t('disclaimer.short')]}
      action={<Button tone="link" label={t('common.gotIt')} onPress={dismiss} />}
    />
  );
}

function Message(props: CalloutProps) {
  return (
    <Glass testID="map-message" style={styles.message}>
      <Callout {...props} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
});
