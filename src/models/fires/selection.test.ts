import * as fc from 'fast-check';

import { DAY, MINUTE } from '@/constants/time';

import { countByConfidence, countByDay, countIn, countKept } from './counts';
import { sightingsIn } from './detection';
import { areDefault, CONFIDENCE_CLASSES, DEFAULT_FILTERS } from './filters';
import { LIVE } from './period';
import { select } from './selection';
import { ALL_DAYS, anyCrowd, drain, hold, NOON, selectAll } from '../../../test/support/rows';
import { WORLD } from '../geo/box';
import { wrapLongitude } from '../geo/position';

const latitudesIn = (selection) =>
  sightingsIn(selection, WORLD)
    .map(({ lat }) => lat)
    .sort();

test('the live window is the 24 h before the fetch', () => {
  const rows = [NOON - DAY - MINUTE, NOON - DAY, NOON].map((at, lat) => ({ lat, lon: 0, at }));
  expect(latitudesIn(select(hold(rows), LIVE, DEFAULT_FILTERS))).toEqual([1, 2]);
});

test('the default filters keep MODIS from 30 and VIIRS from nominal', () => {
  const rows = [29, 30, 'l', 'n', 'h'].map((confidence, lat) => ({ lat, lon: 0, confidence }));
  expect(latitudesIn(select(hold(rows), LIVE, DEFAULT_FILTERS))).toEqual([1, 3, 4]);
  expect([DEFAULT_FILTERS, { ...DEFAULT_FILTERS, viirsEnabled: false }].map(areDefault)).toEqual([
    true,
    false,
  ]);
});

const anyFilters = fc.record({
  modisEnabled: fc.boolean(),
  viirsEnabled: fc.boolean(),
  modisMinConfidence: fc.nat(100),
  viirsMinClass: fc.constantFrom(...CONFIDENCE_CLASSES),
});

const passes = ({ confidence }, filters) =>
  typeof confidence === 'number'
    ? filters.modisEnabled && confidence >= filters.modisMinConfidence
    : filters.viirsEnabled &&
      'lnh'.indexOf(confidence) >= CONFIDENCE_CLASSES.indexOf(filters.viirsMinClass);

test('every way of counting a box equals a look at each row, as the filters change', () => {
  fc.assert(
    fc.property(
      anyCrowd({ degrees: 8, days: 2 }),
      fc.nat(70),
      fc.array(anyFilters, { minLength: 2, maxLength: 3 }),
      ({ centre, rows }, tenths, changes) => {
        const reach = tenths / 10;
        const box = {
          west: centre.lon - reach,
          south: centre.lat - reach,
          east: centre.lon + reach,
          north: centre.lat + reach,
        };
        const inBox = rows.filter(
          ({ lat, lon }) =>
            Math.max(Math.abs(lat - centre.lat), Math.abs(wrapLongitude(lon - centre.lon))) <
            reach + 1e-7,
        );
        const holdings = hold(rows);
        for (const filters of changes) {
          const selection = select(holdings, ALL_DAYS, filters);
          const counts = [
            countIn(selection, box),
            sightingsIn(selection, box).length,
            [...countByDay(selection, box).values()].reduce((a, b) => a + b, 0),
            countKept(drain(countByConfidence(selectAll(rows), box)), filters),
          ];
          expect(counts).toEqual(Array(4).fill(inBox.filter((row) => passes(row, filters)).length));
        }
      },
    ),
  );
});
