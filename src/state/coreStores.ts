import { withOutageCheck } from '@/services/firms/outageCheck';
import { createCache } from '@/services/local/cache';
import type { Services } from '@/services/services';

import { createCameraStore } from './camera';
import { createCanadaLayers } from './canada';
import { createDeviceStore } from './device';
import { createFireStore } from './fires/fireStore';
import { trustProvenKeys } from './fires/keyedSource';
import { createHistoryStore } from './history';
import { createLocateStore } from './locate';
import { createNoticeStore } from './notices';
import { createPanelStore } from './panels';
import { createPlacesStore } from './places';
import { createSearchStore } from './search';
import { openSettingsStore } from './settings';

export type CoreStores = Awaited<ReturnType<typeof openCoreStores>>;

/** The stores that hold state. None of them decides when to fetch. */
export async function openCoreStores(services: Services) {
  const { clock } = services;
  const notices = createNoticeStore();
  const settings = await openSettingsStore(services, notices);
  const device = createDeviceStore(services);
  const cache = createCache(services.sql, notices.reportStorage);
  const firms = trustProvenKeys(withOutageCheck(services.firms, clock), settings);
  return {
    notices,
    settings,
    device,
    fires: createFireStore({ firms, clock, cache, settings, device }),
    ...createCanadaLayers(services, cache, device),
    places: createPlacesStore(services, notices),
    camera: createCameraStore(settings.getState().country.home),
    panels: createPanelStore(),
    locate: createLocateStore(services.location, device),
    history: createHistoryStore(settings, clock),
    search: createSearchStore(services, settings, device),
    checkMapKey: firms.checkKey,
    cacheSize: cache.sizeInBytes,
  };
}
