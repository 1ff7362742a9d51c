import type { Instrument } from './feeds';

export const CONFIDENCE_CLASSES = ['low', 'nominal', 'high'] as const;
export type ConfidenceClass = (typeof CONFIDENCE_CLASSES)[number];

export const MAX_MODIS_CONFIDENCE = 100;

export interface Filters {
  modisEnabled: boolean;
  viirsEnabled: boolean;
  modisMinConfidence: number;
  viirsMinClass: ConfidenceClass;
}

export const DEFAULT_FILTERS: Filters = {
  modisEnabled: true,
  viirsEnabled: true,
  modisMinConfidence: 30,
  viirsMinClass: 'nominal',
};

export const NO_FILTERS: Filters = {
  ...DEFAULT_FILTERS,
  modisMinConfidence: 0,
  viirsMinClass: 'low',
};

/** Low is 1, nominal 2 and high 3. */
export const rankOf = (level: ConfidenceClass) => CONFIDENCE_CLASSES.indexOf(level) + 1;

export function isEnabled(filters: Filters, instrument: Instrument): boolean {
  return instrument === 'MODIS' ? filters.modisEnabled : filters.viirsEnabled;
}

/** The lowest confidence that is kept: a percentage for MODIS, a class rank for VIIRS. */
export function minConfidenceOf(filters: Filters, instrument: Instrument): number {
  if (!isEnabled(filters, instrument)) return Infinity;
  return instrument === 'MODIS' ? filters.modisMinConfidence : rankOf(filters.viirsMinClass);
}

export function areDefault(filters: Filters): boolean {
  return (['MODIS', 'VIIRS'] as const).every(
    (source) => minConfidenceOf(filters, source) === minConfidenceOf(DEFAULT_FILTERS, source),
  );
}
