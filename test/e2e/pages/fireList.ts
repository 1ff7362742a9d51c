import type { Page } from '@playwright/test';

import { getRadio, getVisible } from './locators';

export function createFireList(page: Page) {
  const rows = getVisible(page, 'fire-row');
  return {
    rows,
    open: () => getRadio(page, 'List view').click(),
    close: () => getRadio(page, 'Map view').click(),
    sortBy: (order: 'Size' | 'Newest' | 'Nearest') => getRadio(page, order).click(),
    /** Parsed from each row's accessible name. */
    async getFires() {
      await rows.first().waitFor();
      const names = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel!));
      return names.map((name) => ({
        label: name.split('. Seen ')[0]!,
        count: Number(/([\d,]+) detections?$/.exec(name)![1]!.replaceAll(',', '')),
      }));
    },
  };
}
