import { array, assert, boolean, integer, property, record } from 'fast-check';

import { layOut } from './labelLayout';

const SIZE = { width: 390, height: 400 };
const TOWN = { x: 200, y: 200, width: 60, height: 13, isTown: true };

const patch = record({
  x: integer({ min: 0, max: 390 }),
  y: integer({ min: 0, max: 400 }),
  width: integer({ min: 10, max: 90 }),
  height: integer({ min: 10, max: 46 }),
  isTown: boolean(),
});

const touch = (a, b) =>
  2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;

test('no name touches a marker or another name', () => {
  assert(
    property(array(patch, { minLength: 15 }), array(patch), (claims, markers) => {
      const names = layOut(claims, markers, SIZE).flatMap((placed, index) => {
        const claim = claims[index];
        return placed
          ? { ...claim, x: claim.x + placed.offset.x, y: claim.y + placed.offset.y }
          : [];
      });
      for (const name of names) {
        expect([...names, ...markers].filter((other) => touch(name, other))).toEqual([name]);
      }
    }),
  );
});

test('a name stands right of its dot, or left of it at the edge of the canvas', () => {
  expect(layOut([TOWN, { ...TOWN, x: 380, y: 50 }], [], SIZE)).toEqual([
    { dot: true, offset: { x: 36, y: 0 } },
    { dot: true, offset: { x: -36, y: 0 } },
  ]);
});

test('a town under a pin is named beside the pin', () => {
  const pin = { x: 200, y: 200, width: 18, height: 18 };
  expect(layOut([TOWN], [pin], SIZE)).toEqual([{ dot: false, offset: { x: 43, y: 0 } }]);
});
