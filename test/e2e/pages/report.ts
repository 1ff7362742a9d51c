import { expect, type Page } from '@playwright/test';

import { getButton, getRadio, getVisible } from './locators';
import { formatCount } from '../support/format';

/** The report for a place or for Locate. */
export function createRingReport(page: Page) {
  const summary = getVisible(page, 'place-summary');
  const sheet = page.getByRole('dialog').filter({ has: summary });
  const rows = getVisible(page, 'detection-row');

  /** Scrolls the last mounted row into view, and returns each mounted row's offset and title. */
  const readRowsAndScroll = () =>
    rows.evaluateAll((elements: HTMLElement[]) => {
      const listTop = document
        .querySelector('[data-testid="place-summary"]')!
        .getBoundingClientRect().y;
      const entries = elements.map((row): [number, string] => [
        Math.round(row.getBoundingClientRect().y - listTop),
        row.innerText.split('\n')[0]!,
      ]);
      elements.at(-1)?.scrollIntoView({ block: 'nearest' });
      return entries;
    });

  return {
    sheet,
    summary,
    rows,
    title: sheet.getByRole('heading'),
    dayBars: getVisible(page, 'day-bars'),
    selectRadius: (name: string) => getRadio(sheet, name).click(),
    /** A place report's Close button is in the search field. */
    close: () => getButton(getVisible(page, 'search-open').locator('..'), 'Close').click(),

    expectCount: (detections: unknown[], radius = '25 km') =>
      expect(summary).toHaveText(
        new RegExp(`^\\W*${formatCount(detections)} detections? within ${radius}`),
      ),

    /** Scrolls through the virtualised list until it has seen `rowCount` rows. */
    async readAllTitles(rowCount: number) {
      const titlesByOffset = new Map<number, string>();
      await expect(async () => {
        for (const [offset, title] of await readRowsAndScroll()) titlesByOffset.set(offset, title);
        expect(titlesByOffset.size).toBeGreaterThanOrEqual(rowCount);
      }).toPass();
      return [...titlesByOffset].sort(([a], [b]) => a - b).map(([, title]) => title);
    },
  };
}
