import { z } from 'zod';

import type { Place } from '@/models/search/place';

import { kindOf } from './photonKinds';

export interface PhotonMatch {
  place: Place;
  /** The OpenStreetMap object, which a reply lists once for each of its tags. */
  objectId?: string;
  /** The town or county around the place. */
  vicinity?: string;
}

/** A detail that is missing or malformed costs only itself. */
const detail = z.string().trim().min(1).optional().catch(undefined);

const featureSchema = z.object({
  geometry: z.object({
    coordinates: z
      .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.unknown())
      // Photon gives [0, 0] for an object with no position.
      .refine(([lon, lat]) => lon !== 0 || lat !== 0),
  }),
  properties: z.object({
    name: detail,
    housenumber: detail,
    street: detail,
    postcode: detail,
    city: detail,
    county: detail,
    state: detail,
    country: detail,
    countrycode: z.string().toUpperCase().length(2).optional().catch(undefined),
    type: detail,
    osm_key: detail,
    osm_value: detail,
    osm_type: detail,
    osm_id: z.number().optional().catch(undefined),
  }),
});

/** Undefined for a feature with no position, or nothing to call it by. */
export function readPhotonFeature(feature: unknown): PhotonMatch | undefined {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return undefined;
  const [lon, lat] = data.geometry.coordinates;
  const { properties } = data;
  const { housenumber, street, postcode, city, county, state } = properties;

  const address = street && [housenumber, street].filter(Boolean).join(' ');
  const name = properties.name ?? address ?? postcode;
  if (!name) return undefined;
  const unnamedKind = address ? 'address' : 'postcode';
  const tag = `${properties.osm_key}=${properties.osm_value}`;
  const kind = properties.name ? kindOf(tag, properties.type) : unnamedKind;
  const region = state ?? county ?? city;

  return {
    place: {
      name,
      kind,
      lat,
      lon,
      region: kind === 'region' && region === name ? undefined : region,
      country: properties.country,
      countryAlpha2: properties.countrycode,
    },
    objectId: properties.osm_id ? `${properties.osm_type}${properties.osm_id}` : undefined,
    vicinity: [city, county].find((area) => area && area !== name && area !== region),
  };
}
