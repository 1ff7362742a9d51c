import { SECOND } from '@/constants/time';

import { inProcessFetch } from '../../test/stand-ins/inProcessFetch';
import { openApp } from '../../test/support/runningApp';

let app;
const state = () => app.search.getState();
const asked = () => app.sent(/^\/api\?/).map((path) => new URLSearchParams(path.slice(4)).get('q'));

async function type(text, pause = SECOND) {
  app.search.type(text);
  await app.wait(pause);
}

beforeEach(async () => {
  app = await openApp({ region: 'CH' });
});

test('typing is sent after a pause, from two letters, and at most once a second', async () => {
  await type('J');
  for (const text of ['Ja', 'Jas', 'Jasp']) await type(text, 349);
  expect([asked(), state().status]).toEqual([[], 'searching']);
  await app.wait(1);
  expect([asked(), state().status]).toEqual([['Jasp'], 'answered']);
  await type('Jasper', SECOND - 1);
  expect(asked()).toEqual([]);
  await app.wait(1);
  expect(asked()).toEqual(['Jasper']);
});

test('an answer is remembered for its language, and ranked for the chosen country', async () => {
  await type('Jasper');
  app.standIns.replay({});
  app.settings.change({ countryCode: 'CAN' });
  app.search.type(' JASPER ');
  expect(state().results[0]).toMatchObject({ name: 'Jasper', countryAlpha2: 'CA' });
  await app.wait(SECOND);
  app.settings.change({ language: 'fr' });
  await type('jasper');
  expect(asked()).toEqual(['Jasper', 'jasper']);
});

test('rows that still match stay while the next answer is on its way', async () => {
  await type('Jasper');
  app.search.type('Jasper Nat');
  expect(state()).toMatchObject({
    status: 'searching',
    results: [{ name: 'Jasper National Park' }],
  });
});

test('newer text cancels a request, and a reply that comes anyway is not shown', async () => {
  const signals = [];
  const deaf = inProcessFetch(app.standIns.answer);
  app.standIns.fetch = (url, { signal }) => (signals.push(signal), deaf(url, {}));
  app.fail({ kind: 'slow', match: 'Jasper' });
  await type('Jasper');
  await type('Banff');
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
  const shown = state();
  await app.wait(5 * SECOND);
  expect(state()).toBe(shown);
});

test('only a real empty reply means that no place was found', async () => {
  await type('Qqqzzzxx');
  expect(state()).toMatchObject({ status: 'answered', results: [] });
  for (const kind of ['empty', 'html', 'error', 'cut', 'malformed', 'timeout']) {
    app.fail({ kind });
    await type('Jasper', 10 * SECOND);
    expect([kind, state().status]).toEqual([kind, 'failed']);
  }
});

test('a refusal pauses typing for 30 s, unless the user insists', async () => {
  app.fail({ kind: 'quota' });
  await type('Banff');
  await type('Jasper');
  expect([asked(), state().status]).toEqual([['Banff'], 'failed']);
  app.search.submit();
  await app.wait(30 * SECOND);
  app.fail();
  await type('Hinton');
  expect([asked(), state().status]).toEqual([['Jasper', 'Hinton'], 'answered']);
});

test('offline, names wait for the network', async () => {
  await app.setOnline(false);
  await type('Jasper');
  expect(state().status).toBe('offline');
  await app.setOnline(true);
  expect([asked(), state().status]).toEqual([['Jasper'], 'answered']);
});

test.each(['52.87946, -118.08041', '95.1, -118.08041', 'x'.repeat(2001)])(
  'text %# that is no name is never sent',
  async (text) => {
    await type(text);
    app.search.submit();
    await app.wait(SECOND);
    expect([asked(), state().status, state().text]).toEqual([[], 'idle', text]);
  },
);
