import { boxAround } from '@/models/geo/box';
import { type Cell, cellAt, cellsTouching } from '@/models/geo/grid';
import { distanceKm } from '@/models/geo/position';

import type { Settlement } from './geonames';
import { addToGroup } from './groupBy';

/** Historical, abandoned and destroyed places. */
const VANISHED_KINDS = ['PPLH', 'PPLQ', 'PPLW'];
/** How much better known a place is than its population suggests. */
const WEIGHT_BY_KIND: Record<string, number> = {
  PPLC: 5, // A capital.
  PPLA: 2, // A region's capital.
  PPLX: 0.1, // A suburb.
  PPLL: 0.1, // A locality such as a lodge, which may carry the whole town's population.
};

/** The least distance from a better-known place. Together these set the size of the file. */
const VILLAGE_SPACING_KM = 11;
const TOWN_SPACING_KM = 7;
const TOWN_POPULATION = 5000;
const CITY_POPULATION = 200_000;
const LARGEST_CITY_RADIUS_KM = 25;

const prominence = ({ kind, population }: Settlement) => population * (WEIGHT_BY_KIND[kind] ?? 1);

/** Roughly how far a city's suburbs reach: 15 km for a million people. */
const cityRadiusKm = ({ population }: Settlement) =>
  Math.min(LARGEST_CITY_RADIUS_KM, 15 * Math.sqrt(population / 1e6));

function overshadows(larger: Settlement, place: Settlement): boolean {
  const km = distanceKm(larger, place);
  if (km > LARGEST_CITY_RADIUS_KM || larger.country !== place.country) return false;
  const size = prominence(place);
  const spacingKm = size < TOWN_POPULATION ? VILLAGE_SPACING_KM : TOWN_SPACING_KM;
  // A city in its own right, such as Newark, keeps its name in the outer suburbs.
  const suburbsKm = cityRadiusKm(larger) / (size < CITY_POPULATION ? 1 : 2);
  return km < Math.max(spacingKm, suburbsKm);
}

/** Drops each place that is close to a better-known one, so every remote place stays. */
export function thin(places: Settlement[]): Settlement[] {
  const ranked = places
    .filter(({ kind }) => !VANISHED_KINDS.includes(kind))
    .sort((a, b) => prominence(b) - prominence(a));
  const kept = new Map<Cell, Settlement[]>();
  for (const place of ranked) {
    const overshadowed = cellsTouching(boxAround(place, LARGEST_CITY_RADIUS_KM)).some((cell) =>
      kept.get(cell)?.some((larger) => overshadows(larger, place)),
    );
    if (!overshadowed) addToGroup(kept, cellAt(place.lat, place.lon), place);
  }
  return [...kept.values()].flat();
}
