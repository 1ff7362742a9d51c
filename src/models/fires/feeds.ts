export type Instrument = 'MODIS' | 'VIIRS';

/** What FIRMS serves in one request: both MODIS satellites together, or one VIIRS satellite. */
export const FEEDS = ['modis', 'noaa20', 'noaa21', 'snpp'] as const;
export type Feed = (typeof FEEDS)[number];

/** Suomi NPP no longer flies, so only History asks for it. */
export const LIVE_FEEDS = ['modis', 'noaa20', 'noaa21'] as const;

export const FEED_NAMES: Record<Feed, string> = {
  modis: 'MODIS',
  noaa20: 'NOAA-20',
  noaa21: 'NOAA-21',
  snpp: 'Suomi NPP',
};

export const instrumentOf = (feed: Feed): Instrument => (feed === 'modis' ? 'MODIS' : 'VIIRS');
