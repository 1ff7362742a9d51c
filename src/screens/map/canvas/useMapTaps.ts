import { useMemo } from 'react';

import type { MapCanvasProps } from '@/components/map/MapCanvas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { useStores } from '@/hooks/useStores';
import { outcomeOfTap } from '@/models/map/taps';
import { placeAt } from '@/models/search/placeAt';

import { useCanadaLayers } from './useCanadaLayers';

export function useMapTaps(): Pick<
  MapCanvasProps,
  'onMarkerPress' | 'onPolygonPress' | 'onLongPress'
> {
  const { camera, panels } = useStores();
  const { showPlace } = useAppNavigation();
  const selection = useSelection(usePeriod());
  const { hotspots, perimeters } = useCanadaLayers();

  return useMemo(
    () => ({
      onMarkerPress(marker) {
        const { viewport, covered } = camera.getState();
        const outcome =
          viewport && outcomeOfTap(marker, { selection, hotspots }, viewport, covered);
        if (outcome && 'kind' in outcome) panels.record({ type: 'pickedOnMap', panel: outcome });
        else if (outcome) camera.moveTo(outcome);
      },
      onPolygonPress({ perimeterId }) {
        const perimeter = perimeters.find(({ id }) => id === perimeterId);
        if (perimeter)
          panels.record({ type: 'pickedOnMap', panel: { kind: 'perimeter', perimeter } });
      },
      onLongPress: (position) => showPlace(placeAt(position), 'map'),
    }),
    [camera, panels, showPlace, selection, hotspots, perimeters],
  );
}
