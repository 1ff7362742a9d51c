import { useMemo, useState } from 'react';

import { MAX_MARKERS } from '@/constants/limits';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { useCamera, useDevice, useLocate, usePanels } from '@/hooks/useStores';
import { createOutliner } from '@/models/canada/outlines';
import { olderBeforeOf } from '@/models/fires/period';
import { createDetectionLayer } from '@/models/map/detectionLayer';
import { createHotspotLayer } from '@/models/map/hotspotLayer';
import { createMarkerKeeper } from '@/models/map/keepUnchanged';
import { MAX_PINS, overlaysOf } from '@/models/map/overlays';
import type { Scene } from '@/models/map/scene';

import { useViewAnswer } from '../ViewAnswer';
import { useCanadaLayers } from './useCanadaLayers';

const DATA_BUDGET = MAX_MARKERS - MAX_PINS;
const HOTSPOT_RESERVE = 26;

export function useScene(impersonal: boolean): Scene {
  const view = useCamera((camera) => camera.viewport);
  const period = usePeriod();
  const selection = useSelection(period);
  const { count } = useViewAnswer();
  const { hotspots, perimeters } = useCanadaLayers();
  const olderBefore = useDevice(({ now }) => olderBeforeOf(period, now));
  const stack = usePanels((panels) => panels.stack);
  const fix = useLocate((locate) => locate.fix);

  const [layDetections] = useState(createDetectionLayer);
  const [keepUnchanged] = useState(createMarkerKeeper);
  const layHotspots = useMemo(() => createHotspotLayer(hotspots), [hotspots]);
  const outline = useMemo(() => createOutliner(perimeters), [perimeters]);
  const budget = DATA_BUDGET - Math.min(hotspots.length, HOTSPOT_RESERVE);

  const data = useMemo(() => {
    if (!view) return [];
    const detections = layDetections({ selection, view, count, olderBefore, budget });
    const diamonds = layHotspots(view, detections, DATA_BUDGET - detections.length);
    // Later markers lie on top: a diamond may touch a cluster, but never hides a single detection.
    const ofKind = (wanted: string) => detections.filter(({ kind }) => kind === wanted);
    return [...ofKind('cluster'), ...diamonds, ...ofKind('point')];
  }, [layDetections, layHotspots, selection, view, count, olderBefore, budget]);
  const polygons = useMemo(() => (view ? outline(view) : []), [outline, view]);
  const { pins, circles } = useMemo(
    () => (impersonal ? overlaysOf([], null) : overlaysOf(stack, fix)),
    [impersonal, stack, fix],
  );

  return useMemo(
    () => ({ markers: keepUnchanged([...data, ...pins]), polygons, circles }),
    [keepUnchanged, data, pins, polygons, circles],
  );
}
