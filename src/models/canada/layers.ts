import type { MultiPolygon, Polygon } from 'geojson';

import type { Box } from '../geo/box';
import type { Position } from '../geo/position';

export interface CanadaHotspot extends Position {
  id: string;
  /** ISO 8601, UTC. */
  reportDate: string;
  agency: string | null;
  /** Megawatts. */
  frp: number | null;
}

export interface Perimeter {
  /** The CWFIS feature number, which changes between fetches. */
  id: string;
  geometry: Polygon | MultiPolygon;
  box: Box;
  areaHa: number;
  /** ISO 8601, UTC. */
  firstDate: string;
  lastDate: string;
}
