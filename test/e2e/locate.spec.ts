import { MINUTE, SECOND } from '@/constants/time';

import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { formatOffset } from './support/format';
import { getBearing } from './support/geometry';

test('Locate explains that location services are off', async ({ app, device }) => {
  await device.grantLocation();
  await app.launch();
  await device.disableLocationServices();

  await app.pressButton('Locate');

  await expect(app.getText('Location services are off')).toBeVisible();
});

test('Locate explains that no fix arrived in time', async ({ app, page, device, clock }) => {
  await device.grantLocation();
  await app.launch();
  await page.evaluate('void (navigator.geolocation.watchPosition = () => 0)');

  await app.pressButton('Locate');

  await expect(async () => {
    await clock.advanceBy(20 * SECOND);
    expect(await app.getText('No position yet').count()).toBe(1);
  }).toPass();
});

test('a permission granted in the system settings applies on return', async ({
  app,
  device,
  fireData,
}) => {
  await device.denyLocation();
  await device.setPosition(JASPER);
  await app.launch();
  await app.pressButton('Locate');
  await app.pressButton('Open Settings');

  await device.sendToBackground();
  await device.grantLocation();
  await device.bringToForeground();

  await app.report.expectCount(fireData.getLiveNear(JASPER));
});

test.describe('with Locate active', () => {
  test.beforeEach(async ({ app, device, network }) => {
    await device.grantLocation();
    await device.setPosition(JASPER);
    await app.launch();
    await app.pressButton('Locate');
    await app.report.summary.waitFor();
    await network.waitForIdle();
  });

  test('an approximate, old fix is shown with its accuracy and age', async ({
    app,
    device,
    clock,
  }) => {
    await device.setPosition(JASPER, 3000);
    await expect(app.report.sheet).toContainText(
      'Approximate position: distances may be off by 3 km or more.',
    );

    await clock.advanceBy(10 * MINUTE);
    await expect(app.report.sheet).toContainText(/Last known position, from 1\d min ago/);
  });

  test('the report follows the user offline, from the cache', async ({ app, device, fireData }) => {
    const newPosition = { lat: 53.1, lon: -118.2 };
    await device.setOffline(true);

    await device.setPosition(newPosition);

    await app.report.expectCount(fireData.getLiveNear(newPosition));
  });

  test('Detection detail gives the distance and bearing from the user', async ({
    app,
    fireData,
  }) => {
    const [nearest] = fireData.getLiveNear(JASPER);

    await app.report.rows.first().click();

    expect(await app.detail.getFacts()).toMatchObject({
      'From you': `${formatOffset(JASPER, nearest)} (${Math.round(getBearing(JASPER, nearest))}°)`,
    });
  });

  test('the fire list sorts by distance from the user', async ({ app, fireData }) => {
    const [nearest] = fireData.getLiveNear(JASPER);
    await app.closeSheet();
    await app.list.open();

    await app.list.sortBy('Nearest');

    await expect(app.list.rows.first()).toContainText(`${formatOffset(JASPER, nearest)} of you`);
  });

  test('Stop removes the user marker and the ring', async ({ app }) => {
    await app.pressButton('Stop');

    await expect(app.map.userMarker).toBeHidden();
    await expect(app.map.ring).toBeHidden();
  });
});
