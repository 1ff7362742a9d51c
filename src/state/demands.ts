import { RECENT_DAYS, RING_MAX_AGE } from '@/constants/limits';
import type { Attempt, Urgency } from '@/models/coverage/freshness';
import { lastDays } from '@/models/days';
import { LIVE } from '@/models/fires/period';
import { type Cell, cellsTouching } from '@/models/geo/grid';
import type { Position } from '@/models/geo/position';
import { exceedsBudget, periodOf } from '@/models/history/viewMode';
import { cellsToFetchAround } from '@/models/places/ring';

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

  async function ring(urgency: Urgency): Promise<Attempt[]> {
    const centre = ringCentre();
    if (!centre) return [];
    const maxAge = Math.min(urgency.maxAge, RING_MAX_AGE);
    const fetching = fires.ensure(cellsToFetchAround(centre), period(), { ...urgency, maxAge });
    void fires.restore(cellsToFetchAround(centre), lastDays(RECENT_DAYS, clock()));
    return fetching;
  }

  async function view(urgency: Urgency): Promise<Attempt[]> {
    const cells = viewCells();
    return exceedsBudget(cells.length, period()) ? [] : fires.ensure(cells, period(), urgency);
  }

  /** The country, the saved rings and the live view go together, so that they share requests. */
  async function detections(urgency: Urgency): Promise<Attempt[]> {
    const rings = [...new Set(places.getState().saved.flatMap(cellsToFetchAround))];
    const isLive = period() === LIVE;
    const cells = new Set([
      ...settings.getState().country.cells,
      ...rings,
      ...(isLive ? viewCells() : []),
    ]);
    const fetching = [
      ring(urgency),
      fires.ensure([...cells], LIVE, urgency),
      isLive ? [] : view(urgency),
    ];
    void fires.restore(rings, lastDays(RECENT_DAYS, clock()));
    return (await Promise.all(fetching)).flat();
  }

  async function canada(urgency: Urgency): Promise<Attempt[]> {
    const { country, canadaHotspots, canadaPerimeters } = settings.getState();
    if (country.code !== 'CAN' && !touchesCanada(viewCells())) return [];
    const fetching = [
      canadaHotspots ? hotspots.ensure(urgency) : [],
      canadaPerimeters ? perimeters.ensure(urgency) : [],
    ];
    return (await Promise.all(fetching)).flat();
  }

  return { period, viewCells, ringCentre, ring, view, detections, canada };
}
