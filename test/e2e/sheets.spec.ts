import { getBounds, getButton, getRadio, getSwitch } from './pages/locators';
import { JASPER } from './support/fireData';
import { expect, test, WITH_ANIMATIONS } from './support/fixtures';
import { projectToScreen } from './support/geometry';

test.use(WITH_ANIMATIONS);
test.beforeEach(({ app }) => app.launch());

test('focus enters a sheet, and Escape returns it to the opener', async ({ app, page }) => {
  const opener = getButton(page, 'Filters');
  await opener.press('Enter');
  await expect(app.filters.sheet.locator(':focus')).toHaveText('Filters');

  await page.keyboard.press('Escape');

  await expect(app.filters.sheet).toBeHidden();
  await expect(opener).toBeFocused();
});

test('Space operates switches and radios', async ({ app, page }) => {
  await app.filters.open();

  await getSwitch(page, 'MODIS').press('Space');
  await getRadio(page, 'High').press('Space');

  await expect(getSwitch(page, 'MODIS')).not.toBeChecked();
  await expect(getRadio(page, 'High')).toBeChecked();
});

test('a downward swipe closes a sheet', async ({ app, page, device }) => {
  await app.layers.open();
  const { x, y } = await getBounds(page.getByRole('dialog'));

  await device.swipe({ x: x + 150, y: y + 10 }, { x: 0, y: 300 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Escape in a dialog leaves the sheet under it open', async ({ app, page }) => {
  await app.search.openReport(JASPER);
  await getButton(page, 'Save').press('Enter');

  await app.places.nameField.press('Escape');

  await expect(app.places.form).toBeHidden();
  await expect(app.report.sheet).toBeVisible();
});

test('Layers shifts the map above its sheet, and back on closing', async ({ app, page }) => {
  const initialViewport = await app.map.getViewport();
  // A taller sheet first: its height must not affect the next one.
  await app.filters.open();
  await app.closeSheet();

  await app.layers.open();
  await expect(async () => {
    const { y } = projectToScreen(await app.map.getViewport(), JASPER);
    expect(y).toBeLessThan((await getBounds(page.getByRole('dialog'))).top - 50);
  }).toPass();

  await app.closeSheet();
  await expect
    .poll(async () => (await app.map.getViewport()).lat)
    .toBeCloseTo(initialViewport.lat, 0);
});
