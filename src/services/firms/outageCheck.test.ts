import { HOUR } from '@/constants/time';
import { startOf } from '@/models/days';
import { ServiceFailure } from '@/models/failure';

import { withOutageCheck } from './outageCheck';

const TODAY = 20_000;
const LIVE_REQUEST = {
  feed: 'noaa20',
  days: { first: TODAY - 1, last: TODAY },
  via: { kind: 'area', mapKey: 'key', processing: 'NRT' },
};

function createSource({ utcHour = 12, lastAvailableDay = TODAY, newestAt = null }) {
  const reply = { blocks: [], rowCount: 0, skippedRows: 0, newestAt };
  const availability = jest.fn(async () => [
    { feed: 'noaa20', processing: 'NRT', first: 0, last: lastAvailableDay },
  ]);
  const firms = withOutageCheck(
    { detections: async () => reply, availability },
    () => startOf(TODAY) + utcHour * HOUR,
  );
  return { reply, availability, fetchLive: () => firms.detections(LIVE_REQUEST) };
}

test('an empty reply is an outage when the feed has no data for today by 06:00 UTC', async () => {
  const { fetchLive } = createSource({ utcHour: 6, lastAvailableDay: TODAY - 1 });
  await expect(fetchLive()).rejects.toMatchObject({ reason: 'outage' });
});

test('a feed may lack today before 06:00 UTC', async () => {
  const { fetchLive, reply } = createSource({ utcHour: 5, lastAvailableDay: TODAY - 1 });
  expect(await fetchLive()).toBe(reply);
});

test('empty replies from a current feed share one availability request', async () => {
  const { fetchLive, reply, availability } = createSource({});
  expect(await Promise.all([fetchLive(), fetchLive()])).toEqual([reply, reply]);
  expect(availability).toHaveBeenCalledTimes(1);
});

test('a reply with rows from today needs no availability request', async () => {
  const { fetchLive, availability } = createSource({ newestAt: startOf(TODAY) });
  await fetchLive();
  expect(availability).not.toHaveBeenCalled();
});

test('a valid reply stands when the availability request fails', async () => {
  const { fetchLive, reply, availability } = createSource({});
  availability.mockRejectedValue(new ServiceFailure('timeout'));
  expect(await fetchLive()).toBe(reply);
});
