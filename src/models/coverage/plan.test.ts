import * as fc from 'fast-check';

import { planDays, planLive } from './plan';
import { dayOf, daysIn } from '../days';
import { FEEDS } from '../fires/feeds';
import { cellsInside } from '../geo/grid';

const BOX = { west: 5, south: 45, east: 15, north: 55 };
const CELLS = cellsInside(BOX);
const DAYS = { first: 1, last: 14 };

test('live asks each live feed that is due for yesterday and today', () => {
  const now = Date.parse('2026-08-01T00:00Z');
  const days = { first: dayOf(now) - 1, last: dayOf(now) };
  const createDueTest = (feed) => () => feed !== 'noaa20';
  const via = { kind: 'area', mapKey: 'key', processing: 'NRT' };
  expect(planLive(CELLS, createDueTest, 'key', now)).toEqual(
    ['modis', 'noaa21'].map((feed) => ({ feed, box: BOX, days, via })),
  );
  expect(planLive(CELLS, createDueTest, null, now)).toMatchObject(
    Array(2).fill({ days, via: { kind: 'file', region: 'Europe' } }),
  );
});

test('each due unit is planned once, from the archive if it has the day, and nothing else is', () => {
  const anyFeed = fc.constantFrom(...FEEDS);
  const anySource = fc.record({
    feed: anyFeed,
    processing: fc.constantFrom('SP', 'NRT'),
    first: fc.nat(9),
    last: fc.nat(20),
  });
  const anyUnit = fc.tuple(anyFeed, fc.nat(14), fc.constantFrom(...CELLS)).map(String);
  fc.assert(
    fc.property(fc.array(anySource), fc.array(anyUnit), (sources, cachedUnits) => {
      const createDueTest = (feed, day) => (cell) => !cachedUnits.includes(`${[feed, day, cell]}`);
      const getProcessing = (feed, day) =>
        ['SP', 'NRT'].find((kind) =>
          sources.some(
            (s) => s.feed === feed && s.processing === kind && s.first <= day && day <= s.last,
          ),
        );
      const due = FEEDS.flatMap((feed) =>
        daysIn(DAYS).flatMap((day) =>
          CELLS.filter(createDueTest(feed, day)).map(
            (cell) => `${[feed, day, cell, getProcessing(feed, day)]}`,
          ),
        ),
      );

      const { requests, absent } = planDays(CELLS, DAYS, createDueTest, 'key', sources);
      const planned = [...requests, ...absent].flatMap(({ feed, box, days, via }) =>
        daysIn(days).flatMap((day) =>
          cellsInside(box).map((cell) => `${[feed, day, cell, via?.processing]}`),
        ),
      );
      const firstDays = requests.map(({ days }) => days.first);
      expect(planned.sort().join(' ')).toBe(due.sort().join(' '));
      expect(requests.filter(({ days }) => daysIn(days).length > 5)).toEqual([]);
      expect(firstDays).toEqual([...firstDays].sort((a, b) => a - b));
    }),
  );
});
