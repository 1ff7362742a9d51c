import { countIn } from '@/models/fires/counts';
import { NO_FILTERS } from '@/models/fires/filters';
import { LIVE } from '@/models/fires/period';
import { WORLD } from '@/models/geo/box';

import { openStores } from './stores';
import { createTestServices } from '../../test/support/testServices';

test('fires are fetched, stored and found again offline with the globals of a phone', async () => {
  const { services, relaunch, network } = await createTestServices();
  async function countAfterRun(stores) {
    await stores.retry();
    stores.close();
    return countIn(stores.fires.getState().select(LIVE, NO_FILTERS), WORLD);
  }

  const fetched = await countAfterRun(await openStores(services));
  network.setOnline(false);
  expect(fetched).toBeGreaterThan(0);
  expect(await countAfterRun(await openStores(relaunch()))).toBe(fetched);
});
