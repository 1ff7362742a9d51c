import { MEGABYTE } from '@/constants/limits';
import { SECOND } from '@/constants/time';

import { createHttp } from './http';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reads a reply that sends each chunk after a pause, and gives its text or why it failed. */
async function readTrickle(chunks, pause, headers = {}) {
  const http = createHttp(async () => {
    // As can happen on iOS, an abort does not end a read.
    const read = () =>
      new Promise((resolve, reject) => {
        setTimeout(
          () =>
            chunks[0] instanceof Error
              ? reject()
              : resolve({ done: chunks.length === 0, value: chunks.shift() }),
          pause,
        );
      });
    return { status: 200, headers: new Headers(headers), body: { getReader: () => ({ read }) } };
  });
  const outcome = http.text('/').then(
    ({ body }) => body,
    ({ reason }) => reason,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

const letters = (count) => Array(count).fill(Uint8Array.of(97));

test('a slow reply is read as long as bytes keep coming', async () => {
  expect(await readTrickle(letters(5), 19 * SECOND)).toBe('aaaaa');
});

test('20 s of silence, or 2 minutes in all, is a timeout', async () => {
  expect(await readTrickle(letters(1), 21 * SECOND)).toBe('timeout');
  expect(await readTrickle(letters(7), 19 * SECOND)).toBe('timeout');
});

test('a connection that breaks mid-reply is a failure, not a short reply', async () => {
  expect(await readTrickle([...letters(2), new Error()], 1)).toBe('unreachable');
});

test('a reply that ends short of its announced length is a failure, unless it was compressed', async () => {
  const announced = { 'content-length': 3 };
  expect(await readTrickle(letters(2), 1, announced)).toBe('unreachable');
  expect(await readTrickle(letters(3), 1, announced)).toBe('aaa');
  expect(await readTrickle(letters(2), 1, { ...announced, 'content-encoding': 'gzip' })).toBe('aa');
});

test('a reply over 64 MB is refused, announced or not', async () => {
  expect(await readTrickle(letters(1), 1, { 'content-length': 65 * MEGABYTE })).toBe('tooLarge');
  expect(await readTrickle([...letters(1), new Uint8Array(64 * MEGABYTE)], 1)).toBe('tooLarge');
});

test('a character split between chunks stays whole', async () => {
  expect(await readTrickle([Uint8Array.of(0xc3), Uint8Array.of(0xa9)], 1)).toBe('é');
});
