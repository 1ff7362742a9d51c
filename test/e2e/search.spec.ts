import { getRowTitles } from './pages/locators';
import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { formatCoordinates } from './support/format';
import { PHOTON } from './support/network';

const NO_PLACES_MESSAGE = 'No places found.';

test.beforeEach(({ app }) => app.launch());

test('a search sends only the text and the language, from 2 characters', async ({
  app: { search },
  network,
}) => {
  await search.open();

  await search.enterText('J');
  await network.waitForIdle();
  await search.enterText('Jasper');

  await expect(search.results.filter({ hasText: 'Jasper National Park' })).toHaveCount(1);
  expect(network.getRequests(PHOTON)).toEqual(['/api?q=Jasper&limit=20&lang=en']);
});

test('the arrow keys and Enter select a result', async ({ app: { search, report } }) => {
  await search.open();
  await search.enterText('Jasper Alberta');
  await search.results.first().waitFor();
  const [, secondTitle] = await getRowTitles(search.results);

  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter'])
    await search.input.press(key);

  await expect(report.title).toHaveText(secondTitle);
});

test('Escape returns to the map', async ({ app: { search, map }, page }) => {
  await search.open();
  await expect(search.input).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(map.count).toBeVisible();
});

test('Back from a place restores the text, the list and the scroll offset', async ({ app }) => {
  const { search } = app;
  const row = search.results.nth(12);
  const getScrollOffset = () => search.list.evaluate((list) => list.scrollTop);
  await search.open();
  await search.enterText('Spring');
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const [scrollOffset, rowText] = [await getScrollOffset(), await row.textContent()];
  expect(scrollOffset).toBeGreaterThan(100);

  await row.click();
  await app.pressButton('Back');

  await expect(search.input).toHaveValue('Spring');
  await expect(row).toHaveText(rowText);
  await expect.poll(getScrollOffset).toBe(scrollOffset);
});

test('"No places found." needs a real empty reply', async ({ app, network }) => {
  network.setFaults({ match: PHOTON, kind: 'empty' });
  await app.search.open();
  await app.search.enterText('Qqqzzz');
  await expect(
    app.getText('Search is disabled: the place service is offline or slow'),
  ).toBeVisible();
  await expect(app.getText(NO_PLACES_MESSAGE)).toBeHidden();

  network.clearFaults();
  await app.pressButton('Retry');

  await expect(app.getText(NO_PLACES_MESSAGE)).toBeVisible();
});

test.describe('with recent places', () => {
  test.beforeEach(async ({ app }) => {
    await app.search.openReport('Montreal');
    await app.search.openReport('Jasper');
  });

  test('they match regardless of case and accents', async ({ app: { search } }) => {
    await search.open();

    await search.enterText('JÂSP');

    await expect(search.recents).toHaveText([/Jasper/]);
  });

  test('they can be deleted singly or all together', async ({ app }) => {
    await app.report.close();
    await app.search.open();

    await app.pressButton(/^Remove Jasper.* from recents$/);
    await expect(app.search.recents).toHaveText([/Montréal/]);
    await app.pressButton('Clear all');
    await expect(app.search.recents).toHaveCount(0);
  });

  test('offline, saved places, recents and coordinates still open a report', async ({
    app,
    device,
    fireData,
  }) => {
    const { search, places, report } = app;
    await places.savePlace('Cabin');
    await device.setOffline(true);
    await search.open();
    await expect(app.getText('Search is disabled while offline')).toBeVisible();
    await expect(search.results).toHaveCount(0);

    for (const row of [places.getRow('Cabin'), search.recents]) {
      await row.click();
      await report.expectCount(fireData.getLiveNear(JASPER));
      await app.pressButton('Back');
    }
    await app.pressButton('Enter coordinates');
    await search.enterText(formatCoordinates(JASPER));
    await search.input.press('Enter');
    await report.expectCount(fireData.getLiveNear(JASPER));
  });
});
