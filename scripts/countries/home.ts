import { type Box, boxAround, boxContains, boxesTouch, boxOf } from '@/models/geo/box';
import { wrapLongitude } from '@/models/geo/position';

import type { Landmass } from './landmasses';
import { widen } from './widen';
import type { Settlement } from '../gazetteer/geonames';

/** Where the rule below would not give what a resident expects. */
const CHOSEN_HOMES: Record<string, Box> = {
  // Mercator would give most of the screen to the high Arctic.
  CA: { west: -141, south: 41.6, east: -52.6, north: 70 },
  RU: { west: 19.6, south: 41.1, east: 190.4, north: 70 },
  // Half of Malaysia lies across 600 km of sea.
  MY: { west: 99.6, south: 0.8, east: 119.3, north: 7.4 },
  // The main islands, which far atolls would shrink to specks.
  FJ: { west: 176.8, south: -19.3, east: 181.8, north: -16.1 },
  PF: { west: -152.4, south: -18, east: -149, north: -16.2 },
  SC: { west: 55.1, south: -4.9, east: 56, north: -4.2 },
  // The peninsula, where most stations are.
  AQ: { west: -76, south: -74, east: -54, north: -61 },
};

/** Land joins the home view across at most this much sea. */
const REACH_DEGREES = 2.5;
/** Of the main landmass's area. Anything smaller does not stretch the view. */
const SMALLEST_SHARE = 0.001;
/** A town on a smaller island, such as Key West, still joins from this near. */
const TOWN_REACH_DEGREES = 1;
const SHORE_TOLERANCE_KM = 10;

const cornersOf = ({ west, south, east, north }: Box) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

/** The landmass of the largest town, or else the largest landmass. */
function mainLandmass(land: Landmass[], towns: Settlement[]): Landmass {
  const bySize = [...land].sort((a, b) => b.area - a.area);
  const [town] = [...towns].sort((a, b) => b.population - a.population);
  const underTown =
    town && bySize.find(({ box }) => boxesTouch(box, boxAround(town, SHORE_TOLERANCE_KM)));
  return underTown ?? bySize[0]!;
}

function withNeighbours(home: Box, others: Box[]): Box {
  const reach = widen(home, REACH_DEGREES);
  const near = others.filter((box) => boxesTouch(reach, box));
  if (near.length === 0) return home;
  const far = others.filter((box) => !near.includes(box));
  return withNeighbours(boxOf([home, ...near].flatMap(cornersOf)), far);
}

/** Rounded outward to 0.1°, with the west edge within ±180. */
function tidy({ west, south, east, north }: Box): Box {
  const shift = wrapLongitude(west) - west;
  return {
    west: Math.floor((west + shift) * 10) / 10,
    south: Math.floor(south * 10) / 10,
    east: Math.ceil((east + shift) * 10) / 10,
    north: Math.ceil(north * 10) / 10,
  };
}

/** A country's first view: its main landmass and the islands beside it, without far territories. */
export function homeOf(alpha2: string, land: Landmass[], towns: Settlement[]): Box {
  const chosen = CHOSEN_HOMES[alpha2];
  if (chosen) return chosen;
  const main = mainLandmass(land, towns);
  const sizeable = land
    .filter(({ area }) => area >= main.area * SMALLEST_SHARE)
    .map(({ box }) => box);
  const core = withNeighbours(main.box, sizeable);
  const nearTowns = towns.filter((town) => boxContains(widen(core, TOWN_REACH_DEGREES), town));
  return tidy(boxOf([...cornersOf(core), ...nearTowns]));
}
