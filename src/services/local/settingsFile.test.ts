import { createSettingsFile, DEFAULT_SETTINGS } from './settingsFile';
import SAMPLE from '../../../test/stored/v1/entries.json';

function readWithOverrides(overrides) {
  const getStoredText = (key) => (key in overrides ? overrides[key] : JSON.stringify(SAMPLE[key]));
  return createSettingsFile({
    multiGet: async (keys) => keys.map((key) => [key, getStoredText(key)]),
  }).read();
}

test.each(Object.keys(DEFAULT_SETTINGS))('a damaged %s falls back alone', async (name) => {
  const validSettings = await readWithOverrides({});
  for (const invalidText of [null, '', '{"mode":', '[]', '{}', '1e999'])
    expect(await readWithOverrides({ [`settings/${name}`]: invalidText })).toEqual({
      ...validSettings,
      [name]: DEFAULT_SETTINGS[name],
    });
});

test.each([
  ['countryCode', 'XYZ'],
  ['locateRadiusKm', 30],
  ['ownMapKey', '../key'],
  ['viewMode', { mode: 'history', month: '2026-13', startDay: 1, endDay: 2 }],
  ['viewMode', { mode: 'history', month: '2026-11', startDay: 3, endDay: 2 }],
])('%s cannot be %j', async (name, value) => {
  expect(await readWithOverrides({ [`settings/${name}`]: JSON.stringify(value) })).toHaveProperty(
    name,
    DEFAULT_SETTINGS[name],
  );
});

test('one bad filter leaves the others, and a damaged version leaves everything', async () => {
  const filters = { ...SAMPLE['settings/filters'], modisMinConfidence: 101 };
  expect(
    await readWithOverrides({
      'settings/filters': JSON.stringify(filters),
      'settings/version': '?',
    }),
  ).toEqual({
    ...(await readWithOverrides({})),
    filters: { ...filters, modisMinConfidence: 30 },
  });
});
