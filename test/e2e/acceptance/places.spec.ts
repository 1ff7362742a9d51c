import { getBounds, getButton, getDialog } from '../pages/locators';
import { JASPER } from '../support/fireData';
import { expect, test, WITH_ANIMATIONS } from '../support/fixtures';
import { formatCount, formatOffset } from '../support/format';
import { moveNorth, projectToScreen } from '../support/geometry';

test.use(WITH_ANIMATIONS);

const TOLERANCE_POINTS = 2;

test('Acceptance check 6: search a place', async ({ app, fireData }) => {
  const { map, search, report } = app;
  const nearby = fireData.getLiveNear(JASPER);
  await app.launch();

  await search.open();
  await search.enterText('Jasper');
  await expect(search.results.first()).toContainText('JasperTown · Alberta, Canada');
  await search.results.first().click();

  await expect(async () => {
    const [viewport, ring] = [await map.getViewport(), await getBounds(map.ring)];
    const centre = projectToScreen(viewport, JASPER);
    const northEdge = projectToScreen(viewport, moveNorth(JASPER, 25));
    expect(Math.abs(centre.x - viewport.width / 2)).toBeLessThan(TOLERANCE_POINTS);
    expect(Math.abs(centre.x - (ring.left + ring.right) / 2)).toBeLessThan(TOLERANCE_POINTS);
    expect(Math.abs(centre.y - (ring.top + ring.bottom) / 2)).toBeLessThan(TOLERANCE_POINTS);
    expect(Math.abs(northEdge.y - ring.top)).toBeLessThan(TOLERANCE_POINTS);
    expect(ring.top).toBeGreaterThan(0);
    expect(ring.bottom).toBeLessThan((await getBounds(report.sheet)).top);
  }).toPass();
  await report.expectCount(nearby);
  await report.expectRowTitles(nearby.map((detection) => formatOffset(JASPER, detection)));
});

test('Acceptance check 7: save and delete a place', async ({ app, page, fireData }) => {
  const { places } = app;
  await app.launch();
  await app.search.openReport('Jasper');
  await places.savePlace();

  await app.launch();
  await places.open();
  await expect(places.getBadge('Jasper')).toHaveText(formatCount(fireData.getLiveNear(JASPER)));

  await places.swipeRow('Jasper');
  await getButton(getDialog(page, 'Delete “Jasper”?'), 'Delete').click();
  await expect(places.rows).toHaveCount(0);
  await expect(getButton(page, 'Search for a place')).toBeVisible();
});
