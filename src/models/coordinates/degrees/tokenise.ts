import { pattern } from '../pattern';
import { termOf, type Term } from './vocabulary';

/** A dash may be a minus or mere punctuation: "Cabin - 52.8 - 118.2". */
export type Sign = 'plus' | 'minus' | 'dash';

export interface Numeral {
  kind: 'number';
  /** Without its sign. NaN when it has several points. */
  value: number;
  sign?: Sign;
  wholeDigits: number;
  decimals: number;
  hasComma: boolean;
}

export type Token = (Term | Numeral) & {
  text: string;
  /** The one neighbour that it is written against: the previous in "52N 118", the next in "52 W118". */
  touches?: 'previous' | 'next';
};

/** Of any script, but no symbols or emoji. */
const LETTERS = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+/;
/** Inner marks keep the s of "it's" and "U.S." from being south. */
const WORD = pattern('i')`${LETTERS}(?:['.]${LETTERS})*\.?`;
/** A comma between digits is a decimal mark, unless either side has a point of its own. */
const NUMBER = /\d+(?:(?:\.\d+)+|,\d+(?!\.?\d))?|\.\d+/;
const LEXEME = pattern('gi')`([-+] ?)?(${NUMBER})|${WORD}|[!-~°«»]`;

function signOf(written: string | undefined, before: string): Sign | undefined {
  if (!written) return undefined;
  if (written.startsWith('+')) return 'plus';
  const opensValue = /[,;:=([] ?$/.test(before);
  const leansOnNumber = written === '-' && !/[\da-z°]$|\d['"]$/i.test(before);
  return opensValue || leansOnNumber ? 'minus' : 'dash';
}

function numeral(digits: string, sign: Sign | undefined): Token {
  const [whole = '', ...fraction] = digits.split(/[.,] ?/);
  return {
    kind: 'number',
    text: digits,
    value: Number([whole, ...fraction].join('.')),
    sign,
    wholeDigits: whole.length,
    decimals: fraction.join('').length,
    hasComma: digits.includes(','),
  };
}

function touchOf(before: string, after: string): Token['touches'] {
  const touchesPrevious = /[\d°'"]$/.test(before);
  if (touchesPrevious === /\d/.test(after)) return undefined;
  return touchesPrevious ? 'previous' : 'next';
}

/** Settles the terms whose meaning depends on what came before them. */
function termAfter(tokens: Token[], text: string): Term {
  const term = termOf(text);
  const previous = tokens.at(-1);
  const beforeThat = tokens.at(-2);
  if (previous?.kind === 'number') {
    const isSeconds = /^((m|mn|min)\.? s|M S)\.?$/.test(`${beforeThat?.text} ${text}`);
    return isSeconds ? { kind: 'unit', unit: 'second' } : term;
  }
  // Of a heading such as "lon/lat", only the first label is kept: it tells the order.
  const isInHeading =
    previous?.kind === 'label' &&
    (term.kind === 'label' || term.kind === 'separator') &&
    (!beforeThat || beforeThat.kind === 'word' || beforeThat.kind === 'separator');
  const isFrenchVerb = text === 'est' && previous?.kind !== 'unit';
  return term.kind === 'unit' || isInHeading || isFrenchVerb ? { kind: 'filler' } : term;
}

export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let openQuote: string | undefined;
  for (const { 0: written, 1: sign, 2: digits, index } of text.matchAll(LEXEME)) {
    const before = text.substring(index - 2, index);
    if (digits) {
      tokens.push(numeral(digits, signOf(sign, before)));
    } else if (written === openQuote) {
      openQuote = undefined;
    } else if ((written === '"' || written === "'") && tokens.at(-1)?.kind !== 'number') {
      openQuote = written;
    } else {
      const term = termAfter(tokens, written);
      const touches = touchOf(before, text.charAt(index + written.length));
      if (term.kind !== 'filler') tokens.push({ ...term, text: written, touches });
    }
  }
  return tokens;
}
