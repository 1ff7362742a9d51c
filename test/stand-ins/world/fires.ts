import { DAY } from '@/constants/time';
import { type Day, type DayRange, daysIn } from '@/models/days';
import { type Box, boxAround, boxContains, boxesTouch, boxOf } from '@/models/geo/box';
import { KM_PER_DEGREE } from '@/models/geo/position';

import { type Fire, FULL_TURN, ignite, moved } from './fire';
import { dependableFires, fixedSources, isNearJasper } from './fixtures';
import { isOnLand } from './land';
import { bell, type Random, randomFor, seedOf } from './random';
import { newFiresOn, type Range, type Region, REGIONS } from './regions';

export interface Scope {
  box: Box;
  days: DayRange;
  /** Scales the number of fires. At 0 only the dependable fires and fixed sources remain. */
  density: number;
}

/** No fire spreads further than this from its origin. */
const MAX_REACH_KM = 60;
/** Fires gather in districts, and a region's districts change this often. */
const DISTRICT_DAYS = 6;
const DISTRICTS_PER_REGION = 90;
const DISTRICT_SHARE_OF_WIDTH = 0.1;

/** Every fire that may show in the box on those days. */
export function firesIn({ box, days, density }: Scope): Fire[] {
  const nearby = widened(box, MAX_REACH_KM);
  const wild = REGIONS.flatMap((region, regionSeed) => {
    const bounds = widened(boxOf([region.from, region.to]), 2 * region.widthKm);
    if (!boxesTouch(nearby, bounds)) return [];
    // A local day overlaps the UTC days on both sides of it.
    return daysIn({ first: days.first - region.fuel.days[1], last: days.last + 1 }).flatMap((day) =>
      firesLitOn(day, region, regionSeed, { box: nearby, density }),
    );
  });
  return [...dependableFires(days), ...fixedSources(days)]
    .filter(({ origin }) => boxContains(nearby, origin))
    .concat(wild)
    .filter(({ start, end }) => start < (days.last + 1) * DAY && end > days.first * DAY);
}

function firesLitOn(day: Day, region: Region, regionSeed: number, scope: Omit<Scope, 'days'>) {
  const count = Math.floor(newFiresOn(day, region) * scope.density + randomFor(regionSeed, day)());
  const spell = Math.floor(day / DISTRICT_DAYS);
  const fires: Fire[] = [];
  for (let index = 0; index < count; index++) {
    const random = randomFor(regionSeed, day, index);
    const district = Math.floor(DISTRICTS_PER_REGION * random() ** 1.5);
    const origin = siteIn(region, randomFor(regionSeed, spell, district), random);
    if (!boxContains(scope.box, origin) || !isOnLand(origin) || isNearJasper(origin)) continue;
    const severity = random() ** 1.4;
    fires.push(
      ignite({
        seed: seedOf(regionSeed, day, index),
        origin,
        day,
        days: Math.round(scaled(region.fuel.days, severity)),
        kmPerDay: scaled(region.fuel.kmPerDay, severity * random() ** 0.3),
        heading: FULL_TURN * random(),
        type: 'vegetation',
        dependable: false,
      }),
    );
  }
  return fires;
}

function siteIn({ from, to, widthKm }: Region, district: Random, site: Random) {
  const along = district();
  const onLine = {
    lat: from.lat + (to.lat - from.lat) * along,
    lon: from.lon + (to.lon - from.lon) * along,
  };
  const strayKm = () => widthKm * (bell(district) / 2 + DISTRICT_SHARE_OF_WIDTH * bell(site));
  return moved(onLine, strayKm(), strayKm());
}

/** From the low end at 0 to the high end at 1, by equal ratios. */
const scaled = (range: Range, share: number) => range[0] * (range[1] / range[0]) ** share;

function widened({ west, south, east, north }: Box, km: number): Box {
  const lat = km / KM_PER_DEGREE;
  const lon = boxAround({ lat: Math.max(-south, north), lon: 0 }, km).east;
  return { west: west - lon, south: south - lat, east: east + lon, north: north + lat };
}
