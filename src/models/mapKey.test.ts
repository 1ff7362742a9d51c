import { readMapKey } from './mapKey';

const KEY = 'ab12'.repeat(8);

test.each([
  KEY,
  ` ${KEY.toUpperCase()}\n`,
  `MAP_KEY: "${KEY}"`,
  `https://example.org/?MAP_KEY=${KEY}`,
  'ab12 '.repeat(8),
])('finds the key in %j', (pasted) => expect(readMapKey(pasted)).toBe(KEY));

test.each(['', KEY.slice(1), `${KEY}0`, `${KEY} or ${'c'.repeat(32)}`])(
  'finds no single key in %j',
  (pasted) => expect(readMapKey(pasted)).toBeNull(),
);
