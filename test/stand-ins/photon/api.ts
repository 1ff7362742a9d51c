import type { URL } from 'node:url';

import { boxAround } from '@/models/geo/box';

import type { OsmPlace } from './places';
import { countryName, search } from './search';
import { jsonReply, type Reply, rounded } from '../reply';
import { seedOf } from '../world/random';

/** Photon also takes `lat`, `lon`, `bbox` and filters. The app must never send those. */
const PARAMETERS = ['q', 'limit', 'lang'];
const LANGUAGES = ['default', 'de', 'en', 'fr'];
const LIMIT = { byDefault: 15, most: 50 };

/** Photon's `type` is a level of an address, and says little about what a place is. */
const ADDRESS_LEVELS: [tag: RegExp, level: string][] = [
  [/^place=(city|town|village)$/, 'city'],
  [/^place=(suburb|hamlet)$/, 'district'],
  [/^place=locality$/, 'locality'],
  [/^highway=/, 'street'],
  [/^tourism=/, 'house'],
];

const refusal = (message: string) => jsonReply({ message }, 400);

export function answerSearch({ searchParams }: URL): Reply {
  const unknown = Array.from(searchParams.keys()).find((name) => !PARAMETERS.includes(name));
  if (unknown !== undefined) return refusal(`Unknown query parameter '${unknown}'.`);
  const text = searchParams.get('q');
  if (!text?.trim()) return refusal('q parameter is required.');
  const language = searchParams.get('lang') ?? 'default';
  if (!LANGUAGES.includes(language)) {
    return refusal(`Language is not supported. Supported are: ${LANGUAGES.join(', ')}`);
  }
  const limit = Math.min(Number(searchParams.get('limit') ?? LIMIT.byDefault), LIMIT.most);
  if (!Number.isInteger(limit) || limit < 1) return refusal("Invalid parameter 'limit'.");

  const locale = language === 'default' ? 'en' : language;
  const features = search(text)
    .slice(0, limit)
    .flatMap((place) => place.tags.map((tag) => featureOf(place, tag, locale)));
  return jsonReply({ type: 'FeatureCollection', features: features.slice(0, limit) });
}

function featureOf(place: OsmPlace, tag: string, locale: string) {
  const { name, state, countryCode, lat, lon, radiusKm } = place;
  const [key, value] = tag.split('=');
  const { west, south, east, north } = boxAround(place, radiusKm);
  return {
    type: 'Feature',
    properties: {
      osm_type: radiusKm ? 'R' : 'N',
      osm_id: seedOf(lat * 1e5, lon * 1e5),
      osm_key: key,
      osm_value: value,
      type: ADDRESS_LEVELS.find(([pattern]) => pattern.test(tag))?.[1] ?? 'other',
      name,
      state,
      country: countryName(countryCode, locale),
      countrycode: countryCode,
      extent: radiusKm ? [west, north, east, south].map((edge) => rounded(edge, 7)) : undefined,
    },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}
