import * as fc from 'fast-check';

import { boxAround, WORLD } from './box';
import { CELL_COUNT, cellAt, cellBox, cellsAround, cellsInside, cellsTouching } from './grid';
import { anyCentre } from '../../../test/support/rows';

test('a grid line belongs to the cell east and north of it, except at the edge of the world', () => {
  expect(cellBox(cellAt(50, -120))).toEqual({ west: -120, south: 50, east: -115, north: 55 });
  expect([cellAt(-90, -180), cellAt(90, 180)]).toEqual([0, CELL_COUNT - 1]);
});

test('a box across the date line touches cells on both sides, each once', () => {
  expect(cellsTouching({ west: 178, south: 1, east: 182, north: 2 })).toEqual([
    cellAt(1, 178),
    cellAt(1, -178),
  ]);
  expect(cellsTouching({ ...WORLD, west: -400, east: 400 })).toHaveLength(CELL_COUNT);
});

test('only whole cells are inside a box', () => {
  expect(cellsInside({ west: -1, south: 0, east: 9, north: 5 })).toEqual([cellAt(0, 0)]);
});

test('a ring asks for its cell and the eight neighbours', () => {
  expect(new Set(cellsAround({ lat: 52.9, lon: -118.1 }, 100))).toEqual(
    new Set(cellsInside({ west: -125, south: 45, east: -110, north: 60 })),
  );
});

test('the cells around a position hold its whole ring, and are the same throughout its cell', () => {
  fc.assert(
    fc.property(anyCentre, (centre) => {
      const { west, south } = cellBox(cellAt(centre.lat, centre.lon));
      const cells = cellsAround(centre, 100);
      expect(cells).toEqual(expect.arrayContaining(cellsTouching(boxAround(centre, 100))));
      expect(cells).toEqual(cellsAround({ lat: south + 2, lon: west + 2 }, 100));
    }),
  );
});
