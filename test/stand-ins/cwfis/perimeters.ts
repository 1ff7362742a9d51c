import { HOUR } from '@/constants/time';
import { type Day, dayOf, daysIn, lastDays } from '@/models/days';
import { type Box, boxOf } from '@/models/geo/box';

import { isoSeconds, type Layer, type Row } from './layer';
import { hectaresOf, outlineOf } from './outline';
import { rounded } from '../reply';
import { ageAt, type Fire, isBrief, moved } from '../world/fire';
import { firesIn } from '../world/fires';
import { territoryAt } from '../world/land';
import { seedOf } from '../world/random';
import { FLYING } from '../world/satellites';
import { sightingsOf } from '../world/sightings';

const CANADA: Box = { west: -141, south: 42, east: -52, north: 70 };
/** The layer keeps a fire for this long after it has gone out. */
const SEASON_DAYS = 60;
const HECTARES_PER_HOTSPOT = 4;
/** This often, the layer holds a perimeter twice. */
const DUPLICATE_EVERY = 40;

export const PERIMETERS: Layer = {
  name: 'm3_polygons_current',
  columns: ['hcount', 'firstdate', 'lastdate', 'area'],
  rows({ now, density }) {
    // The features are numbered afresh every hour.
    const firstId = 200_000 + (seedOf(Math.floor(now / HOUR)) % 100_000);
    return firesIn({ box: CANADA, days: lastDays(SEASON_DAYS, now), density })
      .filter((fire) => !isBrief(fire) && territoryAt(fire.origin)?.canadian)
      .flatMap((fire) => (fire.seed % DUPLICATE_EVERY === 0 ? [fire, fire] : fire))
      .flatMap((fire) => perimeterOf(fire, now) ?? [])
      .map((row, index) => ({ ...row, id: firstId + index }));
  },
};

function perimeterOf(fire: Fire, now: number): Omit<Row, 'id'> | undefined {
  const days = daysIn({ first: dayOf(fire.start), last: dayOf(Math.min(fire.end, now)) });
  const firstSeen = Math.min(...timesOnFirstDaySeen(fire, days, now));
  if (firstSeen === Infinity) return undefined;
  const lastSeen = Math.max(...timesOnFirstDaySeen(fire, days.reverse(), now));

  const outline = outlineOf(fire, ageAt(fire, lastSeen));
  const area = hectaresOf(outline);
  const polygons = outline.map((rings) =>
    rings.map((ring) =>
      [...ring, ring[0]!].map(({ east, north }) => moved(fire.origin, east, north)),
    ),
  );
  return {
    box: boxOf(polygons.flat(2)),
    geometry(project) {
      const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(project)));
      return coordinates.length > 1
        ? { type: 'MultiPolygon', coordinates }
        : { type: 'Polygon', coordinates: coordinates[0]! };
    },
    properties: {
      hcount: Math.ceil(area / HECTARES_PER_HOTSPOT),
      firstdate: isoSeconds(firstSeen),
      lastdate: isoSeconds(lastSeen),
      area: rounded(area, 4),
    },
  };
}

/** When the fire was seen, on the first of these days that it was seen at all. */
function timesOnFirstDaySeen(fire: Fire, days: Day[], now: number): number[] {
  for (const day of days) {
    const times = sightingsOf(fire, FLYING, day)
      .map(({ pass }) => pass.time)
      .filter((time) => time <= now);
    if (times.length > 0) return times;
  }
  return [];
}
