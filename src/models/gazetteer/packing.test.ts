import { array, assert, constantFrom, double, integer, property, record, string } from 'fast-check';

import { packCell, unpackCell } from './packing';
import { CELL_COUNT, CELL_DEGREES, cellBox } from '../geo/grid';

const REGIONS = ['Alberta', null, 'Île-de-France'];

const degreesIntoCell = double({ min: 0, max: CELL_DEGREES, noNaN: true });
const townInCell = record({
  lat: degreesIntoCell,
  lon: degreesIntoCell,
  name: string({ unit: constantFrom(...'a0 %|"\\éḨ’𠀀') }),
  region: constantFrom(...REGIONS),
});

it('packs any towns into ASCII and gets them back, south to north, to a thousandth of a degree', () => {
  assert(
    property(integer({ min: 0, max: CELL_COUNT - 1 }), array(townInCell), (cell, relative) => {
      const { south, west } = cellBox(cell);
      const towns = relative.map((town) => ({
        ...town,
        lat: south + town.lat,
        lon: west + town.lon,
      }));
      const packed = packCell(towns, cell, REGIONS);

      expect(packed).toMatch(/^[ -~]*$/);
      expect(unpackCell(packed, cell, REGIONS)).toEqual(
        towns
          .sort((a, b) => a.lat - b.lat)
          .map((town) => ({
            ...town,
            lat: expect.closeTo(town.lat, 2.9),
            lon: expect.closeTo(town.lon, 2.9),
          })),
      );
    }),
  );
});
