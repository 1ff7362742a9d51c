import { JASPER } from './support/fireData';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/geometry';

// In both cases the local month differs from the UTC month. `boundaryTimes` are the minutes on
// either side of the previous month's start and end.
const CASES = [
  {
    name: 'UTC-8, five minutes into the UTC new year',
    timezoneId: 'America/Los_Angeles',
    startTime: '2027-01-01T00:05:00Z',
    currentMonth: { name: 'January 2027', dayCount: 1 },
    previousMonth: 'Dec 2026',
    boundaryTimes: [
      '2026-11-30T23:59Z',
      '2026-12-01T00:00Z',
      '2026-12-31T23:59Z',
      '2027-01-01T00:00Z',
    ],
    expectedBars: /^Dec 1: 1;( Dec \d+: 0;){29} Dec 31: 1$/,
  },
  {
    name: 'UTC+13, on the last UTC day of February',
    timezoneId: 'Pacific/Auckland',
    startTime: '2026-02-28T20:00:00Z',
    currentMonth: { name: 'February 2026', dayCount: 28 },
    previousMonth: 'Jan 2026',
    boundaryTimes: [
      '2025-12-31T23:59Z',
      '2026-01-01T00:00Z',
      '2026-01-31T23:59Z',
      '2026-02-01T00:00Z',
    ],
    expectedBars: /^Jan 1: 1;( Jan \d+: 0;){29} Jan 31: 1$/,
  },
];

for (const { name, timezoneId, startTime, ...testCase } of CASES) {
  test.describe(name, () => {
    test.use({ timezoneId, startTime });

    test('History splits months at 00:00 UTC', async ({ app, fireData }) => {
      const { map, history } = app;
      fireData.setDetections(
        testCase.boundaryTimes.map((time, index) => ({ ...moveNorth(JASPER, index), time })),
      );
      await app.launch();
      await app.zoomTo(JASPER);

      await history.open();
      await expect(history.banner).toContainText(`Viewing ${testCase.currentMonth.name}`);
      await expect(history.months).toHaveCount(13);
      await expect(history.lastDayThumb).toHaveAttribute(
        'aria-valuemax',
        String(testCase.currentMonth.dayCount),
      );
      await expect(map.count).toHaveText('1');

      await history.selectMonth(testCase.previousMonth);
      await expect(history.dayBars).toHaveAccessibleName(testCase.expectedBars);
    });
  });
}
