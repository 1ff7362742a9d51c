// A stamp packs a detection's small facts into one integer. From the highest bits down:
// minute of the UTC day (11), heat source (3), night (1), satellite (3), confidence (7).
// Stamps are stored, so the order of these lists and bits is part of the cache format.

/** Index 0 stands for a satellite that we do not know. */
export const SATELLITES = [null, 'Terra', 'Aqua', 'Suomi NPP', 'NOAA-20', 'NOAA-21'] as const;
export type Satellite = NonNullable<(typeof SATELLITES)[number]>;

/** The archive's `type` plus one. Live rows have none. */
const HEAT_SOURCES = [null, 'vegetation', 'volcano', 'fixed', 'offshore'] as const;
export type HeatSource = NonNullable<(typeof HEAT_SOURCES)[number]>;

export const CONFIDENCE_MASK = 0x7f;
export const MINUTE_SHIFT = 14;
/** The minute and the satellite, which together name one pass. */
export const PASS_MASK = (0x7ff << MINUTE_SHIFT) | (7 << 7);

export function packStamp(
  minute: number,
  heatSource: number,
  night: number,
  satellite: number,
  confidence: number,
): number {
  return (
    (minute << MINUTE_SHIFT) | (heatSource << 11) | (night << 10) | (satellite << 7) | confidence
  );
}

export function unpackStamp(stamp: number) {
  return {
    heatSource: HEAT_SOURCES[(stamp >> 11) & 7] ?? null,
    night: ((stamp >> 10) & 1) === 1,
    satellite: SATELLITES[(stamp >> 7) & 7] ?? null,
    confidence: stamp & CONFIDENCE_MASK,
  };
}
