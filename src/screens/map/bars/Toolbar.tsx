import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLocate, useSettings, useStores } from '@/hooks/useStores';
import { areDefault } from '@/models/fires/filters';
import type { Panel } from '@/models/panels';

import { RefreshTool } from './RefreshTool';
import { Tool } from './Tool';

export const Toolbar = memo(function Toolbar() {
  const { t } = useFormat();
  const { panels, locate, history, settings } = useStores();
  const filtered = useSettings(({ filters }) => !areDefault(filters));
  const inHistory = useSettings(({ viewMode }) => viewMode.mode === 'history');
  const located = useLocate(({ fix }) => fix !== null);
  const open = (panel: Panel) => panels.record({ type: 'opened', panel });

  function openLocate(): void {
    history.leave();
    locate.start();
    open({ kind: 'locate', radiusKm: settings.getState().locateRadiusKm });
  }

  function openHistory(): void {
    open({ kind: 'history' });
    history.enter();
  }

  return (
    <Glass role="toolbar" style={styles.toolbar}>
      <Tool name={t('tools.locate')} icon="crosshairs-gps" active={located} onPress={openLocate} />
      <RefreshTool />
      <Tool
        name={t('tools.filters')}
        icon="tune-variant"
        mark={filtered ? t('filters.changed') : undefined}
        onPress={() => open({ kind: 'filters' })}
      />
      <Tool
        name={t('tools.layers')}
        icon="layers-outline"
        onPress={() => open({ kind: 'layers' })}
      />
      <Tool name={t('tools.history')} icon="history" active={inHistory} onPress={openHistory} />
    </Glass>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACE.xxs },
});
