import { type DayRange, daysIn } from '@/models/days';
import { boxAround, boxContains } from '@/models/geo/box';
import { type Position, RADIANS_PER_DEGREE } from '@/models/geo/position';

import { type Fire, FULL_TURN, type HeatType, ignite, moved } from './fire';
import { spotAt } from './front';
import { seedOf } from './random';

export const JASPER: Position = { lat: 52.87946, lon: -118.08041 };
const YOSEMITE_VALLEY: Position = { lat: 37.7456, lon: -119.5936 };
const HALLS_GAP: Position = { lat: -37.137, lon: 142.519 };

/** Each wider ring around Jasper (25, 50 and 100 km) takes in more fires. */
const ALWAYS_BURNING = [
  { near: JASPER, km: 16.5, bearingDeg: 150, kmPerDay: 0.42 },
  { near: JASPER, km: 40, bearingDeg: 40, kmPerDay: 0.2 },
  { near: JASPER, km: 68, bearingDeg: 280, kmPerDay: 0.3 },
  { near: JASPER, km: 88, bearingDeg: 115, kmPerDay: 0.1 },
  { near: YOSEMITE_VALLEY, km: 20, bearingDeg: 310, kmPerDay: 0.25 },
  { near: HALLS_GAP, km: 18, bearingDeg: 220, kmPerDay: 0.25 },
];

/** Each fire is well grown before the one that it follows goes out. */
const RELIT_EVERY_DAYS = 14;
const BURNS_FOR_DAYS = 23;
/** Successive fires take turns among these sites, so that no two burn the same ground at once. */
const SITE_OFFSETS_DEG = [-45, 0, 45];

const FIXED_SOURCES: [type: HeatType, lat: number, lon: number][] = [
  ['volcano', 19.406, -155.283], // Kīlauea
  ['volcano', 19.023, -98.622], // Popocatépetl
  ['volcano', 14.473, -90.88], // Fuego
  ['volcano', 37.751, 14.994], // Etna
  ['volcano', -1.408, 29.2], // Nyamuragira
  ['volcano', -8.108, 112.922], // Semeru
  ['industry', 57.04, -111.61], // Athabasca oil sands
  ['industry', 31.9, -103.6], // Permian Basin flares
  ['industry', 31.68, 6.05], // Hassi Messaoud flares
  ['industry', 51.49, 6.73], // Duisburg steelworks
  ['industry', 30.45, 47.35], // Rumaila flares
  ['industry', 61.15, 76.7], // Samotlor flares
  ['industry', -28.11, 140.2], // Moomba gas plant
  ['offshore', 19.42, -92.06], // Bay of Campeche platforms
  ['offshore', 56.55, 3.21], // Ekofisk platforms
];

const JASPER_SURROUNDINGS = boxAround(JASPER, 45);

/** No chance fire starts here, so the one nearest the town is always the dependable one. */
export const isNearJasper = (position: Position) => boxContains(JASPER_SURROUNDINGS, position);

export function dependableFires({ first, last }: DayRange): Fire[] {
  return daysIn({ first: first - BURNS_FOR_DAYS, last: last + 1 })
    .filter((day) => day % RELIT_EVERY_DAYS === 0)
    .flatMap((day) =>
      ALWAYS_BURNING.map(({ near, km, bearingDeg, kmPerDay }) => {
        const offsetDeg = SITE_OFFSETS_DEG.at((day / RELIT_EVERY_DAYS) % SITE_OFFSETS_DEG.length)!;
        const bearing = (bearingDeg + offsetDeg) * RADIANS_PER_DEGREE;
        const { east, north } = spotAt(bearing, km);
        return ignite({
          seed: seedOf(day, km),
          origin: moved(near, east, north),
          day,
          days: BURNS_FOR_DAYS,
          kmPerDay,
          // Running past the town keeps its distance about the same.
          heading: bearing + FULL_TURN / 4,
          type: 'vegetation',
          dependable: true,
        });
      }),
    );
}

/** To a satellite, a volcano or a flare is a small fire that is lit again every day. */
export function fixedSources({ first, last }: DayRange): Fire[] {
  return daysIn({ first: first - 1, last: last + 1 }).flatMap((day) =>
    FIXED_SOURCES.map(([type, lat, lon]) =>
      ignite({
        seed: seedOf(day, lat, lon),
        origin: { lat, lon },
        day,
        days: 1,
        kmPerDay: type === 'volcano' ? 0.5 : 0.1,
        heading: 0,
        type,
        dependable: false,
      }),
    ),
  );
}
