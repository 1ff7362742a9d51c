import { once } from 'node:events';
import { createServer } from 'node:http';

import { Resvg } from '@resvg/resvg-js';

import { viewportOf } from '@/models/map/camera';

import { serveBaseMap } from './baseMapData';
import { cornerOf, LABELS_PATH, picturePath, tilePath, tilesIn } from './tiles';

const server = createServer(
  (request, response) => serveBaseMap(request, response) || response.writeHead(418).end(),
);
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

const get = (path) => fetch(`http://127.0.0.1:${server.address().port}${path}`);

async function tileAt(template, camera) {
  const view = viewportOf(camera, { width: 0.01, height: 0.01 });
  const [tile] = tilesIn(view);
  return { corner: cornerOf(tile, view), reply: await get(tilePath(template, tile)) };
}

test.each([
  ['the Chilcotin', 'land', 52, -124.5],
  ['Chukotka, east of the date line', 'land', 67, -177],
  ['Antarctica', 'land', -80, 90],
  ['the Pacific on the date line', 'water', 30, 179.9],
  ['Hudson Bay', 'water', 59, -86],
  ['Lake Superior', 'water', 47.6, -86.6],
  ['the Caspian Sea', 'water', 42, 50.5],
])('%s is %s at every zoom', async (_place, expected, lat, lon) => {
  for (const zoom of [2, 5, 6, 10, 16]) {
    const { corner, reply } = await tileAt(picturePath('light'), { lat, lon, zoom });
    const { pixels, width } = new Resvg(await reply.text(), {
      font: { loadSystemFonts: false },
    }).render();
    const [red, , blue] = pixels.subarray(
      (Math.floor(-corner.y) * width + Math.floor(-corner.x)) * 4,
    );
    expect([zoom, blue > red ? 'water' : 'land']).toEqual([zoom, expected]);
  }
});

test.each([
  ['Canada', 60, -110, 2],
  ['Alberta', 55, -115, 4],
  ['Nunavut', 65, -97, 4],
  ['Queensland', -23, 144, 4],
  ['Yellowknife', 62.45, -114.37, 4],
  ['Jasper', 52.88, -118.08, 7],
  ['Osoyoos', 49.03, -119.45, 9],
])('names %s', async (name, lat, lon, zoom) => {
  const { reply } = await tileAt(LABELS_PATH, { lat, lon, zoom });
  expect((await reply.json()).map((label) => label.name)).toContain(name);
});

test('the Capital Territory does not take the name of the state around it', async () => {
  const { reply } = await tileAt(LABELS_PATH, { lat: -35.5, lon: 149, zoom: 7 });
  expect((await reply.json()).map((label) => label.name)).not.toContain('New South Wales');
});

test.each([
  ['/base-map/2/2/0/light.svg', 404],
  ['/base-map/17/0/0/labels.json', 404],
  ['/base-map/2/0/0/sepia.svg', 404],
  ['/api/area', 418],
])('%s gets status %d', async (path, status) => {
  expect((await get(path)).status).toBe(status);
});
