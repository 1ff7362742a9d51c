import { ServiceFailure } from '@/models/failure';
import { createHttp } from '@/services/http';

import { createStandIns } from './services';

const mapKey = 'a'.repeat(32);
const now = () => Date.parse('2027-01-07T19:30Z');
const LIVE = `/api/area/csv/${mapKey}/VIIRS_NOAA20_NRT/-120,50,-115,55/5`;
const { answer } = createStandIns({ mapKey, now, density: 0 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function httpWith(...faults) {
  const standIns = createStandIns({ mapKey, now, density: 0 });
  standIns.setFaults(faults);
  return { ...createHttp(standIns.fetch), requests: standIns.requests };
}

test('a request that no fault matches is logged, and comes whole in chunks', async () => {
  const http = httpWith({ match: 'NOAA21', kind: 'error' });
  const chunks = [];
  await http.stream(`https://firms.example${LIVE}`, (text) => void chunks.push(text));
  expect(chunks.length).toBeGreaterThan(1);
  expect(chunks.join('')).toBe(answer(LIVE).body);
  expect(http.requests).toEqual([LIVE]);
});

test.each([
  ['empty', 200, /^$/],
  ['quota', 400, /^Exceeding allowed transaction limit\.$/],
  ['error', 502, /Bad Gateway/],
  ['html', 200, /^<!DOCTYPE html>/],
  ['xml', 200, /^<\?xml/],
  ['malformed', 200, /\n95\.5,/],
])('%s answers with status %i', async (kind, status, body) => {
  const expected = { status, body: expect.stringMatching(body) };
  expect(await httpWith({ kind }).text(LIVE)).toMatchObject(expected);
});

test.each([
  ['cut', 'unreachable'],
  ['timeout', 'timeout'],
])('%s fails as %s', async (kind, reason) => {
  const failure = httpWith({ kind })
    .text(LIVE)
    .catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await failure).toEqual(new ServiceFailure(reason));
});

test('slow answers after its delay', async () => {
  const onReply = jest.fn();
  void httpWith({ kind: 'slow', delayMs: 500 }).text(LIVE).then(onReply);
  await jest.advanceTimersByTimeAsync(499);
  expect(onReply).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onReply).toHaveBeenCalled();
});

test('an abort ends a body part of the way through', async () => {
  const request = new AbortController();
  const reading = httpWith().stream(LIVE, () => request.abort(), { signal: request.signal });
  await expect(reading).rejects.toBeInstanceOf(ServiceFailure);
});
