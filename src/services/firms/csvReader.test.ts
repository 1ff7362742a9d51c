import * as fc from 'fast-check';

import { sightingsIn, toDetection } from '@/models/fires/detection';
import { NO_FILTERS } from '@/models/fires/filters';
import { Holdings } from '@/models/fires/holdings';
import { select } from '@/models/fires/selection';
import { WORLD } from '@/models/geo/box';

import { createCsvReader } from './csvReader';
import { ALL_DAYS, drain, holdReply, NOON, readCsv } from '../../../test/support/rows';

const GOOD = {
  latitude: '51.23456',
  longitude: '-116.98765',
  bright_ti4: '345.1',
  scan: '0.39',
  track: '0.57',
  acq_date: '2026-08-01',
  acq_time: '2142',
  satellite: 'N20',
  confidence: 'high',
  frp: '12.4',
  daynight: 'D',
};
const HEADER = Object.keys(GOOD).join();
const line = (changes = {}) => Object.values({ ...GOOD, ...changes }).join();

function detectionsOf(text, feed = 'noaa20') {
  const holdings = holdReply(new Holdings(), feed, readCsv(text, feed), NOON);
  return sightingsIn(select(holdings, ALL_DAYS, NO_FILTERS), WORLD).map(toDetection);
}
const readOne = (changes, feed) =>
  detectionsOf(`${Object.keys({ ...GOOD, ...changes })}\n${line(changes)}`, feed)[0];

test('reads every field of a row', () => {
  expect(readOne({})).toMatchObject({
    source: 'VIIRS',
    satellite: 'NOAA-20',
    lat: 51.23456,
    lon: -116.98765,
    acqDate: '2026-08-01',
    acqTime: '2142',
    confidenceClass: 'high',
    confidenceNum: null,
    frp: 12.4,
    brightnessK: 345.1,
    scan: 0.39,
    track: 0.57,
    dayNight: 'D',
    type: null,
  });
});

test.each([
  [{ acq_time: '6' }, { acqTime: '0006' }],
  [{ acq_time: '822' }, { acqTime: '0822' }],
  [{ acq_time: '08:22' }, { acqTime: '0822' }],
  [{ confidence: 'l' }, { confidenceClass: 'low' }],
  [{ confidence: 'nominal' }, { confidenceClass: 'nominal' }],
  [{ satellite: '1' }, { satellite: 'NOAA-20' }],
  [{ satellite: 'N' }, { satellite: 'Suomi NPP' }],
  [{ satellite: 'N22' }, { satellite: 'NOAA-20' }],
  [{ frp: '0' }, { frp: 0 }],
  [{ frp: '-0.37' }, { frp: -0.37 }],
  [
    { frp: '', scan: '', bright_ti4: 'NaN' },
    { frp: null, scan: null, brightnessK: null },
  ],
  [
    { daynight: 'N', type: '1' },
    { dayNight: 'N', type: 'volcano' },
  ],
  [
    { latitude: '0', longitude: '0.0' },
    { lat: 0, lon: 0 },
  ],
  [
    { latitude: '90', longitude: '180' },
    { lat: 90, lon: 180 },
  ],
])('reads %j', (changes, expected) => {
  expect(readOne(changes)).toMatchObject(expected);
});

test('a MODIS confidence of 0 is a value', () => {
  expect(readOne({ confidence: '0', satellite: 'T' }, 'modis')).toMatchObject({
    confidenceNum: 0,
    satellite: 'Terra',
  });
});

test.each([
  ['Windows line ends and blank lines', `${HEADER}\r\n\r\n${line()}\r\n\r\n`],
  ['another order of columns', `${Object.keys(GOOD).reverse()}\n${Object.values(GOOD).reverse()}`],
  ['an extra column', `country_id,${HEADER}\nCAN,${line()}`],
  ['a row sent twice', `${HEADER}\n${line()}\n${line()}`],
])('%s change nothing', (_, text) => {
  expect(detectionsOf(text)).toEqual([readOne({})]);
  expect(readCsv(text).skippedRows).toBe(0);
});

test('two satellites on one spot in one minute are two detections', () => {
  const rows = ['Terra', 'Aqua'].map((satellite) => line({ satellite, confidence: 50 }));
  expect(
    new Set(detectionsOf([HEADER, ...rows].join('\n'), 'modis').map(({ id }) => id)).size,
  ).toBe(2);
});

test.each([
  '51.2,-116.9,345',
  `${line()},extra`,
  `"${line()}`,
  'x'.repeat(100_000),
  ...['', ' ', '90.1', 'north'].map((latitude) => line({ latitude })),
  ...['', '-180.5'].map((longitude) => line({ longitude })),
  ...['2026-02-30', '2026-13-01', '01/08/2026', ''].map((acq_date) => line({ acq_date })),
  ...['2400', '1260', '-5', ''].map((acq_time) => line({ acq_time })),
  ...['', '85'].map((confidence) => line({ confidence })),
])('malformed row %# is skipped, counted and harms no neighbour', (bad) => {
  const text = [HEADER, line({ latitude: 1 }), bad, line({ latitude: 2 })].join('\n');
  expect(readCsv(text).skippedRows).toBe(1);
  expect(detectionsOf(text).map(({ lat }) => lat)).toEqual([1, 2]);
});

test('only a header alone means no detections', () => {
  expect(readCsv(HEADER)).toEqual({ blocks: [], rowCount: 0, skippedRows: 0, newestAt: null });
  for (const text of ['', '\n', HEADER.slice(0, 40), '<html>Busy</html>', `${HEADER}\n1,2\n3,4`]) {
    expect(() => readCsv(text)).toThrow('badReply');
  }
});

test('where the network cuts the text into chunks makes no difference', () => {
  const text = [HEADER, ...[1, 2, 3].map((latitude) => line({ latitude })), 'bad'].join('\r\n');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), (size) => {
      const reader = createCsvReader('noaa20');
      for (let at = 0; at < text.length; at += size) drain(reader.read(text.slice(at, at + size)));
      expect(drain(reader.end())).toEqual(readCsv(text));
    }),
  );
});

test('any text in any field gives a sound detection or a skipped row', () => {
  const junk = fc.oneof(
    fc.string(),
    fc.double().map(String),
    fc.constantFrom('__proto__', '1e999', '0x1f'),
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(GOOD)), junk, (field, value) => {
      const text = [HEADER, line({ [field]: value }), line({ latitude: -7, longitude: 7 })].join(
        '\n',
      );
      const detections = detectionsOf(text);
      expect(detections.length + readCsv(text).skippedRows).toBe(2);
      for (const { lat, lon, confidenceClass } of detections) {
        expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !!confidenceClass).toBe(true);
      }
    }),
    { numRuns: 300 },
  );
});
