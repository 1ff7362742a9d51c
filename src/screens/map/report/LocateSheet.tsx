import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describePosition } from '@/components/wording';
import { useFormat } from '@/hooks/useFormat';
import { useLinks } from '@/hooks/useLinks';
import { useLocate, useStores } from '@/hooks/useStores';
import { distanceKm } from '@/models/geo/position';
import { MAX_ZOOM } from '@/models/map/camera';
import { boxOfRing, type RadiusKm } from '@/models/places/ring';
import type { Fix } from '@/services/device/location';

import { FixWarning } from './FixWarning';
import { RingReport } from './RingReport';
import { SheetFrame } from '../sheets/SheetFrame';
import { useFraming } from '../sheets/useFraming';

/** The camera follows only once the user has moved this share of the radius. */
const REFRAME_SHARE = 0.1;

const OBSTACLE_ICONS = {
  denied: 'crosshairs-off',
  servicesOff: 'crosshairs-off',
  noFix: 'crosshairs-question',
} as const;

export function LocateSheet({ radiusKm }: { radiusKm: RadiusKm }) {
  const { t } = useFormat();
  const { locate } = useStores();
  const { openSettings } = useLinks();
  const { status, fix } = useLocate((state) => state);
  if (fix) return <Surroundings fix={fix} radiusKm={radiusKm} />;

  const isBlocked = status === 'denied' || status === 'servicesOff' || status === 'noFix';
  return (
    <SheetFrame title={t('locate.title')}>
      {isBlocked ? (
        <EmptyState
          icon={OBSTACLE_ICONS[status]}
          title={t(`locate.${status}`)}
          message={t(`locate.${status}Help`)}
        >
          {status === 'denied' && (
            <Button label={t('locate.openSettings')} onPress={openSettings} />
          )}
          <Button
            tone={status === 'denied' ? 'neutral' : 'primary'}
            label={t('common.tryAgain')}
            onPress={locate.start}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="spinner" title={t('locate.seeking')} message={t('locate.private')} />
      )}
    </SheetFrame>
  );
}

function Surroundings({ fix, radiusKm }: { fix: Fix; radiusKm: RadiusKm }) {
  const format = useFormat();
  const { t } = format;
  const { locate, panels, settings } = useStores();
  const { lat, lon } = fix;
  const ring = useMemo(() => ({ lat, lon, radiusKm }), [lat, lon, radiusKm]);

  const [framed, setFramed] = useState(ring);
  if (framed.radiusKm !== radiusKm || distanceKm(framed, ring) > radiusKm * REFRAME_SHARE)
    setFramed(ring);
  useFraming(boxOfRing(framed), MAX_ZOOM);

  function stop(): void {
    panels.record({ type: 'allClosed' });
    locate.stop();
  }

  return (
    <RingReport
      ring={ring}
      title={t('locate.title')}
      subtitle={describePosition(fix, format)}
      action={<Button tone="link" label={t('locate.stop')} onPress={stop} />}
      onRadius={(locateRadiusKm) => settings.change({ locateRadiusKm })}
    >
      <FixWarning />
    </RingReport>
  );
}
