import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { findCountry } from '@/models/countries/countries';

import { createFeedFiles, FIRE_SITES } from './groundTruth';

const anySite = fc.constantFrom(...FIRE_SITES);
const anyFault = fc.record({
  match: fc.constantFrom('', 'MODIS', 'NOAA20', '_SP', 'data_availability'),
  kind: fc.constantFrom(
    'empty',
    'quota',
    'timeout',
    'malformed',
    'error',
    'html',
    'cut',
    'slow',
    'slow',
  ),
  // Different delays make replies arrive out of order.
  delayMs: fc.constantFrom(undefined, SECOND, 15 * SECOND),
});

/** `run` receives the app, the model of what the user has stored, and one generated argument. */
const defineCommand = (name, anyArgument, run) =>
  anyArgument.map((argument) => ({
    run: (app, model) => run(app, model, argument),
    toString: () => `${name}(${JSON.stringify(argument) ?? ''})`,
  }));
const noArgument = fc.constant(undefined);

export const anyCommand = fc.oneof(
  defineCommand('pan', fc.tuple(anySite, fc.constantFrom(6, 9)), (app, _, [site, zoom]) =>
    app.panTo(site, zoom),
  ),
  defineCommand('openReport', anySite, (app, _, site) => app.showPlace(site)),
  defineCommand('refresh', noArgument, (app) => app.tapRefresh()),
  defineCommand('retry', noArgument, (app) => void app.retry()),
  defineCommand('openHistory', fc.constantFrom('2026-05', '2026-07', '2026-08'), (app, _, month) =>
    app.showMonth(month),
  ),
  defineCommand('closeHistory', noArgument, (app) => app.history.leave()),
  defineCommand('clearCache', noArgument, (app) => void app.clearCache()),
  defineCommand('restart', noArgument, (app) => app.open()),
  defineCommand('setOnline', fc.boolean(), (app, _, isOnline) => app.setOnline(isOnline)),
  defineCommand('setFaults', fc.array(anyFault, { maxLength: 2 }), (app, _, faults) =>
    app.fail(...faults),
  ),
  defineCommand('wait', fc.constantFrom(SECOND, 25 * SECOND, 6 * MINUTE), (app, _, durationMs) =>
    app.wait(durationMs),
  ),

  defineCommand(
    'setFilters',
    fc.record({ modisEnabled: fc.boolean(), viirsEnabled: fc.boolean() }),
    (app, model, filters) => {
      model.settings.filters = filters;
      app.setFilters(filters);
    },
  ),
  defineCommand('setCountry', fc.constantFrom('CHE', 'ITA', 'FJI'), (app, model, countryCode) => {
    model.settings.countryCode = countryCode;
    app.chooseCountry(findCountry(countryCode));
  }),
  defineCommand('savePlace', anySite, (app, model, site) => {
    model.savedPlaces.add(site);
    return app.places.save(site);
  }),
  defineCommand('reprocessPixels', noArgument, (app, model) => {
    app.standIns.replay(createFeedFiles(Date.now(), ++model.revision));
  }),
  defineCommand(
    'suspendFor',
    fc.constantFrom(HOUR, 9 * HOUR, 2 * DAY),
    (app, model, durationMs) => {
      app.standIns.replay(createFeedFiles(Date.now() + durationMs, model.revision));
      return app.comeBackAfter(durationMs);
    },
  ),
  defineCommand(
    'setClockError',
    fc.constantFrom(0, HOUR, -HOUR, 3 * DAY, -3 * DAY),
    (app, _, errorMs) => {
      app.setClockError(errorMs);
      return app.comeBackAfter(SECOND);
    },
  ),
);
