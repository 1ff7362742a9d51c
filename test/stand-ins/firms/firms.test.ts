import { createStandIns } from '../services';

const mapKey = 'a'.repeat(32);
const NOW = Date.parse('2027-01-07T19:30Z');
const ROCKIES = '-120,50,-115,55';
const LIVE = `/api/area/csv/${mapKey}/VIIRS_NOAA20_NRT/${ROCKIES}/5`;

const standInsAt = (time = NOW) => createStandIns({ mapKey, now: () => time, density: 0 });
const answer = (url) => standInsAt().answer(url);
const linesOf = (url) => answer(url).body.split('\n');
const area = (rest) => `/api/area/csv/${mapKey}/${rest}`;

test.each([
  [area(`MODIS_NRT/${ROCKIES}/6`), 'Invalid day range.'],
  [area(`MODIS_NRT/${encodeURIComponent(ROCKIES)}/1`), 'Invalid area.'],
  [area('MODIS_NRT/170,50,190,55/1'), 'Invalid area.'],
  [area('MODIS_NRT/170,50,-170,55/1'), 'Invalid area.'],
  [area('MODIS_NRT/1e-7,50,5,55/1'), 'Invalid area.'],
  [area(`MODIS_NRT/${ROCKIES}/1/2026-02-30`), 'Invalid date format.'],
  [area(`VIIRS_NRT/${ROCKIES}/1`), 'Invalid source.'],
  [LIVE.replace(mapKey, 'b'.repeat(32)), 'Invalid MAP_KEY.'],
  ['/api/data_availability/csv/wrong/ALL', 'Invalid MAP_KEY.'],
  [`/api/country/csv/${mapKey}/MODIS_NRT/CAN/1`, 'Invalid API call.'],
])('refuses %s', (url, message) => {
  expect(answer(url)).toMatchObject({ status: 400, body: expect.stringContaining(message) });
});

test('checks a key', () => {
  const check = (key) => answer(`/mapserver/mapkey_status/?MAP_KEY=${key}`);
  expect(JSON.parse(check(mapKey).body).transaction_limit).toBe(5000);
  expect(check('wrong').status).toBe(403);
});

test.each([
  [LIVE, /,[1-9]\d*,N20,VIIRS,[lnh],2\.0NRT,.*,[DN]$/, false],
  [area(`MODIS_SP/${ROCKIES}/1/2026-07-01`), /,(Terra|Aqua),MODIS,\d+,61\.03,.*,[DN],0$/, false],
  ['/data/active_fire/modis-c6.1/csv/MODIS_C6_1_Global_48h.csv', /,\d{4},[TA],\d+,6\.1NRT,/, true],
  ['/data/active_fire/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Canada_24h.csv', /,N21,[a-z]{3,},/, true],
])('writes %s in its own form', (url, form, finalNewline) => {
  const { body } = answer(url);
  const [header, ...rows] = body.trim().split('\n');
  expect(body.endsWith('\n')).toBe(finalNewline);
  expect(rows[0].split(',')).toHaveLength(header.split(',').length);
  expect(rows.filter((row) => !form.test(row))).toEqual([]);
});

test.each([
  ['VIIRS_NOAA20', '2026-10-15', ['SP']],
  ['VIIRS_NOAA20', '2026-10-16', ['NRT']],
  ['MODIS', '2026-10-16', ['SP']],
  ['MODIS', '2027-01-08', []],
  ['VIIRS_NOAA21', '2026-07-01', ['SP', 'NRT']],
  ['VIIRS_SNPP', '2026-11-02', ['NRT']],
  ['VIIRS_SNPP', '2026-11-03', []],
])('holds %s of %s in %j, as its availability says', (feed, date, expected) => {
  const table = linesOf(`/api/data_availability/csv/${mapKey}/ALL`).map((row) => row.split(','));
  const isListed = (kind) =>
    table.some(([id, first, last]) => id === `${feed}_${kind}` && first <= date && date <= last);
  const hasRows = (kind) => linesOf(area(`${feed}_${kind}/${ROCKIES}/1/${date}`)).length > 1;
  expect(['SP', 'NRT'].filter(isListed)).toEqual(expected);
  expect(['SP', 'NRT'].filter(hasRows)).toEqual(expected);
});

test('adds rows as the day goes on, and changes none', () => {
  const today = (time) =>
    standInsAt(Date.parse(`2027-01-07T${time}Z`)).answer(area(`MODIS_NRT/${ROCKIES}/1`)).body;
  expect(today('00:01')).not.toContain('\n');
  expect(today('12:00')).toContain('\n');
  expect(today('23:59')).toContain(`${today('12:00')}\n`);
});

test('replays the rows of a recording that were asked for', () => {
  const standIns = standInsAt();
  const wanted = 'acq_date,latitude,longitude\n2027-01-06,52,-118';
  standIns.replay({ noaa20: `${wanted}\n2027-01-06,10,-118\n2026-12-01,52,-118\n` });
  expect(standIns.answer(LIVE).body).toBe(wanted);
  expect(standIns.answer(area(`MODIS_NRT/${ROCKIES}/5`)).body).toMatch(/^latitude,.*daynight$/);
  standIns.replay(null);
  expect(standIns.answer(LIVE)).toEqual(answer(LIVE));
});
