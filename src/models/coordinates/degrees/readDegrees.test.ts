import { distanceKm } from '../../geo/position';
import { readQuery } from '../readQuery';

const nowhere = () => false;
const canada = ({ lat, lon }) => lat > 40 && lon > -145 && lon < -50;
const summary = (readings) =>
  readings.map(({ lat, lon, variant }) => [lat, lon, variant].join(' ').trim());
const read = (text, context) =>
  readQuery(text, { language: 'en', isNearHome: nowhere, ...context });

function expectOnly(text, lat, lon, metres = 2) {
  const query = read(text);
  expect(query).toMatchObject({ kind: 'position', readings: [{}] });
  expect(distanceKm(query.readings[0], { lat, lon }) * 1000).toBeLessThan(metres);
}

test.each([
  '52.81437,-118.20561',
  '52.81437 -118.20561',
  '52.81437\t-118.20561',
  '52.81437\n-118.20561',
  '52.81437 / -118.20561',
  '52.81437|-118.20561',
  '52.81437 , -118.20561.',
  '52.81437, –118.20561',
  '52.81437, - 118.20561',
  '52.81437°, -118.20561°',
  '52. 81437, -118. 20561',
  '52,81437; -118,20561',
  '52,81437 -118.20561',
  '[52.81437, -118.20561]',
  '"52.81437, -118.20561"',
  '“52.81437”, “-118.20561”',
  '« 52,81437, -118,20561 »',
  '@52.81437,-118.20561,12z',
  '📍52.81437, -118.20561🔥',
  '٥٢٫٨١٤٣٧، -١١٨٫٢٠٥٦١',
  '52.81437, -118.20561, 1062',
  '52.81437, -118.20561, 62.5',
  '52.81437, -118.20561 45m',
  '52.81437, -118.20561 ±5 m (WGS84)',
  'WGS84 52.81437, -118.20561',
  '52.81437, -118.20561 Miles Lake',
  'Mile 47.5, 52.81437, -118.20561',
  'GPS: 52.81437, -118.20561',
  '1. 52.81437, -118.20561',
  'Camp 2 52.81437, -118.20561',
  'Site 12, 52.81437, -118.20561',
  '12.5, 52.81437, -118.20561',
  "it's 52.81437, -118.20561",
  "52.81437, -118.20561 s'il te plaît",
  '52.81437, -118.20561 north of the lake',
  'Hwy 16 W 52.81437, -118.20561',
  '03.08.2026 14:30 52.81437, -118.20561',
  '2026-08-03T19:27:05.123Z,52.81437,-118.20561',
  '52.81437,-118.20561,345.1,0.4,0.4,2025-07-14,2142,N20,VIIRS,high,2.0NRT,295.3,12.4,D',
  '52.81437,-118.20561,345.12,0.39,0.36,2025-07-14,2142,N20,VIIRS,n,2.0NRT,295.31,12.44,N',
  'Latitude: 52.81437\nLongitude: -118.20561\nAltitude: 1062 m',
  'Lat. 52.81437 Long. -118.20561',
  'lat52.81437 lng -118.20561',
  'Latitude : 52,81437 Longitude : -118,20561',
  'la latitude est 52,81437 et la longitude est -118,20561',
  'my latitude is 52.81437 and my longitude is -118.20561',
  'Latitude (N): 52.81437, Longitude (W): 118.20561',
  '52.81437 lat, -118.20561 long',
  '-118.20561 lon 52.81437 lat',
  'Lat/Long: 52.81437, -118.20561',
  'lon, lat = -118.20561, 52.81437',
  'LatLng(52.81437, -118.20561)',
  'x=-118.20561 y=52.81437',
  'lat=52.81437&lon=-118.20561',
  '{"lat": 52.81437, "lng": -118.20561}',
  '{"longitude":"-118.20561","altitude":1062,"latitude":"52.81437"}',
  "{'lat': 52.81437, 'lon': -118.20561}",
  '{"type":"Point","coordinates":[-118.20561,52.81437,62.5]}',
  'POINT (-118.20561 52.81437)',
  '<wpt lat="52.81437" lon="-118.20561">',
  '<lat>52.81437</lat><lon>-118.20561</lon>',
  'N52.81437 W118.20561',
  'N52.81437W118.20561',
  '52.81437N118.20561W',
  '52.81437n, 118.20561w',
  '52.81437, 118.20561 W',
  '52.81437 W118.20561',
  '52.81437N -118.20561',
  '52.81437 N - 118.20561 W',
  '52.81437N/118.20561W',
  '52.81437, N, 118.20561, W',
  '52.81437° N., 118.20561° W.',
  'W 118.20561 N 52.81437',
  '52.81437 North 118.20561 West',
  '52.81437 degrees north by 118.20561 degrees west',
  '52,81437° de latitude nord et 118,20561° de longitude ouest',
  '52.81437° N latitude, 118.20561° W longitude',
  '52º48\'51.7"N 118º12\'20.2"W',
  '52˚ 48´ 51.7´´ N, 118˚ 12´ 20.2´´ W',
  '52*48\'51.7"N 118*12\'20.2"W',
  '52o48\'51.7"N 118o12\'20.2"W',
  "52'48'51.7\"N 118'12'20.2\"W",
  "52°48'51.7N 118°12'20.2W",
  '52°48\'51,7"N,118°12\'20,2"W',
  '"52°48\'51.7"N 118°12\'20.2"W"',
  '52-48-51.7N 118-12-20.2W',
  'N52-48-51.7 W118-12-20.2',
  '52d48m51.7sN 118d12m20.2sW',
  '52D 48M 51.7S N 118D 12M 20.2S W',
  '52d48m51.7s -118d12m20.2s',
  '52 deg 48\' 51.70" N, 118 deg 12\' 20.20" W',
  '52 degrees 48 minutes 51.7 seconds North, 118 degrees 12 minutes 20.2 seconds West',
  '52 degrees, 48 minutes, 51.7 seconds north; 118 degrees, 12 minutes and 20.2 seconds west',
  '52 degrés 48 min 51,7 s nord, 118 degrés 12 min 20,2 s ouest',
  '52 48 51.7 -118 12 20.2',
  '52°48′51.7″N 118°12′20.2″W / 52.81437°N 118.20561°W / 52.81437; -118.20561',
  'we are at 52°48\'51.7"N 118°12\'20.2"W, 2 people, since 14:30',
  'Camp 2 N52 48.862 W118 12.337 1062 m',
  'Camp 2 52 48.862N 118 12.337W',
  'N52°48.862 W118°12.337',
  'N 52 48,862 W 118 12,337',
  "52°48.862', -118°12.337'",
  "52°48.862'N, 118.20561°W",
  'Lat 52 48.862 Lon -118 12.337',
  '524851.7N 1181220.2W',
  'N5248.862 W11812.337',
  '52N48.862 118W12.337',
  `52°48'.862N 118°12'.337W`,
  `52°48'51".7N 118°12'20".2W`,
  `52'81437, -118'20561`,
  '52·81437, -118·20561',
  '$GPGLL,5248.862,N,11812.337,W,192705,A',
])('%j is one spot near Jasper', (text) => expectOnly(text, 52.81437, -118.20561));

