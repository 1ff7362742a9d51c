import { PALETTES } from '@/constants/theme';
import { SECOND } from '@/constants/time';

import { getButton } from './pages/locators';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/geometry';
import { CARD_MAP_HEIGHT, countMatchingPixels, readPixels } from './support/pixels';

const DETECTION = { lat: 51.23456, lon: -116.98765, time: '2026-08-11T21:42Z', confidence: 'h' };
const SHARE_TEXT = [
  'Satellite fire detection (VIIRS, high confidence) at 51.23456, -116.98765 on 2026-08-11 21:42 UTC.',
  'https://www.google.com/maps/search/?api=1&query=51.23456%2C-116.98765',
].join('\n');

test.beforeEach(async ({ app, fireData }) => {
  fireData.setDetections([DETECTION]);
  await app.launch();
});

test('the shared text, pasted into search, finds the detection', async ({ app }) => {
  await app.map.tapAt(DETECTION);
  await app.detail.shareVia('Text only');
  const sharedText = await app.draft.text.textContent();
  expect(sharedText).toBe(SHARE_TEXT);
  await app.pressButton('Cancel');
  await app.closeSheet();

  await app.search.openReport(sharedText);

  await expect(app.report.title).toHaveText('51.23456, -116.98765');
});

test('the card omits the user marker', async ({ app, device }) => {
  await device.grantLocation();
  await device.setPosition(moveNorth(DETECTION, 1), 200);
  await app.pressButton('Locate');
  await app.report.rows.first().click();
  await expect(app.map.canvas).toHaveAttribute('data-zoom', '12');
  await expect(app.map.userMarker).toBeInViewport();

  await app.detail.shareVia('Message');

  const mapPixels = readPixels(await app.draft.decodeImage(), { height: CARD_MAP_HEIGHT });
  expect(countMatchingPixels(mapPixels, PALETTES.light.viirs)).toBeGreaterThan(50);
  expect(countMatchingPixels(mapPixels, PALETTES.light.user)).toBe(0);
});

test('the text is sent alone when the snapshot stalls', async ({ app, page, clock }) => {
  await app.map.tapAt(DETECTION);
  await page.evaluate('void (HTMLImageElement.prototype.decode = () => new Promise(() => {}))');

  await app.pressButton('Email');
  await expect(getButton(page, 'Email').getByRole('progressbar')).toBeVisible();
  await clock.advanceBy(5 * SECOND);

  await expect(app.draft.text).toHaveText(SHARE_TEXT);
  await expect(app.draft.image).toHaveCount(0);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-CA' });

  test('shared coordinates keep the decimal point', async ({ app }) => {
    await app.map.tapAt(DETECTION);

    await app.detail.shareVia('Texte seul');

    await expect(app.draft.text).toContainText(
      /^Détection de feu par satellite.*51\.23456, -116\.98765/,
    );
  });
});
