import type { Scenario } from '../session';

export const searchAndSave: Scenario = {
  steps: [
    { name: 'search', run: ({ tapTestId }) => tapTestId('search-open') },
    { name: 'search-results', run: ({ fillInput }) => fillInput('Jasper') },
    { name: 'report', run: ({ tapTestId }) => tapTestId('search-result') },
    { name: 'save', run: ({ pressControls }) => pressControls('common.save') },
    {
      name: 'detection',
      async run({ pressControls, tapTestId }) {
        await pressControls('common.save');
        await tapTestId('detection-row');
      },
    },
    { name: 'places-one', run: ({ pressControls }) => pressControls('tabs.places') },
  ],
};

export const detailsAndSharing: Scenario = {
  steps: [
    {
      name: 'report-five-days',
      async run({ openPlace, pressControls }) {
        await openPlace('Jasper');
        await pressControls('days.fetch');
      },
    },
    { name: 'perimeter', run: ({ tapPerimeter }) => tapPerimeter() },
    {
      name: 'toast-copied',
      async run({ pressControls, tapTestId }) {
        await pressControls('common.close');
        await tapTestId('detection-row');
        await pressControls('detail.copy');
      },
    },
    { name: 'detection-end', run: ({ scrollToEnd }) => scrollToEnd() },
    { name: 'share-card', run: ({ pressControls }) => pressControls('share.channel.email') },
    {
      name: 'spot',
      run: ({ pressControls }) => pressControls('common.cancel', 'detail.moreHere_one'),
    },
    {
      name: 'hotspot',
      run: ({ page }) => page.getByRole('button', { name: 'CWFIS' }).first().click(),
    },
  ],
};

export const searchStates: Scenario = {
  steps: [
    {
      name: 'search-nothing',
      async run({ tapTestId, fillInput }) {
        await tapTestId('search-open');
        await fillInput('Xqzzyv');
      },
    },
    { name: 'search-coordinates', run: ({ fillInput }) => fillInput(`52°52'46"N 118°04'49"W`) },
    { name: 'search-swapped', run: ({ fillInput }) => fillInput('-118.082, 52.873') },
    {
      name: 'search-loading',
      isLoading: true,
      run({ setFaults, fillInput }) {
        setFaults({ kind: 'timeout', match: 'q=' });
        return fillInput('Banff');
      },
    },
    {
      name: 'search-failed',
      run({ setFaults, fillInput }) {
        setFaults({ kind: 'error', match: 'q=' });
        return fillInput('Nelson');
      },
    },
  ],
};
