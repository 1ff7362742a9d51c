import { GAP, LABEL, LETTER, METRES_END, withoutDatum, ZONE, ZONE_WORD } from './utmWords';
import { pattern } from '../pattern';

/** reference = zone? label? metres label* metres label? zone? */
export interface UtmReference {
  /** Metres. */
  easting: number;
  northing: number;
  zone?: number;
  /** A latitude band, or a hemisphere as a letter or a word. Upper case. */
  letter?: string;
}

const RUN_TOGETHER = /\b(\d\d?[c-x]) ?(0?\d{6})(\d{7})\b/gi;
const MILLIONS = /\d[, ]\d{3}[, ]\d{3}\b/;
const IN_THOUSANDS = pattern('g')`\b\d{3}[, ]\d{3}(?=\D{1,16}${MILLIONS})|\b${MILLIONS}`;

const FIRST_VALUE = pattern('i')`(^|[^\d.])(\d{5,8}${METRES_END})((?:${GAP}${LABEL}){0,2})`;
const VALUES = pattern('gi')`${FIRST_VALUE}${GAP}(\d{1,8}${METRES_END})( ?${LABEL})?`;

const ZONE_BEFORE = pattern('i')`(?:${ZONE_WORD}|^|[ ("])${ZONE}${GAP}(?:(${LABEL})${GAP})?$`;
const ZONE_AFTER = pattern('i')`^${GAP}(?=\d\d? ?${LETTER}|\d\d?$)${ZONE}`;
const NAMED_ZONE = pattern('i')`${ZONE_WORD}${ZONE}`;
const LABEL_BEFORE = pattern('i')`\b(${LABEL})${GAP}$`;
/** How far from its metres a zone is looked for, in characters. */
const REACH = 50;

/** "E" for each label of an easting and "N" for each of a northing. */
function axesOf(labels = ''): string {
  const words = labels.match(/[a-z]+/gi) ?? [];
  return words.map((word) => (/^[ex]/i.test(word) ? 'E' : 'N')).join('');
}

const metres = (text = '') => parseFloat(text.replace(',', '.'));

function toReference(match: RegExpExecArray): UtmReference {
  const [written, edge = '', firstText, between, secondText, closing] = match;
  const start = match.index + edge.length;
  const end = match.index + written.length;
  const before = match.input.substring(start - REACH, start);
  const after = match.input.substring(end, end + REACH);

  const adjacent = ZONE_BEFORE.exec(before);
  const [, , adjacentLetter, adjacentLabel] = adjacent ?? [];
  const named = adjacentLetter ? null : NAMED_ZONE.exec(`${before}|${after}`);
  const [, zone, letter] = named ?? adjacent ?? ZONE_AFTER.exec(after) ?? [];

  // In "Zone 11 E 418746 N 5852302" the letter after the zone is a label, not a band.
  const laterAxes = axesOf(between) + axesOf(closing);
  const lacksOpening = !adjacentLabel && !closing && laterAxes.length === 1;
  const isLabel = lacksOpening && /^ [enxy]$/i.test(adjacentLetter ?? '');
  const opening = adjacent && !isLabel ? adjacentLabel : LABEL_BEFORE.exec(before)?.[1];

  const [first, second] = [metres(firstText), metres(secondText)];
  // No easting reaches a million.
  const isNorthingFirst = second < 1e6 && (first >= 1e6 || axesOf(opening) + laterAxes === 'NE');
  return {
    easting: isNorthingFirst ? second : first,
    northing: isNorthingFirst ? first : second,
    zone: zone ? Number(zone) : undefined,
    letter: isLabel ? undefined : letter?.trim().toUpperCase(),
  };
}

export function findUtmReferences(text: string): UtmReference[] {
  const plain = withoutDatum(text)
    .replace(RUN_TOGETHER, '$1 $2 $3')
    .replace(IN_THOUSANDS, (digits) => digits.replace(/\D/g, ''));
  return [...plain.matchAll(VALUES)].map(toReference);
}
