import { getDialog } from './pages/locators';
import { expect, test } from './support/fixtures';
import { filterByRadius } from './support/geometry';

const createFireFront = (lat, lon, pixelCount, time) =>
  Array.from({ length: pixelCount }, (_, index) => ({ lat, lon: lon + index / 64, time }));

const JASPER_LABEL = '14 km NE of Jasper, Alberta';
const JASPER_FRONT_TODAY = createFireFront(52.97, -117.95, 3, '2026-08-12T09:00Z');

test.beforeEach(async ({ app, fireData }) => {
  fireData.setDetections([
    ...JASPER_FRONT_TODAY,
    ...createFireFront(52.96, -117.95, 2, '2026-08-11T20:00Z'),
    ...createFireFront(52.95, -117.95, 1, '2026-08-09T20:00Z'),
    ...createFireFront(50.6, -120.33, 2, '2026-08-12T11:00Z'),
    ...createFireFront(62.6, -114.37, 1, '2026-08-12T10:00Z'),
  ]);
  await app.launch();
  await app.list.open();
});

test('the list has one labelled row per fire, and its counts sum to the map count', async ({
  app,
}) => {
  await expect(app.map.count).toHaveText('8');
  expect(await app.list.getFires()).toEqual([
    { label: JASPER_LABEL, count: 5 },
    { label: expect.stringContaining('S of Kamloops, British Columbia'), count: 2 },
    { label: expect.stringContaining('N of Yellowknife'), count: 1 },
  ]);
});

test('going from list to fire to detection and back restores the list and the map', async ({
  app,
  page,
}) => {
  const { map, list } = app;
  const fireSheet = getDialog(page, JASPER_LABEL);
  const initialViewport = await map.getViewport();
  await list.sortBy('Newest');

  await list.rows.filter({ hasText: 'Jasper' }).click();
  await expect(fireSheet).toContainText('5 detections · last 24 h');
  await expect(map.detections).toHaveCount(5);
  await app.report.rows.first().click();
  expect(filterByRadius(JASPER_FRONT_TODAY, await app.detail.getPosition(), 0.01)).toHaveLength(1);

  await app.pressButton('See the whole fire');
  await expect(fireSheet).toBeVisible();
  await app.closeSheet();
  await expect(list.rows).toHaveText([/Kamloops/, /Yellowknife/, /Jasper/]);
  await list.close();
  await expect.poll(map.getViewport).toEqual(initialViewport);
});

test('a fire is "since at least" until "Last 5 days" loads its start', async ({ app }) => {
  await app.list.rows.first().click();
  expect(await app.detail.getFacts()).toEqual({
    'First seen': 'Since at least Aug 11',
    'Last seen': '05:00',
  });

  await app.pressButton('Last 5 days');

  await expect(app.report.dayBars).toHaveAccessibleName(
    'Aug 8: 0; Aug 9: 1; Aug 10: 0; Aug 11: 2; Aug 12: 3',
  );
  expect(await app.detail.getFacts()).toMatchObject({ 'First seen': 'Aug 9, 16:00' });
});
