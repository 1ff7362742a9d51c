import { type Fire, FULL_TURN } from './fire';
import { bell, type Random, randomFor } from './random';

/** Kilometres from a fire's origin. */
export interface Spot {
  east: number;
  north: number;
}

/** Of the ellipse that one day's wind draws: the head runs 19 times as fast as the back. */
const ECCENTRICITY = 0.9;
/** The sizes of the ridges, valleys and bogs that bend a front. */
const TERRAIN_WAVELENGTHS_KM = [0.9, 2.1, 4.7, 11];
const TERRAIN_ROUGHNESS = 0.085;
/** A fire throws embers once it has run this far, and they land this far ahead of it. */
const SPOTTING_KM = 1.5;
/** Roughly where a day's burning stretches of front lie, in radians from the head. */
const STRETCH_ANGLES = [0, 0.2, -0.6, 0.9, -1.5, 2.2];

export function spotAt(angle: number, km: number): Spot {
  return { east: km * Math.sin(angle), north: km * Math.cos(angle) };
}

/** How far the fire has spread in one direction, on even ground, at an age in days. */
export function reachKm({ runs }: Fire, angle: number, age: number): number {
  let reach = 0;
  for (let day = 0; day < age && day < runs.length; day++) {
    const { heading, km } = runs[day]!;
    const share = (1 - ECCENTRICITY) / (1 - ECCENTRICITY * Math.cos(angle - heading));
    reach += km * share * (age - day < 1 ? age - day : 1);
  }
  return reach;
}

/** Bends even ground by shears alone. They never fold it, so what was inside a front stays inside. */
export function overTerrain({ seed }: Fire, { east, north }: Spot): Spot {
  // Each fire has its own grain. Every wave is nil at the origin, so that stays put.
  const eastGrain = (seed & 1 ? FULL_TURN : -FULL_TURN) * (0.7 + (seed % 53) / 100);
  const northGrain = (seed & 2 ? FULL_TURN : -FULL_TURN) * (0.7 + (seed % 59) / 100);
  for (const wavelength of TERRAIN_WAVELENGTHS_KM) {
    const height = TERRAIN_ROUGHNESS * wavelength;
    east += height * Math.sin((eastGrain * north) / wavelength);
    north += height * Math.sin((northGrain * east) / wavelength);
  }
  return { east, north };
}

/** Where embers have lit a separate fire, beyond anything that the front will reach today. */
export function spotFireOf(fire: Fire, age: number): Spot | undefined {
  const day = Math.floor(age);
  const { heading } = fire.runs[day]!;
  const reach = reachKm(fire, heading, day + 1);
  return reach > SPOTTING_KM ? spotAt(heading, reach + SPOTTING_KM) : undefined;
}

/** Places in flames, on even ground: most at the head, the rest on a few stretches of flank. */
export function flamesOf(fire: Fire, age: number, visibleShare: number, random: Random): Spot[] {
  const day = Math.floor(age);
  const { heading, km } = fire.runs[day]!;
  // The faster and the longer a front, the more of it is alight.
  const vigour = 0.7 + km * (5 + 7 * reachKm(fire, heading, day + 1) ** 0.9);
  const count = Math.floor(vigour * visibleShare + random());
  if (count === 0) return [];

  const today = randomFor(fire.seed, day);
  const stretches = STRETCH_ANGLES.map((angle) => heading + angle * (0.3 + today()));
  const flames: Spot[] = [];
  while (flames.length < count) {
    const angle = stretches[flames.length % stretches.length]! + 0.2 * bell(random);
    const daysAlight = Math.min(age, 3) * random() ** 3;
    flames.push(spotAt(angle, reachKm(fire, angle, age - daysAlight) + 0.2 * bell(random)));
  }
  const spotFire = count > stretches.length && spotFireOf(fire, age);
  return spotFire ? [...flames, spotFire] : flames;
}
