import { readQuery } from './readQuery';

const read = (text) => readQuery(text, { language: 'fr', isNearHome: () => false });

test.each([
  '52.81',
  '52°48',
  'N52 48.8',
  '11U 4187',
  '11UMU18',
  '9543RQ7V+',
  'geo:5',
  'https://',
  'https://www.goog',
  'https://www.google.com/maps/@52.70',
])('%j is still being typed', (text) => {
  expect(read(text)).toMatchObject({ kind: 'invalid', problem: 'incomplete' });
});

// Each text is split where it starts to give a position away.
test.each([
  ['52', '.81437, -118.20561'],
  ['-3', '3.61208 150.41773'],
  ['(61.4', '0219, -117.66304)'],
  ['52.8', '14-118.206'],
  ['5.', '12345, 7.12345'],
  ['48', ',61273, -71,90458'],
  ['15,7', '0342,47,61928'],
  ['52. 814', '37, -118. 20561'],
  ['Lat: 54.6', '0318 Longitude: -105.27194'],
  ['{"lat": 52.8', '1437, "lng": -118.20561}'],
  ['52.8', ' North 118.2 West'],
  ['47,3', '0518° N, 72,91046° O'],
  ['52°', `48'51.7"N 118°12'20.2"W`],
  ['52 48', ' 51 N 118 12 20 W'],
  ['52 8 5', '1 N 118 2 20 W'],
  ['52:48', ':51.7N 118:12:20.2W'],
  ['33-48', '-21N 118-12-20W'],
  ['N33-48', '-21 W118-12-20'],
  ['45d 3', '4m 12s N 78d 26m 05s W'],
  ['52 degrees 4', '8 minutes North, 118 degrees 12 minutes West'],
  ['N52 48', '.862 W118 12.337'],
  ['52N 118', 'W'],
  ['524851N', ' 1181220W'],
  ['5248.8', '62,N,11812.337,W'],
  ['we are at 52.81', '437, -118.20561 call me'],
  ['we are at N52 48', '.862 W118 12.337 call me'],
  ['we are at 52°48', `'51"N 118°12'20"W`],
  ['nous sommes à 48,612', '73, -71,90458'],
  ['11U 418', '746 5852302'],
  ['11 U 041', '8746 5852302'],
  ['11S 355', '355mE 4063279mN'],
  ['11U 418', '746.00 m E 5852302.00 m N'],
  ['11U418', '7465852302'],
  ['UTM Zone 11 418', '746 5852302'],
  ['Zone 11 Easting 418', '746 Northing 5852302'],
  ['smoke at 11U 4187', '46 5852302 now'],
  ['smoke in zone 11 418746', ' 5852302 now'],
  ['418746 5', '852302 zone 11'],
  ['418746mE', ' 5852302mN 11U'],
  ['11UMU', '1874652302'],
  ['55h ev', ' 273 145'],
  ['11 U MU', ' 18746 52302'],
  ['smoke at 11U MU', ' 18746 52302'],
  ['9543RQ7', 'V+PQ'],
  ['849VC', 'WC8+R9'],
  ['RQ7V+', 'PQ Jasper'],
  ['geo:', '0,0?q=45.61207,-78.52841(Our%20cabin)'],
  ['https:', '//www.google.com/maps/search/?api=1&query=-34.20816%2C115.90437'],
  ['https:', `//www.google.com/maps/place/52%C2%B048'51.7%22N+118%C2%B012'20.2%22W`],
  ['maps.a', 'pple.com/?ll=49.90315,-119.61742'],
  ['openstreetmap.org', '/#map=12/52.81437/-118.20561'],
])('from %j on, %j is never a name while it is typed', (start, rest) => {
  const stages = Array.from(
    { length: rest.length + 1 },
    (_, count) => start + rest.slice(0, count),
  );
  expect(stages.filter((text) => read(text).kind === 'name')).toEqual([]);
});
