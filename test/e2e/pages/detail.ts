import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getButton, getVisible } from './locators';
import type { Clock } from '../support/clock';
import { parseCoordinates } from '../support/format';

/** The sheet for one detection, hotspot or perimeter. */
export function createDetailSheet(page: Page, clock: Clock) {
  const coordinates = getVisible(page, 'coordinates');
  const sheet = page.getByRole('dialog').filter({ has: coordinates });
  return {
    sheet,
    coordinates,
    getPosition: async () => parseCoordinates(await coordinates.innerText()),
    /** The top sheet's values, keyed by caption. */
    async getFacts() {
      await getVisible(page, 'fact').first().waitFor();
      const facts = await getVisible(page, 'fact').allInnerTexts();
      return Object.fromEntries(facts.map((fact) => fact.split('\n')));
    },
    shareVia: (channel: string) =>
      clock.runSlowed(async () => {
        await getButton(sheet, channel).click();
        await page.getByTestId('draft-text').waitFor();
      }),
  };
}

/** The dev entry's stand-in for the system share sheet. */
export function createShareDraft(page: Page) {
  const image = page.getByTestId('draft-image');
  return {
    text: page.getByTestId('draft-text'),
    image,
    async decodeImage() {
      const [, base64 = ''] = (await image.getAttribute('src'))!.split(',');
      return PNG.sync.read(Buffer.from(base64, 'base64'));
    },
  };
}
