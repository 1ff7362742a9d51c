import { MEGABYTE } from '@/constants/limits';

import { readPages } from './pages';

const FEATURES = Array.from({ length: 100 }, (_, n) => ({ id: `layer.${n}`, properties: { n } }));
const page = (features, numberMatched) => ({
  status: 200,
  body: JSON.stringify({ type: 'FeatureCollection', features, numberMatched }),
});
const from = (start, count = 3, total = Infinity) =>
  FEATURES.slice(start, Math.min(total, start + count));

async function read(answer) {
  const starts = [];
  const features = [];
  await readPages({
    pageSize: 3,
    async fetchPage(start) {
      starts.push(start);
      return answer(start);
    },
    onFeatures: async (more) => void features.push(...more),
  });
  return { starts, features };
}

test.each([
  [0, [0]],
  [3, [0]],
  [7, [0, 3, 6]],
])('reads %i features from indices %j', async (total, starts) => {
  const result = await read((start) => page(from(start, 3, total), total));
  expect(result).toEqual({ starts, features: from(0, total) });
});

test('follows a server whose pages are shorter than was asked', async () => {
  expect((await read((start) => page(from(start, 2, 5), 5))).starts).toEqual([0, 2, 4]);
});

test.each([undefined, 'unknown'])('with a total of %s, reads up to a short page', async (total) => {
  expect((await read((start) => page(from(start, 3, 6), total))).starts).toEqual([0, 3, 6]);
});

test('a last page that holds only a duplicate is no repeat', async () => {
  const duplicate = { ...FEATURES[2], id: 'layer.3' };
  const { features } = await read((start) => page(start ? [duplicate] : from(0), 4));
  expect(features).toHaveLength(4);
});

const renumbered = (start) => from(0).map((feature) => ({ ...feature, id: feature.id + start }));

test.each([
  ['repeats its first page', () => page(from(0), 6)],
  ['repeats it under new ids', (start) => page(renumbered(start), 6)],
  ['repeats it with no total', () => page(from(0))],
  ['lets pages overlap', (start) => page(from(start ? 2 : 0), 6)],
  ['runs dry early', (start) => page(start ? [] : from(0), 6)],
  ['matches features but sends none', () => page([], 6)],
  ['changes its total', (start) => page(from(start), start ? 6 : 7)],
  ['answers 503', () => ({ ...page([], 0), status: 503 })],
])('fails when the server %s', async (_, answer) => {
  await expect(read(answer)).rejects.toMatchObject({ reason: 'badReply' });
});

test.each([
  '',
  'null',
  '[]',
  '<?xml version="1.0"?><ows:ExceptionReport/>',
  '<html>Sign in to the Wi-Fi</html>',
  '{"features":[]}',
  '{"type":"FeatureCollection"}',
  '{"type":"FeatureCollection","features":[{"id":',
])('refuses %j at status 200', async (body) => {
  await expect(read(() => ({ status: 200, body }))).rejects.toMatchObject({ reason: 'badReply' });
});

test('gives up after 20 pages', async () => {
  const answer = jest.fn((start) => page(from(start), 1e9));
  await expect(read(answer)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(answer).toHaveBeenCalledTimes(20);
});

test('holds all the pages together to the size limit of one reply', async () => {
  const padding = ' '.repeat(33 * MEGABYTE);
  const answer = (start) => ({ status: 200, body: page(from(start), 6).body + padding });
  await expect(read(answer)).rejects.toMatchObject({ reason: 'tooLarge' });
});
