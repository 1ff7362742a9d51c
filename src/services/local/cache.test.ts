import { HOUR } from '@/constants/time';
import { daysIn, startOf } from '@/models/days';
import { deliveryOf } from '@/models/fires/holdings';
import { cellAt, cellBox } from '@/models/geo/grid';

import { createCache } from './cache';
import { createDisk } from '../../../test/stand-ins/device/disk';
import { HEADER, lineOf, readCsv } from '../../../test/support/rows';

const CELL = cellAt(1, 1);
/** A day takes 48 kB here, and an empty file 28 kB. */
const FOUR_DAY_CAPACITY_BYTES = 250_000;

let cache, disk, lastId;
beforeEach(async () => {
  [disk, lastId] = [await createDisk(), 0];
  cache = createCache(disk.mount().sql, () => {}, FOUR_DAY_CAPACITY_BYTES);
});

function storeDays(days, today) {
  const rows = daysIn(days).flatMap((day) =>
    Array.from({ length: 2000 }, (_, index) =>
      lineOf({ lat: 1, lon: index / 1000, at: startOf(day) }),
    ),
  );
  const { blocks, ...counts } = readCsv([HEADER, ...rows].join('\n'));
  const request = { id: ++lastId, feed: 'noaa20', box: cellBox(CELL), days, countryCode: 'CAN' };
  const batch = { ...request, ...counts, fetchedAt: startOf(today) + HOUR, absent: false };
  return cache.writeFires(batch, deliveryOf(batch, blocks));
}
const storeLive = (today) => storeDays({ first: today - 1, last: today }, today);
const storePast = (day) => storeDays({ first: day, last: day }, 100);
const queryColumn = (query) => disk.query('cache.db', query).flatMap(Object.values);
const getStoredDays = () => queryColumn('SELECT day FROM units ORDER BY day');

test('the least recently used day is evicted first, and reading counts as use', async () => {
  for (const day of [4, 3, 2, 1]) await storePast(day);
  await cache.readFires([CELL], { first: 4, last: 4 });
  await storePast(5);
  expect(getStoredDays()).toEqual([1, 2, 4, 5]);
  expect(queryColumn('SELECT first_day FROM batches')).toEqual([4, 2, 1, 5]);
  expect(await cache.sizeInBytes()).toBeLessThanOrEqual(FOUR_DAY_CAPACITY_BYTES);
});

test("a cell's latest live window and the layers are never evicted, but older live days are", async () => {
  await cache.writeLayer('hotspots', 1, ['kept']);
  await storeLive(99);
  await storeLive(100);
  for (const day of [1, 2, 3, 4]) await storePast(day);
  expect(getStoredDays()).toEqual([3, 4, 99, 100]);
  expect(await cache.readLayer('hotspots')).toEqual({ fetchedAt: 1, items: ['kept'] });
});
