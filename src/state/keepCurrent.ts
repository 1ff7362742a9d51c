import type { StoreApi } from 'zustand/vanilla';

import { type Attempt, RETRY, ROUTINE, type Urgency } from '@/models/coverage/freshness';
import { cellAt } from '@/models/geo/grid';
import { validAt, type ViewMode } from '@/models/history/viewMode';

import type { CoreStores } from './coreStores';
import type { Demands } from './demands';
import type { RefreshStore } from './refresh';

/** A thumb that is still sliding over unloaded days should not fetch them one by one. */
const SLIDER_SETTLE_MS = 300;

function onChange<State, Value>(
  store: StoreApi<State>,
  pick: (state: State) => Value,
  react: (value: Value, before: Value) => unknown,
): () => void {
  return store.subscribe((state, before) => {
    if (pick(state) !== pick(before)) react(pick(state), pick(before));
  });
}

const monthShown = (view: ViewMode) => (view.mode === 'history' ? view.month : null);

/** Every occasion on which the app fetches by itself, until the returned function is called. */
export function keepCurrent(
  stores: CoreStores,
  demands: Demands,
  refresh: RefreshStore,
): () => void {
  const { settings, device, fires, camera, panels, locate, places } = stores;
  let sliding: ReturnType<typeof setTimeout> | undefined;
  let hasReconnected = false;

  /** The first round waits for the view, so that it shares the country's requests. */
  async function fetchAll(urgency: Urgency): Promise<Attempt[]> {
    if (!camera.getState().viewport) return [];
    const detections = demands.detections(urgency);
    void demands.canada(urgency);
    return detections;
  }
  const fetchAllAloud = () => fetchAll(ROUTINE).then(refresh.reportFailures);

  const stops = [
    onChange(
      camera,
      ({ viewport }) => viewport,
      (_, before) =>
        before ? Promise.all([demands.view(ROUTINE), demands.canada(ROUTINE)]) : fetchAllAloud(),
    ),
    onChange(
      panels,
      ({ stack }) => stack,
      () => {
        camera.release();
        return demands.ring(ROUTINE);
      },
    ),
    onChange(
      locate,
      ({ fix }) => fix && cellAt(fix.lat, fix.lon),
      () => demands.ring(ROUTINE),
    ),
    onChange(
      places,
      ({ saved }) => saved.length,
      () => fetchAll(ROUTINE),
    ),

    onChange(settings, ({ country }) => country, fetchAllAloud),
    onChange(
      settings,
      ({ mapKey }) => mapKey,
      () => {
        fires.startAfresh();
        return fetchAll(ROUTINE);
      },
    ),
    onChange(
      settings,
      (s) => [s.canadaHotspots, s.canadaPerimeters].join(),
      () => demands.canada(RETRY),
    ),
    onChange(
      settings,
      ({ viewMode }) => viewMode,
      (viewMode, before) => {
        clearTimeout(sliding);
        if (monthShown(viewMode) === monthShown(before)) {
          return (sliding = setTimeout(() => fetchAll(ROUTINE), SLIDER_SETTLE_MS));
        }
        fires.releasePast();
        return fetchAll(ROUTINE);
      },
    ),

    device.subscribe(({ now, online, inFront }, before) => {
      hasReconnected ||= online && !before.online;
      if (!inFront) return;
      const viewMode = validAt(settings.getState().viewMode, now);
      if (now !== before.now && viewMode !== settings.getState().viewMode)
        settings.change({ viewMode });
      // The tick is what notices a checkpoint, or that a failure has been left alone long enough.
      const fetching = fetchAll(hasReconnected ? RETRY : ROUTINE);
      hasReconnected = false;
      if (!before.inFront) void fetching.then(refresh.reportFailures);
    }),
  ];

  return () => {
    clearTimeout(sliding);
    stops.forEach((stop) => stop());
  };
}
