import { expect, type Page } from '@playwright/test';

import { getButton, getRadio, getVisible } from './locators';
import { formatCount } from '../support/format';

/** The report for a place or for Locate. */
export function createRingReport(page: Page) {
  const summary = getVisible(page, 'place-summary');
  const sheet = page.getByRole('dialog').filter({ has: summary });
  const rows = getVisible(page, 'detection-row');

  /** Returns the titles of the mounted rows, and scrolls to the last of them. */
  const readTitlesAndScroll = () =>
    sheet.evaluate((element) => {
      const mountedRows = [
        ...element.querySelectorAll<HTMLElement>('[data-testid="detection-row"]'),
      ];
      mountedRows.at(-1)?.scrollIntoView({ block: 'nearest' });
      // The list keeps its first rows mounted, above a spacer.
      const windowStart = mountedRows.findLastIndex(
        (row, index) =>
          index === 0 ||
          row.getBoundingClientRect().top - mountedRows[index - 1]!.getBoundingClientRect().bottom >
            row.offsetHeight / 2,
      );
      return mountedRows.slice(windowStart).map((row) => row.innerText.split('\n')[0]!);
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

    /**
     * Scrolls through the virtualised list. Each window of mounted rows must be a contiguous part
     * of `expectedTitles`, the first window its start and the last its end.
     */
    async expectRowTitles(expectedTitles: string[]) {
      await rows.first().waitFor();
      const windows = [await readTitlesAndScroll()];
      expect(windows[0]).toEqual(expectedTitles.slice(0, windows[0]!.length));

      await expect(async () => {
        const titles = await readTitlesAndScroll();
        windows.push(titles);
        expect(titles).toEqual(expectedTitles.slice(-titles.length));
      }).toPass();
      for (const titles of windows) expect(expectedTitles.join()).toContain(titles.join());
    },
  };
}
