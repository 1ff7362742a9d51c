import type { CanadaHotspot } from '../canada/layers';
import { idOf, sightingsIn } from '../fires/detection';
import type { Selection } from '../fires/selection';
import { boxContains, boxOf } from '../geo/box';
import { distanceKm } from '../geo/position';
import type { Panel } from '../panels';
import { type Camera, centreOn, fitBox, type Insets, MAX_ZOOM, type Viewport } from './camera';
import type { ClusterMarker, DataMarker } from './scene';

interface Drawn {
  selection: Selection;
  hotspots: readonly CanadaHotspot[];
}

/** Markers this close cover each other even at the closest zoom. */
export const SAME_SPOT_KM = 0.03;
/** A larger cluster is framed by its bins, without reading its rows. */
const MEASURED_UP_TO = 5000;
const FIRE_ZOOM = 13;

/** What a tap on a marker leads to: a sheet, or a closer look. */
export function outcomeOfTap(
  marker: DataMarker,
  drawn: Drawn,
  view: Viewport,
  covered: Insets,
): Panel | Camera | null {
  if (marker.kind === 'cluster') return outcomeOfCluster(marker, drawn, view, covered);
  if (marker.source === 'hotspot') {
    const hotspot = drawn.hotspots.find(({ id }) => id === marker.key);
    return hotspot ? { kind: 'hotspot', hotspot } : null;
  }
  const sighting = sightingsIn(drawn.selection, boxOf([marker])).find(
    (one) => idOf(one) === marker.key,
  );
  return sighting ? { kind: 'detection', sighting } : null;
}

function outcomeOfCluster(
  marker: ClusterMarker,
  drawn: Drawn,
  view: Viewport,
  covered: Insets,
): Panel | Camera {
  const hotspots =
    marker.source === 'hotspot' && drawn.hotspots.filter((one) => boxContains(marker.box, one));
  if (hotspots && hotspots.length === 1) return { kind: 'hotspot', hotspot: hotspots[0]! };

  const members =
    hotspots || (marker.count <= MEASURED_UP_TO ? sightingsIn(drawn.selection, marker.box) : []);
  const box = members.length > 0 ? boxOf(members) : marker.box;
  const middle = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const reachKm = distanceKm(middle, { lat: box.south, lon: box.west });
  if (reachKm < SAME_SPOT_KM || view.zoom > MAX_ZOOM - 1) {
    return { kind: 'spot', spot: { ...middle, radiusKm: reachKm + SAME_SPOT_KM } };
  }
  const fitting = fitBox(box, view, covered, Math.max(FIRE_ZOOM, view.zoom + 1));
  return fitting.zoom >= view.zoom + 1 ? fitting : centreOn(marker, view.zoom + 1, covered);
}
