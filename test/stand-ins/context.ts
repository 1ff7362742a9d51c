import type { Feed } from './firms/sources';

/** CSV text by feed. */
export type Recordings = Partial<Record<Feed, string>>;

/** All that a reply depends on, besides its address. */
export interface Context {
  mapKey: string;
  now: number;
  density: number;
  /** When set, these take the place of the generated fires. */
  recordings: Recordings | null;
}
