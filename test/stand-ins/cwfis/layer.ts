import type { MultiPolygon, Point, Polygon } from 'geojson';

import type { Box } from '@/models/geo/box';
import type { Position } from '@/models/geo/position';

import type { Context } from '../context';

export type Projection = (position: Position) => [x: number, y: number];

export interface Row {
  id: number;
  box: Box;
  geometry(project: Projection): Point | Polygon | MultiPolygon;
  properties: Record<string, string | number | null>;
}

export interface Layer {
  name: string;
  columns: string[];
  rows(context: Context): Row[];
}

/** The layers' dates have no milliseconds. */
export const isoSeconds = (time: number) => `${new Date(time).toISOString().slice(0, 19)}Z`;
