import { MAX_POLYGON_VERTICES } from '@/constants/limits';
import { createOutliner, MAX_POLYGONS } from '@/models/canada/outlines';
import { perimeterNear, positionInside } from '@/models/canada/proximity';
import { isHotspotList, isPerimeterList } from '@/models/canada/validate';
import { boxesTouch, WORLD } from '@/models/geo/box';
import { MAX_ZOOM, MIN_ZOOM, viewportOf } from '@/models/map/camera';
import { createCwfisClient } from '@/services/cwfis/cwfisClient';

import { listRecorded, readRecorded } from './recorded';
import { cannedHttp } from '../support/cannedHttp';

const FILES = {
  season: 'cwfis_perimeters_2023_simplified.geojson',
  sample: 'wfs_hotspots_last24hrs_sample_2026-06-09.geojson',
  slim: 'wfs_hotspots_last24hrs_slim.json',
  cut: 'wfs_m3_polygons_current_count3_2026-07-28.json',
  datesOnly: 'wfs_m3_polygons_newest.json',
};

const recorded = (name) => readRecorded('cwfis', FILES[name]);
const altered = (name, changes) => JSON.stringify({ ...JSON.parse(recorded(name)), ...changes });
const stored = (value) => JSON.parse(JSON.stringify(value));

function serve(body) {
  const { http, requests } = cannedHttp(() => body);
  const layers = { hotspotsLayer: 'hotspots', perimetersLayer: 'perimeters' };
  const client = createCwfisClient({ http, url: 'https://cwfis.test/ows', ...layers });
  return {
    hotspots: async () => (await client.hotspots(WORLD)).items,
    perimeters: async () => (await client.perimeters(WORLD, 0)).items,
    requests,
  };
}

test('every recorded reply is read below', () => {
  expect(listRecorded('cwfis').sort()).toEqual(Object.values(FILES).sort());
});

test('12 of the 136 sampled hotspots are Canadian', async () => {
  expect(JSON.parse(recorded('sample')).features).toHaveLength(136);
  const hotspots = await serve(recorded('sample')).hotspots();
  expect(hotspots).toHaveLength(12);
  expect(new Set(hotspots.map(({ agency }) => agency))).toEqual(new Set(['AB', 'MB', 'NT', 'ON']));
  expect(isHotspotList(stored(hotspots))).toBe(true);
});

test('hotspots with no geometry and no power are all read', async () => {
  const hotspots = await serve(recorded('slim')).hotspots();
  expect(hotspots).toMatchObject(Array(9).fill({ agency: 'NB', frp: null }));
});

test('the cut perimeter reply is not taken as complete', async () => {
  const { perimeters, requests } = serve(recorded('cut'));
  await expect(perimeters()).rejects.toMatchObject({ reason: 'badReply' });
  expect(requests.map(({ url }) => new URL(url).searchParams.get('startIndex'))).toEqual([
    '0',
    '3',
  ]);
});

test('its three perimeters are read once they are all that matched', async () => {
  const perimeters = await serve(altered('cut', { numberMatched: 3 })).perimeters();
  const { features } = JSON.parse(recorded('cut'));
  expect(perimeters.map(({ id, areaHa }) => [`m3_polygons_current.${id}`, areaHa])).toEqual(
    features.map(({ id, properties }) => [id, properties.area]),
  );
  expect(isPerimeterList(stored(perimeters))).toBe(true);
});

test('perimeters with no geometry are a failure, not an empty layer', async () => {
  for (const body of [recorded('datesOnly'), altered('datesOnly', { numberMatched: 1 })]) {
    await expect(serve(body).perimeters()).rejects.toMatchObject({ reason: 'badReply' });
  }
});

describe('the 791 outlines of 2023', () => {
  let perimeters;

  // The file is a conversion, so its properties are put back into the wire form first.
  beforeAll(async () => {
    const iso = (text) => `${text.replace(' ', 'T')}Z`;
    const features = JSON.parse(recorded('season')).features.map(({ geometry, properties }) => ({
      id: `m3_polygons_current.${properties.UID}`,
      geometry,
      properties: {
        area: properties.AREA,
        firstdate: iso(properties.FIRSTDATE),
        lastdate: iso(properties.LASTDATE),
      },
    }));
    perimeters = await serve(altered('season', { features, numberMatched: 791 })).perimeters();
  });

  test('are all read, and can be stored', () => {
    expect(perimeters).toHaveLength(791);
    expect(isPerimeterList(stored(perimeters))).toBe(true);
  });

  test.each([
    ['a phone', { width: 390, height: 844 }],
    ['a tablet', { width: 1366, height: 1024 }],
  ])('stay within the budget at every zoom on %s', (_, size) => {
    const outline = createOutliner(perimeters);
    const centres = perimeters.filter((_, index) => index % 20 === 1).map(positionInside);
    for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
      for (const centre of centres) {
        const view = viewportOf({ ...centre, zoom }, size);
        const polygons = outline(view);
        const inView = perimeters.filter(({ box }) => boxesTouch(view.box, box));
        expect(polygons).toHaveLength(Math.min(inView.length, MAX_POLYGONS));
        const vertices = polygons.flatMap((polygon) => [polygon.outline, ...polygon.holes]).flat();
        expect(vertices.length).toBeLessThanOrEqual(MAX_POLYGON_VERTICES);
      }
    }
  });

  test('each has a position that is inside it', () => {
    const missed = perimeters.filter(
      (one) => !perimeterNear([one], positionInside(one), 1)?.inside,
    );
    expect(missed).toEqual([]);
  });
});
