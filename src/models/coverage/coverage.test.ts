import * as fc from 'fast-check';

import { HOUR } from '@/constants/time';

import { coverageOf } from './coverage';
import { endOf } from '../days';
import { LIVE } from '../fires/period';

const DAY = 100;
const THAT_DAY = { first: DAY, last: DAY };
const NOW = endOf(DAY) + 20 * HOUR;

const createFetchedCell = (hoursAgo) => ({
  batch: { fetchedAt: NOW - hoursAgo * HOUR, absent: false },
});
const createAbsentCell = (hoursAgo) => ({
  batch: { ...createFetchedCell(hoursAgo).batch, absent: true },
});
const createFailedCell = (reason) => ({ job: { attempt: { state: 'failed', reason } } });
const LOADING = { job: { attempt: { state: 'loading' } } };

/** `cellStates` holds each feed's batch and job, indexed by cell. */
function getCoverage(cellStates, period = LIVE, now = NOW) {
  const ledger = {
    now,
    batchesOf: (feed) => cellStates[feed].map(({ batch }) => batch),
    attemptsOf: (feed) => cellStates[feed].map(({ job }) => job),
    explain: (_slot, _cell, failure) => failure ?? 'unasked',
  };
  const cells = [...Object.values(cellStates)[0].keys()];
  return coverageOf(ledger, { cells, period, feeds: Object.keys(cellStates), maxAge: 12 * HOUR });
}

test('a live area is as well checked as its worst cell', () => {
  const anyCellState = fc
    .tuple(
      fc.constantFrom({}, ...[1, 3, 12, -1].map(createFetchedCell)),
      fc.constantFrom({}, LOADING, createFailedCell('timeout')),
    )
    .map((parts) => Object.assign({}, ...parts));
  const anyCells = fc.array(anyCellState, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(anyCells, anyCells, (modis, noaa20) => {
      const all = [...modis, ...noaa20];
      const times = all.flatMap(({ batch }) => batch?.fetchedAt ?? []);
      expect(getCoverage({ modis, noaa20 })).toMatchObject({
        touched: times.length > 0,
        gap: times.length === all.length ? null : expect.any(String),
        checkedAt: times.length > 0 ? Math.min(...times) : null,
        stale: times.some((time) => time > NOW || time <= NOW - 12 * HOUR),
        loading: all.some(({ job }) => job === LOADING.job),
      });
    }),
  );
});

test.each([
  [[{}, createFailedCell('timeout'), LOADING], 'loading'],
  [[{}, createFailedCell('timeout'), createFailedCell('quota')], 'quota'],
  [[{}, { ...createFetchedCell(1), ...createFailedCell('quota') }], 'unasked'],
])('the gap is the highest-priority reason (%#)', (modis, gap) => {
  expect(getCoverage({ modis }).gap).toBe(gap);
});

test('a day fetched 6 h after its end is never stale, whatever becomes of later requests', () => {
  const final = { ...createFetchedCell(14), ...createFailedCell('timeout') };
  expect(getCoverage({ modis: [final] }, THAT_DAY)).toMatchObject({
    stale: false,
    checkedAt: null,
    failure: null,
  });
  expect(getCoverage({ modis: [createFetchedCell(14.1)] }, THAT_DAY).stale).toBe(true);
  expect(getCoverage({ modis: [createFetchedCell(-1)] }, THAT_DAY).stale).toBe(true);
});

test.each([
  ['one feed absent', createFetchedCell(1), createAbsentCell(13), { gap: null, stale: false }],
  [
    'every feed absent',
    createAbsentCell(1),
    createAbsentCell(1),
    { gap: 'noData', touched: false },
  ],
  [
    'a feed absent before the day was over',
    createFetchedCell(1),
    createAbsentCell(30),
    { stale: true },
  ],
  [
    'an absent feed now on its way',
    createFetchedCell(1),
    { ...createAbsentCell(13), ...LOADING },
    { gap: 'loading' },
  ],
])('a day with %s', (_, noaa20, snpp, expected) => {
  expect(getCoverage({ noaa20: [noaa20], snpp: [snpp] }, THAT_DAY)).toMatchObject(expected);
});

test('a day is not fully checked when every feed of one instrument is absent', () => {
  const cellStates = { modis: [createFetchedCell(1)], noaa20: [createAbsentCell(1)] };
  expect(getCoverage(cellStates, THAT_DAY)).toMatchObject({ gap: 'noData', touched: true });
});

test('a day fetched before its end is stale as soon as it ends', () => {
  const cellStates = { modis: [{ batch: { fetchedAt: endOf(DAY) - HOUR, absent: false } }] };
  expect(getCoverage(cellStates, THAT_DAY, endOf(DAY) - 1).stale).toBe(false);
  expect(getCoverage(cellStates, THAT_DAY, endOf(DAY)).stale).toBe(true);
});
