import { MAX_SEARCH_LENGTH } from '@/constants/limits';

import { readQuery } from './readQuery';
import cases from './searchCases.json';
import { distanceKm } from '../geo/position';

const isInCanada = ({ lat, lon }) => lat > 40 && lon > -145 && lon < -50;
const read = (text, language = 'en-CA') => readQuery(text, { language, isNearHome: isInCanada });

describe('what people type and paste', () => {
  test.each(cases.filter((row) => row.expect.toleranceM))('$kind: $input', (row) => {
    const { readings } = read(row.input, row.locale);
    expect(distanceKm(readings[0], row.expect) * 1000).toBeLessThan(row.expect.toleranceM);
    expect(readings).toHaveLength(row.note?.includes('second row') ? 2 : 1);
  });

  test.each(cases.filter((row) => row.expect === 'name'))('a name: $input', (row) => {
    expect(read(row.input)).toEqual({ kind: 'name', text: row.query ?? row.input });
  });

  test.each(cases.filter((row) => row.expect === 'invalid'))('$reason: $input', (row) => {
    expect(read(row.input)).toMatchObject({ kind: 'invalid', problem: row.reason });
  });
});

test.each([
  ['  Maligne \u00a0 Lake\n', 'Maligne Lake'],
  ['\u200eSt. John’s', "St. John's"],
  ['Ｊａｓｐｅｒ', 'Jasper'],
  ['Que\u0301bec', 'Québec'],
  ['', ''],
])('the name %j is cleaned to %j', (typed, text) => {
  expect(read(typed)).toEqual({ kind: 'name', text });
});

test('text over the limit is refused, also when normalising makes it so', () => {
  expect(read('a'.repeat(MAX_SEARCH_LENGTH)).kind).toBe('name');
  expect(read('a'.repeat(MAX_SEARCH_LENGTH + 1)).problem).toBe('too-long');
  expect(read('½'.repeat(MAX_SEARCH_LENGTH)).problem).toBe('too-long');
});
