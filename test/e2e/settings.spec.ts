import { getDialog, getTab } from './pages/locators';
import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { formatOffset } from './support/format';
import { FIRMS_AREA, FIRMS_FILES, PHOTON } from './support/network';
import { STAND_IN_KEY } from '../../dev/standInKey';

test('miles apply to every open screen immediately', async ({ app, fireData }) => {
  const { report, places } = app;
  const nearby = fireData.getLiveNear(JASPER);
  await app.launch();
  await app.search.openReport(JASPER);
  await places.savePlace('Cabin');

  await app.settings.selectUnit('mi');

  await places.open();
  await expect(places.getRow('Cabin')).toContainText(
    `Nearest ${formatOffset(JASPER, nearby[0], 'mi')}`,
  );
  await app.map.open();
  await expect(report.sheet.getByRole('radio')).toHaveText(['6.2 mi', '16 mi', '31 mi', '62 mi']);
  await report.expectCount(nearby, '16 mi');
});

test('French applies to the screens and to the geocoder request', async ({
  app,
  page,
  fireData,
  network,
}) => {
  await app.launch();

  await app.settings.selectLanguage('Français');

  await getTab(page, 'Carte').click();
  await app.search.openReport('Jasper');
  expect(network.getRequests(PHOTON)).toEqual([expect.stringMatching(/lang=fr$/)]);
  await expect(app.report.summary).toContainText(
    `${fireData.getLiveNear(JASPER).length} détections dans un rayon de 25 km`,
  );
});

test.describe('Clear cache, offline', () => {
  test.beforeEach(async ({ app, device }) => {
    await app.launch();
    await device.setOffline(true);
  });

  test('warns first, and Cancel keeps the data', async ({ app, page }) => {
    await app.settings.openRow('Clear cache');
    await expect(getDialog(page, 'Clear the cache?')).toContainText('You are offline.');

    await app.pressButton('Cancel');

    await expect(app.settings.getRow('Clear cache')).toContainText(/\d MB/);
  });

  test('leaves a saved place listed as unchecked', async ({ app }) => {
    await app.search.openReport(JASPER);
    await app.places.savePlace('Cabin');

    await app.settings.clearCache();

    await expect(app.settings.getRow('Clear cache')).toContainText('Empty');
    await app.places.open();
    await expect(app.places.getRow('Cabin')).toContainText('Not checked: you are offline');
  });
});

test.describe('with no FIRMS key', () => {
  test.beforeEach(({ app }) => app.launch({ keyless: true }));

  test('the live map loads from the keyless files', async ({ app, fireData, network }) => {
    await app.map.expectCount(fireData.getLive());
    expect(network.getRequests(FIRMS_FILES)).not.toEqual([]);
    expect(network.getRequests(FIRMS_AREA)).toEqual([]);
  });

  test('an invalid key is rejected with its cause', async ({ app }) => {
    await app.settings.openRow('FIRMS key');

    await app.settings.submitMapKey('not a key');
    await expect(app.getText('A FIRMS key is 32 letters and digits.')).toBeVisible();
    await app.settings.submitMapKey('0'.repeat(32));
    await expect(app.getText('NASA did not accept this key.')).toBeVisible();
  });

  test('History asks for a key, and loads once one is pasted', async ({ app, fireData }) => {
    await app.history.open();
    await expect(app.map.getMessage('past days need a free NASA FIRMS key')).toBeVisible();

    await app.pressButton('Add a key');
    await app.settings.submitMapKey(` MAP_KEY: ${STAND_IN_KEY.toUpperCase()} `);

    await expect(app.getText('Key accepted')).toBeVisible();
    await app.map.open();
    await app.map.expectCount(fireData.getByDate('2026-08-01', '2026-08-12'));
  });

  test('a saved key is masked and can be removed', async ({ app, page }) => {
    await app.settings.openRow('FIRMS key');
    await app.settings.submitMapKey(STAND_IN_KEY);
    await expect(app.getText('Key accepted')).toBeVisible();
    expect(await page.content()).not.toContain(STAND_IN_KEY);

    await app.pressButton('Remove key');
    await app.pressButton('Remove');

    await app.pressButton('Back');
    await expect(app.settings.getRow('FIRMS key')).toContainText('None');
  });
});
