import { formatDecimal, formatDegreesMinutes, mapLink } from './format';

test.each([
  [51.234564, -116.987654, '51.23456, -116.98765'],
  [5, -7.5, '5.00000, -7.50000'],
  [-0.000004, -0, '0.00000, 0.00000'],
  [-1e-9, 179.999999, '0.00000, 180.00000'],
])('%d, %d in decimals is %j', (lat, lon, text) => {
  expect(formatDecimal({ lat, lon })).toBe(text);
});

test.each([
  [51.23456, -116.98765, '51° 14.074′ N, 116° 59.259′ W'],
  [-33.05, 150, '33° 03.000′ S, 150° 00.000′ E'],
  [51.999999, -116.999995, '52° 00.000′ N, 117° 00.000′ W'],
  [-0.000001, -0.5, '0° 00.000′ N, 0° 30.000′ W'],
])('%d, %d in degrees and minutes is %j', (lat, lon, text) => {
  expect(formatDegreesMinutes({ lat, lon })).toBe(text);
});

test('a map link is a Google Maps search for the position', () => {
  expect(mapLink({ lat: 51.23456, lon: -116.98765 })).toBe(
    'https://www.google.com/maps/search/?api=1&query=51.23456%2C-116.98765',
  );
});
