import { useEffect, useReducer } from 'react';

import { SECOND } from '@/constants/time';
import { useFormat } from '@/hooks/useFormat';
import { useDevice, useRefresh, useSettings, useStores } from '@/hooks/useStores';
import { cooldownLeft } from '@/models/coverage/freshness';

import { Tool } from './Tool';

/** The countdown ticks here, so that nothing else is redrawn each second. */
export function RefreshTool() {
  const { t, countdown } = useFormat();
  const { refresh, services } = useStores();
  const refreshing = useRefresh((state) => state.refreshing);
  const online = useDevice((device) => device.online);
  const remaining = cooldownLeft(
    useSettings((settings) => settings.refreshedAt),
    services.clock(),
  );
  // Offline the button stays live, to say why it cannot refresh.
  const waiting = remaining > 0 && online;

  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const ticker = waiting ? setInterval(tick, SECOND) : undefined;
    return () => clearInterval(ticker);
  }, [waiting]);

  return (
    <Tool
      name={t('tools.refresh')}
      icon="refresh"
      countdown={waiting ? countdown(remaining) : undefined}
      busy={refreshing}
      disabled={waiting || refreshing}
      onPress={refresh.refresh}
    />
  );
}
