import { rankPlaces } from './rank';

const place = (name, kind, countryAlpha2, region) => ({
  name,
  kind,
  countryAlpha2,
  region,
  lat: 0,
  lon: 0,
});

const town = place('Jasper', 'town', 'CA', 'Alberta');
const indiana = place('Jasper', 'city', 'US', 'Indiana');
const texas = place('Jasper', 'town', 'US', 'Texas');
const park = place('Jasper National Park', 'nationalPark', 'CA', 'Alberta');
const peak = place('Jasper Peak', 'peak', 'US', 'Colorado');
const avenue = place('Jasper Avenue', 'road', 'CA', 'Edmonton, Alberta');
const shop = place('Jasper', 'other', 'CA', 'Toronto, Ontario');

test.each([
  ['an exact name', 'JASPER ', park, town],
  ['the chosen country', 'jasper', indiana, town],
  ['the chosen country, despite a typo', 'jaspr', indiana, town],
  ['a peak abroad, above a road at home', 'jasper', avenue, peak],
  ['a town abroad, above a shop at home', 'jasper', shop, indiana],
  ['a park, above a shop with the exact name', 'jasper', shop, park],
  ['a typed region, above the chosen country', 'Jasper, Indiana', town, indiana],
])('first comes %s', (_, text, worse, better) => {
  expect(rankPlaces([worse, better], text, 'CA')).toEqual([better, worse]);
});

test("equals keep the geocoder's order, and the list given is left alone", () => {
  const places = Object.freeze([texas, indiana, town]);
  expect(rankPlaces(places, 'jasper', 'CA')).toEqual([town, texas, indiana]);
  expect(rankPlaces(places, 'jasper', 'AU')).toEqual(places);
});
