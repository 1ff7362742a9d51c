import * as fc from 'fast-check';

import { ServiceFailure } from '@/models/failure';

import { createPhotonClient } from './photonClient';
import { cannedHttp } from '../../../test/support/cannedHttp';

const feature = (properties, coordinates = [-118.08, 52.87]) => ({
  geometry: { type: 'Point', coordinates },
  properties: { name: 'Jasper', osm_key: 'place', osm_value: 'town', ...properties },
});
const reply = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

function setUp(answer, options) {
  const { http, requests } = cannedHttp(answer);
  const client = createPhotonClient({
    http,
    origin: 'https://photon.test',
    language: () => 'en',
    ...options,
  });
  return { search: client.search, requests };
}
const placesIn = (...features) => setUp(() => reply(...features)).search('text');
const hang = (_, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

describe('the request', () => {
  test('holds the text, the limit and the current language, and no header', async () => {
    let language = 'en';
    const { search, requests } = setUp(() => reply(), { language: () => language });
    await search(' Jasper ');
    language = 'fr';
    await search('Écho&lat=1#');
    expect(requests).toEqual([
      { url: 'https://photon.test/api?q=Jasper&limit=20&lang=en' },
      { url: 'https://photon.test/api?q=%C3%89cho%26lat%3D1%23&limit=20&lang=fr' },
    ]);
  });

  test('names the app when given an agent', async () => {
    const { search, requests } = setUp(() => reply(), { userAgent: 'Emberglass/1.0' });
    await search('half an emoji \ud83d');
    expect(requests[0].headers).toEqual({ 'User-Agent': 'Emberglass/1.0' });
  });
});

describe('a place', () => {
  test('has a name, kind, position, region and country', async () => {
    expect(
      await placesIn(feature({ state: 'Alberta', country: 'Canada', countrycode: 'ca' })),
    ).toEqual([
      {
        name: 'Jasper',
        kind: 'town',
        lat: 52.87,
        lon: -118.08,
        region: 'Alberta',
        country: 'Canada',
        countryAlpha2: 'CA',
      },
    ]);
  });

  test.each([
    ['water', 'reservoir', 'other', 'lake'],
    ['natural', 'water', 'other', 'lake'],
    ['water', 'river', 'other', 'river'],
    ['tourism', 'camp_site', 'house', 'campground'],
    ['tourism', 'wilderness_hut', 'house', 'hut'],
    ['highway', 'trailhead', 'house', 'trail'],
    ['highway', 'primary', 'street', 'road'],
    ['highway', 'bus_stop', 'house', 'other'],
    ['place', 'hamlet', 'district', 'village'],
    ['boundary', 'aboriginal_lands', 'other', 'indigenousLand'],
    ['boundary', 'administrative', 'state', 'region'],
    ['boundary', 'administrative', 'constructor', 'locality'],
    ['shop', 'outdoor', 'house', 'other'],
  ])('tagged %s=%s in the %s layer is of kind %s', async (key, value, type, kind) => {
    expect(await placesIn(feature({ osm_key: key, osm_value: value, type }))).toMatchObject([
      { kind },
    ]);
  });

  test('survives a malformed detail', async () => {
    const places = await placesIn(
      feature({ state: 7, county: 'Yellowhead', osm_id: 'x', countrycode: null }),
    );
    expect(places).toMatchObject([{ name: 'Jasper', region: 'Yellowhead' }]);
  });
});

describe('duplicates', () => {
  const lake = (county, lon) =>
    feature({ name: 'Long Lake', osm_key: 'water', osm_value: 'lake', state: 'Ontario', county }, [
      lon,
      46,
    ]);

  test('one object under two tags is kept under the more telling', async () => {
    const object = { osm_type: 'W', osm_id: 7, osm_key: 'tourism' };
    const places = await placesIn(
      feature({ ...object, osm_value: 'attraction' }),
      feature({ ...object, osm_value: 'camp_site' }),
    );
    expect(places).toMatchObject([{ kind: 'campground' }]);
  });

  test('a town and its boundary are one place, and the lake of that name another', async () => {
    const places = await placesIn(
      feature(
        { name: 'JASPER', osm_key: 'boundary', osm_value: 'administrative' },
        [-118.1, 52.88],
      ),
      feature({ osm_key: 'water', osm_value: 'lake' }),
      feature(),
    );
    expect(places).toMatchObject([{ kind: 'town', lon: -118.08 }, { kind: 'lake' }]);
  });

  test('namesakes far apart are both kept, and told apart', async () => {
    const places = await placesIn(
      lake('Sudbury', -81),
      lake('Sudbury', -81.03),
      lake('Nipissing', -79),
    );
    expect(places.map(({ region }) => region)).toEqual(['Sudbury, Ontario', 'Nipissing, Ontario']);
  });
});

describe('failures', () => {
  afterEach(() => jest.useRealTimers());

  test('only an empty list means no places', async () => {
    expect(await placesIn()).toEqual([]);
  });

  test.each([
    [403, 'quota'],
    [429, 'quota'],
    [503, 'quota'],
    [400, 'badReply'],
    [404, 'badReply'],
    [502, 'badReply'],
    [504, 'badReply'],
  ])('status %d is %s', async (status, reason) => {
    await expect(setUp(() => new Response(reply(), { status })).search('a')).rejects.toMatchObject({
      reason,
    });
  });

  test.each([
    '',
    '<html>Busy</html>',
    'null',
    '[]',
    '{"message":"no"}',
    '{"features":[',
    reply({}),
    reply(feature({}, [0, 0])),
  ])('the body %j is a bad reply', async (body) => {
    await expect(setUp(() => body).search('a')).rejects.toMatchObject({ reason: 'badReply' });
  });

  test('a silent server times out after 8 s', async () => {
    jest.useFakeTimers();
    const failed = jest.fn();
    setUp(hang).search('a').catch(failed);
    await jest.advanceTimersByTimeAsync(7999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(new ServiceFailure('timeout'));
  });

  test('cancelling hangs up', async () => {
    const controller = new AbortController();
    const pending = setUp(hang).search('a', controller.signal);
    controller.abort();
    await expect(pending).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('no bad feature harms a good one', async () => {
    const junk = fc.jsonValue();
    const keys = fc.constantFrom(
      'name',
      'street',
      'state',
      'osm_key',
      'osm_value',
      'osm_id',
      'type',
      'countrycode',
    );
    const coordinates = fc.oneof(
      junk,
      fc.array(fc.integer({ min: -200, max: 200 }), { maxLength: 3 }),
    );
    const damaged = fc
      .tuple(fc.dictionary(keys, junk), coordinates)
      .map((parts) => feature(...parts));
    await fc.assert(
      fc.asyncProperty(fc.array(fc.oneof(junk, damaged)), async (others) => {
        const places = await placesIn(...others, feature({ name: 'Hinton' }));
        expect(places.at(-1).name).toBe('Hinton');
        for (const { name, lat, lon } of places) {
          expect(name).toMatch(/\S/);
          expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
        }
      }),
    );
  });

  test('any other body is a ServiceFailure', async () => {
    const whole = reply(feature());
    const cutOff = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.json(), fc.string(), cutOff), async (body) => {
        await expect(setUp(() => body).search('a')).rejects.toBeInstanceOf(ServiceFailure);
      }),
    );
  });
});
