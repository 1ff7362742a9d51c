import { fold } from '../../search/fold';

export type Axis = 'lat' | 'lon';
/** O is west in French and east in German. */
export type Hemisphere = 'N' | 'S' | 'E' | 'W' | 'O';
export type Unit = 'degree' | 'minute' | 'second';

export type Term =
  | { kind: 'label'; axis: Axis }
  | { kind: 'hemisphere'; hemisphere: Hemisphere }
  | { kind: 'unit'; unit: Unit }
  | { kind: 'separator' }
  /** Says nothing, and may stand anywhere in a position. */
  | { kind: 'filler' }
  /** Anything else. A position never runs across one. */
  | { kind: 'word' };

const SPELLINGS: [string, Term][] = [
  ['lat latitude lattitude latitud breite latlng latlon latlong', { kind: 'label', axis: 'lat' }],
  ['lon long lng longitude longitud lange lnglat lonlat longlat', { kind: 'label', axis: 'lon' }],
  ['n north nord norte', { kind: 'hemisphere', hemisphere: 'N' }],
  ['s south sud sur sul', { kind: 'hemisphere', hemisphere: 'S' }],
  ['e east est este leste ost', { kind: 'hemisphere', hemisphere: 'E' }],
  ['w west ouest oeste ovest', { kind: 'hemisphere', hemisphere: 'W' }],
  ['o', { kind: 'hemisphere', hemisphere: 'O' }],
  ['° * ^ d deg degs degree degrees degre degres', { kind: 'unit', unit: 'degree' }],
  ["' m mn min mins minute minutes", { kind: 'unit', unit: 'minute' }],
  ['" sec secs second seconds seconde secondes', { kind: 'unit', unit: 'second' }],
  [', ; / \\ | & ~ and by et', { kind: 'separator' }],
  ['. : = _ - + @ ! ? ( ) [ ] { } < > « » is of de la', { kind: 'filler' }],
  ['gps loc location position coord coords coordinates coordonnees dd ddm dms', { kind: 'filler' }],
];

const TERMS = new Map(
  SPELLINGS.flatMap(([spellings, term]) =>
    spellings.split(' ').map((spelling) => [spelling, term] as const),
  ),
);

export function termOf(text: string): Term {
  return TERMS.get(text.toLowerCase()) ?? TERMS.get(fold(text)) ?? { kind: 'word' };
}

export function beginsTerm(text: string): boolean {
  const start = fold(text);
  return [...TERMS.keys()].some((spelling) => spelling.startsWith(start));
}

/** Undefined in a language that doesn't use the letter. */
export function meaningOfO(language: string): 'E' | 'W' | undefined {
  if (/^(fr|es|pt|it|ca|gl)(?![a-z])/i.test(language)) return 'W';
  return /^(de|nl|af|lb|sv|da|nb|nn|no)(?![a-z])/i.test(language) ? 'E' : undefined;
}
