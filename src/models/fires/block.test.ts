import * as fc from 'fast-check';

import { blockFromBytes, blockToBytes } from './block';
import { HEADER, lineOf, readCsv } from '../../../test/support/rows';

const rows = [51, 54.9, 51.001].map((lat) => lineOf({ lat, lon: -117 }));
const [block] = readCsv([HEADER, ...rows].join('\n')).blocks;
const bytes = blockToBytes(block);

test('a block comes back from its bytes, wherever they lie in a buffer', () => {
  expect(blockFromBytes(block, Uint8Array.of(0, ...bytes).subarray(1))).toEqual(block);
});

test('the bytes of another day or cell are refused', () => {
  expect(blockFromBytes({ ...block, day: block.day + 1 }, bytes)).toBeNull();
  expect(blockFromBytes({ ...block, cell: block.cell + 1 }, bytes)).toBeNull();
});

test('any changed byte and any cut are noticed', () => {
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (at, flips) => {
      expect(
        blockFromBytes(
          block,
          bytes.map((byte, index) => (index === at ? byte ^ flips : byte)),
        ),
      ).toBeNull();
      expect(blockFromBytes(block, bytes.slice(0, at))).toBeNull();
    }),
  );
});
