import { pattern } from '../pattern';

export interface UtmReference {
  /** Metres. */
  easting: number;
  northing: number;
  zone?: number;
  /** A latitude band, N or S, or "NORTH" or "SOUTH" in English or French; upper case. */
  letter?: string;
}

const DATUM = /\b(?:wgs|nad|gda|etrs)[ -]?\d{2,4}\b|\bepsg:? ?\d{4,5}\b/gi;
const GAP = /[ ,;:=/()"-]{0,5}/;
const LABEL = /(?:east(?:ing)?|north(?:ing)?|est|nord|[ensxy])(?![a-z])/;
const ZONE_WORD = pattern('i')`\b(?:utm|mga|zone|fuseau|z)${GAP}`;
const LETTER = /(?:north|south|nord|sud|[a-z])(?![a-z])/;
const ZONE = pattern('i')`(\d\d?)(?!\d)( ?${LETTER})?`;
const FRACTION = /(?:\.\d{1,12}|,\d{1,3})?(?!\d)(?: ?m(?![a-z]{2}))?/;
const MILLIONS = /\d[, ]\d{3}[, ]\d{3}/;
const GROUPED = pattern('gi')`\b\d{3}[, ]\d{3}(?=\D{1,16}${MILLIONS}\b)|\b${MILLIONS}\b`;

/** metres label* metres label?, where a label may close one value or open the next. */
const METRES = pattern(
  'gi',
)`(^|[^\d.])(\d{5,8}${FRACTION})((?:${GAP}${LABEL}){0,2})${GAP}(\d{1,8}${FRACTION})( ?${LABEL})?`;
const RUN_TOGETHER = /\b(\d\d?[c-x]) ?(0?\d{6})(\d{7})\b/gi;
const ZONE_BEFORE = pattern(
  'i',
)`(?:${ZONE_WORD}|^|[ ("])${ZONE}${GAP}(?:utm${GAP})?(${LABEL})?${GAP}$`;
const LABEL_BEFORE = pattern('i')`\b(${LABEL})${GAP}$`;
const ZONE_AFTER = pattern('i')`^${GAP}(?=\d\d? ?${LETTER}|\d\d?$)${ZONE}`;
const NAMED_ZONE = pattern('i')`${ZONE_WORD}${ZONE}`;
/** How far from its metres a zone is looked for, in characters. */
const REACH = 50;

/** A zone and the start of an easting. Bands C to E are Antarctic, and far likelier flat numbers. */
const BEGINNINGS = [
  pattern(
    'i',
  )`(?:^\d\d? ?[f-x]|(?:^zone|\butm|\butm zone)${GAP}${ZONE})${GAP}${LABEL}?${GAP}\d{3}[\d ,]{0,12}$`,
  pattern('i')`\b\d\d?[f-mp-rt-v]${GAP}\d{4,5}$`,
  pattern(
    'i',
  )`(?:\b\d\d? ?[f-x]|(?:^zone|\butm|\butm zone)${GAP}${ZONE}|easting|northing)${GAP}${LABEL}?${GAP}\d{6}`,
  pattern(
    'i',
  )`^${LABEL}?${GAP}\d{6,7}${FRACTION}(?:${GAP}${LABEL}){1,2}${GAP}\d{0,6}$|^(?:\d\d? )?\d{6}[ ,]+\d{1,6}$`,
];

/** "E" for each label of an easting and "N" for each of a northing. */
function axesOf(labels = ''): string {
  const words = labels.match(/[a-z]+/gi) ?? [];
  return words.map((word) => (/^[ex]/i.test(word) ? 'E' : 'N')).join('');
}

function referenceAt(text: string, match: RegExpExecArray): UtmReference {
  const [written, edge = '', firstText = '', between, secondText = '', closing] = match;
  const start = match.index + edge.length;
  const end = match.index + written.length;
  const before = text.substring(start - REACH, start);
  const after = text.slice(end, end + REACH);
  const adjacent = ZONE_BEFORE.exec(before);
  const [, zone, letter] =
    NAMED_ZONE.exec(adjacent?.[2] ? '' : `${before} ${after}`) ??
    adjacent ??
    ZONE_AFTER.exec(after) ??
    [];

  // In "Zone 11 E 418746 N 5852302" the letter after the zone is a label, not a band.
  const laterAxes = axesOf(between) + axesOf(closing);
  const isLabel =
    /^ [enxy]$/i.test(adjacent?.[2] ?? '') && !adjacent?.[3] && !closing && laterAxes.length === 1;
  const opening = adjacent && !isLabel ? adjacent[3] : LABEL_BEFORE.exec(before)?.[1];

  const first = parseFloat(firstText.replace(',', '.'));
  const second = parseFloat(secondText.replace(',', '.'));
  // No easting reaches a million.
  const isNorthingFirst = second < 1e6 && (first >= 1e6 || axesOf(opening) + laterAxes === 'NE');
  return {
    easting: isNorthingFirst ? second : first,
    northing: isNorthingFirst ? first : second,
    zone: zone ? Number(zone) : undefined,
    letter: isLabel ? undefined : letter?.trim().toUpperCase(),
  };
}

const withoutDatum = (text: string) => text.replace(DATUM, '').trim();

export function findUtmReferences(text: string): UtmReference[] {
  const plain = withoutDatum(text)
    .replace(RUN_TOGETHER, '$1 $2 $3')
    .replace(GROUPED, (digits) => digits.replace(/\D/g, ''));
  return [...plain.matchAll(METRES)].map((match) => referenceAt(plain, match));
}

export function beginsUtmReference(text: string): boolean {
  const plain = withoutDatum(text);
  return BEGINNINGS.some((beginning) => beginning.test(plain));
}
