import { CLUSTERS_ONLY_ABOVE } from '@/constants/limits';

import { type Bin, createBinner, levelFor } from './bins';
import { type Viewport, widen } from './camera';
import { type Group, groupBins, OVERSCAN } from './groups';
import { CLUSTER_SPACING, clusterMarker, pointMarker } from './markers';
import type { DataMarker } from './scene';
import { Tally } from './tally';
import { countIn } from '../fires/counts';
import { idOf, type Sighting, sightingsIn } from '../fires/detection';
import { instrumentOf } from '../fires/feeds';
import { patchesOf, scan } from '../fires/scan';
import type { CellSelection, Selection } from '../fires/selection';
import { TILE_BITS } from '../fires/tiles';
import { type Box, boxOf } from '../geo/box';
import { type Cell, cellAt } from '../geo/grid';

/** From here in, a fire's pixels lie far enough apart to show its shape. */
const POINTS_FROM_ZOOM = 8;

export interface LayerInput {
  selection: Selection;
  view: Viewport;
  /** The selected detections on the canvas. */
  count: number;
  /** Detections seen before this time are drawn paler. */
  olderBefore: number;
  budget: number;
}

/** The result remembers each cell's sums, so that pans, zooms and new data redo little. */
export function createDetectionLayer(): (input: LayerInput) => DataMarker[] {
  let cells = new Map<Cell, { selected: CellSelection; tally: Tally }>();
  let tallied: Selection = [];

  function follow(selection: Selection): void {
    const before = cells;
    cells = new Map();
    selection.forEach((selected) => {
      const { cell } = selected;
      cells.set(cell, { selected, tally: before.get(cell)?.tally ?? new Tally(cell) });
    });
    tallied = selection;
  }

  function binsIn(area: Box, level: number): Bin[] {
    if (level <= TILE_BITS) {
      const touched = new Set(patchesOf(tallied, area).map(({ selected }) => selected));
      const bins: Bin[] = [];
      touched.forEach(({ cell, slices }) =>
        bins.push(...cells.get(cell)!.tally.bins(slices, level)),
      );
      return bins;
    }
    const { bins, addPoint } = createBinner(level);
    scan(tallied, area, (slice, _, lat, lon) => addPoint(lat, lon, slice.block.feed !== 'modis'));
    return bins;
  }

  /** The centroid of a group of one is that detection's exact position. */
  function loneSighting(group: Group): Sighting {
    return sightingsIn([cells.get(cellAt(group.lat, group.lon))!.selected], boxOf([group]))[0]!;
  }

  return ({ selection, view, count, olderBefore, budget }) => {
    if (selection !== tallied) follow(selection);
    const area = widen(view, OVERSCAN).box;
    const clustersOnly = count > CLUSTERS_ONLY_ABOVE;
    const toPoint = (seen: Sighting) =>
      pointMarker(idOf(seen), seen, instrumentOf(seen.slice.block.feed), seen.seenAt < olderBefore);

    if (view.zoom >= POINTS_FROM_ZOOM && count <= budget && countIn(selection, area) <= budget) {
      const oldestFirst = sightingsIn(selection, area).sort((a, b) => a.seenAt - b.seenAt);
      return oldestFirst.map(toPoint);
    }
    const bins = binsIn(area, levelFor(view.zoom, CLUSTER_SPACING));
    return groupBins(bins, view, CLUSTER_SPACING, budget).map((group) =>
      group.count === 1 && !clustersOnly
        ? toPoint(loneSighting(group))
        : clusterMarker(group, group.viirs * 2 >= group.count ? 'VIIRS' : 'MODIS'),
    );
  };
}
