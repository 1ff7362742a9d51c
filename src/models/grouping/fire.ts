import { powerOf, type Sighting, sightingsIn } from '../fires/detection';
import type { Selection } from '../fires/selection';
import type { Box } from '../geo/box';
import { distanceKm, type Position, wrapLongitude } from '../geo/position';
import { inSlices, type Sliced } from '../sliced';
import { groupSightings } from './groupSightings';

/** Detections that are linked in space and time. Its position is their mean. */
export interface Fire extends Position {
  sightings: Sighting[];
  firstSeenAt: number;
  lastSeenAt: number;
  /** Megawatts of the strongest single pixel. */
  peakPower: number | null;
}

export const FIRE_ORDERS = ['size', 'newest', 'nearest'] as const;
export type FireOrder = (typeof FIRE_ORDERS)[number];

export function fireOf(sightings: Sighting[]): Fire {
  const first = sightings[0]!;
  const fire: Fire = {
    lat: 0,
    lon: 0,
    sightings,
    firstSeenAt: first.seenAt,
    lastSeenAt: first.seenAt,
    peakPower: null,
  };
  let eastOfFirst = 0;
  for (let index = 0; index < sightings.length; index++) {
    const sighting = sightings[index]!;
    const power = powerOf(sighting);
    fire.lat += sighting.lat / sightings.length;
    if (index > 0) eastOfFirst += wrapLongitude(sighting.lon - first.lon);
    if (sighting.seenAt < fire.firstSeenAt) fire.firstSeenAt = sighting.seenAt;
    if (sighting.seenAt > fire.lastSeenAt) fire.lastSeenAt = sighting.seenAt;
    if (power !== null && power > (fire.peakPower ?? -Infinity)) fire.peakPower = power;
  }
  fire.lon = wrapLongitude(first.lon + eastOfFirst / sightings.length);
  return fire;
}

/** Every selected detection in the area is in exactly one fire. */
export function* firesIn(selection: Selection, area: Box): Sliced<Fire[]> {
  const byCell: Sighting[][] = [];
  for (const selected of selection) {
    byCell.push(sightingsIn([selected], area));
    yield;
  }
  const fires: Fire[] = [];
  yield* inSlices(yield* groupSightings(byCell.flat()), (group) => fires.push(fireOf(group)));
  return fires;
}

/** The distance to a fire is that to its nearest detection, not to its middle. */
export function nearestSighting({ sightings }: Fire, from: Position): Sighting {
  return sightings.reduce((a, b) => (distanceKm(from, b) < distanceKm(from, a) ? b : a));
}

export function sortFires(fires: readonly Fire[], order: FireOrder, user: Position | null): Fire[] {
  const rankOf = (fire: Fire) => {
    if (order === 'nearest' && user) return distanceKm(user, nearestSighting(fire, user));
    return order === 'newest' ? -fire.lastSeenAt : -fire.sightings.length;
  };
  return fires
    .map((fire) => ({ fire, rank: rankOf(fire) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ fire }) => fire);
}
