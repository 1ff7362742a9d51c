import type { Page } from '@playwright/test';

import { getVisible } from './locators';
import { search as searchStandIn } from '../../stand-ins/photon/search';
import { formatCoordinates } from '../support/format';
import type { Position } from '../support/geometry';

export function createSearchScreen(page: Page) {
  const input = getVisible(page, 'search-input');
  const results = getVisible(page, 'search-result');
  const open = () => getVisible(page, 'search-open').click();

  async function enterText(text: string) {
    // Builds the stand-in's index first, so that the app's request cannot time out waiting for it.
    searchStandIn('');
    await input.fill(text);
  }

  return {
    input,
    results,
    list: getVisible(page, 'search-list'),
    errorMessage: getVisible(page, 'search-problem'),
    recents: getVisible(page, 'recent-place'),
    open,
    enterText,
    /** From the map, opens the report for a position or for the first match of a name. */
    async openReport(place: string | Position) {
      await open();
      if (typeof place === 'string') await enterText(place);
      else await input.fill(formatCoordinates(place));
      await results.first().click();
      await getVisible(page, 'place-summary').waitFor();
    },
  };
}
