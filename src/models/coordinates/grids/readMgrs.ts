import { inverse, toPoint } from 'mgrs';

import { wrapLongitude } from '../../geo/position';
import { combine, invalid, located } from '../outcomes';
import { pattern } from '../pattern';
import type { Query } from '../query';
import { isBand, isInBand, isZone } from './zones';

/** Zone, band and 100 km square. */
const SQUARE = /\b(\d\d?) ?([A-Z])[ -]?([A-Z]{2})/;
/** Easting and northing, apart or together. */
const FIGURES = /(\d{1,5})(?: ?m?E)?(?:, ?|[ /-])(\d{1,6})(?:m?N)?|(\d{1,12})(?:m?E|m)?/;
/** "9GVH2322" is also how a plus code starts. */
const REFERENCE = pattern('gi')`${SQUARE}(?:[ -]?${FIGURES})?\b(?!\+)`;
const WITHOUT_ZONE = /^[A-Z]{2} ?(?:\d{3} \d{3}|\d{4} ?\d{4}|\d{5} ?\d{5})$/i;
/** "12 Rte 66" and "10 S US 31" have a reference's shape. */
const HOUSE_NUMBER = /^\d+ (?:[A-Za-z][a-z]{2}|RTE|RUE|[NSEWnsew] )/;
/** The column letters repeat every three zones. */
const SQUARES_BY_ZONE = [/[S-Z]/, /[A-H]/, /[J-NP-R]/].map(
  (column) => pattern('')`${column}[A-HJ-NP-V]`,
);

/** The library decodes any letters, however far from their zone and band that lands. */
function exists(zone: number, band: string, square: string, digits = ''): boolean {
  if (!isZone(zone) || !isBand(band) || !SQUARES_BY_ZONE[zone % 3]!.test(square)) return false;
  const [, south, , north] = inverse(`${zone}${band}${square}${digits}`);
  return isInBand(south, band) || isInBand(north, band);
}

function readReference(match: RegExpExecArray): Query | undefined {
  const groups = match.map((group) => group?.toUpperCase());
  const [, zoneText, band = '', square = '', easting = '', northing = '', together] = groups;
  const zone = Number(zoneText);
  const digits = together ?? easting + northing;
  const isEven = northing ? easting.length === northing.length : digits.length % 2 === 0;
  const mayBeAddress = HOUSE_NUMBER.test(match[0]);
  if (mayBeAddress && digits.length < 5 && !northing) return undefined;

  if (!exists(zone, band, square)) {
    if (!isEven || digits.length < (mayBeAddress ? 8 : 6)) return undefined;
    return invalid(isZone(zone) ? 'grid-range' : 'zone-range');
  }
  if (digits.length > 10 || northing.length > easting.length) return invalid('unreadable');
  // Two digits name a 10 km square, too coarse to be all that was meant.
  if (!isEven || digits.length < 4) {
    const endsText = match.index + match[0].length === match.input.length;
    return digits || endsText ? invalid('incomplete') : undefined;
  }
  if (!exists(zone, band, square, digits)) return invalid('grid-range');
  const [lon, lat] = toPoint(`${zone}${band}${square}${digits}`);
  return located([{ lat, lon: wrapLongitude(lon), format: 'mgrs' }]);
}

export function readMgrs(text: string): Query | undefined {
  if (WITHOUT_ZONE.test(text)) return invalid('needs-zone');
  return combine([...text.matchAll(REFERENCE)].map(readReference));
}
