import { useCallback, useLayoutEffect, useState } from 'react';

import { MAX_GROUPED_DETECTIONS } from '@/constants/limits';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { useSliced } from '@/hooks/useSliced';
import { useCamera, useStores } from '@/hooks/useStores';
import { WORLD } from '@/models/geo/box';
import { firesIn } from '@/models/grouping/fire';

import { useViewAnswer } from '../ViewAnswer';

const NONE = [] as const;

/** While the list stands `aside` for a sheet it keeps its view, and then takes the map back to it. */
export function useFiresInView(aside: boolean) {
  const { camera } = useStores();
  const viewport = useCamera((state) => state.viewport);
  const selection = useSelection(usePeriod());
  const tooMany = useViewAnswer().count > MAX_GROUPED_DETECTIONS;

  const [listed, setListed] = useState({ viewport, tooMany });
  if (!aside && (listed.viewport !== viewport || listed.tooMany !== tooMany))
    setListed({ viewport, tooMany });
  useLayoutEffect(() => (aside ? camera.bookmark() : undefined), [camera, aside]);

  const grouped = listed.tooMany ? NONE : selection;
  const box = listed.viewport?.box ?? WORLD;
  const { result } = useSliced(useCallback(() => firesIn(grouped, box), [grouped, box]));
  return { fires: result ?? NONE, tooMany: listed.tooMany };
}
