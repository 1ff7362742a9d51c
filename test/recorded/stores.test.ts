import { HOUR } from '@/constants/time';
import { formatUtc } from '@/models/days';
import { DEFAULT_FILTERS, NO_FILTERS } from '@/models/fires/filters';
import { LIVE } from '@/models/fires/period';
import { passesIn } from '@/models/places/passes';
import { examineRing } from '@/models/places/placeStatus';

import { readRecorded } from './recorded';
import { installApp } from '../support/runningApp';

test('the NOAA-20 pixel that moved on reprocessing ends as one detection, and is not new', async () => {
  const wainwright = { name: 'Wainwright', lat: 53.1, lon: -110.9, radiusKm: 25, seenPasses: {} };
  const app = await installApp({ at: '2026-10-25T21:00Z' });
  const replayStage = (stage) =>
    app.standIns.replay({ noaa20: readRecorded('firms', `area_viirs_noaa20_${stage}.csv`) });
  const selectLive = () => app.fires.getState().select(LIVE, NO_FILTERS);
  const getSavedPlace = () => app.places.getState().saved[0];
  const getSummary = () =>
    examineRing(getSavedPlace(), {
      shown: selectLive(),
      unfiltered: selectLive(),
      recent: [],
      perimeters: [],
    }).summary;

  replayStage('urt');
  await (await app.open()).places.save(wainwright);
  expect(getSummary()).toMatchObject({
    count: 1,
    marked: 1,
    nearest: { sighting: { lat: 53.16045 } },
  });
  await app.places.markSeen(getSavedPlace().id, passesIn(selectLive(), getSavedPlace()));

  replayStage('nrt');
  await app.comeBackAfter(4 * HOUR);
  const moved = { count: 1, marked: 0, nearest: { sighting: { lat: 53.16098 } } };
  expect(getSummary()).toMatchObject(moved);
  app.network.setOnline(false);
  await app.open();
  expect(getSummary()).toMatchObject(moved);
});

test("August and September 2019 hold Australia's whole archive, each row in its own month", async () => {
  const app = await installApp({ region: 'AU', at: '2019-12-15T03:00Z' });
  app.standIns.replay({
    modis: readRecorded('firms', 'archive_modis_sp_australia_2019-08-01_09-30.csv'),
  });
  await app.open();

  async function countBothMonths(filters) {
    let total = 0;
    app.setFilters(filters);
    for (const month of ['2019-08', '2019-09']) {
      await app.showMonth(month);
      const { kind, count, sightings } = app.view();
      const months = new Set(sightings.map(({ seenAt }) => formatUtc(seenAt).slice(0, 7)));
      expect([kind, ...months]).toEqual(['found', month]);
      total += count;
    }
    return total;
  }

  expect(await countBothMonths(NO_FILTERS)).toBe(36_011);
  await app.setOnline(false);
  expect(await countBothMonths(DEFAULT_FILTERS)).toBe(33_573);
});
