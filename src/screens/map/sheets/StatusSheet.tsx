import { StyleSheet } from 'react-native';

import { LegendMark, type MarkKind } from '@/components/LegendMark';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Group } from '@/components/ui/Group';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { STALE_AFTER } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { usePeriod, useViewCells } from '@/hooks/useFireData';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useFires, useHotspots, usePerimeters, useStores } from '@/hooks/useStores';
import type { Coverage } from '@/models/coverage/coverage';
import { statusOf } from '@/models/coverage/verdict';
import { FEED_NAMES, instrumentOf } from '@/models/fires/feeds';
import { feedsOf, LIVE } from '@/models/fires/period';
import { isLayerStale, type LayerState } from '@/state/canada';

import { SheetFrame } from './SheetFrame';

const STATUS_LOOKS = {
  idle: { fill: 'background', ink: 'muted' },
  loading: { fill: 'background', ink: 'muted' },
  fresh: { fill: 'background', ink: 'accent' },
  stale: { fill: 'cautionTint', ink: 'caution' },
  error: { fill: 'dangerTint', ink: 'danger' },
} as const;

interface SourceState extends Omit<Coverage, 'missingFeeds'> {
  name: string;
  mark: MarkKind;
  /** For a source that has no batches. */
  skippedCount?: number;
}

function getLayerState({ fetchedAt, attempt, skippedCount }: LayerState<unknown>, now: number) {
  return {
    touched: fetchedAt !== null,
    checkedAt: fetchedAt,
    stale: isLayerStale(fetchedAt, now),
    loading: attempt?.state === 'loading',
    failure: attempt?.state === 'failed' ? attempt.reason : null,
    gap: null,
    batches: [],
    skippedCount,
  };
}

export function StatusSheet() {
  const { t } = useFormat();
  const { retry, services } = useStores();
  const cover = useFires((fires) => fires.cover);
  const [cells, period, now] = [useViewCells(), usePeriod(), services.clock()];
  const layers: SourceState[] = [
    {
      name: t('layers.canadaHotspots'),
      mark: 'hotspot',
      ...getLayerState(
        useHotspots((layer) => layer),
        now,
      ),
    },
    {
      name: t('layers.canadaPerimeters'),
      mark: 'perimeter',
      ...getLayerState(
        usePerimeters((layer) => layer),
        now,
      ),
    },
  ];
  const sources = [
    ...feedsOf(period).map((feed) => ({
      name: FEED_NAMES[feed],
      mark: instrumentOf(feed),
      ...cover({ cells, period, feeds: [feed], maxAge: STALE_AFTER }),
    })),
    ...layers.filter((layer) => period === LIVE && statusOf(layer) !== 'idle'),
  ];

  return (
    <SheetFrame
      title={t('status.title')}
      subtitle={t('status.subtitle')}
      action={
        sources.some(({ failure }) => failure) && (
          <Button tone="link" label={t('common.retry')} onPress={retry} />
        )
      }
    >
      <Group>
        {sources.map((source) => (
          <SourceRow key={source.name} source={source} />
        ))}
      </Group>
      <Text variant="caption" color="muted">
        {t('status.explanation')}
      </Text>
    </SheetFrame>
  );
}

function SourceRow({ source }: { source: SourceState }) {
  const { t, atTime, age } = useFormat();
  const { name, mark, checkedAt, failure, gap, batches } = source;
  const status = statusOf(source);
  const newestAt = Math.max(0, ...batches.map((batch) => batch.newestAt ?? 0));
  const skippedCount =
    batches.length > 0
      ? batches.reduce((sum, batch) => sum + batch.skippedRows, 0)
      : source.skippedCount;
  const trouble = failure ?? (gap === 'loading' ? null : gap);
  const lines = [
    trouble && t('status.trouble', { reason: t(`gap.${trouble}`) }),
    dotted(
      checkedAt !== null && t('ring.checkedAt', { time: atTime(checkedAt) }),
      skippedCount !== undefined && t('status.skipped', { count: skippedCount }),
    ),
    newestAt > 0 && t('ring.newest', { age: age(newestAt) }),
  ];
  return (
    <Row gap="md" testID="source-status" style={styles.source}>
      <LegendMark kind={mark} />
      <Column grow>
        <Row gap="sm">
          <Column grow>
            <Text variant="heading">{name}</Text>
          </Column>
          <Chip label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />
        </Row>
        <Text variant="caption" color="muted">
          {lines.filter(Boolean).join('\n')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ source: { paddingVertical: SPACE.sm } });
