import * as fc from 'fast-check';

import { isHotspotList, isPerimeterList } from '@/models/canada/validate';
import { ServiceFailure } from '@/models/failure';

import { createCwfisClient } from './cwfisClient';
import { cannedHttp } from '../../../test/support/cannedHttp';

const BOX = { west: -125, south: 45, east: -110, north: 60 };
const SEEN = '2026-08-01T18:02:00Z';
const SETTINGS = {
  url: 'https://cwfis.test/ows',
  hotspotsLayer: 'a:spots',
  perimetersLayer: 'a:m3',
};

const hotspot = (n, changes) => ({
  id: `spots.${n}`,
  geometry: null,
  properties: { lat: 50 + n, lon: -120, rep_date: SEEN, agency: 'BC', frp: 4.5, ...changes },
});
const triangle = (lon, lat, side = 1) =>
  [0, 1, 2, 0].map((corner) => [corner === 1 ? lon + side : lon, corner === 2 ? lat + side : lat]);
const perimeter = (n, coordinates = [triangle(-120, 50 + n)], type = 'Polygon') => ({
  id: `m3.${n}`,
  geometry: { type, coordinates },
  properties: { hcount: 9, firstdate: '2026-07-20T09:00:00Z', lastdate: SEEN, area: 361.5 },
});
const collection = (features, numberMatched = features.length) =>
  JSON.stringify({ type: 'FeatureCollection', features, numberMatched });

function connect(answer) {
  const { http, requests } = cannedHttp(answer);
  const queries = () => requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams));
  return { client: createCwfisClient({ http, ...SETTINGS }), requests, queries };
}
const getItems = ({ items }) => items;
const hotspotsIn = (features) =>
  connect(() => collection(features))
    .client.hotspots(BOX)
    .then(getItems);
const perimetersIn = (features) =>
  connect(() => collection(features))
    .client.perimeters(BOX, 0)
    .then(getItems);

describe('requests', () => {
  test('name the layer, the box and the date, and ask for degrees', async () => {
    const { client, requests, queries } = connect(() => collection([]));
    expect(await client.hotspots(BOX)).toEqual({ items: [], skippedCount: 0 });
    expect(await client.perimeters(BOX, Date.UTC(2026, 6, 18))).toEqual({
      items: [],
      skippedCount: 0,
    });
    const always = {
      service: 'WFS',
      version: '2.0.0',
      request: 'GetFeature',
      outputFormat: 'application/json',
      srsName: 'EPSG:4326',
      startIndex: '0',
    };
    const inBox = "BBOX(geometry,-125,45,-110,60,'EPSG:4326')";
    expect(queries()).toEqual([
      {
        ...always,
        typeNames: 'a:spots',
        propertyName: 'lat,lon,rep_date,sensor,satellite,agency,frp',
        count: '20000',
        sortBy: 'rep_date D,lat D,lon D',
        CQL_FILTER: inBox,
      },
      {
        ...always,
        typeNames: 'a:m3',
        count: '500',
        sortBy: 'lastdate D,firstdate D,area D',
        CQL_FILTER: `${inBox} AND lastdate >= '2026-07-18T00:00:00Z'`,
      },
    ]);
    expect(requests[1].url).toMatch(/^https:\/\/cwfis\.test\/ows\?[^ >]+$/);
  });

  test('split a box at the date line', async () => {
    const { client, queries } = connect(() => collection([]));
    await client.hotspots({ ...BOX, west: 175, east: 225 });
    expect(queries().map((query) => query.CQL_FILTER)).toEqual([
      "BBOX(geometry,175,45,180,60,'EPSG:4326')",
      "BBOX(geometry,-180,45,-135,60,'EPSG:4326')",
    ]);
  });

  test('page by the features that came, not by those that were kept', async () => {
    const pages = [[hotspot(1), hotspot(2, { agency: 'WA' })], [hotspot(3)]];
    const { client, queries } = connect(() => collection(pages.shift(), 3));
    expect((await client.hotspots(BOX)).items.map(({ id }) => id)).toEqual(['spots.1', 'spots.3']);
    expect(queries().map((query) => query.startIndex)).toEqual(['0', '2']);
  });

  test('end when the caller aborts', async () => {
    const { client } = connect((url, { signal }) => signal.throwIfAborted() ?? collection([]));
    await expect(client.hotspots(BOX, AbortSignal.abort())).rejects.toThrow(ServiceFailure);
    await expect(client.perimeters(BOX, 0, AbortSignal.abort())).rejects.toThrow(ServiceFailure);
  });
});

