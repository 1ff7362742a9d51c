import { serveStandIns } from './server';
import { createStandIns } from './services';

const mapKey = 'a'.repeat(32);
const PATH = `/api/area/csv/${mapKey}/MODIS_NRT/-120,50,-115,55/2`;

let standIns;
let server;

beforeEach(async () => {
  standIns = createStandIns({ mapKey, now: () => Date.parse('2026-08-01T12:00Z'), density: 0 });
  server = await serveStandIns(standIns, { fallback: (_, response) => void response.end('app') });
});
afterEach(() => server.close());

const get = (path) => fetch(server.origin + path);
const putFaults = (body) => fetch(`${server.origin}/stand-in/faults`, { method: 'PUT', body });

test('serves any origin from loopback, dated by the given clock', async () => {
  const reply = await get(PATH);
  expect(server.origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(reply.headers.get('access-control-allow-origin')).toBe('*');
  expect(reply.headers.get('date')).toBe('Sat, 01 Aug 2026 12:00:00 GMT');
  expect(await reply.text()).toBe(standIns.answer(PATH).body);
});

test('leaves other paths to the fallback, and out of the log', async () => {
  expect(await (await get('/index.html')).text()).toBe('app');
  expect(standIns.requests).toEqual([]);
});

test('takes faults by PUT, and keeps them after a mistaken one', async () => {
  await putFaults('[{"kind":"quota"}]');
  expect((await putFaults('quota')).status).toBe(400);
  expect(await (await putFaults('[{"kind":"qouta"}]')).text()).toContain('[0].kind');
  expect(await (await get(PATH)).text()).toBe('Exceeding allowed transaction limit.');
});

test('breaks the connection after the reply has begun', async () => {
  standIns.setFaults([{ kind: 'cut' }]);
  const reply = await get(PATH);
  expect(reply.status).toBe(200);
  await expect(reply.text()).rejects.toThrow();
});

test('closes while a request is left unanswered', async () => {
  standIns.setFaults([{ kind: 'timeout' }]);
  const outcome = get(PATH).catch(() => 'dropped');
  while (standIns.requests.length === 0) await get('/');
  await server.close();
  expect(await outcome).toBe('dropped');
});