test.each([
  ['0, 0', 0, 0],
  ['90, -180', 90, -180],
  ['45, 7', 45, 7],
  ['52 -118', 52, -118],
  ['52N 118W', 52, -118],
  ['N52 W118', 52, -118],
  ['near 52°N 118°W today', 52, -118],
  ['near 52.8, -118.2 today', 52.8, -118.2],
  ['51.5, -.12', 51.5, -0.12],
  ['52 48 N 118 12 W', 52.8, -118.2],
  ['52 48 N 118 12 36 W', 52.8, -118.21],
  ['52 48 36 N 118 12 W', 52.81, -118.2],
  ['at 52 6 0 N 118 3 0 W', 52.1, -118.05],
  ['Site 3 lat 52 lon 13', 52, 13],
  ['14:30 N 52 48 W 118 12', 52.8, -118.2],
  ['14:30 Lat: 62 6.000 Lon: 115 33.000', 62.1, 115.55],
  ['smoke at 8.523, 0.686 today', 8.523, 0.686],
  ['at 13d 15m 36s, 49d 24m 36s.', 13.26, 49.41],
  ['5248N11812W', 52.8, -118.2],
  ['33 36 36s 150 24 36e', -33.61, 150.41],
  ['33d36m36S 150d24m36E', -33.61, 150.41],
  ['33d 36m S 150d 24m E', -33.6, 150.4],
  ['S33.61 E150.41', -33.61, 150.41],
  ['33.61S-150.41E', -33.61, 150.41],
  ['43,3 Nord 6,4 Est', 43.3, 6.4],
  ['N 43° 18.000 E 006° 24.000', 43.3, 6.4],
  ['Rocky Point (43.31, 6.41)', 43.31, 6.41],
  ['U.S. 43.31, -106.41', 43.31, -106.41],
  ['43.30716, 6.41982, 12.25', 43.30716, 6.41982],
])('%j is %d, %d', (text, lat, lon) => expectOnly(text, lat, lon));

