import { getButton, getDialog } from '../pages/locators';
import { expect, test, WITH_ANIMATIONS } from '../support/fixtures';
import { formatOffset } from '../support/format';

test.use(WITH_ANIMATIONS);

const USER_POSITION = { lat: 52.95132, lon: -117.88417 };

test('Acceptance check 8: location permission denied', async ({ app, page, device, fireData }) => {
  const sheet = getDialog(page, 'Near you');
  await device.denyLocation();
  await app.launch();

  await app.pressButton('Locate');
  await expect(sheet).toContainText('Location permission is off');
  await expect(getButton(sheet, 'Open Settings')).toBeEnabled();

  await app.map.panBy({ x: 60, y: 0 });
  await app.closeSheet();
  await app.map.expectCount(fireData.getLive());
});

test('Acceptance check 9: location permission granted', async ({ app, device, fireData }) => {
  const { map, report } = app;
  const nearby = fireData.getLiveNear(USER_POSITION, 50);
  expect(nearby.length).toBeGreaterThan(fireData.getLiveNear(USER_POSITION, 25).length);
  expect(nearby.length).toBeLessThan(fireData.getLiveNear(USER_POSITION, 100).length);
  await device.grantLocation();
  await device.setPosition(USER_POSITION, 400);
  await app.launch();

  await app.pressButton('Locate');
  await report.selectRadius('50 km');

  await expect(map.userMarker).toHaveAttribute('data-lat', String(USER_POSITION.lat));
  await expect(map.accuracyCircle).toHaveAttribute('data-radius-km', '0.4');
  await expect(map.ring).toHaveAttribute('data-radius-km', '50');
  await report.expectCount(nearby, '50 km');
  await report.expectRowTitles(nearby.map((detection) => formatOffset(USER_POSITION, detection)));
});
