import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { STALE_AFTER } from '@/constants/limits';
import { usePeriod, useViewCells } from '@/hooks/useFireData';
import { type Format, useFormat } from '@/hooks/useFormat';
import {
  useDevice,
  useFires,
  useHotspots,
  usePerimeters,
  useSettings,
  useStores,
} from '@/hooks/useStores';
import type { Coverage } from '@/models/coverage/coverage';
import { enabledFeeds, feedsOf } from '@/models/fires/period';
import { isLayerStale, touchesCanada } from '@/state/canada';

import { seeThrough } from './BarColumn';
import { Pill } from './Pill';
import { useCanadaLayers } from '../canvas/useCanadaLayers';

function describeUpdate({ checkedAt, loading, touched }: Coverage, { t, atTime }: Format): string {
  if (checkedAt !== null) return t('status.updated', { time: atTime(checkedAt) });
  if (loading) return t('status.loading');
  return t(touched ? 'status.archive' : 'status.idle');
}

/** With both sources hidden, their data still has an age. */
function useViewCoverage(): Coverage {
  const cover = useFires((fires) => fires.cover);
  const filters = useSettings((settings) => settings.filters);
  const [cells, period] = [useViewCells(), usePeriod()];
  return useMemo(() => {
    const shown = enabledFeeds(period, filters);
    const feeds = shown.length > 0 ? shown : feedsOf(period);
    return cover({ cells, period, feeds, maxAge: STALE_AFTER });
  }, [cover, cells, period, filters]);
}

/** True when a Canadian layer that is drawn in this view is stale. */
function useHasStaleLayer(): boolean {
  const now = useStores().services.clock();
  const { hotspots, perimeters } = useCanadaLayers();
  const hotspotsFetchedAt = useHotspots((layer) => layer.fetchedAt);
  const perimetersFetchedAt = usePerimeters((layer) => layer.fetchedAt);
  if (!touchesCanada(useViewCells())) return false;
  return (
    (hotspots.length > 0 && isLayerStale(hotspotsFetchedAt, now)) ||
    (perimeters.length > 0 && isLayerStale(perimetersFetchedAt, now))
  );
}

export const StatusPill = memo(function StatusPill() {
  const format = useFormat();
  const { t } = format;
  const { panels } = useStores();
  const country = useSettings((settings) => settings.country.names[settings.spokenLanguage]);
  const online = useDevice((device) => device.online);
  const coverage = useViewCoverage();
  const hasStaleLayer = useHasStaleLayer();
  const update = describeUpdate(coverage, format);

  return (
    <Row wrap style={[styles.row, seeThrough]}>
      <Touchable
        testID="status-pill"
        accessibilityHint={t('status.title')}
        onPress={() => panels.record({ type: 'followed', panel: { kind: 'status' } })}
        style={styles.target}
      >
        <Announced message={update}>
          <Pill lead={country} detail={update} />
        </Announced>
      </Touchable>
      {(coverage.stale || hasStaleLayer) && (
        <Announced role="status" message={t('status.stale')}>
          <Chip icon="clock-alert-outline" label={t('status.stale')} fill="modis" ink="onModis" />
        </Announced>
      )}
      {!online && (
        <Announced role="status" message={t('status.offline')}>
          <Chip icon="cloud-off-outline" label={t('status.offline')} fill="text" ink="background" />
        </Announced>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  target: { flexShrink: 1 },
});
