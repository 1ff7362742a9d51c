import { getRowTitles } from './pages/locators';
import { expect, test } from './support/fixtures';
import { formatOffset } from './support/format';
import { filterByRadius } from './support/geometry';

const TIME = '2026-08-12T09:06Z';
const MARKER_BUDGET = 250;
const ZOOM_IN_MESSAGE = 'Zoom in to see individual detections';

test('the first-run disclaimer stays until it is dismissed, and does not return', async ({
  app,
}) => {
  const disclaimer = app.map.getMessage('Satellite detections are not official alerts.');
  await app.launch();
  await expect(disclaimer).toBeVisible();

  await app.pressButton('Got it');
  await app.launch();

  await expect(disclaimer).toBeHidden();
});

test.describe('with 20,001 detections in view', () => {
  const grid = Array.from({ length: 20_000 }, (_, index) => ({
    lat: 54 + Math.floor(index / 200) / 50,
    lon: -112 + (index % 200) / 50,
    time: TIME,
  }));

  test.beforeEach(async ({ app, fireData }) => {
    fireData.setDetections([...grid, { lat: 50, lon: -70, time: TIME }]);
    await app.launch();
    await expect(app.map.count).toHaveText('20,001');
  });

  test('the map shows clusters only, and asks to zoom in', async ({ app: { map } }) => {
    await expect(map.getMessage(ZOOM_IN_MESSAGE)).toBeVisible();
    const markers = await map.getMarkers();
    expect(markers.filter(({ isPoint }) => isPoint)).toEqual([]);
    expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(20_001);
  });

  test('tapping clusters zooms in to single points, within the marker budget', async ({
    app: { map },
  }) => {
    for (;;) {
      const [{ zoom }, markers] = [await map.getViewport(), await map.getMarkers()];
      expect(markers.length).toBeLessThanOrEqual(MARKER_BUDGET);
      const [centreMarker] = filterByRadius(markers, { lat: 55, lon: -110 }, 300);
      if (centreMarker.isPoint) break;
      await map.tapAt(centreMarker);
      await expect.poll(async () => (await map.getViewport()).zoom).toBeGreaterThan(zoom);
    }
    await map.expectCount(grid);
    await expect(map.getMessage(ZOOM_IN_MESSAGE)).toBeHidden();
  });
});

test.describe('at the date line', () => {
  test.use({ locale: 'en-FJ', timezoneId: 'Pacific/Fiji' });

  const inFiji = [179.995, -179.995, -179.98].map((lon) => ({ lat: -16.82, lon, time: TIME }));
  const inTonga = { lat: -18.65, lon: -173.98, time: TIME };

  test.beforeEach(async ({ app, fireData }) => {
    fireData.setDetections([...inFiji, inTonga]);
    await app.launch();
    await expect(app.map.count).toHaveText('3');
  });

  test('a pan requests only the missing cells', async ({ app: { map }, network }) => {
    network.clearLog();

    await map.panBy({ x: -300, y: 0 });

    expect(await map.expectCount([...inFiji, inTonga])).toContain(inTonga);
    await network.waitForIdle();
    const requests = network.getAreaRequests();
    expect(requests.filter(({ contains }) => contains(inTonga))).toHaveLength(3);
    expect(requests.filter(({ contains }) => inFiji.some(contains))).toEqual([]);
  });

  test('a ring includes detections on both sides', async ({ app }) => {
    const centre = { lat: -16.8, lon: 179.98 };

    await app.search.openReport(centre);

    await app.report.expectCount(inFiji);
    expect(await getRowTitles(app.report.rows)).toEqual(
      inFiji.map((detection) => formatOffset(centre, detection)),
    );
    await expect(app.map.detections).toHaveCount(3);
    for (const marker of await app.map.detections.all()) await expect(marker).toBeInViewport();
  });
});
