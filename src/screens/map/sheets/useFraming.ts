import { use, useEffectEvent, useLayoutEffect } from 'react';

import { useStores } from '@/hooks/useStores';
import type { Box } from '@/models/geo/box';

import { IsTopContext } from './sheetContexts';

/** Keeps what a sheet describes in view beside it. Without `maxZoom` the map comes no closer. */
export function useFraming(box: Box | null, maxZoom?: number): void {
  const { camera } = useStores();
  const isTop = use(IsTopContext);
  const show = useEffectEvent(() => {
    if (box && isTop) camera.show({ box, maxZoom: maxZoom ?? camera.getState().viewport?.zoom });
  });
  // By value, so that new data about the same ground does not undo the user's pan.
  useLayoutEffect(() => show(), [isTop, box?.west, box?.south, box?.east, box?.north]);
}
