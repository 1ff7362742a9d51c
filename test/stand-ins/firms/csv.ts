import { DAY, HOUR, MINUTE } from '@/constants/time';
import { formatDay, dayOf, parseDay, daysIn } from '@/models/days';
import { type Box, boxContains } from '@/models/geo/box';

import { type Feed, FEED_SATELLITES, type Source, SOURCES } from './sources';
import type { Context } from '../context';
import { rounded } from '../reply';
import { HEAT_TYPES } from '../world/fire';
import type { Scope } from '../world/fires';
import { type Sighting, sightingsIn } from '../world/sightings';

interface CsvRequest extends Omit<Scope, 'density'> {
  feed: Feed;
  /** The area API's near-real-time and standard rows, and those of the keyless files. */
  form: 'live' | 'archive' | 'keyless';
}

type Column = [name: string, value: (sighting: Sighting) => string | number];

const API_NAMES = {
  Terra: 'Terra',
  Aqua: 'Aqua',
  'S-NPP': 'N',
  'NOAA-20': 'N20',
  'NOAA-21': 'N21',
};
const KEYLESS_NAMES = { ...API_NAMES, Terra: 'T', Aqua: 'A' };

const MODIS = { fire: 'brightness', ground: 'bright_t31', live: '6.1NRT', archive: '61.03' };
const VIIRS = { fire: 'bright_ti4', ground: 'bright_ti5', live: '2.0NRT', archive: '2' };

function columnsOf({ feed, form, days }: CsvRequest): Column[] {
  const keyless = form === 'keyless';
  const archive = form === 'archive';
  const words = feed === 'modis' ? MODIS : VIIRS;
  const places = feed === 'modis' && archive ? { degrees: 4, other: 1 } : { degrees: 5, other: 2 };
  const dates = daysIn(days).map(formatDay);

  const time = ({ pass }: Sighting) => {
    const hhmm = 100 * Math.floor((pass.time % DAY) / HOUR) + (pass.time % HOUR) / MINUTE;
    return keyless ? `${hhmm}`.padStart(4, '0') : hhmm;
  };
  const confidence = ({ reading: { confidence: level } }: Sighting) =>
    keyless || typeof level === 'number' ? level : level.charAt(0);

  const columns: (Column | false)[] = [
    ['latitude', ({ position }) => rounded(position.lat, places.degrees)],
    ['longitude', ({ position }) => rounded(position.lon, places.degrees)],
    [words.fire, ({ reading }) => rounded(reading.fireKelvin, places.other)],
    ['scan', ({ pass }) => rounded(pass.scanKm, places.other)],
    ['track', ({ pass }) => rounded(pass.trackKm, places.other)],
    ['acq_date', ({ pass }) => dates[dayOf(pass.time) - days.first]!],
    ['acq_time', time],
    ['satellite', ({ pass }) => (keyless ? KEYLESS_NAMES : API_NAMES)[pass.satellite.name]],
    !keyless && ['instrument', ({ pass }) => pass.satellite.instrument],
    ['confidence', confidence],
    ['version', () => (archive ? words.archive : words.live)],
    [words.ground, ({ reading }) => rounded(reading.groundKelvin, places.other)],
    ['frp', ({ reading }) => rounded(reading.megawatts, places.other)],
    ['daynight', ({ pass }) => (pass.daytime ? 'D' : 'N')],
    archive && ['type', ({ fire }) => HEAT_TYPES[fire.type]],
  ];
  return columns.filter((column) => column !== false);
}

/** A header and rows, with no final newline. */
export function servedCsv(request: CsvRequest, context: Context): string {
  const { recordings, density, now } = context;
  if (recordings) return replayedCsv(request, recordings[request.feed]);
  return generatedCsv(request, density, now);
}

function generatedCsv(request: CsvRequest, density: number, seenBy: number): string {
  const columns = columnsOf(request);
  const rows = sightingsIn({ ...request, density }, FEED_SATELLITES[request.feed])
    .filter(({ pass }) => pass.time <= seenBy)
    .map((sighting) => columns.map((column) => column[1](sighting)).join(','));
  return [headerOf(request), ...rows].join('\n');
}

/** The rows of a recording that fall in the box and days, under its own header. */
function replayedCsv(request: CsvRequest, recording = headerOf(request)): string {
  const [header = '', ...rows] = recording.split(/\r?\n/);
  const names = header.split(',');
  const dates = new Set(daysIn(request.days).map(formatDay));
  const wanted = rows.filter((row) => {
    const fields = row.split(',');
    const field = (name: string) => fields[names.indexOf(name)] ?? '';
    const position = { lat: Number(field('latitude')), lon: Number(field('longitude')) };
    return dates.has(field('acq_date')) && boxContains(request.box, position);
  });
  return [header, ...wanted].join('\n');
}

function headerOf(request: CsvRequest): string {
  return columnsOf(request)
    .map(([name]) => name)
    .join(',');
}

interface AreaCsvOptions {
  source: Source;
  box: Box;
  /** YYYY-MM-DD. */
  firstDate: string;
  days: number;
  density?: number;
}

/** The area API's text, free of its limits on days and dates: input for benchmarks. */
export function areaCsv({ source, box, firstDate, days, density = 1 }: AreaCsvOptions): string {
  const first = parseDay(firstDate);
  if (first === null) throw new RangeError(`Not a date: ${firstDate}`);
  const range = { first, last: first + days - 1 };
  return generatedCsv({ ...SOURCES[source], box, days: range }, density, Infinity);
}
