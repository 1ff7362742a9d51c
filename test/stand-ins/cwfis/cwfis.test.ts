import { createStandIns } from '../services';

const mapKey = 'a'.repeat(32);
const now = () => Date.parse('2027-01-07T19:30Z');
const { answer, replay } = createStandIns({ mapKey, now, density: 0 });

const LIVE = `/api/area/csv/${mapKey}/VIIRS_NOAA20_NRT/-120,50,-115,55/5`;
const HOTSPOTS = { typeNames: 'public:hotspots_last24hrs', srsName: 'EPSG:4326' };
const PERIMETERS = { ...HOTSPOTS, typeNames: 'public:m3_polygons_current' };
const AT_JASPER = "BBOX(geometry,-118.4,52.65,-117.7,53,'EPSG:4326')";
const GET_FEATURE = 'service=WFS&version=2.0.0&request=GetFeature&outputFormat=application/json';
const wfs = (query) => answer(`/geoserver/public/ows?${GET_FEATURE}&${new URLSearchParams(query)}`);
const featuresOf = (query) => JSON.parse(wfs(query).body).features;

afterEach(() => replay(null));

test('repeats the pixels of FIRMS, those of California too', () => {
  const hotspots = featuresOf({ ...HOTSPOTS, propertyName: 'lat,lon,agency' });
  const [lat, lon] = answer(LIVE).body.split('\n').at(-1).split(',').map(Number);
  const properties = hotspots.map((hotspot) => hotspot.properties);
  expect(properties).toContainEqual({ lat, lon, agency: expect.stringMatching(/AB|BC/) });
  expect(properties.map(({ agency }) => agency)).toContain('CA');
  expect(hotspots[0].geometry).toBeNull();
  expect(new Set(hotspots.map(({ id }) => id)).size).toBe(hotspots.length);
});

test('keeps dead perimeters beside the Jasper fire, which has a hole and a second part', () => {
  const recent = `${AT_JASPER} AND lastdate >= '2027-01-06T19:30:00Z'`;
  const active = featuresOf({ ...PERIMETERS, CQL_FILTER: recent, sortBy: 'area D' });
  expect(active.length).toBeLessThan(featuresOf({ ...PERIMETERS, CQL_FILTER: AT_JASPER }).length);
  expect(active[0].geometry.type).toBe('MultiPolygon');
  expect(active[0].geometry.coordinates.map((rings) => rings.length)).toEqual([2, 1]);
});

test('sorts and pages', () => {
  const query = { ...HOTSPOTS, sortBy: 'rep_date D,lat D' };
  const all = featuresOf(query);
  const dates = all.map(({ properties }) => properties.rep_date);
  expect(dates).toEqual([...dates].sort().reverse());
  expect(JSON.parse(wfs({ ...query, count: 3, startIndex: 5 }).body)).toMatchObject({
    features: all.slice(5, 8),
    numberMatched: all.length,
    numberReturned: 3,
  });
});

test('answers in metres without srsName', () => {
  const [{ geometry }] = featuresOf({ typeNames: HOTSPOTS.typeNames, CQL_FILTER: AT_JASPER });
  expect(geometry.coordinates[0]).toBeLessThan(-1_000_000);
});

test.each([
  { typeNames: 'public:fires' },
  { propertyName: 'name' },
  { startIndex: 5 },
  { CQL_FILTER: 'lastdate >= yesterday' },
  { CQL_FILTER: AT_JASPER, bbox: '50,-120,55,-115' },
])('refuses %j in XML, with status 200', (mistake) => {
  const failure = { status: 200, body: expect.stringContaining('ExceptionReport') };
  expect(wfs({ ...PERIMETERS, ...mistake })).toMatchObject(failure);
});

test('is empty during a replay', () => {
  replay({});
  expect([HOTSPOTS, PERIMETERS].flatMap(featuresOf)).toEqual([]);
});
