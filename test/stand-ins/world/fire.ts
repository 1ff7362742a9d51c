import { DAY, HOUR } from '@/constants/time';
import type { Day } from '@/models/days';
import { KM_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '@/models/geo/position';

import { bell, randomFor } from './random';

/** Angles here are radians, clockwise from north. */
export const FULL_TURN = 2 * Math.PI;

/** The `type` column of the FIRMS archive. */
export const HEAT_TYPES = { vegetation: 0, volcano: 1, industry: 2, offshore: 3 } as const;
export type HeatType = keyof typeof HEAT_TYPES;

/** Where one day's wind drives the head of a fire, and how far. */
interface Run {
  heading: number;
  km: number;
}

interface Ignition {
  seed: number;
  origin: Position;
  day: Day;
  days: number;
  kmPerDay: number;
  /** Where the prevailing wind blows to. */
  heading: number;
  type: HeatType;
  /** Tests rely on it: it has no quiet or cloudy days, and shows every level of confidence. */
  dependable: boolean;
}

export interface Fire extends Pick<Ignition, 'seed' | 'origin' | 'type' | 'dependable'> {
  start: number;
  end: number;
  runs: Run[];
}

const LOCAL_IGNITION_TIME = 9 * HOUR;

export function ignite(ignition: Ignition): Fire {
  const { seed, origin, day, days, kmPerDay, heading, type, dependable } = ignition;
  const random = randomFor(seed);
  const start = day * DAY + LOCAL_IGNITION_TIME - (origin.lon / 360) * DAY;
  const gustiness = dependable ? 0.22 : 0.5;
  const runs: Run[] = [];
  while (runs.length < days) {
    runs.push({
      heading: heading + 2.2 * gustiness * bell(random),
      km: kmPerDay * Math.exp(gustiness * bell(random)),
    });
  }
  return { seed, origin, type, dependable, start, end: start + days * DAY, runs };
}

/** A grass or stubble fire, or one that was soon put out. */
export const isBrief = ({ runs }: Fire) => runs.length <= 3;

/** In days. */
export const ageAt = (fire: Fire, time: number) => (time - fire.start) / DAY;

/** Takes the ground as flat. */
export function moved({ lat, lon }: Position, eastKm: number, northKm: number): Position {
  return {
    lat: lat + northKm / KM_PER_DEGREE,
    lon: lon + eastKm / (KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}
