import { parseDay } from '@/models/days';

import { createFirmsClient } from './firmsClient';
import { cannedHttp } from '../../../test/support/cannedHttp';
import { HEADER, NOON } from '../../../test/support/rows';

const KEY = 'k'.repeat(32);
const AREA = {
  feed: 'noaa21',
  box: { west: -125, south: 45, east: -110, north: 60 },
  days: { first: parseDay('2026-08-01'), last: parseDay('2026-08-02') },
  via: { kind: 'area', mapKey: KEY, processing: 'NRT' },
};

function answering(reply, now = NOON) {
  const { http, requests } = cannedHttp(() => reply);
  return { firms: createFirmsClient({ http, origin: '', clock: () => now }), requests };
}

test('asks for a box with literal commas, and names the first day', async () => {
  const { firms, requests } = answering(HEADER);
  await firms.detections(AREA);
  expect(requests[0].url).toBe(
    `/api/area/csv/${KEY}/VIIRS_NOAA21_NRT/-125,45,-110,60/2/2026-08-01`,
  );
});

test.each([
  ['2026-08-02T12:00Z', '24h'],
  ['2026-08-02T23:58Z', '48h'],
  ['2026-08-03T00:01Z', '48h'],
])(
  'a keyless file asked for at %s spans %s, and so still holds the first day',
  async (time, span) => {
    const { firms, requests } = answering(HEADER, Date.parse(time));
    await firms.detections({ ...AREA, via: { kind: 'file', region: 'Canada' } });
    expect(requests[0].url).toBe(
      `/data/active_fire/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Canada_${span}.csv`,
    );
  },
);

const INVALID_OR_OVER = 'MAP_KEY is invalid or your have exceeded your transaction/time limit.';

test.each([
  ['Exceeding allowed transaction limit.', 400, 'quota'],
  [INVALID_OR_OVER, 200, 'quota'],
  ['Invalid MAP_KEY.', 200, 'badKey'],
  ['Invalid MAP_KEY.', 401, 'badKey'],
  ['Invalid day range. Expects [1..5].', 400, 'badReply'],
  ['', 200, 'badReply'],
  ['<?xml version="1.0"?>\n<Error/>', 200, 'badReply'],
  [HEADER, 500, 'badReply'],
])('%j under status %i is the failure %s', async (body, status, reason) => {
  const { firms } = answering(new Response(body, { status }));
  await expect(firms.detections(AREA)).rejects.toMatchObject({ reason, message: reason });
});

test('an empty reply is no all-clear when the device clock is days off', async () => {
  const dated = (time) =>
    answering(new Response(HEADER, { headers: { date: new Date(time).toUTCString() } })).firms;
  await expect(dated('2026-07-28').detections(AREA)).rejects.toThrow('wrongClock');
  await expect(dated('2026-08-02T11:00Z').detections(AREA)).resolves.toMatchObject({ rowCount: 0 });
});

describe('availability', () => {
  const TABLE = [
    'data_id,min_date,max_date',
    'GOES_NRT,2022-08-09,2026-08-02',
    ...['MODIS_SP', 'VIIRS_NOAA20_NRT', 'VIIRS_NOAA21_NRT'].map(
      (id) => `${id},2026-08-01,2026-08-02`,
    ),
  ].join('\n');

  test('lists the sources that we know', async () => {
    expect(await answering(TABLE).firms.availability(KEY)).toEqual([
      { feed: 'modis', processing: 'SP', ...AREA.days },
      { feed: 'noaa20', processing: 'NRT', ...AREA.days },
      { feed: 'noaa21', processing: 'NRT', ...AREA.days },
    ]);
  });

  test.each([TABLE.slice(0, -4), TABLE.slice(0, TABLE.lastIndexOf('\n')), ''])(
    'refuses cut table %#',
    async (cut) => {
      await expect(answering(cut).firms.availability(KEY)).rejects.toThrow('badReply');
    },
  );
});

test('the key check tells a good key, a bad key and a broken service apart', async () => {
  await expect(
    answering('{ "transaction_limit" : 5000 }').firms.checkKey(KEY),
  ).resolves.toBeUndefined();
  await expect(answering(INVALID_OR_OVER).firms.checkKey(KEY)).rejects.toThrow('badKey');
  await expect(answering('<html/>').firms.checkKey(KEY)).rejects.toThrow('badReply');
});
