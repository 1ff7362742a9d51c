import { distanceKm } from '../../geo/position';
import { readQuery } from '../readQuery';

const nowhere = () => false;

const read = (text, context) =>
  readQuery(text, { language: 'en', isNearHome: nowhere, ...context });

function expectOnly(text, lat, lon, metres = 2) {
  const query = read(text);
  expect(query).toMatchObject({ kind: 'position', readings: [{}] });
  expect(distanceKm(query.readings[0], { lat, lon }) * 1000).toBeLessThan(metres);
}

test('a plus code that starts like a grid reference has one reading', () => {
  expectOnly('9GVH2322+22', 67, 31.05, 10);
});

describe('UTM', () => {
  test.each([
    '11u 418746 5852302',
    '11 U 0418746 5852302',
    '11U 418746mE 5852302mN',
    '11U 418746E 5852302N',
    '11U 418746E5852302N',
    '11U 418746mE5852302mN',
    '11 U 418746.00 m E 5852302.00 m N',
    '11U E418746 N5852302',
    '11U E: 418746, N: 5852302',
    '11U N 5852302 E 418746',
    '11U 5852302N 418746E',
    '11U,418746,5852302',
    '11U/418746/5852302',
    '11U4187465852302',
    '11U 418,746 5,852,302',
    '11U 418 746 5 852 302',
    '11U 418746,2 5852302,1',
    '11 N 418746 5852302',
    'Zone 11N 418746 5852302',
    'UTM zone 11 North, 418746 m, 5852302 m',
    'NAD83 UTM Zone 11U 418746 5852302',
    'UTM 11U (WGS 84) 418746 5852302',
    'Zone: 11U Easting: 418746 Northing: 5852302',
    'Easting 418746, Northing 5852302, Zone 11U',
    '418746mE 5852302mN 11U',
    'x=418746 y=5852302 fuseau 11 nord',
    'smoke at 11U 418746 5852302, heading east.',
  ])('%j is one spot near Jasper', (text) => expectOnly(text, 52.81437, -118.20561));

  test.each([
    ['23L 219265 8262133', -15.70342, -47.61928],
    ['Zone 23 South 219265 8262133', -15.70342, -47.61928],
    ['23 L 219265.00 m E 8262133.00 m S', -15.70342, -47.61928],
    ['31N 166021 0', 0, 0],
    ['31N N 110530 E 500000', 1, 3],
  ])('%j is %d, %d', (text, lat, lon) => expectOnly(text, lat, lon));

  test.each([
    'Zone 11 418746 5852302',
    '11 418746 5852302',
    'UTM 11 418746E 5852302N',
    'Zone 11 E 418746 N 5852302',
    'Zone 11 N 5852302 E 418746',
    '418746 5852302 (zone 11)',
    '11S 355355 4063279',
  ])('%j may be in either hemisphere, home first', (text) => {
    const variants = (context) => read(text, context).readings?.map(({ variant }) => variant);
    expect(variants()).toEqual(['north', 'south']);
    expect(variants({ isNearHome: ({ lat }) => lat < 0 })).toEqual(['south', 'north']);
  });

  test('a band that does not fit is refused, with what the numbers alone say', () => {
    expect(read('11T 418746 5852302')).toMatchObject({
      problem: 'grid-range',
      suggestions: [{ lat: expect.closeTo(52.8144, 3) }],
    });
  });
});

test.each([
  ['11U MU 18746 52302', 2],
  ['11 U MU 18746 52302', 2],
  ['11 umu 18746 52302', 2],
  ['11umu1874652302', 2],
  ['11U MU 1874652302', 2],
  ['11U MU 18746E 52302N', 2],
  ['MGRS: 11UMU 18746, 52302.', 2],
  ['11UMU1874652302 1062 m', 2],
  ['2 hikers at 11U MU 1874 5230 since noon', 10],
  ['11UMU187523', 75],
  ['11UMU1852', 750],
  ['9543rq7v+pq', 10],
  ['9543RQ7V + PQ', 10],
  ['9543RQ7V+PQC', 10],
  ['meet at 9543RQ7V+PQ, Jasper.', 10],
  ['9543RQ00+', 4000],
])('%j is within %d m of the spot', (text, metres) =>
  expectOnly(text, 52.81437, -118.20561, metres),
);

test.each([
  ['0U 418746 5852302', 'zone-range'],
  ['11I 418746 5852302', 'zone-range'],
  ['Zone 75 418746 5852302', 'zone-range'],
  ['61UMU1874652302', 'zone-range'],
  ['11U 41874 5852302', 'grid-range'],
  ['11U 958746 5852302', 'grid-range'],
  ['11U 418746 58523020', 'grid-range'],
  ['11N 418746 9952302', 'grid-range'],
  ['11UAU1874652302', 'grid-range'],
  ['11UMH1874652302', 'grid-range'],
  ['11UMZ1874652302', 'grid-range'],
  ['11U MO 18746 52302', 'grid-range'],
  ['418746mE 5852302mN', 'needs-zone'],
  ['Easting 418746 Northing 5852302', 'needs-zone'],
  ['MU 18746 52302', 'needs-zone'],
  ['11U 418746 58523', 'incomplete'],
  ['11UMU187465230', 'incomplete'],
  ['11U MU 18746 523', 'incomplete'],
  ['11U MU 187 52302', 'unreadable'],
  ['RQ7V+PQ Jasper, AB', 'needs-locality'],
  ['Jasper rq7v+pq', 'needs-locality'],
  ['7V+PQ Jasper', 'needs-locality'],
  ['43RQ7V+PQ', 'needs-locality'],
  ['9543RQ7V+P', 'incomplete'],
  ['X543RQ7V+PQ', 'unreadable'],
  ['9543RQ00+PQ', 'unreadable'],
  ['9543RQ7V+PA', 'unreadable'],
])('%j is refused as %s', (text, problem) => {
  expect(read(text)).toMatchObject({ kind: 'invalid', problem });
});
