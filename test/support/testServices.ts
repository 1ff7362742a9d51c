import { DEFAULT_ADDRESSES as ADDRESSES } from '@/constants/addresses';
import { createCwfisClient } from '@/services/cwfis/cwfisClient';
import { createFirmsClient } from '@/services/firms/firmsClient';
import { createPhotonClient } from '@/services/geocoder/photonClient';
import { createHttp } from '@/services/http';
import type { Services } from '@/services/services';

import { STAND_IN_KEY } from '../../dev/standInKey';
import { createDisk } from '../stand-ins/device/disk';
import { createLocationStandIn } from '../stand-ins/device/location';
import { createLinksStandIn, createSharingStandIn } from '../stand-ins/device/otherApps';
import { createLifecycleStandIn, createNetworkStandIn } from '../stand-ins/device/switches';
import { createStandIns } from '../stand-ins/services';

interface Options extends Partial<Pick<Services, 'builtInMapKey' | 'locale'>> {
  /** The true time. By default it follows `Date.now`, and so Jest's fake timers. */
  now?: () => number;
  /** Scales the number of fires. The default leaves a few near Jasper, Yosemite and the Grampians. */
  density?: number;
}

/** The real clients on a stand-in phone, and the controls of that phone and of the services. */
export async function createTestServices({
  now = () => Date.now(),
  density = 0,
  builtInMapKey = STAND_IN_KEY,
  locale = { languageTags: ['en-CA'], region: 'CA' },
}: Options = {}) {
  let [clockError, ids] = [0, 0];
  const clock = () => now() + clockError;
  const standIns = createStandIns({ mapKey: STAND_IN_KEY, now, density });
  const disk = await createDisk();
  const network = createNetworkStandIn();
  const lifecycle = createLifecycleStandIn();
  const location = createLocationStandIn(clock);
  const links = createLinksStandIn();
  const sharing = createSharingStandIn();

  const http = createHttp(async (url, init) => {
    if (!network.isOnline()) throw new TypeError('Network request failed');
    return standIns.fetch(url, init);
  });
  const services: Services = {
    clock,
    newId: () => `place-${++ids}`,
    version: '1.0.0',
    builtInMapKey,
    locale,
    firms: createFirmsClient({ http, origin: ADDRESSES.firmsOrigin, clock }),
    canada: createCwfisClient({
      http,
      url: ADDRESSES.cwfisUrl,
      hotspotsLayer: ADDRESSES.cwfisHotspotsLayer,
      perimetersLayer: ADDRESSES.cwfisPerimetersLayer,
    }),
    createGeocoder: (language) =>
      createPhotonClient({ http, origin: ADDRESSES.photonOrigin, language }),
    ...disk.mount(),
    network: network.service,
    lifecycle: lifecycle.service,
    location: location.service,
    links: links.service,
    sharing: sharing.service,
  };

  return {
    services,
    /** The services of the app's next run. Those of the last one lose their storage at once. */
    relaunch: (): Services => ({ ...services, ...disk.mount() }),
    /** How far the phone's clock is ahead of the true time. */
    setClockError: (error: number) => void (clockError = error),
    standIns,
    disk,
    network,
    lifecycle,
    location,
    links,
    sharing,
  };
}
