import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PlaceDialog } from '@/components/places/PlaceDialog';
import { useDeleteDialogProps } from '@/components/places/useDeleteDialogProps';
import { PullToRefresh } from '@/components/PullToRefresh';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { usePageScroll } from '@/components/ui/Page';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceStatuses } from '@/hooks/useSavedPlaces';
import { useRefresh, useStores } from '@/hooks/useStores';
import type { SavedPlace } from '@/models/places/savedPlace';

import { SwipeablePlace } from './SwipeablePlace';

export function PlaceList() {
  const { t, atTime } = useFormat();
  const { refresh } = useStores();
  const refreshing = useRefresh((state) => state.refreshing);
  const statuses = usePlaceStatuses();
  const getDeleteDialogProps = useDeleteDialogProps();
  const [editing, setEditing] = useState<SavedPlace | null>(null);
  const [deleting, setDeleting] = useState<SavedPlace | null>(null);
  const oldestCheck = Math.min(...statuses.map(({ coverage }) => coverage.checkedAt ?? Infinity));

  return (
    <>
      <FlatList
        {...usePageScroll()}
        data={statuses}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => (
          <SwipeablePlace status={item} onEdit={setEditing} onDelete={setDeleting} />
        )}
        windowSize={5}
        refreshControl={<PullToRefresh />}
        ListFooterComponent={
          <Column style={styles.footer}>
            <Button
              tone="link"
              icon="refresh"
              busy={refreshing}
              label={
                oldestCheck === Infinity
                  ? t('places.checkNow')
                  : t('ring.checkedAt', { time: atTime(oldestCheck) })
              }
              accessibilityHint={t('tools.refresh')}
              onPress={refresh.refresh}
            />
            <Text variant="caption" color="muted" centered>
              {t('disclaimer.cloud')}
            </Text>
          </Column>
        }
      />
      {editing && <PlaceDialog place={editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <Dialog
          {...getDeleteDialogProps(deleting, () => setDeleting(null))}
          onCancel={() => setDeleting(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: SPACE.md } });
