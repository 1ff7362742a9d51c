import type { Page } from '@playwright/test';

import { getButton, getDialog, getRadio, getTab, getTextbox } from './locators';

export function createSettingsScreen(page: Page) {
  const open = () => getTab(page, 'Settings').click();
  const getRow = (label: string) => getButton(page, new RegExp(`^${label}`));

  async function openRow(label: string) {
    await open();
    await getRow(label).click();
  }

  return {
    getRow,
    openRow,
    async selectCountry(name: string) {
      await openRow('Country');
      await getTextbox(page, 'Search countries').fill(name);
      await getRadio(page, name).click();
    },
    async selectUnit(unit: 'km' | 'mi') {
      await open();
      await getRadio(page, unit).click();
    },
    async selectLanguage(name: string) {
      await openRow('Language');
      await getRadio(page, name).click();
    },
    async clearCache() {
      await openRow('Clear cache');
      await getButton(getDialog(page, 'Clear the cache?'), 'Clear').click();
    },
    /** From the FIRMS key screen. */
    async submitMapKey(text: string) {
      await page.getByLabel('Paste your key').fill(text);
      await getButton(page, 'Check and save').click();
    },
  };
}
