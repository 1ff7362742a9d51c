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

test.each([
  'geo:52.81437,-118.20561;u=35',
  'GEO:52.81437,-118.20561,1062;crs=wgs84',
  'geo:52.81437,-118.20561?z=12',
  'geo:52.81437, -118.20561',
  'geo: 52.81437, -118.20561',
  'geo:50,-110?q=52.81437,-118.20561',
  'google.navigation:q=52.81437,-118.20561',
  'comgooglemaps://?center=52.81437,-118.20561&zoom=14',
  'https://maps.google.com/?q=52.81437,-118.20561',
  'http://maps.google.com/maps?q=loc:52.81437+-118.20561&z=12',
  'https://maps.google.com/maps?q=52.81437, -118.20561',
  'https://maps.google.co.uk/maps?ll=52.81437,-118.20561&spn=0.123,0.456',
  'https://maps.google.com/maps?ll=50.1,-110.1&q=52.81437,-118.20561',
  'https://www.google.com/maps?q=N52.81437+W118.20561',
  'https://www.google.com/maps/search/52.81437,+-118.20561?entry=tts',
  "https://www.google.com/maps/place/52%C2%B048'51.7%22N+118%C2%B012'20.2%22W/@52.7,-118.1,12z",
  'https://www.google.com/maps/place/52°48\'51.7"N+118°12\'20.2"W',
  'https://www.google.com/maps/place/9543RQ7V%2BPQ',
  'https://www.google.com/maps/dir/Edmonton/52.81437,-118.20561/@53.1,-116.1,8z',
  'https://www.google.com/maps/dir//52.81437,-118.20561/',
  "https://www.google.com/maps/dir/53.5,-113.5/'52.81437,-118.20561'",
  'https://www.google.com/maps/dir/A/B/@53,-116,8z/data=!4m14!1m5!2m2!1d-113.49!2d53.54!1m5!2m2!1d-118.20561!2d52.81437!3e0',
  'https://www.google.com/maps/dir/?api=1&origin=53.5,-113.5&destination=52.81437%2C-118.20561',
  'https://www.google.com/maps/@?api=1&map_action=map&center=52.81437%2C-118.20561',
  'https://www.google.com/maps/search/?api=1&amp;query=52.81437%2C-118.20561',
  'https://www.google.com/maps/embed?pb=!1m14!1m12!1m3!1d9642.1!2d-118.20561!3d52.81437!2m3',
  'https://earth.google.com/web/@52.81437,-118.20561,1062a,5000d',
  'google.com.au/maps/@52.81437,-118.20561,2500m/data=!3m1!1e3',
  'www.google.fr/maps/@52.81437,-118.20561,12z',
  'https://maps.apple.com/place?coordinate=52.81437%2C-118.20561&name=Cabin',
  'https://maps.apple.com/?address=Jasper%20AB&ll=52.81437,-118.20561&q=Dropped%20Pin',
  'maps.apple.com/?daddr=52.81437,-118.20561',
  'maps://?sll=52.81437,-118.20561',
  'https://www.openstreetmap.org/#map=12/52.81437/-118.20561&layers=C',
  'https://www.openstreetmap.org/way/123#map=15/52.81437/-118.20561',
  'https://www.openstreetmap.org/directions?route=53.5%2C-113.5%3B52.81437%2C-118.20561#map=8/53/-116',
  'osm.org/?mlon=-118.20561&mlat=52.81437',
  'https://www.bing.com/maps?cp=52.81437~-118.20561&lvl=11',
  'https://waze.com/ul?ll=52.81437,-118.20561',
  'https://caltopo.com/map.html#ll=52.81437,-118.20561&z=14',
  'https://plus.codes/9543RQ7V+PQ',
  'https://example.com/forecast?lon=-118.20561&lat=52.81437',
  'https://example.com/#12.25/52.81437/-118.20561',
  'https://example.com/map/52.81437/-118.20561',
  'We are here (https://maps.google.com/?q=52.81437,-118.20561), come soon.',
  '<https://maps.google.com/?q=52.81437,-118.20561>',
  'here:maps.google.com/?q=52.81437,-118.20561.',
  '52.81437, -118.20561 https://maps.app.goo.gl/MadeUp',
  'Satellite fire detection (MODIS, 85% confidence) at 52.81437, -118.20561 on 2026-08-03 19:27 UTC.\nhttps://www.google.com/maps/search/?api=1&query=52.81437%2C-118.20561',
])('%j is one spot near Jasper', (text) => expectOnly(text, 52.81437, -118.20561, 10));

