import { parse } from 'papaparse';

import { DAY } from '@/constants/time';

import type { Clock } from './clock';
import { formatUtc } from './format';
import { filterByRadius, type Position } from './geometry';
import type { Recordings } from '../../stand-ins/context';
import { areaCsv } from '../../stand-ins/firms/csv';
import type { StandIns } from '../../stand-ins/services';

/** The geocoder's position. The generator always puts a fire within 25 km of it. */
export const JASPER = { lat: 52.8752, lon: -118.0823 };

export interface Detection extends Position {
  seenAt: number;
  source: 'MODIS' | 'VIIRS';
  /** A percentage for MODIS; low, nominal or high for VIIRS. */
  confidence: number | string;
  /** The CSV value, such as N20. */
  satellite: string;
}

type SyntheticDetection = Position & { time: string; confidence?: string };

const SOURCES = ['MODIS_NRT', 'VIIRS_NOAA20_NRT', 'VIIRS_NOAA21_NRT', 'VIIRS_SNPP_NRT'] as const;
const WORLD_BOX = { west: -180, south: -90, east: 180, north: 90 };
const CONFIDENCE_CLASSES: Record<string, string> = { l: 'low', n: 'nominal', h: 'high' };
const SUOMI_NPP = 'N';
const VIIRS_HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_ti5,frp,daynight';

function parseDetections(csv: string): Detection[] {
  const { data: rows } = parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return rows.map((row) => {
    const time = row.acq_time!.padStart(4, '0');
    return {
      lat: Number(row.latitude),
      lon: Number(row.longitude),
      seenAt: Date.parse(`${row.acq_date}T${time.slice(0, 2)}:${time.slice(2)}Z`),
      source: 'brightness' in row ? 'MODIS' : 'VIIRS',
      confidence: CONFIDENCE_CLASSES[row.confidence!] ?? Number(row.confidence),
      satellite: row.satellite!,
    };
  });
}

function formatCsvRow({ lat, lon, time, confidence = 'n' }: SyntheticDetection): string {
  const dateAndTime = formatUtc(time).replace(' ', ',').replace(':', '');
  return `${lat},${lon},340.1,0.4,0.4,${dateAndTime},N20,VIIRS,${confidence},2.0NRT,295.3,12.4,D`;
}

const passesDefaultFilters = ({ confidence }: Detection) =>
  typeof confidence === 'number' ? confidence >= 30 : confidence !== 'low';

export type FireData = ReturnType<typeof createFireData>;

/** The test oracle: the stand-in's detections, parsed without any of the app's code. */
export function createFireData(standIns: StandIns, clock: Clock, density: number) {
  let replayedDetections: Detection[] | undefined;

  function generateDetections(startTime: number, endTime: number): Detection[] {
    const range = {
      firstDate: formatUtc(startTime).slice(0, 10),
      days: Math.ceil((endTime - startTime) / DAY) + 1,
    };
    return SOURCES.flatMap((source) =>
      parseDetections(areaCsv({ source, box: WORLD_BOX, density, ...range })),
    );
  }

  const getBetween = (startTime: number, endTime: number) =>
    (replayedDetections ?? generateDetections(startTime, endTime)).filter(
      ({ seenAt }) => seenAt >= startTime && seenAt < endTime,
    );

  /** The last 24 h. Live mode does not request Suomi NPP. */
  const getLive = (predicate = passesDefaultFilters) =>
    getBetween(clock.now() - DAY, clock.now())
      .filter(({ satellite }) => satellite !== SUOMI_NPP)
      .filter(predicate);

  function replayFiles(files: Recordings): void {
    standIns.replay(files);
    replayedDetections = Object.values(files).flatMap(parseDetections);
  }

  return {
    getLive,
    /** Sorted nearest first. */
    getLiveNear: (centre: Position, radiusKm = 25) => filterByRadius(getLive(), centre, radiusKm),
    /** Whole UTC days, as YYYY-MM-DD. */
    getByDate: (firstDate: string, lastDate = firstDate) =>
      getBetween(Date.parse(firstDate), Math.min(Date.parse(lastDate) + DAY, clock.now())).filter(
        passesDefaultFilters,
      ),
    replayFiles,
    /** Replaces the generated data with these NOAA-20 rows. */
    setDetections: (detections: SyntheticDetection[]) =>
      replayFiles({ noaa20: [VIIRS_HEADER, ...detections.map(formatCsvRow)].join('\n') }),
  };
}
