import { getBounds, getRowTitles } from './pages/locators';
import { expect, test } from './support/fixtures';
import { projectToScreen } from './support/geometry';

const DETECTION = { lat: 51.99999, lon: -116.98765, time: '2026-08-12T09:06Z', confidence: 'h' };

test.describe('Detection detail', () => {
  test.beforeEach(async ({ app, fireData }) => {
    fireData.setDetections([DETECTION]);
    await app.launch();
    await app.map.tapAt(DETECTION);
  });

  test('shows every field', async ({ app: { detail } }) => {
    await expect(detail.coordinates).toHaveText('51.99999, -116.98765');
    await expect(detail.sheet).toContainText('51° 59.999′ N, 116° 59.259′ W');
    await expect(detail.sheet).toContainText('Centre of a 0.4 × 0.4 km pixel');
    await expect(detail.sheet).toContainText('Seen 4 h ago');
    expect(await detail.getFacts()).toEqual({
      UTC: '2026-08-12 09:06',
      'Your time': 'Aug 12, 05:06 EDT',
      Instrument: 'VIIRS · NOAA-20',
      Confidence: 'High',
      'Radiative power': '12.4 MW',
      Pass: 'Day',
    });
  });

  test('keeps its marker visible above the sheet', ({ app: { map, detail } }) =>
    expect(async () => {
      const { y } = projectToScreen(await map.getViewport(), DETECTION);
      expect(y).toBeGreaterThan(0);
      expect(y).toBeLessThan((await getBounds(detail.sheet)).top);
    }).toPass());

  test('copies its coordinates', async ({ app, device }) => {
    const clipboardText = await device.captureClipboard(() => app.pressButton('Copy coordinates'));
    expect(clipboardText).toBe('51.99999, -116.98765');
    await app.expectToast(/^Coordinates copied$/);
  });

  test('opens its position in a maps app', async ({ app, device }) => {
    const url = await device.captureOpenedUrl(() => app.pressButton('Open in maps'));
    expect(url.searchParams.get('query')).toBe('51.99999,-116.98765');
  });
});

test('detections at one position are all reachable, newest first', async ({ app, fireData }) => {
  const times = ['2026-08-11T20:00Z', '2026-08-12T00:06Z', '2026-08-12T09:06Z'];
  fireData.setDetections(times.map((time) => ({ ...DETECTION, time })));
  await app.launch();

  await app.map.tapAt(DETECTION);

  await expect
    .poll(() => getRowTitles(app.report.rows))
    .toEqual(['05:06 · NOAA-20', 'Aug 11, 20:06 · NOAA-20', 'Aug 11, 16:00 · NOAA-20']);
  await app.report.rows.nth(1).click();
  expect(await app.detail.getFacts()).toMatchObject({ UTC: '2026-08-12 00:06' });
});
