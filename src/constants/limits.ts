import { HOUR, MINUTE, SECOND } from './time';

export const MEGABYTE = 1024 * 1024;

export const STALE_AFTER = 12 * HOUR;
/** A place or Locate is about someone's safety right now, so it accepts only younger data. */
export const RING_MAX_AGE = 30 * MINUTE;
/** FIRMS has processed a day's last passes this long after the day ends. */
export const FINAL_AFTER = 6 * HOUR;
export const REFRESH_COOLDOWN = 5 * MINUTE;
export const RETRY_FAILED_AFTER = 2 * MINUTE;
/** The length of the FIRMS quota window. */
export const QUOTA_PAUSE = 10 * MINUTE;

export const REPLY_IDLE_TIMEOUT = 20 * SECOND;
export const REPLY_TOTAL_TIMEOUT = 2 * MINUTE;
export const MAX_REPLY_BYTES = 64 * MEGABYTE;
export const MAX_CACHE_BYTES = 150 * MEGABYTE;
export const MAX_CONCURRENT_REQUESTS = 4;
export const MAX_DAYS_PER_REQUEST = 5;

export const HISTORY_MONTHS = 12;
/** Grid cells × days that History fetches at once. A month of all Canada takes about half. */
export const HISTORY_BUDGET = 20_000;
export const RECENT_DAYS = 5;
export const PERIMETER_ACTIVE_DAYS = 14;

export const MAX_MARKERS = 250;
export const CLUSTERS_ONLY_ABOVE = 20_000;
/** The list of fires makes an object for each detection in view. */
export const MAX_GROUPED_DETECTIONS = 200_000;
export const MAX_POLYGON_VERTICES = 6000;

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 2000;
export const MAX_PLACE_NAME_LENGTH = 100;
export const MAX_SAVED_PLACES = 500;
export const MAX_RECENT_PLACES = 10;
