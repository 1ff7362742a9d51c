import * as fc from 'fast-check';

import { regionsCovering, worthAFile } from './regions';
import { findCountry } from '../countries/countries';
import { CELL_COUNT, cellAt, cellsInside } from '../geo/grid';

const getFileNames = (cells) => regionsCovering(cells).map(({ name }) => name);

test('every requested cell lies wholly inside a chosen file, and each file is chosen once', () => {
  fc.assert(
    fc.property(fc.array(fc.noBias(fc.nat(CELL_COUNT - 1)), { maxLength: 3 }), (cells) => {
      const regions = regionsCovering(cells);
      const coveredCells = new Set(regions.flatMap(({ box }) => cellsInside(box)));
      expect(cells.filter((cell) => !coveredCells.has(cell))).toEqual([]);
      expect(new Set(regions).size).toBe(regions.length);
      expect(regions.length).toBeLessThanOrEqual(cells.length);
    }),
  );
});

test.each([
  ['CAN', ['Canada']],
  ['DEU', ['Europe']],
  ['ARG', ['South_America']],
])('%s needs only %j', (code, names) => {
  expect(getFileNames(worthAFile(findCountry(code).cells))).toEqual(names);
});

test('a cell that a file holds only in part needs the global one', () => {
  expect(getFileNames([cellAt(52, -49.5)])).toEqual(['Global']);
});

test('open sea and the high Arctic are worth a file only by themselves', () => {
  const [sea, ellesmere, jasper] = [cellAt(-32, -132), cellAt(81, -77), cellAt(53, -118)];
  expect(worthAFile([sea, ellesmere, jasper])).toEqual([jasper]);
  expect(worthAFile([sea, ellesmere])).toEqual([sea, ellesmere]);
});
