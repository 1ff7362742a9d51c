import { DAY } from '@/constants/time';

import { BERN, HALLS_GAP, openApp, readRequest, START } from '../../test/support/runningApp';

let app;
const names = (list) => app.places.getState()[list].map(({ name }) => name);

beforeEach(async () => {
  app = await openApp({ region: 'CH' });
});

test('a place is kept through restarts until it is deleted, and its name stays text', async () => {
  const name = `L'île "🔥"); DROP TABLE saved_places; --`;
  await app.places.save({ ...BERN, name: `  ${name}\n` });
  await app.places.save(HALLS_GAP);
  const { saved } = app.places.getState();
  expect((await app.open()).places.getState()).toEqual({ status: 'ready', saved, recent: [] });
  await app.places.remove(saved[1].id);
  await app.open();
  expect(names('saved')).toEqual([name]);
});

test('saving the same spot again, even at the same moment, only changes it', async () => {
  const again = { ...BERN, lat: BERN.lat + 0.0002, name: 'Home', radiusKm: 50 };
  await Promise.all([BERN, HALLS_GAP, again].map(app.places.save));
  await app.open();
  expect(app.places.getState().saved).toMatchObject([
    { name: 'Home', radiusKm: 50, lat: BERN.lat },
    { name: 'Halls Gap' },
  ]);
});

test.each([
  ['empty', ' \n'],
  ['tooLong', 'x'.repeat(101)],
  [null, '🔥'.repeat(100)],
])('a name whose problem is %s loses nothing', async (problem, name) => {
  await app.places.save(BERN);
  expect(await app.places.save({ ...BERN, name })).toBe(problem);
  expect(names('saved')).toEqual([problem ? 'Bern' : name]);
});

test('the 501st place is refused, and the 500 can still be changed', async () => {
  await app.setOnline(false);
  const spot = (index) => ({ ...BERN, lat: 46 + index / 1000 });
  for (let index = 0; index < 500; index++) await app.places.save(spot(index));
  expect(await app.places.save(spot(500))).toBe('tooMany');
  expect(await app.places.save({ ...spot(0), name: 'First' })).toBeNull();
  expect(names('saved')).toEqual(['First', ...Array(499).fill('Bern')]);
});

test('a ring abroad is fetched as whole cells when it is saved, and with each later update', async () => {
  app.sent();
  await app.places.save({ ...HALLS_GAP, lat: -16.8, lon: 179.97 });
  await app.wait();
  expect(app.sent(/MODIS/).map((path) => readRequest(path).box)).toEqual([
    { west: -180, south: -25, east: -175, north: -10 },
    { west: 170, south: -25, east: 180, north: -10 },
  ]);
  jest.setSystemTime(START + DAY);
  const [place] = (await app.open()).places.getState().saved;
  expect(app.savedRow(place)).toMatchObject({ kind: 'none', checkedAt: START + DAY });
});

test('recents hold the last ten, each once, and go singly or together', async () => {
  const place = (name) => ({ name, kind: 'lake', lat: 1, lon: 2 });
  for (const name of 'abcdefghijkc') await app.places.remember(place(name));
  await app.places.forget(place('j'));
  await app.open();
  expect(names('recent').join('')).toBe('ckihgfedb');
  await app.places.forgetAll();
  await app.open();
  expect(names('recent')).toEqual([]);
});
