import type { Scenario } from '../session';

export const mapAndSheets: Scenario = {
  settings: { disclaimerRead: false },
  steps: [
    { name: 'map-first-run' },
    { name: 'map', run: ({ pressControls }) => pressControls('common.gotIt') },
    { name: 'status', run: ({ tapTestId }) => tapTestId('status-pill') },
    { name: 'filters', run: ({ pressControls }) => pressControls('common.close', 'tools.filters') },
    { name: 'layers', run: ({ pressControls }) => pressControls('common.close', 'tools.layers') },
    { name: 'list', run: ({ pressControls }) => pressControls('common.close', 'list.asList') },
    { name: 'fire', run: ({ tapTestId }) => tapTestId('fire-row') },
  ],
};

export const changedFilters: Scenario = {
  settings: { baseMap: 'satellite' },
  steps: [
    { name: 'map-satellite' },
    {
      name: 'map-refreshed',
      run: ({ pressControls }) =>
        pressControls('tools.layers', 'layers.standard', 'common.close', 'tools.refresh'),
    },
    {
      name: 'filters-off',
      async run({ page, pressControls }) {
        await pressControls('tools.filters');
        for (const name of ['MODIS', 'VIIRS']) await page.getByRole('switch', { name }).click();
      },
    },
    { name: 'map-hidden', run: ({ pressControls }) => pressControls('filters.apply') },
    { name: 'list-hidden', run: ({ pressControls }) => pressControls('list.asList') },
    { name: 'report-hidden', run: ({ openPlace }) => openPlace('Jasper') },
  ],
};

export const historyStates: Scenario = {
  density: 0.25,
  steps: [
    { name: 'history', run: ({ pressControls }) => pressControls('tools.history') },
    { name: 'history-map', run: ({ pressControls }) => pressControls('common.hide') },
    { name: 'history-report', run: ({ openPlace }) => openPlace('Jasper') },
    {
      name: 'history-failed',
      async run({ page, pressControls, setFaults }) {
        setFaults({ kind: 'error', match: '/2026-07-1' });
        await pressControls('common.back', 'common.back', 'tools.history');
        await page.getByRole('dialog').getByRole('radio').nth(11).click();
      },
    },
    {
      name: 'history-loading',
      isLoading: true,
      async run({ page, setFaults }) {
        setFaults({ kind: 'timeout', match: '/2026-06-1' });
        await page.getByRole('dialog').getByRole('radio').nth(10).click();
      },
    },
  ],
};

export const keylessStates: Scenario = {
  keyless: true,
  steps: [
    { name: 'history-keyless', run: ({ pressControls }) => pressControls('tools.history') },
    {
      name: 'report-keyless',
      async run({ pressControls, openPlace }) {
        await pressControls('common.close');
        await openPlace('Jasper');
        await pressControls('days.fetch');
      },
    },
  ],
};
