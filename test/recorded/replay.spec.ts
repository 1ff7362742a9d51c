import { readExpected, readRecorded } from './recorded';
import { waitUntilStable } from '../../scripts/screenshots/waitUntilStable';
import { expect, test } from '../e2e/support/fixtures';

const { rings } = readExpected();

test.use({ startTime: rings.liveWindowEnd, withBaseMap: true });

test.beforeEach(async ({ app, fireData }) => {
  fireData.replayFiles({ modis: readRecorded('firms', rings.file) });
  await app.launch();
  await app.pressButton('Got it');
});

test('the map counts the 2023-08-01 world file correctly over Canada', async ({
  app,
  page,
  fireData,
}) => {
  const detections = await app.map.expectCount(fireData.getLive());

  expect(detections.length).toBeGreaterThan(1000);
  await expect(app.getText('detections · last 24 h')).toBeVisible();
  await waitUntilStable(page, false);
  await page.screenshot({ path: 'build/screenshots/recorded/canada-2023-08-01.png' });
});

test('a place report counts the recorded fire at Osoyoos', async ({ app }) => {
  const osoyoos = rings.places.find(({ place }) => place === 'Osoyoos');

  await app.search.openReport(osoyoos);

  await expect(app.report.summary).toContainText(
    `${osoyoos.shownWithinKm[25]} detections within 25 km`,
  );
});
