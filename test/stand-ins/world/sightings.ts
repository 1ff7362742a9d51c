import { MINUTE } from '@/constants/time';
import { type Day, daysIn } from '@/models/days';
import { boxContains } from '@/models/geo/box';
import type { Position } from '@/models/geo/position';

import { ageAt, type Fire, isBrief, moved } from './fire';
import { firesIn, type Scope } from './fires';
import { flamesOf, overTerrain, type Spot } from './front';
import { isOnLand } from './land';
import { type Random, randomFor } from './random';
import { type Reading, readingOf } from './readings';
import { type Pass, passesOver, type Satellite } from './satellites';

/** One hot pixel on one pass. */
export interface Sighting {
  position: Position;
  fire: Fire;
  pass: Pass;
  reading: Reading;
}

const CLOUD_COVER = 0.14;
const CLOUD_SIZE_DEGREES = 3;
/** Fires die down after dark, and those that last only a few days nearly go out. */
const NIGHT_SHARE = { lasting: 0.75, brief: 0.2 };
/** MODIS misses most of the small flames that VIIRS finds. */
const INSTRUMENT_SHARE = { MODIS: 0.22, VIIRS: 1 };
/** The first pixels of a dependable fire are a hot, a faint and a middling one. */
const DEPENDABLE_RANKS = [0.94, 0.04, 0.4];

/** In the order in which they were seen. */
export function sightingsIn(scope: Scope, satellites: Satellite[]): Sighting[] {
  const days = daysIn(scope.days);
  return firesIn(scope)
    .flatMap((fire) => days.flatMap((day) => sightingsOf(fire, satellites, day)))
    .filter(({ position }) => boxContains(scope.box, position))
    .sort((a, b) => a.pass.time - b.pass.time);
}

export function sightingsOf(fire: Fire, satellites: Satellite[], day: Day): Sighting[] {
  const sightings: Sighting[] = [];
  if (!fire.dependable && isCloudy(fire.origin, day)) return sightings;
  for (const satellite of satellites) {
    for (const pass of passesOver(fire.origin, satellite, day)) {
      if (pass.time >= fire.start && pass.time < fire.end) sightings.push(...observe(fire, pass));
    }
  }
  return sightings;
}

/** Clouds drift east by their own width each day. */
function isCloudy({ lat, lon }: Position, day: Day): boolean {
  const row = Math.floor(lat / CLOUD_SIZE_DEGREES);
  const column = Math.floor((lon + lat) / CLOUD_SIZE_DEGREES);
  return randomFor(row, column - day)() < CLOUD_COVER;
}

function visibleShare(fire: Fire, { satellite, daytime }: Pass): number {
  if (fire.dependable) return 1;
  const brief = fire.type === 'vegetation' && isBrief(fire);
  const timeShare = daytime ? 1 : NIGHT_SHARE[brief ? 'brief' : 'lasting'];
  return INSTRUMENT_SHARE[satellite.instrument] * timeShare;
}

function observe(fire: Fire, pass: Pass): Sighting[] {
  const random = randomFor(fire.seed, pass.time / MINUTE);
  const flames = flamesOf(fire, ageAt(fire, pass.time), visibleShare(fire, pass), random);
  if (flames.length === 0) return [];
  const onGround = flames.map((flame) => overTerrain(fire, flame));
  return pixelsOver(onGround, pass, random)
    .map(({ east, north }) => moved(fire.origin, east, north))
    .filter((position) => fire.type !== 'vegetation' || isOnLand(position))
    .map((position, index, { length }) => {
      const rank = (fire.dependable && DEPENDABLE_RANKS[index]) || random();
      return { position, fire, pass, reading: readingOf(pass, rank, length, random) };
    });
}

/** The centres of the pixels that hold a flame. Each pass lays its grid down differently. */
function pixelsOver(flames: Spot[], { tilt, scanKm, trackKm }: Pass, random: Random): Spot[] {
  const sin = Math.sin(tilt);
  const cos = Math.cos(tilt);
  const sampleShift = random();
  const lineShift = random();
  const pixels = new Map<string, Spot>();
  for (const { east, north } of flames) {
    const sample = Math.round((east * cos - north * sin) / scanKm - sampleShift);
    const line = Math.round((east * sin + north * cos) / trackKm - lineShift);
    const across = (sample + sampleShift) * scanKm;
    const along = (line + lineShift) * trackKm;
    pixels.set(`${sample},${line}`, {
      east: across * cos + along * sin,
      north: along * cos - across * sin,
    });
  }
  return Array.from(pixels.values());
}
