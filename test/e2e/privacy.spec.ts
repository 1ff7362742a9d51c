import { SECOND } from '@/constants/time';

import { expect, test } from './support/fixtures';
import { formatCoordinates } from './support/format';
import { containsNumber, dumpStorage } from './support/storage';

// The selected country is far from every position below, so only those positions cause requests.
test.use({ locale: 'en-IE' });

const CABIN = { lat: 52.81437, lon: -118.20561 };
const CELL_CENTRE = { lat: 62.51873, lon: -112.48619 };
const CELL_CORNERS = [60.00137, 64.99861].flatMap((lat) =>
  [-114.99873, -110.00129].map((lon) => ({ lat, lon })),
);

test('coordinates typed slowly never reach the geocoder', async ({ app, clock, network }) => {
  await app.launch();
  await app.search.open();

  for (const key of formatCoordinates(CABIN)) {
    await app.search.input.press(key);
    await clock.advanceBy(2 * SECOND);
  }

  await expect(app.search.results).toHaveCount(1);
  expect(network.getSearchQueries()).toEqual([]);
});

test('requests for a saved place name only whole grid cells', async ({
  app,
  page,
  server,
  network,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await app.launch();

  await app.search.openReport(CABIN);
  await app.places.savePlace('Secret cabin');
  await app.pressButton('Last 5 days');
  await app.report.close();
  await app.map.refreshButton.click();
  await network.waitForIdle();

  const areaRequests = network.getAreaRequests();
  expect(areaRequests.some(({ contains }) => contains(CABIN))).toBe(true);
  expect(areaRequests.flatMap(({ edges }) => edges).filter((degrees) => degrees % 5 !== 0)).toEqual(
    [],
  );
  for (const request of requests) {
    const { origin, pathname, search } = new URL(request.url());
    expect([request.method(), origin]).toEqual(['GET', server.origin]);
    expect(pathname + search + JSON.stringify(request.headers())).not.toMatch(
      /52\.8|118\.2|Secret/,
    );
  }
});

test.describe('Locate', () => {
  test.beforeEach(({ device }) => device.grantLocation());

  async function moveUser({ app, device, network }, position) {
    await device.setPosition(position);
    await expect(app.map.userMarker).toHaveAttribute('data-lat', String(position.lat));
    await expect(app.map.userMarker).toHaveAttribute('data-lon', String(position.lon));
    await network.waitForIdle();
  }

  /** Returns the requests that Locate makes on a fresh install, at its widest radius. */
  async function locateOnFreshInstall(fixtures, position) {
    const { app, device, network } = fixtures;
    await device.clearAppData();
    await device.setPosition(position);
    await app.launch();
    network.clearLog();
    await app.pressButton('Locate');
    await app.report.selectRadius('100 km');
    await moveUser(fixtures, position);
    await expect(app.report.summary).toContainText('No detections within 100 km');
    return network.getRequests().sort();
  }

  test('sends identical requests from the centre and the corners of a grid cell', async ({
    app,
    device,
    network,
  }) => {
    const expectedRequests = await locateOnFreshInstall({ app, device, network }, CELL_CENTRE);
    expect(network.getAreaRequests().filter(({ contains }) => contains(CELL_CENTRE))).toHaveLength(
      3,
    );

    for (const corner of CELL_CORNERS)
      expect(await locateOnFreshInstall({ app, device, network }, corner)).toEqual(
        expectedRequests,
      );
  });

  test('sends nothing while the user moves within a grid cell', async ({
    app,
    device,
    network,
  }) => {
    await locateOnFreshInstall({ app, device, network }, CELL_CENTRE);
    network.clearLog();

    for (const corner of CELL_CORNERS) await moveUser({ app, device, network }, corner);

    expect(network.getRequests()).toEqual([]);
  });

  test('stores no position, unlike a saved place', async ({ app, page, device, network }) => {
    await locateOnFreshInstall({ app, device, network }, CELL_CENTRE);
    await app.closeSheet();
    await app.search.openReport(CABIN);
    await app.places.savePlace();
    await network.waitForIdle();

    const storedBytes = await dumpStorage(page);

    expect(containsNumber(storedBytes, CABIN.lat)).toBe(true);
    expect(containsNumber(storedBytes, CELL_CENTRE.lat)).toBe(false);
    expect(containsNumber(storedBytes, CELL_CENTRE.lon)).toBe(false);
  });
});
