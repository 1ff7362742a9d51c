import { useCallback, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { PullToRefresh } from '@/components/PullToRefresh';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLocate, usePanels } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';
import { idOf } from '@/models/fires/detection';
import { type Fire, FIRE_ORDERS, type FireOrder, sortFires } from '@/models/grouping/fire';
import type { Insets } from '@/models/map/camera';
import { needsMap } from '@/models/panels';

import { useViewMessage } from '../useViewMessage';
import { FireRow } from './FireRow';
import { useFiresInView } from './useFiresInView';

/** The fires in view as rows, which is also how a screen reader reads the map. */
export function FireList({ insets }: { insets: Insets }) {
  const { t } = useFormat();
  const styles = useStyles();
  const aside = usePanels(({ stack }) => needsMap(stack));
  const fix = useLocate((locate) => locate.fix);
  const message = useViewMessage();
  const { fires, tooMany } = useFiresInView(aside);
  const orders = FIRE_ORDERS.filter((order) => order !== 'nearest' || fix);
  const [wanted, setWanted] = useState<FireOrder>('size');
  const order = orders.includes(wanted) ? wanted : 'size';
  const sortedFrom = order === 'nearest' ? fix : null;
  const sorted = useMemo(() => sortFires(fires, order, sortedFrom), [fires, order, sortedFrom]);
  const renderItem = useCallback(({ item }: { item: Fire }) => <FireRow fire={item} />, []);

  const header = sorted.length > 0 && (
    <Column gap="md" style={styles.header}>
      {message && (
        <Card>
          <Callout icon={message.icon} lines={[message.text]} action={message.action} />
        </Card>
      )}
      <Text role="heading" variant="title">
        {t('list.title', { count: sorted.length })}
      </Text>
      <Segmented
        label={t('list.sort')}
        values={orders}
        chosen={order}
        nameOf={(name) => t(`list.order.${name}`)}
        onChoose={setWanted}
      />
    </Column>
  );
  const empty = tooMany ? (
    <EmptyState icon="magnify" title={t('list.tooMany')} />
  ) : (
    <EmptyState
      icon={message?.icon ?? 'spinner'}
      title={message?.text ?? t('verdict.loading')}
      message={message?.note}
    >
      {message?.action}
    </EmptyState>
  );

  return (
    <View
      testID="fire-list"
      style={[
        styles.cover,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        aside && styles.aside,
      ]}
    >
      <FlatList
        data={sorted}
        keyExtractor={({ sightings }) => idOf(sightings[0]!)}
        renderItem={renderItem}
        initialNumToRender={7}
        windowSize={7}
        ListHeaderComponent={header || null}
        ListEmptyComponent={empty}
        refreshControl={<PullToRefresh />}
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  aside: { display: 'none' },
  list: { borderBottomWidth: 1, borderColor: colors.hairline },
  rows: { width: '100%', maxWidth: SIZE.panel + 2 * SPACE.lg, alignSelf: 'center' },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
}));
