import { pattern } from '../pattern';

const DISTANCE = /kms?|kilom[eè]t(?:er|re|ro)s?|mi|miles?|milles?/;
const AMOUNT = /\d{1,5}(?:[.,]\d{1,3})?/;

/** Numbers that are plainly something else. */
const NOT_ANGLES = [
  // "Mile 47.5", but not the "km" of "3 km 52.81, -118.21"
  pattern('gi')`\b(?:${DISTANCE}|milepost|mp|pk) ?${AMOUNT}(?![.,]?\d|°|,? -?\d+[.,]\d)`,
  // "3.25 km", but not a "mi" that may yet become "minutes"
  pattern('gi')`(?:^|[ (~])${AMOUNT} ?(?!mi$)(?:${DISTANCE}|ft|feet|ha)\b`,
  // "County Road 12.5 N"
  /\b(?:road|rd|route|highway|hwy) \d+\.\d\d?(?: [NSEW])?$/gi,
  // "Calle 48 Sur 12-30"
  /\b(?:calle|carrera|avenida) \d+[a-z]?(?: (?:sur|norte|este|oeste))?(?= )/gi,
  // "Calle 10 N° 5-20"
  /\bn° ?\d+(?![.,]?\d)/gi,
  // The time in "14:30 N 52 48 W 118 12"
  /\b[0-2]?\d:[0-5]\d(?= [NS] ?\d\d?[ °.])/g,
  // "03.08.2026"
  /\b[0-3]?\d\.[01]?\d\.(?:19|20)\d\d\b/g,
  // A prairie land description: "4-14-52-7 W5M"
  /\b(?:\d\d?-)?[0-3]?\d-\d{1,3}-[0-3]?\d[ -]?[WE] ?[1-6]M?\b(?![-.:°])/gi,
  // A Brazilian postcode: "01.310-100", but not the start of "52.814-118.206"
  /(?:^(?=0)| )\d\d\.\d{3}-\d{3}(?![.,]?\d)/g,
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
  // Aviation and NMEA run the parts together: "524851N 1181220W", "N5248.862 W11812.337".
  [/\b([NS]) ?(\d{4}[\d.]{2,9})[ ,/]*([EW]) ?(\d{5}[\d.]{1,8}\d)/gi, '$2$1 $4$3'],
  [
    /\b(\d\d)(\d\d)(\d\d(?:\.\d+)?) ?([NS])[ ,/]*(\d{3})(\d\d)(\d\d(?:\.\d+)?) ?([EW])\b/gi,
    `$1°$2'$3"$4 $5°$6'$7"$8`,
  ],
  [
    /\b(\d\d)(\d\d(?:\.\d+ ?)?)([NS])[ ,/]*(\d{3})(\d\d(?:\.\d+ ?)?)([EW])\b/gi,
    `$1°$2'$3 $4°$5'$6`,
  ],
  // The letter in place of the degree sign: "52N48 118W12".
  [/\b(\d\d?)([NS])(\d\d(?:\.\d+)?)'?,? (\d{1,3})([EW])(\d\d(?:\.\d+)?)\b/gi, `$1°$3'$2 $4°$6'$5`],
  // Charts put the unit over the point: "48'.862".
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  // A raised decimal mark: "52'81437", "52·81437".
  [/(\d)(?:'(?=\d{4})|·(?=\d))/g, '$1.'],
  // A comma within an angle: "52 degrees, 48 minutes".
  [/(°|'|deg[a-zé]*|min[a-z]*)(?:,| and| et) ?(?=\d\d?(?:[.,]\d+)? ?(?:['"]|min|sec))/gi, '$1 '],
  // Seconds against their hemisphere: "51.7sN".
  [/(\ds)(?=[NSEW](?![a-z]))/gi, '$1 '],
  // Phone keyboards put a space after a point: "52. 81437".
  [/(\d\.) (?=\d{3,9}(?![\d.])[-\d .,;°NSEW]{0,30}$)/g, '$1'],
  // A small o for the degree sign: "52o48'".
  [/(\d)o(?= ?\d\d?(?:[.,]\d*)?(?:'|$)| ?[NSEW]\b)/g, '$1°'],
];

export function rewrite(text: string): string {
  const masked = NOT_ANGLES.reduce((rest, notAngle) => rest.replace(notAngle, ' # '), text);
  return NOTATIONS.reduce((rest, [notation, plain]) => rest.replace(notation, plain), masked);
}
