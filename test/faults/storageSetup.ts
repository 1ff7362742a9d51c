import { HOUR } from '@/constants/time';
import { toDetection } from '@/models/fires/detection';

import { HEADER, lineOf } from '../support/rows';
import { BERN, installApp, START } from '../support/runningApp';

const FEED_FILES = {
  modis: [HEADER, lineOf({ ...BERN, at: START, confidence: 90 })].join('\n'),
  noaa20: [HEADER, lineOf({ ...BERN, at: START }), lineOf({ ...BERN, at: START - HOUR })].join(
    '\n',
  ),
};
export const COMPLETE_VIEW = { kind: 'found', count: 3, loading: false, stale: false };

export const getSavedNames = (app) => app.places.getState().saved.map(({ name }) => name);
export const getStorageError = (app) => app.notices.getState().storageTrouble;

export async function installWithFires() {
  const app = await installApp({ region: 'CH' });
  app.standIns.replay(FEED_FILES);
  return app;
}

/** An app with a filled cache, a saved place and a changed setting. */
export async function openPopulatedApp() {
  const app = await (await installWithFires()).open(BERN);
  await app.places.save(BERN);
  app.settings.change({ unit: 'mi' });
  await app.wait();
  return app;
}

export function restartOffline(app) {
  app.close();
  app.network.setOnline(false);
  return app.open(BERN);
}

/** A partial cache may lose detections, but must not report them as complete. */
export function expectAccurateVerdict(app) {
  const { kind, count, sightings, checkedAt } = app.view();
  expect(count === COMPLETE_VIEW.count ? ['found', 'partial'] : ['partial', 'unchecked']).toContain(
    kind,
  );
  expect(() => sightings.map(toDetection)).not.toThrow();
  expect(() => new Date(checkedAt).toISOString()).not.toThrow();
}
