import { HOUR } from '@/constants/time';
import { LIVE_FEEDS } from '@/models/fires/feeds';

import { HEADER, lineOf } from '../support/rows';

/** Each site burns continuously, so a zero over any of them is a false all-clear. */
export const FIRE_SITES = [
  { name: 'Bern', lat: 47.2, lon: 7.45 },
  { name: 'Cell corner', lat: 44.99, lon: 10.01 },
  { name: 'Date line', lat: -16.8, lon: -179.99 },
].map((site) => ({ ...site, kind: 'town', radiusKm: 25, seenPasses: {} }));

export const PASS_INTERVAL = 6 * HOUR;

function listPassTimes(startDate: string, endDate: string): number[] {
  const passCount = (Date.parse(endDate) - Date.parse(startDate)) / PASS_INTERVAL;
  return Array.from(
    { length: passCount },
    (_, index) => Date.parse(startDate) + index * PASS_INTERVAL,
  );
}

/** Every live feed detects every site at each of these times. The May range spans SP and NRT. */
export const PASS_TIMES = [
  ...listPassTimes('2026-05-14', '2026-05-18'),
  ...listPassTimes('2026-07-30', '2026-10-01'),
];

/** The CSV of each feed at time `now`. Each `revision` moves every pixel, as reprocessing does. */
export function createFeedFiles(now: number, revision: number) {
  const passTimes = PASS_TIMES.filter((time) => time <= now);
  const createCsv = (confidence) => {
    const rows = passTimes.flatMap((at) =>
      FIRE_SITES.map(({ lat, lon }) =>
        lineOf({ lat, lon: lon + revision / 10_000, at, confidence }),
      ),
    );
    return [HEADER, ...rows].join('\n');
  };
  const [modisCsv, viirsCsv] = [createCsv(90), createCsv('h')];
  return Object.fromEntries(
    LIVE_FEEDS.map((feed) => [feed, feed === 'modis' ? modisCsv : viirsCsv]),
  );
}
