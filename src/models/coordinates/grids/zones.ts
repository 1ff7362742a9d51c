/** Latitude bands of 8° each, northward from 80° S. The last stretches to 84° N. */
const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const SOUTH_LIMIT = -80;
const NORTH_LIMIT = 84;
/** Rounding may put a point just across the edge of its band. */
const MARGIN_DEG = 0.05;

export const isZone = (zone: number) => zone >= 1 && zone <= 60;
export const isBand = (letter: string) => BANDS.includes(letter);

export function isInBand(lat: number, band: string): boolean {
  const south = SOUTH_LIMIT + 8 * BANDS.indexOf(band);
  const north = band === 'X' ? NORTH_LIMIT : south + 8;
  return lat >= south - MARGIN_DEG && lat <= north + MARGIN_DEG;
}
