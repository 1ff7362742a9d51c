import * as fc from 'fast-check';
import { forward } from 'mgrs';
import { encode } from 'pluscodes';
import { fromLatLon } from 'utm';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';

import { formatDecimal, formatDegreesMinutes, mapLink } from './format';
import { readQuery } from './readQuery';
import cases from './searchCases.json';
import { distanceKm } from '../geo/position';

const RUNS = { numRuns: 300 };
const read = (text) => readQuery(text, { language: 'en', isNearHome: () => false });

const degrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((micro) => micro / 1e6);
const anywhere = fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) });
const onGrid = fc.record({ lat: degrees(-80, 84), lon: degrees(-180, 179.5) });
const surroundings = fc.constantFrom(
  ['', ''],
  ['(', ').'],
  ['At 14:30 smoke near ', ' on 2026-08-03, 3 km off'],
);

function dms(angle, letters, [degree, minute, second]) {
  const tenths = Math.round(Math.abs(angle) * 36_000);
  const parts = [
    Math.floor(tenths / 36_000),
    degree,
    Math.floor(tenths / 600) % 60,
    minute,
    ((tenths % 600) / 10).toFixed(1),
    second,
  ];
  return parts.join('') + letters[Number(angle < 0)];
}
const inDms =
  (marks) =>
  ({ lat, lon }) =>
    `${dms(lat, 'NS', marks)} ${dms(lon, 'EW', marks)}`;

function inUtm({ lat, lon }) {
  const { zoneNum, zoneLetter, easting, northing } = fromLatLon(lat, lon);
  return `${zoneNum}${zoneLetter} ${Math.round(easting)} ${Math.round(northing)}`;
}

test.each([
  ['decimal degrees', formatDecimal, anywhere, 1],
  ['decimal commas', (position) => formatDecimal(position).replaceAll('.', ','), anywhere, 1],
  ['degrees and minutes', formatDegreesMinutes, anywhere, 2],
  ['a map link', mapLink, anywhere, 1],
  ['share text', (position) => `${formatDecimal(position)}. ${mapLink(position)}`, anywhere, 1],
  ['seconds with marks', inDms(['°', '′', '″']), anywhere, 3],
  ['seconds with letters', inDms(['d ', 'm ', 's ']), anywhere, 3],
  ['seconds with spaces', inDms([' ', ' ', ' ']), anywhere, 3],
  ['UTM', inUtm, onGrid, 3],
  ['MGRS', ({ lat, lon }) => forward([lon, lat]), onGrid, 3],
  ['a plus code', ({ lat, lon }) => encode({ latitude: lat, longitude: lon }), onGrid, 11],
])('a position in %s reads back', (_, write, positions, metres) => {
  fc.assert(
    fc.property(positions, surroundings, (position, [before, after]) => {
      const text = write(position);
      const { readings } = read(before + text + after);
      expect(readings).toHaveLength(/^\d+S \d{6} /.test(text) ? 2 : 1);
      expect(distanceKm(readings[0], position) * 1000).toBeLessThan(metres);
    }),
    RUNS,
  );
});

describe('any text gets an answer whose readings are on Earth', () => {
  function expectSound(text) {
    const query = readQuery(text, { language: 'fr', isNearHome: ({ lon }) => lon < 0 });
    expect(['name', 'position', 'invalid']).toContain(query.kind);
    expect(query.readings).not.toEqual([]);
    for (const { lat, lon } of query.readings ?? query.suggestions ?? []) {
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
    }
  }
  const PIECES = [
    ...` ,.-+°'"%/=&?#@NSEWOdms019`,
    '52',
    '118.2',
    '11U',
    'MU',
    '418746',
    '5852302',
    'lat',
    'lon',
    'zone',
    'geo:',
    'https://',
    'maps.google.com/?q=',
    '9543',
    'RQ7V',
    'constructor',
    '\ud83d',
  ];
  const piece = fc.constantFrom(...PIECES);

  test('arbitrary characters', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary', size: 'medium' }), expectSound), RUNS);
  });

  test('jumbled pieces of coordinates', () => {
    fc.assert(fc.property(fc.string({ unit: piece, maxLength: 20 }), expectSound), RUNS);
  });

  test('real input with a slip in it', () => {
    const slipped = fc
      .tuple(fc.constantFrom(...cases), fc.nat(), fc.nat(2), piece)
      .map(([{ input }, seed, dropped, added]) => {
        const at = seed % input.length;
        return input.slice(0, at) + added + input.slice(at + dropped);
      });
    fc.assert(fc.property(slipped, expectSound), RUNS);
  });

  test.each([...PIECES, '1 ', '1.11 ', 'N 1 ', 'lat 1 ', 'a.'])(
    '%j repeated to the limit',
    (unit) => {
      expectSound(''.padEnd(MAX_SEARCH_LENGTH, unit));
    },
  );
});
