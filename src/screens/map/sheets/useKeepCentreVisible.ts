import { useLayoutEffect } from 'react';

import { useStores } from '@/hooks/useStores';
import { boxOf } from '@/models/geo/box';
import { centreOn } from '@/models/map/camera';

/** Keeps the centre of the uncovered map area centred while a sheet opens and closes. */
export function useKeepCentreVisible(): void {
  const { camera } = useStores();
  useLayoutEffect(() => {
    function lockVisibleCentre(): void {
      const { viewport, covered } = camera.getState();
      if (!viewport) return;
      const { top, right, bottom, left } = covered;
      const mirroredInsets = { top: bottom, right: left, bottom: top, left: right };
      const visibleCentre = centreOn(viewport, viewport.zoom, mirroredInsets);
      camera.show({ box: boxOf([visibleCentre]), maxZoom: viewport.zoom });
    }
    lockVisibleCentre();
    return lockVisibleCentre;
  }, [camera]);
}
