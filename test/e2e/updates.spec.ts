import { expect, test } from './support/fixtures';
import { CWFIS, FIRMS_AREA } from './support/network';

test('a failed refresh keeps the data and can be retried immediately', async ({
  app,
  fireData,
  network,
}) => {
  await app.launch();
  network.setFaults({ kind: 'cut' });

  await app.map.refreshButton.click();

  await app.expectToast(/^Could not update – showing data from 10:0\d$/);
  await expect(app.map.refreshButton).toBeEnabled();
  await app.map.expectCount(fireData.getLive());
});

test('a quota refusal shows its message and starts the countdown', async ({ app, network }) => {
  await app.launch();
  network.setFaults({ match: FIRMS_AREA, kind: 'quota' });

  await app.map.refreshButton.click();

  await app.expectToast(/^Fire data limit reached, try later$/);
  await expect(app.map.refreshButton).toBeDisabled();
});

test.describe('with one feed and CWFIS failing', () => {
  test.beforeEach(async ({ app, network }) => {
    network.setFaults(
      { match: 'MODIS_NRT', kind: 'malformed' },
      { match: 'VIIRS_NOAA21', kind: 'error' },
      { match: CWFIS, kind: 'xml' },
    );
    await app.launch();
  });

  test('the map shows the other feeds, and Retry requests only the failed one', async ({
    app,
    fireData,
    network,
  }) => {
    await app.map.expectCount(fireData.getLive().filter(({ satellite }) => satellite !== 'N21'));
    await expect(app.map.getMessage('Partly checked, NOAA-21 incomplete')).toBeVisible();
    network.clearFaults();
    network.clearLog();

    await app.pressButton('Retry');

    await app.map.expectCount(fireData.getLive());
    expect(network.getRequests(FIRMS_AREA)).toEqual([expect.stringContaining('VIIRS_NOAA21_NRT')]);
  });

  test('the status sheet gives the state and skipped rows of each source', async ({
    app: { map },
  }) => {
    await map.status.click();

    await expect(map.getStatusRow('MODIS')).toContainText(
      /Fresh.*6 rows skipped\s+Newest seen \d+ (h|min) ago/,
    );
    await expect(map.getStatusRow('NOAA-20')).toContainText(/FreshChecked 10:0\d · 0 rows skipped/);
    await expect(map.getStatusRow('NOAA-21')).toContainText(
      'FailedNot updated: the service sent no usable data',
    );
    await expect(map.getStatusRow('Canadian hotspots')).toContainText('Failed');
  });
});