describe('hotspots', () => {
  test('are rounded to five places', async () => {
    expect(await hotspotsIn([hotspot(1, { lat: 50.1234567, lon: -120.7654321 })])).toEqual([
      { id: 'spots.1', lat: 50.12346, lon: -120.76543, reportDate: SEEN, agency: 'BC', frp: 4.5 },
    ]);
  });

  test.each(['CA', 'AK', 'MX', null])('of agency %s are left out', async (agency) => {
    expect(await hotspotsIn([hotspot(1, { agency })])).toEqual([]);
  });

  test.each([undefined, null, -1, 'n/a'])('are kept with a power of %s', async (frp) => {
    expect(await hotspotsIn([hotspot(1, { frp })])).toMatchObject([{ frp: null }]);
  });

  test.each([{ lat: 512_345, lon: -1_712_345 }, { agency: undefined }, { rep_date: '2026-08-01' }])(
    'fail when all have %p',
    async (fault) => {
      await expect(hotspotsIn([hotspot(1, fault), hotspot(2, fault)])).rejects.toThrow('badReply');
    },
  );
});

describe('perimeters', () => {
  test('keep their parts and holes, rounded and boxed', async () => {
    const withHole = [triangle(-120, 50, 2), triangle(-119.75, 50.25, 0.5)];
    const island = triangle(-115.0000049, 54.9999951).map((vertex) => [...vertex, 800]);
    expect(await perimetersIn([perimeter(7, [withHole, [island]], 'MultiPolygon')])).toEqual([
      {
        id: '7',
        geometry: { type: 'MultiPolygon', coordinates: [withHole, [triangle(-115, 55)]] },
        box: { west: -120, south: 50, east: -114, north: 56 },
        areaHa: 361.5,
        firstDate: '2026-07-20T09:00:00Z',
        lastDate: SEEN,
      },
    ]);
  });

  test('that differ only by a hole are no duplicates', async () => {
    const holed = perimeter(2, [triangle(-120, 51), triangle(-119.9, 51.1, 0.1)]);
    expect(await perimetersIn([perimeter(1), holed])).toHaveLength(2);
  });

  test('in projected metres are refused', async () => {
    const projected = perimeter(1, [triangle(-1_712_345, 512_345, 900)]);
    await expect(perimetersIn([projected])).rejects.toThrow(ServiceFailure);
  });
});

/** The keys that lead to every value nested in a feature. */
function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    [[], ...pathsIn(inner)].map((path) => [key, ...path]),
  );
}

describe.each([
  ['hotspots', hotspot, hotspotsIn, isHotspotList],
  ['perimeters', perimeter, perimetersIn, isPerimeterList],
])('any reply of %s', (layer, feature, read, isList) => {
  test('loses its exact duplicates', async () => {
    expect(await read([feature(1), feature(2), { ...feature(1), id: 'other.3' }])).toHaveLength(2);
  });

  test('loses only its malformed features', async () => {
    const sound = [feature(1), feature(2)];
    expect(await read([null, sound[0], { id: 'x.9' }, sound[1], 7])).toEqual(await read(sound));
  });

  test('survives damage to any part of one feature, and can be stored', async () => {
    const sound = await read([feature(1), feature(3)]);
    const paths = fc.constantFrom(...pathsIn(feature(2)));
    const survives = fc.asyncProperty(paths, fc.jsonValue(), async (path, junk) => {
      const damaged = feature(2);
      path.slice(0, -1).reduce((value, key) => value[key], damaged)[path.at(-1)] = junk;
      const items = await read([feature(1), damaged, feature(3)]);
      expect(items).toEqual(expect.arrayContaining(sound));
      expect(isList(JSON.parse(JSON.stringify(items)))).toBe(true);
    });
    await fc.assert(survives, { numRuns: 400 });
  });

  test('is a failure when it is cut short or is no collection of features', async () => {
    const whole = collection([feature(1), feature(2)]);
    const cut = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));
    const junk = fc.array(fc.jsonValue(), { minLength: 1 }).map((values) => collection(values));
    await fc.assert(
      fc.asyncProperty(fc.oneof(cut, junk, fc.json(), fc.string()), async (body) => {
        const { client } = connect(() => body);
        const reply = layer === 'hotspots' ? client.hotspots(BOX) : client.perimeters(BOX, 0);
        const answer = reply.then(getItems);
        await expect(answer).rejects.toThrow(ServiceFailure);
      }),
    );
  });
});

test('malformed features are counted, and foreign ones are not', async () => {
  const features = [hotspot(1), hotspot(2, { lat: 'x' }), hotspot(3, { agency: 'WA' })];
  const reply = await connect(() => collection(features)).client.hotspots(BOX);
  expect(reply).toMatchObject({ items: [{ id: 'spots.1' }], skippedCount: 1 });
});