test.each([
  ['geo:0,0?q=45.6,-78.5(Our%20cabin)', 'Our cabin'],
  ['https://maps.apple.com/?ll=49.9,-119.6&q=Site%2012', 'Site 12'],
  ['https://www.google.com/maps/place/Lac+%C3%89cho/data=!3d45.9!4d-74.1', 'Lac Écho'],
  ['https://maps.apple.com/?ll=49.9,-119.6&q=49.9,-119.6', undefined],
  ['https://www.google.com/maps/search/campgrounds/@45.9,-74.1,12z', undefined],
])('%j is labelled %j', (text, label) => {
  const [reading] = read(text).readings;
  expect([reading.format, reading.label]).toEqual(['link', label]);
});

test('a label is cut to the length of a place name', () => {
  expect(read(`geo:45.6,-78.5?q=${'a'.repeat(300)}`).readings[0].label).toHaveLength(100);
});

test.each([
  ['https://www.google.com/maps/place/Lac+Saint-Jean,+QC/', 'Lac Saint-Jean, QC'],
  ['https://www.google.com/maps/search/?api=1&query=100+Mile+House', '100 Mile House'],
  ['see maps.google.com/?q=Jasper.', 'Jasper'],
  ['https://maps.apple.com/?q=Long+Lake&sll=52.8,-118.2', 'Long Lake'],
  ['https://www.openstreetmap.org/search?query=Maligne%20Lake', 'Maligne Lake'],
  ['https://www.google.com/maps/dir/53.5,-113.5/Jasper/@53.1,-116.1,8z', 'Jasper'],
])('%j holds only the name %j', (link, text) => {
  expect(read(link)).toEqual({ kind: 'name', text });
});

test.each([
  ['goo.gl/maps/MadeUp', 'short-link'],
  ['Maligne Lake https://maps.app.goo.gl/MadeUp?g_st=ic', 'short-link'],
  ['https://osm.org/go/MadeUp', 'short-link'],
  ['https://example.com', 'unknown-link'],
  ['example.com/cabin', 'unknown-link'],
  ['www.example.ca', 'unknown-link'],
  ['ftp://example.net/cabin', 'unknown-link'],
  ['///made.up.words', 'unknown-link'],
  ['https://www.google.com/search?q=Jasper', 'unknown-link'],
  ['https://www.google.com/maps?cid=1234567890', 'unknown-link'],
  ['https://www.google.com/maps/place/?q=place_id:MadeUp', 'unknown-link'],
  ['https://maps.google.com/?q=https%3A%2F%2Fexample.com', 'unknown-link'],
  ['https://www.openstreetmap.org/node/123', 'unknown-link'],
  ['geo:12.3,45.6;crs=moon-2011', 'unknown-link'],
  ['geo:0,0', 'incomplete'],
  ['geo:95.2,-118.2', 'latitude-range'],
  ['geo:52,200', 'longitude-range'],
  ['https://maps.google.com/?q=RQ7V%2BPQ+Jasper', 'needs-locality'],
  ['https://maps.google.com/?q=RQ7V+PQ+Jasper', 'needs-locality'],
  ['https://plus.codes/RQ7V+PQ,Jasper', 'needs-locality'],
  ['https://example.com/map/@-118.2056,52.8144,10z', 'swapped'],
])('%j is refused as %s', (text, problem) => {
  expect(read(text)).toMatchObject({ kind: 'invalid', problem });
});

test('an unknown site may put either number first', () => {
  expect(read('https://example.com/?ll=37.6184%2C55.7512').readings).toEqual([
    { lat: 37.6184, lon: 55.7512, format: 'link' },
    { lat: 55.7512, lon: 37.6184, format: 'link', variant: 'swapped' },
  ]);
});

test('a link is not second-guessed to bring it nearer home', () => {
  expect(read('geo:52.8,118.2', { isNearHome: ({ lon }) => lon < 0 }).readings).toHaveLength(1);
});
