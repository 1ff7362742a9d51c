import { latToY, lonToX } from '@/models/geo/mercator';

import { readSettlements } from '../../../scripts/gazetteer/geonames';
import type { Label } from '../tiles';
import { once } from './once';

/** A label, where it is in world units, and the zooms at which it shows. */
export interface Candidate {
  label: Label;
  x: number;
  y: number;
  fromZoom: number;
  toZoom: number;
}

export interface Town extends Candidate {
  /** GeoNames' code, such as CA.01. */
  province: string;
}

/** What a seat of government is worth beside its population. Suburbs and ruins are left out. */
const WEIGHTS: Record<string, number> = {
  PPLC: 3,
  PPLA: 1.5,
  PPLA2: 1.2,
  PPLA3: 1,
  PPLA4: 1,
  PPLG: 1,
  PPLL: 1,
  PPLS: 1,
  PPL: 1,
};

/** The prominence that earns a label, by zoom. */
const THRESHOLDS = [Infinity, Infinity, Infinity, 500_000, 20_000, 3000, 1000, 0];
const CITY_PROMINENCE = 250_000;

export const towns = once(() =>
  readSettlements()
    .filter(({ kind }) => kind in WEIGHTS)
    .map(({ name, lat, lon, kind, population, regionCode }): Town => {
      const prominence = population * WEIGHTS[kind]!;
      return {
        label: { kind: prominence < CITY_PROMINENCE ? 'town' : 'city', name, lat, lon, prominence },
        x: lonToX(lon),
        y: latToY(lat),
        fromZoom: THRESHOLDS.findIndex((threshold) => prominence >= threshold),
        toZoom: Infinity,
        province: regionCode,
      };
    }),
);
