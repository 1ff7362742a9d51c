import { COUNTRIES } from './countries';
import { searchCountries } from './searchCountries';

test.each([
  ['AUS', 'AUS'],
  ['au', 'AUS'],
  [' australie ', 'AUS'],
  ['etats unis', 'USA'],
  ["cote d'ivoire", 'CIV'],
  ['zealand', 'NZL'],
  ['UK', 'GBR'],
])('%j finds %s first', (text, code) => expect(searchCountries(text, 'en')[0].code).toBe(code));

test('with no text it lists every country, accented names in their place', () => {
  const names = searchCountries('', 'fr').map((country) => country.names.fr);
  expect(names).toHaveLength(COUNTRIES.length);
  expect(names.indexOf('Égypte')).toBeLessThan(names.indexOf('Espagne'));
});
