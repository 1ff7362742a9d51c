import * as fc from 'fast-check';

import { mergeCells } from './mergeCells';
import { COUNTRIES } from '../countries/countries';
import { cellAt, cellsInside, cellsTouching } from '../geo/grid';

const DATE_LINE_CELLS = cellsTouching({ west: 160, south: 60, east: 199, north: 90 });

test('boxes hold each required cell once, and otherwise only a few optional ones', () => {
  const anyCellSubset = fc.shuffledSubarray(DATE_LINE_CELLS);
  fc.assert(
    fc.property(anyCellSubset, anyCellSubset, (required, optional) => {
      const boxes = mergeCells(required, (cell) => optional.includes(cell));
      const covered = boxes.flatMap(cellsInside);
      expect(new Set(covered).size).toBe(covered.length);
      expect(required.filter((cell) => !covered.includes(cell))).toEqual([]);
      expect(
        covered.filter((cell) => !required.includes(cell) && !optional.includes(cell)),
      ).toEqual([]);
      expect(covered.length).toBeLessThanOrEqual(2 * required.length + 6 * boxes.length);
      expect(boxes.filter(({ west, east }) => west < -180 || east > 180)).toEqual([]);
    }),
  );
});

test('a border around a covered cell takes four boxes, or one if that cell is optional', () => {
  const box = { west: 0, south: 0, east: 15, north: 15 };
  const border = cellsInside(box).filter((cell) => cell !== cellAt(7, 7));
  expect(mergeCells(border, () => false)).toHaveLength(4);
  expect(mergeCells(border, () => true)).toEqual([box]);
});

test.each([
  ['CAN', 1],
  ['AUS', 3],
  ['RUS', 3],
  ['USA', 5],
])('%s takes at most %d boxes', (code, maxBoxCount) => {
  const { cells } = COUNTRIES.find((country) => country.code === code);
  expect(mergeCells(cells, () => true).length).toBeLessThanOrEqual(maxBoxCount);
});
