import { MINUTE } from '@/constants/time';

import { JASPER } from '../../../test/stand-ins/world/fixtures';
import type { Scenario } from '../session';

export const locateStates: Scenario = {
  steps: [
    {
      name: 'locate-denied',
      async run({ page, pressControls }) {
        await page.context().grantPermissions([]);
        await pressControls('tools.locate');
      },
    },
    {
      name: 'locate-seeking',
      isLoading: true,
      async run({ page, setPosition, pressControls }) {
        // Simulates a receiver that never delivers a position.
        await page.evaluate('void (navigator.geolocation.watchPosition = () => 0)');
        await setPosition(JASPER, 20);
        await pressControls('common.tryAgain');
      },
    },
    { name: 'locate-no-fix', run: ({ page }) => page.clock.fastForward(MINUTE) },
    {
      name: 'locate',
      async run({ page, pressControls }) {
        await page.reload();
        await pressControls('tools.locate');
      },
    },
    { name: 'locate-detection', run: ({ tapTestId }) => tapTestId('detection-row') },
    {
      name: 'locate-old-and-rough',
      async run({ page, setPosition, pressControls }) {
        await pressControls('common.close');
        await page.evaluate((age) => {
          Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
            value: Date.now() - age,
          });
        }, 10 * MINUTE);
        await setPosition(JASPER, 3000);
      },
    },
    {
      name: 'locate-services-off',
      async run({ page, pressControls }) {
        await pressControls('locate.stop');
        await page.evaluate('delete Navigator.prototype.geolocation');
        await pressControls('tools.locate');
      },
    },
  ],
};
