import { xoroshiro128plus } from 'pure-rand';

/** Each call gives the next number in [0, 1). */
export type Random = () => number;

/** Mixes integers well, because neighbouring seeds start a generator on similar numbers. */
export function seedOf(...keys: number[]): number {
  let seed = 0x2f6e2b1;
  for (const key of keys) {
    seed = Math.imul(seed ^ key, 0x85ebca6b);
    seed = Math.imul(seed ^ (seed >>> 13), 0xc2b2ae35);
    seed ^= seed >>> 16;
  }
  return seed >>> 0;
}

/** Every thing in the world draws from its own stream, so none depends on what else was asked for. */
export function randomFor(...keys: number[]): Random {
  const generator = xoroshiro128plus(seedOf(...keys));
  return () => (generator.unsafeNext() >>> 0) / 2 ** 32;
}

/** A bell curve with a standard deviation of 1 that never passes ±3. */
export const bell = (random: Random) => 2 * (random() + random() + random()) - 3;
