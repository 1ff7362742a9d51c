import { GAP, LABEL, METRES_END, withoutDatum, ZONE, ZONE_WORD } from './utmWords';
import { pattern } from '../pattern';

/** Bands C to E are Antarctic: "17C" is far likelier a flat or a sector. */
const BANDED_ZONE = /\b\d\d? ?[f-x]/;
const LEAD_IN = pattern('i')`${GAP}(?:${LABEL}${GAP})?`;

const BEGINNINGS = [
  // "11U 418", "UTM zone 11 418"
  pattern(
    'i',
  )`(?:^${BANDED_ZONE}|(?:^zone|\butm(?: zone)?)${GAP}${ZONE})${LEAD_IN}\d{3}[\d ,]{0,12}$`,
  // "smoke at 11U 4187", with no letter that could be a road's direction
  pattern('i')`\b\d\d?[f-mp-rt-v]${GAP}\d{4,5}$`,
  // A whole easting, whatever follows it
  pattern('i')`(?:${BANDED_ZONE}|${ZONE_WORD}${ZONE}|easting|northing)${LEAD_IN}\d{6}`,
  // "418746mE 585"
  pattern('i')`^\d{6,7}${METRES_END}(?:${GAP}${LABEL}){1,2}${GAP}\d{0,6}$`,
  // "418746 585"
  /^(?:\d\d? )?\d{6}[ ,]+\d{1,6}$/,
];

export function beginsUtmReference(text: string): boolean {
  const plain = withoutDatum(text);
  return BEGINNINGS.some((beginning) => beginning.test(plain));
}
