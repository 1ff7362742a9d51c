import pointInPolygon from 'point-in-polygon-hao';

import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { formatCoordinates, formatUtc } from './support/format';
import { filterByRadius } from './support/geometry';
import { CWFIS } from './support/network';

const isInsideGeometry = ({ lat, lon }, { type, coordinates }) =>
  (type === 'Polygon' ? [coordinates] : coordinates).some((rings) =>
    pointInPolygon([lon, lat], rings),
  );

test.describe('near Jasper', () => {
  test.use({ withBaseMap: true });

  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.search.openReport(JASPER);
  });

  test('a perimeter shows and shares its CWFIS feature', async ({ app, network }) => {
    // Dispatched on the element, because markers cover most of it.
    await app.map.perimeters.first().dispatchEvent('click');

    const facts = await app.detail.getFacts();
    const position = await app.detail.getPosition();
    const { geometry, properties } = network
      .getCwfisFeatures('m3_polygons')
      .find(({ id }) => id.endsWith(`.${facts['Fire ID']}`));
    const area = `${Math.round(properties.area).toLocaleString('en')} ha`;
    expect(facts).toMatchObject({
      Area: area,
      'First date (UTC)': formatUtc(properties.firstdate),
      'Last date (UTC)': formatUtc(properties.lastdate),
    });
    expect(isInsideGeometry(position, geometry)).toBe(true);
    await app.detail.shareVia('Text only');
    await expect(app.draft.text).toContainText(
      `Estimated fire perimeter (CWFIS, ${area}) at ${formatCoordinates(position)} on ${formatUtc(properties.lastdate)} UTC.`,
    );
  });

  test('a hotspot shows and shares its CWFIS feature', async ({ app, network }) => {
    await app.report.rows.first().click();
    await app.pressButton(/more at this spot/);
    await app.pressButton(/Canadian hotspot · /);

    await expect(app.detail.sheet).toHaveAccessibleName('Canadian hotspot');
    const hotspots = network.getCwfisFeatures('hotspots').map(({ properties }) => properties);
    const [hotspot] = filterByRadius(hotspots, await app.detail.getPosition(), 0.001);
    expect(await app.detail.getFacts()).toMatchObject({
      'Report date (UTC)': formatUtc(hotspot.rep_date),
      Agency: hotspot.agency,
      'Radiative power': `${hotspot.frp.toLocaleString('en', { maximumFractionDigits: 1 })} MW`,
    });
    await app.detail.shareVia('Text only');
    await expect(app.draft.text).toContainText(
      `Canadian fire hotspot (CWFIS, agency ${hotspot.agency}) at ${formatCoordinates(hotspot)} on ${formatUtc(hotspot.rep_date)} UTC.`,
    );
  });

  test('a report gives the distance to a perimeter, or says that it is inside one', async ({
    app,
  }) => {
    await expect(app.report.summary).toContainText(/Estimated fire perimeter \d+ km S?E/);

    await app.map.perimeters.first().dispatchEvent('click');
    const interiorPosition = await app.detail.getPosition();
    await app.closeSheet();
    await app.search.openReport(interiorPosition);

    await expect(app.report.summary).toContainText('Inside an estimated fire perimeter');
  });

  test('each Layers control changes the map immediately', async ({ app }) => {
    const { map, layers } = app;
    await app.report.close();
    await layers.open();
    await expect(map.hotspots).not.toHaveCount(0);

    await layers.hotspotsSwitch.click();
    await expect(map.hotspots).toHaveCount(0);
    await expect(map.perimeters).not.toHaveCount(0);
    await layers.perimetersSwitch.click();
    await expect(map.perimeters).toHaveCount(0);
    await layers.satelliteRadio.click();
    await expect(map.getTiles('satellite').first()).toBeVisible();
    await expect(map.getTiles('light')).toHaveCount(0);
  });
});

test.describe('in Australia', () => {
  test.use({ locale: 'en-AU', timezoneId: 'Australia/Melbourne' });

  test('no request goes to CWFIS until Canada is in view', async ({ app, fireData, network }) => {
    await app.launch();
    await app.map.expectCount(fireData.getLive());
    await app.map.refreshButton.click();
    await app.map.panBy({ x: -100, y: 0 });
    await network.waitForIdle();
    expect(network.getRequests(CWFIS)).toEqual([]);

    await app.search.openReport(JASPER);
    await expect.poll(() => network.getRequests(CWFIS)).toHaveLength(2);
  });
});
