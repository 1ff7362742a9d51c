import type { CanadaHotspot } from '../canada/layers';
import { STEPS_PER_DEGREE } from '../fires/tiles';
import { boxContains } from '../geo/box';
import { memoize } from '../memoize';
import { createBinner, levelFor } from './bins';
import { centreOn, toScreen, type Viewport, widen } from './camera';
import { type Group, groupBins, OVERSCAN } from './groups';
import { CLUSTER_SPACING, clusterMarker, pointMarker } from './markers';
import type { DataMarker } from './scene';

/** Most hotspots repeat a detection, so singly they would only clutter a fire seen from afar. */
const POINTS_FROM_ZOOM = 12;
/** A diamond beside detections has no number, so that only one count is read. */
const PLAIN_SIZE = 14;

/** Hotspots are drawn apart from detections and are never added to their counts. */
export function createHotspotLayer(hotspots: readonly CanadaHotspot[]) {
  const binsAt = memoize((level: number) => {
    const { bins, addPoint } = createBinner(level);
    const steps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);
    hotspots.forEach(({ lat, lon }) => addPoint(steps(lat), steps(lon), false));
    return bins;
  });

  return (view: Viewport, detections: readonly DataMarker[], budget: number): DataMarker[] => {
    if (hotspots.length === 0) return [];
    if (view.zoom >= POINTS_FROM_ZOOM) {
      const area = widen(view, OVERSCAN).box;
      const inView = hotspots.filter((hotspot) => boxContains(area, hotspot));
      if (inView.length <= budget) {
        return inView.map((hotspot) => pointMarker(hotspot.id, hotspot, 'hotspot', false));
      }
    }
    const placed = detections.map((marker) => ({ marker, ...toScreen(view, marker) }));
    const tagged = new Set<DataMarker>();

    function toMarker(group: Group): DataMarker | [] {
      const diamond = clusterMarker(group, 'hotspot');
      const isNear = ({ x, y }: { x: number; y: number }) =>
        Math.hypot(x - group.x, y - group.y) < CLUSTER_SPACING;
      const host = placed.find(isNear)?.marker;
      if (!host && group.count > 1) return diamond;
      if (host?.kind !== 'cluster') return { ...diamond, size: PLAIN_SIZE, text: '' };
      if (tagged.has(host)) return [];
      tagged.add(host);
      // On the cluster's upper right shoulder.
      const reach = host.size * Math.SQRT1_2;
      const { lat, lon } = centreOn(host, view.zoom, {
        top: reach,
        right: reach,
        bottom: 0,
        left: 0,
      });
      return { ...diamond, lat, lon, size: PLAIN_SIZE, text: '' };
    }

    const bins = binsAt(levelFor(view.zoom, CLUSTER_SPACING));
    return groupBins(bins, view, CLUSTER_SPACING, budget).flatMap(toMarker);
  };
}
