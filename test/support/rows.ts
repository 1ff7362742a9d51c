import * as fc from 'fast-check';

import { formatUtc } from '@/models/days';
import { NO_FILTERS } from '@/models/fires/filters';
import { deliveryOf, Holdings } from '@/models/fires/holdings';
import { select } from '@/models/fires/selection';
import { WORLD } from '@/models/geo/box';
import { wrapLongitude } from '@/models/geo/position';
import { createCsvReader } from '@/services/firms/csvReader';

// Detections for tests of the pure models, built through the real reader.

export const HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,frp,daynight';
export const NOON = Date.parse('2026-08-02T12:00Z');
export const ALL_DAYS = { first: 0, last: Infinity };

export function drain(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}

export function readCsv(text, feed = 'noaa20') {
  const reader = createCsvReader(feed);
  drain(reader.read(text));
  return drain(reader.end());
}

export function lineOf({ lat, lon, at = NOON, confidence = 'n', pixelKm = 0.4, frp = 5 }) {
  const [date, time] = formatUtc(at).split(' ');
  const satellite = typeof confidence === 'number' ? 'Aqua' : 'N20';
  return [
    lat.toFixed(5),
    lon.toFixed(5),
    330,
    pixelKm,
    0.4,
    date,
    time,
    satellite,
    confidence,
    frp,
    'D',
  ].join();
}

/** Rows with a numeric confidence are MODIS's. */
export function hold(rows, fetchedAt = NOON) {
  const holdings = new Holdings();
  for (const feed of ['modis', 'noaa20']) {
    const own = rows.filter(
      ({ confidence }) => (typeof confidence === 'number') === (feed === 'modis'),
    );
    holdReply(holdings, feed, readCsv([HEADER, ...own.map(lineOf)].join('\n'), feed), fetchedAt);
  }
  return holdings;
}

export function holdReply(holdings, feed, { blocks, ...counts }, fetchedAt) {
  const today = Math.floor(fetchedAt / 86_400_000);
  const held = [today - 1, today, ...blocks.map(({ day }) => day)];
  const days = { first: Math.min(...held), last: Math.max(...held) };
  holdings.accept(
    deliveryOf(
      { id: 1, feed, box: WORLD, days, fetchedAt, countryCode: 'CAN', absent: false, ...counts },
      blocks,
    ),
  );
  return holdings;
}

export const selectAll = (rows) => select(hold(rows), ALL_DAYS, NO_FILTERS);

const between = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);

/** Anywhere, but often on a cell's corner, the date line or a pole. */
export const anyCentre = fc.record({
  lat: fc.oneof(between(-90, 90), fc.constantFrom(0, 50, 89.99, -90)),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(0, -120, 180, -179.99)),
});

/** Distinct rows within so many degrees and days of a centre and of NOON. */
export function rowsAround(centre, { degrees, days = 0, maxLength = 80 }) {
  const row = fc
    .record({
      north: fc.noBias(between(-degrees, degrees)),
      east: fc.noBias(between(-degrees, degrees)),
      hours: fc.noBias(fc.nat(days * 24)),
      confidence: fc.oneof(fc.constantFrom('l', 'n', 'h'), fc.nat(100)),
      stretch: fc.constantFrom(1, 1, 2.4, 4.8),
    })
    .map(({ north, east, hours, confidence, stretch }) => ({
      lat: +Math.max(-90, Math.min(90, centre.lat + north)).toFixed(5) || 0,
      lon: +wrapLongitude(centre.lon + east).toFixed(5) || 0,
      at: NOON - hours * 3_600_000,
      confidence,
      pixelKm: typeof confidence === 'number' ? stretch : 0.4,
    }));
  return fc.uniqueArray(row, {
    maxLength,
    size: 'max',
    selector: ({ lat, lon }) => `${lat},${lon}`,
  });
}

export const anyCrowd = (spread) =>
  anyCentre.chain((centre) =>
    fc.record({ centre: fc.constant(centre), rows: rowsAround(centre, spread) }),
  );
