import { MINUTE } from '@/constants/time';

import { JASPER } from '../support/fireData';
import { expect, test, WITH_ANIMATIONS } from '../support/fixtures';
import { formatCoordinates, NO_FIRES_MESSAGE } from '../support/format';
import { filterByViewport } from '../support/geometry';

test.use(WITH_ANIMATIONS);

test('Acceptance check 1: fresh install, online, country set to Canada', async ({
  app,
  fireData,
}) => {
  const { map, layers } = app;
  await app.launch();

  await expect(map.status).toHaveText(/^Canada Updated 10:0\d$/);
  await map.expectCount(fireData.getLive());
  await expect(map.detections).not.toHaveCount(0);
  await expect(map.hotspots).not.toHaveCount(0);
  await layers.open();
  await expect(layers.hotspotsSwitch).toBeChecked();
  await expect(layers.perimetersSwitch).toBeChecked();
});

test('Acceptance check 2: filter by MODIS confidence', async ({ app, fireData }) => {
  const { map, filters } = app;
  const expected = fireData
    .getLive()
    .filter(({ source, confidence }) => source === 'VIIRS' || Number(confidence) >= 80);
  await app.launch();

  await filters.open();
  await filters.setModisMinimum(80);
  await app.pressButton('Apply');
  await map.expectCount(expected);

  await app.launch();
  await filters.open();
  await expect(filters.modisSlider).toHaveAttribute('aria-valuenow', '80');
  await app.search.openReport(JASPER);
  await expect(async () => {
    const viewport = await map.getViewport();
    const listModisInView = (items) =>
      filterByViewport(items, viewport)
        .filter(({ source }) => source === 'MODIS')
        .map(formatCoordinates)
        .sort();
    const rendered = listModisInView(await map.getMarkers());
    expect(rendered).toEqual(listModisInView(expected));
    expect(rendered.length).toBeGreaterThan(0);
    expect(rendered.length).toBeLessThan(listModisInView(fireData.getLive()).length);
  }).toPass();
});

test('Acceptance check 3: hide both sources', async ({ app }) => {
  const { map, filters } = app;
  await app.launch();

  await filters.open();
  await filters.toggleSource('MODIS');
  await filters.toggleSource('VIIRS');
  await app.pressButton('Apply');

  await expect(map.getMessage('All sources hidden')).toBeVisible();
  await expect(map.getMessage(NO_FIRES_MESSAGE)).toBeHidden();
  await expect(map.detections).toHaveCount(0);
  await expect(map.count).toHaveText('Sources off');
});

test('Acceptance check 4: manual refresh limit', async ({ app, clock, network }) => {
  const { refreshButton, status } = app.map;
  await app.launch();
  await clock.advanceBy(10 * MINUTE);
  await expect(status).toHaveText(/Updated 10:0\d$/);

  const unblock = await network.blockRequests(/MODIS/);
  await refreshButton.click();
  await expect(refreshButton.getByRole('progressbar')).toBeVisible();
  unblock();
  await expect(status).toHaveText(/Updated 10:1\d$/);
  await expect(refreshButton).toHaveText(/5:00|4:\d\d/);

  await clock.advanceBy(4 * MINUTE);
  await expect(refreshButton).toBeDisabled();
  await clock.advanceBy(MINUTE);
  await expect(refreshButton).toBeEnabled();
});

test('Acceptance check 5: offline refresh', async ({ app, device, fireData }) => {
  const { map } = app;
  await app.launch();
  const cachedMarkers = await map.getMarkers();

  await device.setOffline(true);
  await expect(map.getBadge('Offline')).toBeVisible();
  await map.refreshButton.click();

  await app.expectToast(/^You are offline\. Refresh needs a connection/);
  await map.expectCount(fireData.getLive());
  expect(await map.getMarkers()).toEqual(cachedMarkers);
});

test('Acceptance check 12: change country', async ({ app, fireData, network }) => {
  const perth = { lat: -31.95, lon: 115.86 };
  const darwin = { lat: -12.46, lon: 130.84 };
  const brisbane = { lat: -27.47, lon: 153.03 };
  const hobart = { lat: -42.88, lon: 147.33 };
  const cities = [perth, darwin, brisbane, hobart];
  await app.launch();
  network.clearLog();

  await app.settings.selectCountry('Australia');

  await expect(app.map.status).toHaveText(/^Australia Updated 10:0\d$/);
  await expect
    .poll(async () => filterByViewport(cities, await app.map.getViewport()))
    .toEqual(cities);
  await app.map.expectCount(fireData.getLive());
  for (const city of cities) {
    const requests = network.getAreaRequests().filter(({ contains }) => contains(city));
    expect(requests.map(({ source }) => source).sort()).toEqual([
      'MODIS_NRT',
      'VIIRS_NOAA20_NRT',
      'VIIRS_NOAA21_NRT',
    ]);
  }
});
