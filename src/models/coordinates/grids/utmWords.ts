import { pattern } from '../pattern';

/** Punctuation between the parts of a reference. */
export const GAP = /[ ,;:=/()"-]{0,5}/;
/** Names an axis, before or after its value. */
export const LABEL = /(?:east(?:ing)?|north(?:ing)?|est|nord|[ensxy])(?![a-z])/;
/** A latitude band or a hemisphere. */
export const LETTER = /(?:north|south|nord|sud|[a-z])(?![a-z])/;
export const ZONE_WORD = pattern('i')`\b(?:utm|mga|zone|fuseau|z)${GAP}`;
/** Captures the number, and the letter with any space before it. */
export const ZONE = pattern('i')`(\d\d?)(?!\d)( ?${LETTER})?`;
/** What may follow whole metres: a fraction and the unit. */
export const METRES_END = /(?:\.\d{1,12}|,\d{1,3})?(?!\d)(?: ?m(?![a-z]{2}))?/;

/** Even NAD27, the farthest of these from WGS 84, is off by less than a satellite's pixel. */
const DATUM = /\b(?:wgs|nad|gda|etrs)[ -]?\d{2,4}\b|\bepsg:? ?\d{4,5}\b/gi;

export const withoutDatum = (text: string) => text.replace(DATUM, '').trim();
