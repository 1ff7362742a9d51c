import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useReducer,
  useState,
} from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';

import type { Camera } from '@/models/map/camera';

import { createCameraPilot } from './cameraPilot';
import type { MapCanvasProps } from './MapCanvas';
import type { Frame, MapProvider } from './MapProvider';

const useCounter = () => useReducer((count: number) => count + 1, 0);

/** Ties a native map's camera to `target` and `onMoved`. */
export function useNativeCamera(
  map: RefObject<MapView | null>,
  provider: MapProvider,
  frame: Frame,
  { target, animated, onMoved }: Pick<MapCanvasProps, 'target' | 'animated' | 'onMoved'>,
) {
  // Both events go through state, as the library cannot query a view until it has rendered twice.
  const [starts, countStart] = useCounter();
  const [rests, countRest] = useCounter();
  const [pilot] = useState(() => createCameraPilot(provider, { target, animated, frame, starts }));
  const [startProps] = useState(() => provider.startAt(target, frame));
  const ready = starts > 0;

  useLayoutEffect(() => {
    if (!ready || !map.current) return;
    const alreadyThere = pilot.steer(map.current, { target, animated, frame, starts });
    if (alreadyThere) onMoved(target);
  });

  const report = useEffectEvent((camera: Camera) => onMoved(camera));
  useEffect(() => {
    const view = map.current;
    if (!ready || rests === 0 || !view) return;
    void pilot.rest(view).then((camera) => camera && report(camera));
  }, [map, pilot, ready, rests]);

  const viewProps: MapViewProps = {
    ...startProps,
    onMapReady: countStart,
    onRegionChangeStart: (_region, { isGesture }) => isGesture && pilot.yieldToUser(),
    onRegionChangeComplete: () => countRest(),
  };
  return { viewProps, holdStill: () => map.current && pilot.holdStill(map.current) };
}
