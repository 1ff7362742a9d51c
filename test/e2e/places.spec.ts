import { HOUR } from '@/constants/time';

import { getRadio } from './pages/locators';
import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { formatCount, parseCoordinates } from './support/format';
import { getDistanceKm, moveNorth } from './support/geometry';

const LAKE = { lat: 52.95, lon: -117.95 };

test.describe('from the report of an unnamed position', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.search.openReport(LAKE);
  });

  test('a long press on the map opens the report of another position', async ({
    app,
    fireData,
  }) => {
    const pressedPosition = moveNorth(JASPER, -20);

    await app.report.close();
    await app.map.longPressAt(pressedPosition);

    const reportedPosition = parseCoordinates(await app.report.title.innerText());
    expect(getDistanceKm(reportedPosition, pressedPosition)).toBeLessThan(0.5);
    await app.report.expectCount(fireData.getLiveNear(reportedPosition));
  });

  test('saving twice stores one place, named from the gazetteer', async ({ app: { places } }) => {
    await places.savePlace();
    await places.savePlace();

    await places.open();
    await expect(places.rows).toHaveText([/^12 km NE of Jasper, Alberta/]);
  });

  test('an invalid name is rejected with its cause, and the text is kept', async ({
    app: { places },
  }) => {
    await places.openSaveForm();

    await places.submitForm({ name: '  ' });
    await expect(places.form).toContainText('Give the place a name.');
    await places.submitForm({ name: 'x'.repeat(101) });
    await expect(places.form).toContainText('at most 100 characters');
    await expect(places.nameField).toHaveValue('x'.repeat(101));
  });

  test('an edited name and radius show in the row and in the report', async ({
    app: { places, report },
    fireData,
  }) => {
    const nameWithMarkup = `L'Anse "<b>" 100%; --`;
    await places.savePlace('Cabin');
    await places.open();

    await places.openEditForm('Cabin');
    await places.submitForm({ name: nameWithMarkup, radius: '100 km' });

    await expect(places.getBadge(nameWithMarkup)).toHaveText(
      formatCount(fireData.getLiveNear(LAKE, 100)),
    );
    await places.getRow(nameWithMarkup).click();
    await expect(getRadio(report.sheet, '100 km')).toBeChecked();
  });

  test('a place can be deleted without a gesture', async ({ app }) => {
    await app.places.savePlace('Cabin');
    await app.places.open();

    await app.places.openEditForm('Cabin');
    await app.pressButton('Delete place');
    await app.pressButton('Delete');

    await expect(app.getText('Keep an eye on your places')).toBeVisible();
  });
});

test('a place abroad counts new detections until it is opened, reprocessed pixels excepted', async ({
  app,
  clock,
  fireData,
}) => {
  const { places } = app;
  const farm = { lat: -37.137, lon: 142.519 };
  const original = { ...moveNorth(farm, 12), time: '2026-08-12T04:00Z' };
  const reprocessed = { ...original, lon: original.lon + 0.001 };
  const added = [8, 9].map((distanceKm) => ({
    ...moveNorth(farm, distanceKm),
    time: '2026-08-12T14:30Z',
  }));
  fireData.setDetections([original]);
  await app.launch();
  await app.search.openReport(farm);
  await app.report.expectCount([original]);
  await places.savePlace('Farm');
  await app.launch();
  await places.open();

  fireData.setDetections([reprocessed, ...added]);
  await clock.advanceBy(HOUR);
  await app.pressButton(/^Checked/);
  await expect(places.getRow('Farm')).toContainText(/Nearest 8 km N.*2 new since you last looked/);

  await places.getRow('Farm').click();
  await app.pressButton('Back');
  await expect(places.getRow('Farm')).not.toContainText('new since');
});
