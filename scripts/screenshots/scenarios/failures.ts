import type { Scenario } from '../session';

export const loadingStates: Scenario = {
  faults: [{ kind: 'timeout' }],
  steps: [
    { name: 'map-loading', isLoading: true },
    {
      name: 'list-loading',
      isLoading: true,
      run: ({ pressControls }) => pressControls('list.asList'),
    },
    {
      name: 'report-loading',
      isLoading: true,
      run: ({ openPlace }) => openPlace('52.873, -118.082'),
    },
  ],
};

export const errorStates: Scenario = {
  faults: [{ kind: 'error' }],
  steps: [
    { name: 'map-failed' },
    {
      name: 'map-over-quota',
      run({ setFaults, pressControls }) {
        setFaults({ kind: 'quota' });
        return pressControls('common.retry');
      },
    },
    { name: 'list-failed', run: ({ pressControls }) => pressControls('list.asList') },
    {
      name: 'recovery',
      async run({ page, pressControls, fillInput }) {
        await pressControls('tabs.settings', 'settings.country');
        // The country list calls this while rendering, so removing it causes a render error.
        await page.evaluate('delete String.prototype.normalize');
        await fillInput('Pérou');
      },
    },
  ],
};
