import { idOf, type Sighting } from '../fires/detection';
import type { Selection } from '../fires/selection';
import { type Box, boxAround, boxOf } from '../geo/box';
import { distanceKm } from '../geo/position';
import type { Sliced } from '../sliced';
import { type Fire, firesIn } from './fire';
import { LINK_KM, LINK_TIME } from './link';

/** More than any link, so that a fire which stops growing inside this margin is whole. */
const MARGIN_KM = 25;

function withMargin({ west, south, east, north }: Box): Box {
  const poleward = north > -south ? north : south;
  const lon = boxAround({ lat: poleward, lon: 0 }, MARGIN_KM).east;
  const lat = boxAround({ lat: 0, lon: 0 }, MARGIN_KM).north;
  return { west: west - lon, south: south - lat, east: east + lon, north: north + lat };
}

/**
 * The whole fire that holds a detection, however far it runs. If a refresh has since moved that
 * pixel, the fire that it would link with. Null when the selection has neither.
 */
export function* traceFire(selection: Selection, seed: Sighting): Sliced<Fire | null> {
  const seedId = idOf(seed);
  const isSeed = (other: Sighting) => other.lat === seed.lat && idOf(other) === seedId;
  const isLinked = (other: Sighting) =>
    Math.abs(other.seenAt - seed.seenAt) <= LINK_TIME && distanceKm(seed, other) <= LINK_KM;

  for (let known = [seed]; ;) {
    const fires = yield* firesIn(selection, withMargin(boxOf(known)));
    const holding = (test: typeof isSeed) => fires.find(({ sightings }) => sightings.some(test));
    const fire = holding(isSeed) ?? holding(isLinked) ?? null;
    if (!fire || fire.sightings.length <= known.length) return fire;
    known = fire.sightings;
  }
}
