import { rankPlaces } from '@/models/search/rank';
import { createPhotonClient } from '@/services/geocoder/photonClient';

import { listRecorded, readRecorded } from './recorded';
import { cannedHttp } from '../support/cannedHttp';

function placesIn(file) {
  const { http } = cannedHttp(() => readRecorded('photon', file));
  return createPhotonClient({ http, origin: 'https://photon.test', language: () => 'en' }).search(
    'text',
  );
}
const kindsOf = (places) => places.map(({ kind }) => kind).join(' ');

test.each(listRecorded('photon'))(
  'every place in %s is where one of its features is',
  async (file) => {
    const { features } = JSON.parse(readRecorded('photon', file));
    const sources = features.map(({ geometry, properties }) => [
      ...geometry.coordinates,
      properties.country,
      properties.countrycode,
    ]);
    const places = await placesIn(file);
    expect(places.length > 0).toBe(features.length > 0);
    for (const { lon, lat, country, countryAlpha2 } of places) {
      expect(sources).toContainEqual([lon, lat, country, countryAlpha2]);
    }
  },
);

test.each([
  ['2020-empty.json', ''],
  ['2023-address-no-name.json', 'address'],
  ['2025-paris-duplicates.json', 'city town other'],
  ['2026-campground-and-duplicate.json', 'campground other'],
  ['2026-machu-picchu-mixed.json', 'other peak locality road other road road other'],
  ['2026-montreal-address.json', 'other other address address other'],
])('%s, with its duplicates merged, holds %j', async (file, kinds) => {
  expect(kindsOf(await placesIn(file))).toBe(kinds);
});

test('an address is named by its number and street, and placed in its town', async () => {
  const file = '2023-address-no-name.json';
  const { housenumber, street, city, state } = JSON.parse(readRecorded('photon', file)).features[0]
    .properties;
  expect(await placesIn(file)).toMatchObject([
    { name: `${housenumber} ${street}`, region: `${city}, ${state}` },
  ]);
});

test('ranking lifts the locality and the peak above the streets', async () => {
  const ranked = rankPlaces(await placesIn('2026-machu-picchu-mixed.json'), 'machu picchu', 'PE');
  expect(kindsOf(ranked.slice(0, 2))).toBe('locality peak');
});
