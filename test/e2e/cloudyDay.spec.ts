import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/geometry';

// A fire approaches Jasper for three days. In the last 24 h the ring holds one low-confidence row.
test.beforeEach(async ({ app, fireData }) => {
  fireData.setDetections([
    { ...moveNorth(JASPER, 24), time: '2026-08-09T20:00Z' },
    { ...moveNorth(JASPER, 22), time: '2026-08-10T20:00Z' },
    { ...moveNorth(JASPER, 19), time: '2026-08-11T09:00Z' },
    { ...moveNorth(JASPER, 18), time: '2026-08-11T09:00Z' },
    { ...moveNorth(JASPER, 16), time: '2026-08-12T09:00Z', confidence: 'l' },
    { ...moveNorth(JASPER, 41), time: '2026-08-12T09:00Z' },
  ]);
  await app.launch();
  await app.search.openReport(JASPER);
});

test('an empty ring reports older, filtered and more distant detections', async ({
  app: { report },
}) => {
  await expect(report.summary).toContainText('No detections within 25 km');
  await expect(report.summary).toContainText('2 older detections here in the last 5 days');
  await expect(report.summary).toContainText('1 hidden by your filters');
  await expect(report.summary).toContainText('Nearest loaded detection: 41 km N');
});

test('"Last 5 days" fills the unchecked bars and gives the nearest distance by day', async ({
  app,
}) => {
  await expect(app.report.dayBars).toHaveAccessibleName(
    /Aug 10: Not checked.*Aug 11: 2; Aug 12: 0$/,
  );

  await app.pressButton('Last 5 days');

  await expect(app.report.dayBars).toHaveAccessibleName(
    'Aug 8: 0; Aug 9: 1; Aug 10: 1; Aug 11: 2; Aug 12: 0',
  );
  await expect(app.report.sheet).toContainText('18 km yesterday, 22 km on Aug 10, 24 km on Aug 9');
});

test('the Places tab reports cached older detections after a restart', async ({ app }) => {
  await app.pressButton('Last 5 days');
  await app.places.savePlace('Cabin');

  await app.launch();
  await app.places.open();

  await expect(app.places.getRow('Cabin')).toContainText(
    '4 older detections here in the last 5 days',
  );
});
