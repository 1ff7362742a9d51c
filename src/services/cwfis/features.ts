import { z } from 'zod';

import type { CanadaHotspot, Perimeter } from '@/models/canada/layers';
import { boxOfRings, polygonsOf, type Ring, type Shape } from '@/models/canada/rings';
import { isAmount, isInstant, isLatitude, isLongitude, isShape } from '@/models/canada/validate';

/** Five decimal places: about a metre. */
const round = (degrees: number) => Math.round(degrees * 1e5) / 1e5;
const roundRing = (ring: Ring): Ring => ring.map((vertex) => [round(vertex[0]), round(vertex[1])]);

function roundShape({ type, coordinates }: Shape): Perimeter['geometry'] {
  return type === 'Polygon'
    ? { type, coordinates: coordinates.map(roundRing) }
    : { type, coordinates: coordinates.map((rings) => rings.map(roundRing)) };
}

const instant = z.custom<string>(isInstant);

const hotspotSchema = z.object({
  id: z.string(),
  properties: z.object({
    lat: z.custom<number>(isLatitude),
    lon: z.custom<number>(isLongitude),
    rep_date: instant,
    agency: z.string().nullable(),
    frp: z.unknown().optional(),
  }),
});

const perimeterSchema = z.object({
  id: z.string(),
  geometry: z.custom<Shape>(isShape),
  properties: z.object({ firstdate: instant, lastdate: instant, area: z.custom<number>(isAmount) }),
});

/** Null for a malformed feature. */
export function readHotspot(feature: unknown): CanadaHotspot | null {
  const { data } = hotspotSchema.safeParse(feature);
  if (!data) return null;
  const { lat, lon, rep_date, agency, frp } = data.properties;
  return {
    id: data.id,
    lat: round(lat),
    lon: round(lon),
    reportDate: rep_date,
    agency,
    frp: isAmount(frp) ? frp : null,
  };
}

/** Null for a malformed feature, such as one in projected metres. */
export function readPerimeter(feature: unknown): Perimeter | null {
  const { data } = perimeterSchema.safeParse(feature);
  if (!data) return null;
  const geometry = roundShape(data.geometry);
  return {
    // A feature's id is the layer's name, a dot and the number.
    id: data.id.slice(data.id.lastIndexOf('.') + 1),
    geometry,
    box: boxOfRings(polygonsOf(geometry).map(([outline]) => outline)),
    areaHa: data.properties.area,
    firstDate: data.properties.firstdate,
    lastDate: data.properties.lastdate,
  };
}
