import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/geometry';
import { FIRMS_AREA } from './support/network';

const createDetections = (date, count) =>
  Array.from({ length: count }, (_, index) => ({
    ...moveNorth(JASPER, index),
    time: `${date}T20:00Z`,
  }));

test.describe('with February loaded', () => {
  test.beforeEach(async ({ app, fireData, network }) => {
    fireData.setDetections(
      [2, 3, 4, 5, 6].flatMap((day) => createDetections(`2026-02-0${day}`, day)),
    );
    await app.launch();
    await app.zoomTo(JASPER);
    await app.history.open();
    await app.history.selectMonth('Feb 2026');
    await expect(app.map.count).toHaveText('20');
    await network.waitForIdle();
    network.clearLog();
  });

  test('the slider narrows the range with no request', async ({ app, network }) => {
    await app.history.selectDays(3, 5);

    await expect(app.history.sheet).toContainText('Feb 3 – Feb 5');
    await expect(app.map.count).toHaveText('12');
    await network.waitForIdle();
    expect(network.getRequests()).toEqual([]);
  });

  test('after a restart, Play steps through the saved range', async ({ app }) => {
    const renderedCounts = await app.recordTexts('[data-testid="map-count"]');
    await app.history.selectDays(3, 5);
    await app.launch();
    await expect(app.history.banner).toContainText('Viewing February 2026');
    await app.history.open();

    await app.pressButton('Play');

    await expect.poll(() => renderedCounts.slice(-5)).toEqual(['12', '3', '4', '5', '12']);
  });

  test('offline, only the cached month opens', async ({ app, device }) => {
    await device.setOffline(true);

    await app.history.selectMonth('Jan 2026');
    await expect(app.map.getMessage('Not checked: you are offline')).toBeVisible();
    await app.history.selectMonth('Feb 2026');
    await expect(app.map.count).toHaveText('20');
  });

  test('a place report answers for that month until History is closed', async ({ app }) => {
    await app.search.openReport(JASPER);
    await expect(app.report.summary).toContainText(
      /20 detections.*For Feb 1 – Feb 28 \(UTC\), from History/,
    );

    await app.history.returnToLive();

    await app.search.openReport(JASPER);
    await expect(app.report.summary).toContainText('No detections within 25 km');
  });
});

test.describe('with detections in two chunks', () => {
  const SECOND_CHUNK = '/5/2026-08-06';

  test.beforeEach(async ({ app, fireData }) => {
    fireData.setDetections([
      ...createDetections('2026-08-02', 1),
      ...createDetections('2026-08-07', 2),
    ]);
    await app.launch();
  });

  test('each chunk renders as it arrives, under a progress bar', async ({ app, network }) => {
    const unblock = await network.blockRequests(new RegExp(`NOAA20.*${SECOND_CHUNK}`));
    await app.history.open();
    await expect(app.map.count).toHaveText('1');
    await expect(app.history.progressBar).toBeVisible();

    unblock();

    await expect(app.map.count).toHaveText('3');
    await expect(app.history.progressBar).toBeHidden();
  });

  test('Retry requests only the chunk that failed', async ({ app, network }) => {
    network.setFaults({ match: SECOND_CHUNK, kind: 'error' });
    await app.history.open();
    await expect(app.history.dayBars).toHaveAccessibleName(
      /Aug 5: 0; (Aug \d+: Not checked[^;]+; ){5}Aug 11: 0/,
    );
    await network.waitForIdle();
    network.clearFaults();
    network.clearLog();

    await app.pressButton('Retry');

    await expect(app.map.count).toHaveText('3');
    await network.waitForIdle();
    expect(network.getRequests(FIRMS_AREA)).toEqual(
      Array(4).fill(expect.stringContaining(SECOND_CHUNK)),
    );
  });
});

test('Locate leaves History', async ({ app }) => {
  await app.launch({ keyless: true });
  await app.history.open();
  await app.closeSheet();
  await expect(app.history.banner).toBeVisible();

  await app.pressButton('Locate');

  await expect(app.history.banner).toBeHidden();
});
