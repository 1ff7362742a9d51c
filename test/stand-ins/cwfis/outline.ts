import { type Fire, FULL_TURN } from '../world/fire';
import { overTerrain, reachKm, type Spot, spotAt, spotFireOf } from '../world/front';

/** Polygons, each an outer ring and then its holes. No ring repeats its first vertex. */
type Outline = Spot[][][];

/** A perimeter is drawn this far outside the hotspots. */
const MARGIN_KM = 0.3;
const VERTICES = { least: 36, perKmOfReach: 48 };
/** Past this, a fire has gone around a patch that did not burn. */
const ISLAND_REACH_KM = 1.5;
const HECTARES_PER_SQUARE_KM = 100;

/** All that a fire has burnt by an age in days. */
export function outlineOf(fire: Fire, age: number): Outline {
  const reaches = fire.runs.map(({ heading }) => reachKm(fire, heading, age));
  const longest = Math.max(...reaches);
  const vertices = Math.round(VERTICES.least + VERTICES.perKmOfReach * longest);
  const burn = [ring(spotAt(0, 0), vertices, (angle) => reachKm(fire, angle, age) + MARGIN_KM)];
  if (longest > ISLAND_REACH_KM) {
    const centre = spotAt(fire.runs[reaches.indexOf(longest)]!.heading, 0.35 * longest);
    burn.push(ring(centre, VERTICES.least, () => 0.08 * longest).reverse());
  }
  const spotFire = spotFireOf(fire, age);
  const patches = spotFire ? [[ring(spotFire, VERTICES.least, () => MARGIN_KM)]] : [];
  return [burn, ...patches].map((rings) =>
    rings.map((spots) => spots.map((spot) => overTerrain(fire, spot))),
  );
}

/** The shoelace formula. Holes run the other way round, so they subtract themselves. */
export function hectaresOf(outline: Outline): number {
  let twiceArea = 0;
  for (const spots of outline.flat()) {
    spots.forEach(({ east, north }, index) => {
      const previous = spots.at(index - 1)!;
      twiceArea += east * previous.north - north * previous.east;
    });
  }
  return (twiceArea / 2) * HECTARES_PER_SQUARE_KM;
}

/** Clockwise, as the service sends its outer rings. */
function ring(centre: Spot, vertices: number, radiusAt: (angle: number) => number): Spot[] {
  return Array.from({ length: vertices }, (_, index) => {
    const angle = (FULL_TURN * index) / vertices;
    const { east, north } = spotAt(angle, radiusAt(angle));
    return { east: centre.east + east, north: centre.north + north };
  });
}
