import { NO_POWER } from '@/models/fires/block';
import type { AddRow } from '@/models/fires/blockBuilder';
import type { Instrument } from '@/models/fires/feeds';
import { packStamp } from '@/models/fires/stamp';
import { STEPS_PER_DEGREE } from '@/models/fires/tiles';
import { memoize } from '@/models/memoize';

import * as fields from './fields';

/** Passes a valid row to `addRow` and returns true, or returns false for a malformed row. */
export type RowReader = (row: string[]) => boolean;

/** The accepted header names of each column. */
const REQUIRED_COLUMNS = {
  lat: ['latitude'],
  lon: ['longitude'],
  date: ['acq_date'],
  time: ['acq_time'],
  satellite: ['satellite'],
  confidence: ['confidence'],
  power: ['frp'],
  brightness: ['bright_ti4', 'brightness'],
  scan: ['scan'],
  track: ['track'],
  night: ['daynight'],
};

// Far above any measured value. A larger value is stored as unknown, and its row is kept.
const MAX_POWER_MW = 1_000_000;
const MAX_BRIGHTNESS_K = 10_000;

/** A blank field converts to 0, which is also a valid value. */
const isBlank = (field: string) => field.trim() === '';

function findColumns(header: string[]) {
  const names = header.map(fields.clean);
  const entries = Object.entries(REQUIRED_COLUMNS).map(
    ([key, aliases]) => [key, names.findIndex((name) => aliases.includes(name))] as const,
  );
  if (entries.some(([, index]) => index < 0)) return null;
  const required = Object.fromEntries(entries) as Record<keyof typeof REQUIRED_COLUMNS, number>;
  return { ...required, heatSource: names.indexOf('type') };
}

/** Returns null unless `header` is that of a FIRMS detection table. */
export function createRowReader(
  header: string[],
  instrument: Instrument,
  addRow: AddRow,
): RowReader | null {
  const columns = findColumns(header);
  if (!columns) return null;
  const columnCount = header.length;

  const readDay = memoize(fields.readDay);
  const readMinute = memoize(fields.readMinute);
  const readConfidence = memoize(fields.CONFIDENCE_READERS[instrument]);
  const readSatellite = memoize(fields.readSatellite);
  const readPixelSide = memoize(fields.readPixelSide);
  const readNight = memoize(fields.readNight);
  const readHeatSourceBits = memoize((field: string) =>
    packStamp(0, fields.readHeatSource(field), 0, 0, 0),
  );
  const [round, stepsPerDegree] = [Math.round, STEPS_PER_DEGREE];

  // Consecutive rows mostly come from one satellite pass, whose fields are parsed only on change.
  let passRow: string[] = [];
  let [day, passStamp] = [0, 0];

  return (row) => {
    if (row.length !== columnCount) return false;
    const { date, time, satellite, night } = columns;
    if (
      row[time] !== passRow[time] ||
      row[date] !== passRow[date] ||
      row[satellite] !== passRow[satellite] ||
      row[night] !== passRow[night]
    ) {
      passRow = row;
      day = readDay(row[date]!);
      passStamp = packStamp(
        readMinute(row[time]!),
        0,
        readNight(row[night]!),
        readSatellite(row[satellite]!),
        0,
      );
    }

    const lat = +row[columns.lat]!;
    const lon = +row[columns.lon]!;
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) return false;
    if ((lat === 0 && isBlank(row[columns.lat]!)) || (lon === 0 && isBlank(row[columns.lon]!)))
      return false;

    const heatSourceBits =
      columns.heatSource < 0 ? 0 : readHeatSourceBits(row[columns.heatSource]!);
    const stamp = passStamp | heatSourceBits | readConfidence(row[columns.confidence]!);
    // An invalid time or confidence is negative, which sets the stamp's sign bit.
    if (day < 0 || stamp < 0) return false;

    const power = +row[columns.power]!;
    const hasPower =
      power === 0 ? !isBlank(row[columns.power]!) : power > -MAX_POWER_MW && power < MAX_POWER_MW;
    const brightness = +row[columns.brightness]!;
    const scan = readPixelSide(row[columns.scan]!);
    const track = readPixelSide(row[columns.track]!);
    addRow(
      day,
      round(lat * stepsPerDegree),
      round(lon * stepsPerDegree),
      stamp,
      hasPower ? round(power * 100) : NO_POWER,
      brightness > 0 && brightness < MAX_BRIGHTNESS_K ? (brightness * 100 + 0.5) | 0 : 0,
      scan > 0 && track > 0 ? (scan << 16) | track : 0,
    );
    return true;
  };
}
