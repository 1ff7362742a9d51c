import { useFormat } from '@/hooks/useFormat';
import { RADII_KM, type RadiusKm } from '@/models/places/ring';

import { Segmented } from '../ui/Segmented';

export function RadiusPicker(props: { chosen: RadiusKm; onChoose(radiusKm: RadiusKm): void }) {
  const { t, distance } = useFormat();
  return <Segmented label={t('ring.radius')} values={RADII_KM} nameOf={distance} {...props} />;
}
