import { useLayoutEffect } from 'react';

import { useStores } from '@/hooks/useStores';
import { boxOf } from '@/models/geo/box';
import { centreOn } from '@/models/map/camera';

/** Below this zoom, shifting the camera would request many new cells. */
const MIN_RECENTRE_ZOOM = 5;

/** Keeps the centre of the uncovered map area centred while a sheet opens and closes. */
export function useKeepCentreVisible(): void {
  const { camera } = useStores();
  useLayoutEffect(() => {
    function lockVisibleCentre(): void {
      const { viewport, covered } = camera.getState();
      if (!viewport || viewport.zoom < MIN_RECENTRE_ZOOM) return;
      const { top, right, bottom, left } = covered;
      const mirroredInsets = { top: bottom, right: left, bottom: top, left: right };
      const visibleCentre = centreOn(viewport, viewport.zoom, mirroredInsets);
      camera.show({ box: boxOf([visibleCentre]), maxZoom: viewport.zoom });
    }
    lockVisibleCentre();
    return lockVisibleCentre;
  }, [camera]);
}
