import { DAY, HOUR, SECOND } from '@/constants/time';

import { expect, test } from './support/fixtures';
import { NO_FIRES_MESSAGE } from './support/format';
import { FIRMS_AREA } from './support/network';

// The generator puts no fire in Ireland, so every count here is zero or unknown.
test.use({ locale: 'en-IE', timezoneId: 'Europe/Dublin' });

const COTTAGE = { lat: 52.01, lon: -9.52 };
const VERDICT_SELECTOR = ['map-count', 'map-message', 'place-summary', 'saved-place']
  .map((testId) => `[data-testid="${testId}"]`)
  .join();
const ALL_CLEAR_PATTERN = /^0$|No fires|No detections|None within/;

async function saveCottage(app) {
  await app.search.openReport(COTTAGE);
  await app.places.savePlace('Cottage');
}

/** Checks the saved place's row, its report and the map. */
async function expectVerdicts(
  { map, report, places },
  { text, badge = '?', count, ringText = text, mapText = text },
) {
  await places.open();
  await expect(places.getRow('Cottage')).toContainText(text);
  await expect(places.getBadge('Cottage')).toHaveText(badge);
  await places.getRow('Cottage').click();
  await expect(report.summary).toContainText(ringText);
  await report.close();
  await expect(map.count).toHaveText(count);
  await expect(map.getMessage(mapText)).toBeVisible();
}

test('a fully checked empty area shows zero, with the cloud caveat', async ({ app }) => {
  await app.launch();
  await saveCottage(app);

  await expectVerdicts(app, {
    text: 'None within 25 km',
    badge: '0',
    count: '0',
    ringText: /No detections within 25 km.*Cloud and smoke can hide a fire/,
    mapText: NO_FIRES_MESSAGE,
  });
});

test.describe('an unchecked area never renders a zero', () => {
  let renderedTexts;
  test.beforeEach(async ({ app }) => {
    renderedTexts = await app.recordTexts(VERDICT_SELECTOR);
  });
  test.afterEach(() => {
    expect(renderedTexts).toContain('Checking…');
    expect(renderedTexts.filter((text) => ALL_CLEAR_PATTERN.test(text))).toEqual([]);
  });

  for (const [kind, reason] of [
    ['empty', 'the service sent no usable data'],
    ['quota', 'Fire data limit reached, try later'],
  ] as const) {
    test(`after a reply of kind "${kind}"`, async ({ app, network }) => {
      network.setFaults({ kind });
      await app.launch();
      await saveCottage(app);

      await expectVerdicts(app, { text: `Not checked: ${reason}`, count: 'Not checked' });
    });
  }

  test('after 20 s with no reply', async ({ app, page, server, clock, network }) => {
    network.setFaults({ kind: 'timeout' });
    await page.goto(server.origin);
    await expect.poll(() => network.getRequests(FIRMS_AREA)).toHaveLength(3);

    await clock.advanceBy(20 * SECOND);

    await expect(app.map.getMessage('Not checked: the service took too long')).toBeVisible();
  });

  test('when one feed has only malformed rows', async ({ app, fireData }) => {
    fireData.setDetections([{ ...COTTAGE, time: '2026-08-12T09:00Z', confidence: 'n,1,2' }]);
    await app.launch();
    await saveCottage(app);

    await expectVerdicts(app, {
      text: 'Partly checked, NOAA-20 incomplete',
      count: 'Partly checked',
    });
  });
});

test('a zero older than 12 h reads "None as of", under the Stale badge', async ({
  app,
  device,
  clock,
  network,
}) => {
  await app.launch();
  await saveCottage(app);
  await network.waitForIdle();
  await device.setOffline(true);

  await clock.advanceBy(12 * HOUR);

  await expectVerdicts(app, { text: 'None as of 12 Aug, 15:0', count: 'Out of date' });
  await expect(app.map.getBadge('Stale')).toBeVisible();
});

test('detections stay visible, with their age, after days offline', async ({
  app,
  device,
  clock,
  fireData,
}) => {
  const detection = { lat: 53.1, lon: -7.4, time: '2026-08-11T15:00Z' };
  fireData.setDetections([detection]);
  await app.launch();
  await device.setOffline(true);

  await clock.advanceBy(2.5 * DAY);

  await app.search.openReport(detection);
  await app.report.expectCount([detection]);
  await expect(app.report.summary).toContainText('Newest seen 3 days ago · Checked 12 Aug');
});
