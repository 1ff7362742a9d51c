import { PALETTES } from '@/constants/theme';

import { getDialog } from '../pages/locators';
import { JASPER } from '../support/fireData';
import { expect, test, WITH_ANIMATIONS } from '../support/fixtures';
import { formatCoordinates, formatUtc } from '../support/format';
import { CARD_MAP_HEIGHT, countMatchingPixels, readPixels } from '../support/pixels';

test.use({ ...WITH_ANIMATIONS, withBaseMap: true });

const COLORS = PALETTES.light;

test('Acceptance check 11: share a detection', async ({ app, page, fireData }) => {
  const [detection] = fireData.getLiveNear(JASPER);
  const isModis = detection.source === 'MODIS';
  await app.launch();
  await app.search.openReport(JASPER);
  await app.report.rows.first().click();

  await app.detail.shareVia('Email');

  await expect(getDialog(page, 'Email draft')).toBeVisible();
  await expect(app.draft.text).toContainText(
    `Satellite fire detection (${detection.source}, ${detection.confidence}${isModis ? '%' : ''} confidence) ` +
      `at ${formatCoordinates(detection)} on ${formatUtc(detection.seenAt)} UTC.`,
  );
  const card = await app.draft.decodeImage();
  const mapPixels = readPixels(card, { height: CARD_MAP_HEIGHT });
  const centrePixels = readPixels(card, {
    x: card.width / 2 - 2,
    y: CARD_MAP_HEIGHT / 2 - 2,
    width: 4,
    height: 4,
  });
  const captionPixels = readPixels(card, { y: CARD_MAP_HEIGHT });
  expect(new Set(mapPixels).size, 'distinct colours in the map').toBeGreaterThan(100);
  expect(countMatchingPixels(mapPixels, COLORS.land)).toBeGreaterThan(mapPixels.length / 4);
  expect(countMatchingPixels(centrePixels, isModis ? COLORS.modis : COLORS.viirs)).toBe(
    centrePixels.length,
  );
  expect(countMatchingPixels(captionPixels, COLORS.text), 'text pixels').toBeGreaterThan(500);
});
