import { useDeferredValue, useMemo, useState } from 'react';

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

export function useScene(hidesUserOverlays: boolean): Scene {
  const period = usePeriod();
  // Deferred, so that sheets and bars paint before up to 250 markers are rebuilt.
  const view = useDeferredValue(useCamera((camera) => camera.viewport));
  const selection = useDeferredValue(useSelection(period));
  const count = useDeferredValue(useViewAnswer().count);
  const { hotspots, perimeters } = useCanadaLayers();
  const olderBefore = useDeferredValue(useDevice(({ now }) => olderBeforeOf(period, now)));
  const stack = usePanels((panels) => panels.stack);
  const fix = useLocate((locate) => locate.fix);

  const [buildDetectionMarkers] = useState(createDetectionLayer);
  const [reuseUnchangedMarkers] = useState(createMarkerKeeper);
  const buildHotspotMarkers = useMemo(() => createHotspotLayer(hotspots), [hotspots]);
  const buildPolygons = useMemo(() => createOutliner(perimeters), [perimeters]);
  const budget = DATA_BUDGET - Math.min(hotspots.length, HOTSPOT_RESERVE);

  const dataMarkers = useMemo(() => {
    if (!view) return [];
    const detectionMarkers = buildDetectionMarkers({ selection, view, count, olderBefore, budget });
    const hotspotMarkers = buildHotspotMarkers(
      view,
      detectionMarkers,
      DATA_BUDGET - detectionMarkers.length,
    );
    // In z-order: a hotspot may overlap a cluster, but never a single detection.
    return [
      ...detectionMarkers.filter(({ kind }) => kind === 'cluster'),
      ...hotspotMarkers,
      ...detectionMarkers.filter(({ kind }) => kind === 'point'),
    ];
  }, [buildDetectionMarkers, buildHotspotMarkers, selection, view, count, olderBefore, budget]);
  const polygons = useMemo(() => (view ? buildPolygons(view) : []), [buildPolygons, view]);
  const { pins, circles } = useMemo(
    () => (hidesUserOverlays ? overlaysOf([], null) : overlaysOf(stack, fix)),
    [hidesUserOverlays, stack, fix],
  );

  return useMemo(
    () => ({ markers: reuseUnchangedMarkers([...dataMarkers, ...pins]), polygons, circles }),
    [reuseUnchangedMarkers, dataMarkers, pins, polygons, circles],
  );
}