test.each([
  ['52.8, -190.2', 'longitude-range', []],
  ['52.5, 241.75', 'longitude-range', ['52.5 -118.25 wrapped']],
  ['52.5N 241.75E', 'longitude-range', ['52.5 -118.25 wrapped']],
  ['52.8, 1182.0561', 'longitude-range', []],
  ['95N 118W', 'latitude-range', []],
  ['91, 181', 'latitude-range', []],
  ['45,7', 'incomplete', ['45 7']],
  ['47,3° N', 'incomplete', []],
  ['lat -118.2 lon 52.8', 'latitude-range', ['52.8 -118.2 swapped']],
  ['118.2N 52.8W', 'latitude-range', []],
  ['90°00\'01"N 10°00\'00"E', 'latitude-range', []],
  ['fire at 95.20418, -118.20561 now', 'latitude-range', []],
  ['N52 60.000 W118 12.337', 'minutes-range', []],
  ['52°48\'61"N 118°12\'20"W', 'seconds-range', []],
  ['118.2W 52.8E', 'two-longitudes', []],
  ['lat 52.8 lat 48.2', 'two-latitudes', []],
  ['[-118.2, 52.8]', 'swapped', ['52.8 -118.2 swapped']],
  ['Lat 71.4W Long 44.2N', 'swapped', ['44.2 -71.4']],
  ['52.8N -118.2E', 'sign-conflict', ['52.8 118.2 east', '52.8 -118.2 west']],
  ['+33.6S 150.4E', 'sign-conflict', ['-33.6 150.4 south', '33.6 150.4 north']],
  ['47.3N 72.9O', 'ambiguous-o', ['47.3 -72.9 west', '47.3 72.9 east']],
  ['52.48.51N 118.12.20W', 'unreadable', []],
  ['52°51"N 118°20"W', 'unreadable', []],
  ['52 48.862, -118.20561', 'unreadable', []],
  ['55.7512 с.ш. 37.6184 в.д.', 'unreadable', []],
  ['52,48,51.7,N,118,12,20.2,W', 'unreadable', []],
  ['at 52 48 51 N 118 12 W', 'unreadable', []],
  ['52 48.862', 'incomplete', []],
  ['52 48.862, -118', 'incomplete', []],
  ['52°48\'51.7"N 118', 'incomplete', []],
])('%j is refused as %s', (text, problem, suggestions) => {
  const query = read(text);
  expect(query).toMatchObject({ kind: 'invalid', problem });
  expect(summary(query.suggestions)).toEqual(suggestions);
});

test.each([
  ['fr-CA', -7.5],
  ['es', -7.5],
  ['pt_BR', -7.5],
  ['de-CH', 7.5],
  ['nl', 7.5],
])('O in %s gives %d', (language, lon) => {
  expect(read('47,3 N 7,5 O', { language }).readings).toMatchObject([{ lon }]);
});

describe('a choice of readings', () => {
  test.each([
    ['52.8, 118.2', ['52.8 118.2', '52.8 -118.2 west']],
    ['-75.7, 45.4', ['-75.7 45.4', '45.4 -75.7 swapped']],
    ['52.8N 118.2', ['52.8 -118.2 west', '52.8 118.2 east']],
    ['52.8 - 118.2', ['52.8 -118.2 west', '52.8 118.2 east']],
    ['48.85-2.35', ['48.85 -2.35 west', '48.85 2.35 east']],
    ['Hut - 33.61, 150.41', ['33.61 150.41 north', '-33.61 150.41 south']],
    ['43.31, 6.41 west of the pass', ['43.31 -6.41', '43.31 6.41']],
    ['from 52.81, -118.21 to 53.11, -117.91', ['52.81 -118.21', '53.11 -117.91']],
    ['52.8N 118.2E', ['52.8 118.2']],
    ['52.8, +118.2', ['52.8 118.2']],
    ['48.85, 2.35', ['48.85 2.35']],
  ])('%j in Canada gives %j', (text, readings) => {
    expect(summary(read(text, { isNearHome: canada }).readings)).toEqual(readings);
  });

  test('a lost minus is offered in the south too', () => {
    const australia = ({ lat, lon }) => lat < -10 && lon > 110;
    const brazil = ({ lat, lon }) => lat < 5 && lon < -35;
    expect(summary(read('33.6, 150.4', { isNearHome: australia }).readings)).toEqual([
      '33.6 150.4',
      '-33.6 150.4 south',
    ]);
    expect(summary(read('15.7, 47.6', { isNearHome: brazil }).readings)).toEqual([
      '15.7 47.6',
      '-15.7 -47.6 southWest',
    ]);
  });
});
