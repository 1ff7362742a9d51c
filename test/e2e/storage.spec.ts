import { getTab } from './pages/locators';
import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';

test('a restart renders the same markers from the cache, with no request', async ({
  app,
  network,
}) => {
  await app.launch();
  const expectedMarkers = await app.map.getMarkers();
  expect(expectedMarkers).not.toEqual([]);
  network.clearLog();

  await app.launch();

  expect(await app.map.getMarkers()).toEqual(expectedMarkers);
  expect(network.getRequests()).toEqual([]);
});

test('a second tab reports locked storage, and leaves the saved places intact', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  await app.search.openReport(JASPER);
  await app.places.savePlace('Cabin');

  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByText('open in another tab or window')).toBeVisible();
  await getTab(secondPage, 'Places').click();
  await expect(secondPage.getByText('Your places cannot be opened')).toBeVisible();

  await page.close();
  await secondPage.reload();
  await getTab(secondPage, 'Places').click();
  await expect(secondPage.getByTestId('saved-place')).toContainText('Cabin');
});
