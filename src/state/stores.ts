import type { Country } from '@/models/countries/countries';
import { RETRY, ROUTINE } from '@/models/coverage/freshness';
import { LIVE } from '@/models/fires/period';
import type { Services } from '@/services/services';

import { openCoreStores } from './coreStores';
import { createDemands } from './demands';
import { keepCurrent } from './keepCurrent';
import { createRefreshStore } from './refresh';

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** The whole app short of its screens, running until `close` is called. */
export async function openStores(services: Services) {
  const core = await openCoreStores(services);
  const { fires, hotspots, perimeters } = core;
  const demands = createDemands(core, services.clock);
  const refresh = createRefreshStore(core, demands, services.clock);
  const stops = [keepCurrent(core, demands, refresh), core.device.watch()];
  // Both reads overlap with the first render.
  void core.places.load();
  void fires.restore(core.settings.getState().country.cells, LIVE);

  return {
    ...core,
    services,
    refresh,
    /** Fetches what is missing or failed, and nothing that is held. */
    retry: () => Promise.all([demands.detections(RETRY), demands.canada(RETRY)]),

    chooseCountry({ code, home }: Country): void {
      core.panels.record({ type: 'allClosed' });
      core.camera.show({ box: home });
      core.settings.change({ countryCode: code });
    },

    /** Closes whatever may have caused a render error. */
    returnToStart(): void {
      core.panels.setState({ stack: [], listed: false });
      core.history.leave();
      core.search.clear();
      core.camera.show({ box: core.settings.getState().country.home });
    },

    async clearCache(): Promise<void> {
      hotspots.clear();
      perimeters.clear();
      core.notices.tell({ kind: (await fires.clear()) ? 'cacheCleared' : 'actionFailed' });
      void demands.detections(ROUTINE);
      void demands.canada(ROUTINE);
    },

    close(): void {
      const running = [core.locate.stop, core.history.stop, core.search.clear];
      [...stops, ...running, fires.startAfresh, hotspots.clear, perimeters.clear].forEach((stop) =>
        stop(),
      );
    },
  };
}
