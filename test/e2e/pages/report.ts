import { expect, type Page } from '@playwright/test';

import { getButton, getRadio, getVisible } from './locators';
import { formatCount } from '../support/format';

/** The report for a place or for Locate. */
export function createRingReport(page: Page) {
  const summary = getVisible(page, 'place-summary');
  const sheet = page.getByRole('dialog').filter({ has: summary });
  const rows = getVisible(page, 'detection-row');

  /** Returns the titles of the rows mounted since the last call, and scrolls to the last of them. */
  const readNewTitles = () =>
    sheet.evaluate((element) => {
      const newRows = [
        ...element.querySelectorAll<HTMLElement>('[data-testid="detection-row"]:not([data-read])'),
      ];
      for (const row of newRows) row.dataset.read = '';
      newRows.at(-1)?.scrollIntoView({ block: 'nearest' });
      return newRows.map((row) => row.innerText.split('\n')[0]!);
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
      const titles: string[] = [];
      await expect(async () => {
        titles.push(...(await readNewTitles()));
        expect(titles.length).toBeGreaterThanOrEqual(rowCount);
      }).toPass();
      return titles;
    },
  };
}
