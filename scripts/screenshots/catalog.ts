import { errorStates, loadingStates } from './scenarios/failures';
import { locateStates } from './scenarios/locate';
import { changedFilters, historyStates, keylessStates, mapAndSheets } from './scenarios/map';
import { savedPlaceStates } from './scenarios/places';
import { detailsAndSharing, searchAndSave, searchStates } from './scenarios/search';
import { settingsActions, settingsScreens } from './scenarios/settings';

export const MAIN_SCENARIOS = { mapAndSheets, searchAndSave, settingsScreens };

/** Longest first, so that parallel runs finish together. */
export const ALL_SCENARIOS = {
  savedPlaceStates,
  ...MAIN_SCENARIOS,
  detailsAndSharing,
  historyStates,
  locateStates,
  changedFilters,
  searchStates,
  settingsActions,
  keylessStates,
  loadingStates,
  errorStates,
};
