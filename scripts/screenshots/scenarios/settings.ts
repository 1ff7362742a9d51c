import { STAND_IN_KEY } from '../../../dev/standInKey';
import type { Scenario } from '../session';

export const settingsScreens: Scenario = {
  steps: [
    { name: 'settings', run: ({ pressControls }) => pressControls('tabs.settings') },
    { name: 'country', run: ({ pressControls }) => pressControls('settings.country') },
    {
      name: 'language',
      run: ({ pressControls }) => pressControls('common.back', 'settings.language'),
    },
  ],
};

export const settingsActions: Scenario = {
  steps: [
    {
      name: 'cache-clear',
      run: ({ pressControls }) => pressControls('tabs.settings', 'cache.clear'),
    },
    { name: 'toast-cleared', run: ({ pressControls }) => pressControls('cache.confirm') },
    { name: 'settings-end', run: ({ scrollToEnd }) => scrollToEnd() },
    { name: 'sources', run: ({ pressControls }) => pressControls('sources.title') },
    { name: 'privacy', run: ({ pressControls }) => pressControls('common.back', 'privacy.title') },
    {
      name: 'country-nothing',
      async run({ pressControls, fillInput }) {
        await pressControls('common.back', 'settings.country');
        await fillInput('Atlantis');
      },
    },
    { name: 'key', run: ({ pressControls }) => pressControls('common.back', 'mapKey.title') },
    { name: 'key-refused', run: ({ pressControls }) => pressControls('mapKey.check') },
    {
      name: 'key-kept',
      async run({ pressControls, fillInput }) {
        await fillInput(STAND_IN_KEY);
        await pressControls('mapKey.check');
      },
    },
    { name: 'key-remove', run: ({ pressControls }) => pressControls('mapKey.remove') },
  ],
};
