import { bearingDeg, compassPoint, distanceKm } from './position';

test('a degree of a great circle is 111.195 km, across the date line and a pole too', () => {
  expect(distanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.195, 3);
  expect(distanceKm({ lat: 89.5, lon: 0 }, { lat: 89.5, lon: 180 })).toBeCloseTo(111.195, 3);
});

test('a bearing is that at the start of the great circle', () => {
  expect(bearingDeg({ lat: 60, lon: 0 }, { lat: 60, lon: 90 })).toBeCloseTo(49.107, 3);
  expect(bearingDeg({ lat: 0, lon: -179 }, { lat: 0, lon: 179 })).toBeCloseTo(270);
});

test('each compass point spans 45°', () => {
  expect([0, 22.4, 22.5, 180, 337.4, 337.5].map(compassPoint)).toEqual([
    'N',
    'N',
    'NE',
    'S',
    'NW',
    'N',
  ]);
});
