import { expect, test, WITH_ANIMATIONS } from '../support/fixtures';

test.use(WITH_ANIMATIONS);

test('Acceptance check 10: view a past month', async ({ app, fireData }) => {
  const { map, history } = app;
  await app.launch();

  await history.open();
  await history.selectMonth('May 2026');

  await expect(history.banner).toContainText('Viewing May 2026');
  const detections = await map.expectCount(fireData.getByDate('2026-05-01', '2026-05-31'));
  const expectedBars = Array.from({ length: 31 }, (_, index) => {
    const day = index + 1;
    return `May ${day}: ${detections.filter(({ seenAt }) => new Date(seenAt).getUTCDate() === day).length}`;
  });
  await expect(history.dayBars).toHaveAccessibleName(expectedBars.join('; '));
});
