import { readFileSync } from 'node:fs';

import { geoArea, geoContains } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { type Box, boxContains, boxOf } from '@/models/geo/box';
import type { Position } from '@/models/geo/position';

/** One country's part of a continent, or one of its islands. */
export interface Landmass {
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The shore or border, and that of each hole. */
  rings: Position[][];
  box: Box;
  /** Steradians. */
  area: number;
  contains(position: Position): boolean;
}

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Shapes with no ISO number. Those not listed are disputed reefs and a glacier. */
const COUNTRY_BY_SHAPE_NAME: Record<string, string> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  'Clipperton I.': 'FR',
  'Coral Sea Is.': 'AU',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  'Indian Ocean Ter.': 'AU',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
  'USNB Guantanamo Bay': 'CU',
};

/** Land that the atlas draws within one country and ISO 3166 lists under another code. */
const TRANSFERS: { from: string; to: string; within: Box }[] = [
  { from: 'RU', to: 'UA', within: { west: 32, south: 44, east: 36.7, north: 46.5 } }, // Crimea
  { from: 'AU', to: 'CC', within: { west: 96, south: -13, east: 98, north: -11 } },
  { from: 'AU', to: 'CX', within: { west: 105, south: -11, east: 106, north: -10 } },
  { from: 'FR', to: 'GF', within: { west: -55, south: 2, east: -51, north: 6 } },
  { from: 'FR', to: 'GP', within: { west: -62, south: 15.5, east: -60, north: 17 } },
  { from: 'FR', to: 'MQ', within: { west: -62, south: 14, east: -60, north: 15 } },
  { from: 'FR', to: 'RE', within: { west: 55, south: -22, east: 56, north: -20 } },
  { from: 'FR', to: 'YT', within: { west: 44, south: -14, east: 46, north: -12 } },
  { from: 'NL', to: 'BQ', within: { west: -69, south: 11, east: -62, north: 18 } },
  { from: 'NO', to: 'BV', within: { west: 3, south: -55, east: 4, north: -54 } },
  { from: 'NO', to: 'SJ', within: { west: 10, south: 74, east: 35, north: 81 } }, // Svalbard
  { from: 'NO', to: 'SJ', within: { west: -10, south: 70, east: -7, north: 72 } }, // Jan Mayen
  { from: 'NZ', to: 'TK', within: { west: -173, south: -10, east: -171, north: -8 } },
];

const SPHERE_AREA = 4 * Math.PI;

function landmassOf(drawnIn: string, coordinates: Polygon['coordinates']): Landmass {
  const polygon: Polygon = { type: 'Polygon', coordinates };
  const rings = coordinates.map((ring) => ring.map(([lon, lat]) => ({ lat: lat!, lon: lon! })));
  const outline = rings.flat();
  const transfer = TRANSFERS.find(
    ({ from, within }) => from === drawnIn && outline.every((point) => boxContains(within, point)),
  );
  const area = geoArea(polygon);
  return {
    country: transfer?.to ?? drawnIn,
    rings,
    box: boxOf(outline),
    // Rounding has turned a few islets inside out.
    area: Math.min(area, SPHERE_AREA - area),
    contains: ({ lat, lon }) => geoContains(polygon, [lon, lat]),
  };
}

/** All the land of Natural Earth's 1:10 million map (public domain). */
export function readLandmasses(): Landmass[] {
  const atlas: Atlas = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  return feature(atlas, atlas.objects.countries).features.flatMap((shape) => {
    const country = shape.id
      ? numericToAlpha2(shape.id)
      : COUNTRY_BY_SHAPE_NAME[shape.properties.name];
    if (!country) return [];
    const geometry = shape.geometry as Polygon | MultiPolygon;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return polygons.map((coordinates) => landmassOf(country, coordinates));
  });
}
