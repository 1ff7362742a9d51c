import { createStandIns } from '../services';

const { answer } = createStandIns({ mapKey: 'a'.repeat(32) });

function search(q, lang = 'en') {
  const { body } = answer(`/api?${new URLSearchParams({ q, limit: 20, lang })}`);
  return JSON.parse(body).features.map(({ properties }) => properties);
}

test.each([
  ['Jasper', 'Jasper', 'Alberta'],
  ['Jasper Alberta', 'Jasper', 'Alberta'],
  ['jasper, ab', 'Jasper', 'Alberta'],
  ['jasper tx', 'Jasper', 'Texas'],
  ['MONTREAL', 'Montréal', 'Quebec'],
  ['malig', 'Maligne Lake', 'Alberta'],
])('puts the right place first for "%s"', (text, name, state) => {
  expect(search(text)[0]).toMatchObject({ name, state });
});

test('knows several kinds of Jasper, and repeats one', () => {
  const places = search('Jasper');
  const kinds = ['town', 'national_park', 'lake', 'camp_site', 'peak'];
  expect(places.map(({ osm_value }) => osm_value)).toEqual(expect.arrayContaining(kinds));
  expect(new Set(places.map(({ osm_id }) => osm_id)).size).toBe(places.length - 1);
});

test('names countries in French', () => {
  expect(search('Grampians', 'fr')[0].country).toBe('Australie');
});

test.each(['zzqqx', '..'])('finds nothing for "%s"', (text) => {
  expect(search(text)).toEqual([]);
});

test.each(['q=Banff&lang=en-CA', 'q=Banff&format=json', 'q=%20'])('refuses %s', (query) => {
  expect(answer(`/api?${query}`).status).toBe(400);
});
