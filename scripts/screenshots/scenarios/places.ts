import { HOUR } from '@/constants/time';

import type { Scenario } from '../session';

export const savedPlaceStates: Scenario = {
  faults: [{ kind: 'error', match: 'NOAA21' }],
  steps: [
    { name: 'map-partial' },
    { name: 'status-partial', run: ({ tapTestId }) => tapTestId('status-pill') },
    {
      name: 'list-partial',
      run: ({ pressControls }) => pressControls('common.close', 'list.asList'),
    },
    {
      name: 'places-empty',
      run: ({ pressControls }) => pressControls('list.asMap', 'tabs.places'),
    },
    {
      name: 'report-partial',
      async run({ pressControls, savePlace }) {
        await pressControls('tabs.map');
        await savePlace('Jasper', 'Cabin near Jasper');
      },
    },
    {
      name: 'report-empty',
      async run({ setFaults, pressControls, savePlace, waitUntilStable }) {
        setFaults();
        await pressControls('common.close', 'common.retry');
        await waitUntilStable();
        await savePlace('44.38, -65.21', 'Kejimkujik put-in, past the second portage');
      },
    },
    { name: 'map-empty', run: ({ pressControls }) => pressControls('common.close') },
    { name: 'list-empty', run: ({ pressControls }) => pressControls('list.asList') },
    {
      name: 'report-failed',
      async run({ setFaults, pressControls, savePlace }) {
        await pressControls('list.asMap');
        setFaults({ kind: 'error' });
        await savePlace('-37.137, 142.519', 'Grampians camp');
      },
    },
    { name: 'places', run: ({ pressControls }) => pressControls('tabs.places') },
    { name: 'place-edit', run: ({ pressControls }) => pressControls('places.editNamed') },
    {
      name: 'place-unnamed',
      async run({ fillInput, pressControls }) {
        await fillInput('');
        await pressControls('common.save');
      },
    },
    { name: 'place-delete', run: ({ pressControls }) => pressControls('places.deletePlace') },
    {
      name: 'places-stale',
      async run({ page, pressControls }) {
        await pressControls('common.cancel', 'common.cancel');
        await page.clock.fastForward(20 * HOUR);
      },
    },
    {
      name: 'report-stale',
      run: ({ page }) => page.getByTestId('saved-place').getByText('Kejimkujik').click(),
    },
    { name: 'map-stale', run: ({ pressControls }) => pressControls('common.close') },
    { name: 'toast-failed', run: ({ pressControls }) => pressControls('tools.refresh') },
    {
      name: 'map-offline',
      async run({ setOnline, pressControls }) {
        await setOnline(false);
        await pressControls('tools.refresh');
      },
    },
    { name: 'search-offline', run: ({ tapTestId }) => tapTestId('search-open') },
    { name: 'search-saved', run: ({ setOnline }) => setOnline(true) },
  ],
};
