import { NO_POWER } from '@/models/fires/block';
import type { AddRow } from '@/models/fires/blockBuilder';
import type { Instrument } from '@/models/fires/feeds';
import { packStamp } from '@/models/fires/stamp';
import { STEPS_PER_DEGREE } from '@/models/fires/tiles';
import { memoize } from '@/models/memoize';

import * as fields from './fields';

/** Passes a row on and returns true, or returns false if it is malformed. */
export type RowReader = (row: string[]) => boolean;

// Far above anything measured. A value beyond them is dropped, but never its fire.
const MAX_POWER_MW = 1_000_000;
const MAX_BRIGHTNESS_K = 10_000;
const MAX_PIXEL_KM = 10;

/** Null unless the header is that of a FIRMS detection table. */
export function createRowReader(
  header: string[],
  instrument: Instrument,
  add: AddRow,
): RowReader | null {
  const names = header.map(fields.clean);
  const find = (...wanted: string[]) => names.findIndex((name) => wanted.includes(name));
  const at = {
    lat: find('latitude'),
    lon: find('longitude'),
    date: find('acq_date'),
    time: find('acq_time'),
    satellite: find('satellite'),
    confidence: find('confidence'),
    power: find('frp'),
    brightness: find('bright_ti4', 'brightness'),
    scan: find('scan'),
    track: find('track'),
    night: find('daynight'),
  };
  if (Object.values(at).includes(-1)) return null;
  const heatSourceAt = find('type');
  const width = names.length;

  const dayOf = memoize(fields.readDay);
  const minuteOf = memoize(fields.readMinute);
  const confidenceOf = memoize(fields.CONFIDENCE_READERS[instrument]);
  const satelliteOf = memoize(fields.readSatellite);
  const nightOf = memoize(fields.readNight);
  const heatSourceOf = memoize(fields.readHeatSource);
  const [round, steps] = [Math.round, STEPS_PER_DEGREE];
  // A blank field converts to 0, which is also a real value.
  const isBlank = (field: string) => field.trim() === '';

  return (row) => {
    if (row.length !== width) return false;
    const lat = +row[at.lat]!;
    const lon = +row[at.lon]!;
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) return false;
    if ((lat === 0 && isBlank(row[at.lat]!)) || (lon === 0 && isBlank(row[at.lon]!))) return false;
    const day = dayOf(row[at.date]!);
    const minute = minuteOf(row[at.time]!);
    const confidence = confidenceOf(row[at.confidence]!);
    if ((day | minute | confidence) < 0) return false;

    const heatSource = heatSourceAt < 0 ? 0 : heatSourceOf(row[heatSourceAt]!);
    const satellite = satelliteOf(row[at.satellite]!);
    const power = +row[at.power]!;
    const hasPower =
      power === 0 ? !isBlank(row[at.power]!) : power > -MAX_POWER_MW && power < MAX_POWER_MW;
    const brightness = +row[at.brightness]!;
    const scan = +row[at.scan]!;
    const track = +row[at.track]!;
    const hasPixel = scan > 0 && scan < MAX_PIXEL_KM && track > 0 && track < MAX_PIXEL_KM;
    add(
      day,
      round(lat * steps),
      round(lon * steps),
      packStamp(minute, heatSource, nightOf(row[at.night]!), satellite, confidence),
      hasPower ? round(power * 100) : NO_POWER,
      brightness > 0 && brightness < MAX_BRIGHTNESS_K ? (brightness * 100 + 0.5) | 0 : 0,
      hasPixel ? ((scan * 100 + 0.5) << 16) | (track * 100 + 0.5) : 0,
    );
    return true;
  };
}
