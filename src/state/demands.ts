import { RECENT_DAYS, RING_MAX_AGE } from '@/constants/limits';
import { type Attempt, type Urgency, withinAge } from '@/models/coverage/freshness';
import { lastDays } from '@/models/days';
import { LIVE } from '@/models/fires/period';
import { type Box, boxContains } from '@/models/geo/box';
import { type Cell, cellAt, cellBox, cellsTouching } from '@/models/geo/grid';
import type { Position } from '@/models/geo/position';
import { exceedsBudget, periodOf } from '@/models/history/viewMode';
import { cellsOfRing, cellsToFetchAround } from '@/models/places/ring';

import { touchesCanada } from './canada';
import type { CoreStores } from './coreStores';

export type Demands = ReturnType<typeof createDemands>;

/** What the screens need at this moment, turned into calls on the fire and layer stores. */
export function createDemands(stores: CoreStores, clock: () => number) {
  const { settings, fires, camera, panels, locate, places, hotspots, perimeters } = stores;
  const period = () => periodOf(settings.getState().viewMode);

  function viewCells(): Cell[] {
    const { viewport } = camera.getState();
    return viewport ? cellsTouching(viewport.box) : [];
  }

  function ringCentre(): Position | null {
    const report = panels
      .getState()
      .stack.find(({ kind }) => kind === 'place' || kind === 'locate');
    if (!report) return null;
    return report.kind === 'place' ? report.place : locate.getState().fix;
  }

  /** The centre of the last report. The camera stays on it after its sheet closes. */
  let framedCentre: Position | null = null;

  /** Pads a view that contains `framedCentre`, so its cells do not reveal the position within a cell. */
  function getViewCellsToFetch(): Cell[] {
    const box = camera.getState().viewport?.box;
    framedCentre = ringCentre() ?? framedCentre;
    if (box && framedCentre && boxContains(box, framedCentre))
      return cellsTouching(fromAnywhereInCell(box, framedCentre));
    framedCentre = null;
    return viewCells();
  }

  async function ring(urgency: Urgency): Promise<Attempt[]> {
    const centre = ringCentre();
    if (!centre) return [];
    const cells = cellsToFetchAround(centre);
    const fetching = fires.ensure(cells, period(), withinAge(RING_MAX_AGE, urgency));
    void fires.restore(cells, lastDays(RECENT_DAYS, clock()));
    return fetching;
  }

  async function view(urgency: Urgency): Promise<Attempt[]> {
    if (exceedsBudget(viewCells().length, period())) return [];
    return fires.ensure(getViewCellsToFetch(), period(), urgency);
  }

  /** The country, the saved rings and the live view go together, so that they share requests. */
  async function detections(urgency: Urgency): Promise<Attempt[]> {
    const rings = [...new Set(places.getState().saved.flatMap(cellsToFetchAround))];
    const cells = new Set([
      ...settings.getState().country.cells,
      ...rings,
      ...(period() === LIVE ? getViewCellsToFetch() : []),
    ]);
    // A live view asks for itself too: without a key, open sea is fetched only when it is alone.
    const fetching = [ring(urgency), fires.ensure([...cells], LIVE, urgency), view(urgency)];
    void fires.restore(rings, lastDays(RECENT_DAYS, clock()));
    // Saved places report cached perimeters even when the layer is not fetched.
    if (touchesCanada(places.getState().saved.flatMap(cellsOfRing)))
      void perimeters.restoreFromCache();
    return (await Promise.all(fetching)).flat();
  }

  async function canada(urgency: Urgency): Promise<Attempt[]> {
    const { country, canadaHotspots, canadaPerimeters } = settings.getState();
    if (country.code !== 'CAN' && !touchesCanada(getViewCellsToFetch())) return [];
    const fetching = [
      canadaHotspots ? hotspots.ensure(urgency) : [],
      canadaPerimeters ? perimeters.ensure(urgency) : [],
    ];
    return (await Promise.all(fetching)).flat();
  }

  return { period, viewCells, ringCentre, ring, view, detections, canada };
}

/** All the ground that a box sweeps as it follows a position over the whole of its cell. */
function fromAnywhereInCell(box: Box, { lat, lon }: Position): Box {
  const cell = cellBox(cellAt(lat, lon));
  return {
    west: box.west + cell.west - lon,
    south: box.south + cell.south - lat,
    east: box.east + cell.east - lon,
    north: box.north + cell.north - lat,
  };
}
