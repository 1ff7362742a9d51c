import { historyMonths } from './months';
import { daysOf, exceedsBudget, LIVE_MODE, validAt, wholeMonth } from './viewMode';
import { findCountry } from '../countries/countries';
import { formatDay } from '../days';
import { CELL_COUNT, cellsTouching } from '../geo/grid';
import { fitBox, viewportOf } from '../map/camera';

const at = Date.parse;

test('the picker offers the current UTC month and the 12 before it, across the turn of the year', () => {
  const months = historyMonths(at('2027-01-31T10:00Z'));
  expect([months.length, months[0], ...months.slice(-2)]).toEqual([
    13,
    '2026-01',
    '2026-12',
    '2027-01',
  ]);
});

test.each([
  ['2026-12-31T16:01-08:00', '2027-01', 1],
  ['2027-01-01T12:59+13:00', '2026-12', 31],
])('at %s the current month is %s, with %i days begun', (time, month, endDay) => {
  expect(wholeMonth(historyMonths(at(time)).at(-1), at(time))).toMatchObject({
    month,
    startDay: 1,
    endDay,
  });
});

test('February has its leap day only in a leap year', () => {
  const lastOf = (month) => formatDay(daysOf(wholeMonth(month, at('2028-03-31'))).last);
  expect(['2027-02', '2028-02'].map(lastOf)).toEqual(['2027-02-28', '2028-02-29']);
});

test('a saved range gives way when its month ages out or its days lie ahead', () => {
  const july = wholeMonth('2026-07', at('2026-08-01'));
  expect(validAt(july, at('2027-07-31'))).toBe(july);
  expect(validAt(july, at('2027-08-01'))).toBe(LIVE_MODE);
  expect(validAt({ ...july, startDay: 20 }, at('2026-07-10'))).toMatchObject({
    startDay: 10,
    endDay: 10,
  });
});

test.each([
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
])('a month of all Canada fits the budget on %j, and a month of the world does not', (size) => {
  const month = daysOf(wholeMonth('2026-07', at('2026-08-01')));
  const { box } = viewportOf(
    fitBox(findCountry('CAN').home, size, { top: 110, right: 0, bottom: 180, left: 0 }),
    size,
  );
  expect(exceedsBudget(cellsTouching(box).length, month)).toBe(false);
  expect(exceedsBudget(CELL_COUNT, month)).toBe(true);
});
