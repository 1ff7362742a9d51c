import { pattern } from '../pattern';

const DISTANCE = /kms?|kilom[eè]t(?:er|re|ro)s?|mi|miles?|milles?/;
const AMOUNT = /\d{1,5}(?:[.,]\d{1,3})?/;

/** Numbers that are plainly something else. */
const NOT_ANGLES = [
  // "3.25 km", "Mile 47.5"
  pattern(
    'gi',
  )`\b(?:${AMOUNT} ?(?:${DISTANCE}|ft|feet|ha)\b(?!$)|(?:${DISTANCE}|milepost|mp|pk) ?${AMOUNT}(?![.,]?\d))`,
  // "03.08.2026"
  /\b[0-3]?\d\.[01]?\d\.(?:19|20)\d\d\b/g,
  // A prairie land description: "4-14-52-7 W5M"
  /\b(?:\d\d?-)?[0-3]?\d-\d{1,3}-[0-3]?\d[ -]?[WE] ?[1-6]M?\b(?![-.:°])/gi,
  // A Brazilian postcode: "01.310-100"
  /\b\d\d\.\d{3}-\d{3}(?![.,]?\d)/g,
];

/** Notations with rules of their own, each turned into one that the grammar reads. */
const NOTATIONS: [RegExp, string][] = [
  // WKT and GeoJSON put the longitude first.
  [/(?:^[Pp]oint|\bPOINT) ?Z? ?\((?= ?-?[\d.]+ -?\d)|["']coordinates["'] ?: ?\[/g, ' lon '],
  [/\bx(?="? ?[:=]| -?\d+\.\d)/gi, 'lon'],
  [/\by(?="? ?[:=]| -?\d+\.\d)/gi, 'lat'],
  // An XML closing tag repeats its label.
  [/<\/\w+>/g, ' '],
  // NMEA and spreadsheets give the letter a column of its own.
  [/(\d), ?([NSEW])(?=,|$)/g, '$1$2'],
  // Aviation and NMEA run the parts together: "524851N 1181220W", "5248.862N 11812.337W".
  [
    /\b(\d\d)(\d\d)(\d\d(?:\.\d+)?) ?([NS])[ ,/]*(\d{3})(\d\d)(\d\d(?:\.\d+)?) ?([EW])\b/gi,
    `$1°$2'$3"$4 $5°$6'$7"$8`,
  ],
  [
    /\b(\d\d)(\d\d(?:\.\d+ ?)?)([NS])[ ,/]*(\d{3})(\d\d(?:\.\d+ ?)?)([EW])\b/gi,
    `$1°$2'$3 $4°$5'$6`,
  ],
  // A small o for the degree sign: "52o48'".
  [/(\d)o(?= ?\d\d?(?:[.,]\d*)?(?:'|$)| ?[NSEW]\b)/g, '$1°'],
];

export function rewrite(text: string): string {
  const masked = NOT_ANGLES.reduce((rest, notAngle) => rest.replace(notAngle, ' # '), text);
  return NOTATIONS.reduce((rest, [notation, plain]) => rest.replace(notation, plain), masked);
}
