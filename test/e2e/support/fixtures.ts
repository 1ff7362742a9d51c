import { test as base, expect } from '@playwright/test';

import { type Clock, installClock } from './clock';
import { createDevice, type Device } from './device';
import { createFireData, type FireData } from './fireData';
import { monitorNetwork, type Network } from './network';
import { collectConsoleErrors } from '../../browser/consoleErrors';
import { serveApp } from '../../browser/serveApp';
import { type App, createApp } from '../pages/app';

interface Fixtures {
  startTime: string;
  /** Multiplies the number of random fires. The fires near Jasper exist at any density. */
  density: number;
  withBaseMap: boolean;
  clock: Clock;
  server: Awaited<ReturnType<typeof serveApp>>;
  fireData: FireData;
  network: Network;
  device: Device;
  app: App;
}

export { expect };

/** For `test.use`: the configuration defaults to reduced motion. */
export const WITH_ANIMATIONS = { contextOptions: { reducedMotion: 'no-preference' } } as const;

export const test = base.extend<Fixtures>({
  // 10:00 in Toronto. No pass over the Americas or Australia enters or leaves the 24 h window in
  // the next 20 minutes, so counts do not depend on a test's duration.
  startTime: ['2026-08-12T14:00:00Z', { option: true }],
  density: [0, { option: true }],
  withBaseMap: [false, { option: true }],

  clock: async ({ context, startTime }, provide) => provide(await installClock(context, startTime)),

  async server({ context, clock, density, withBaseMap }, provide) {
    const consoleErrors = collectConsoleErrors(context);
    const server = await serveApp({ now: clock.now, density, withBaseMap });
    await provide(server);
    expect.soft(consoleErrors, 'console errors and warnings').toEqual([]);
    await server.close();
  },

  fireData: ({ server, clock, density }, provide) =>
    provide(createFireData(server.standIns, clock, density)),
  network: async ({ page, server, clock }, provide) =>
    provide(await monitorNetwork(page, server.standIns, clock)),
  device: async ({ page, server }, provide) => provide(await createDevice(page, server.origin)),
  app: async ({ page, device, clock, server, network }, provide) =>
    provide(await createApp({ page, device, clock, network, origin: server.origin })),
});
