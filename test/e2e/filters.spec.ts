import { getBounds } from './pages/locators';
import { expect, test } from './support/fixtures';
import { formatCount } from './support/format';
import { filterByViewport } from './support/geometry';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.filters.open();
  await app.filters.toggleSource('MODIS');
  await app.filters.setViirsMinimum('High');
});

test('Filters previews its count before Apply', async ({ app, fireData }) => {
  const all = filterByViewport(
    fireData.getLive(() => true),
    await app.map.getViewport(),
  );
  const matching = all.filter(({ confidence }) => confidence === 'high');

  await expect(app.filters.sheet).toContainText(
    `Shows ${formatCount(matching)} of ${formatCount(all)} detections`,
  );
});

test('the Filters button is marked until the filters are reset', async ({ app, fireData }) => {
  await app.pressButton('Apply');
  await expect(app.filters.changedIndicator).toBeVisible();

  await app.filters.open();
  await app.pressButton('Reset');
  await app.pressButton('Apply');
  await app.map.expectCount(fireData.getLive());
  await expect(app.filters.changedIndicator).toBeHidden();
});

test('a vertical drag that starts on the slider leaves its value unchanged', async ({
  app,
  device,
}) => {
  const thumb = await getBounds(app.filters.modisSlider);

  await device.swipe({ x: thumb.x + 150, y: thumb.y + 10 }, { x: 0, y: -60 });

  await expect(app.filters.modisSlider).toHaveAttribute('aria-valuenow', '30');
});
