import { invalid } from '../outcomes';
import type { Query } from '../query';
import { axisOf, degreesOf, type Angle } from './angle';
import { cluesIn, CONVINCING } from './evidence';
import type { Parse } from './pair';
import type { Token } from './tokenise';
import { beginsTerm } from './vocabulary';

/** Numbers too large for degrees that are coordinates all the same. */
const LONG_NUMBERS = [
  // Parts run together: "5248.8", "524851N", "5248N118".
  /^\d{4}(?:\d\d)?\.\d|^\d{6} ?[NS](?![a-z])|^\d{4}[NS]\d{1,5}$/i,
  // Lost points, or a projection's metres: "5281437, -11820561".
  /\d{6}(?:\.\d{1,9})?[ ,;]{1,3}-?\d{7}/,
];

/** "52", "52." or "52,": the whole degrees of a latitude that is still being typed. */
const LATITUDE_PREFIX = /^[1-8]?\d[.,]$|^[1-8]\d$/;

/** "52 48" has no clue but its shape, which "N1 9" and "114 55", both postcodes, lack. */
function isBareLatitude(angle: Angle): boolean {
  const [, minutes, seconds] = angle.parts;
  if (angle.start > 0 || !minutes || axisOf(angle) === 'lon') return false;
  const isInRange = degreesOf(angle).value <= 90 && minutes.value < 60;
  return isInRange && (minutes.wholeDigits === 2 || seconds !== undefined);
}

function hasBothHalves({ tokens, angles }: Parse): boolean {
  const convincing = angles.flat().filter((angle) => cluesIn(angle) >= CONVINCING);
  const first = convincing[0] && angles[convincing[0].start]!.at(-1)!;
  const endsValue = (token?: Token) => token?.kind === 'number' || token?.kind === 'unit';
  const closingLetters = tokens.filter(
    ({ kind }, index) => kind === 'hemisphere' && endsValue(tokens[index - 1]),
  );
  return closingLetters.length > 1 || convincing.some(({ start }) => first && start >= first.end);
}

/** The index of the last word, or -1. One that may yet become "North" or "minutes" doesn't count. */
function lastWordIndex(tokens: Token[]): number {
  const isWord = ({ kind, text }: Token, index: number) =>
    kind === 'word' && !(index === tokens.length - 1 && beginsTerm(text));
  return tokens.map(isWord).lastIndexOf(true);
}

/** For text with no readable pair: does it give a position away all the same? */
export function readFragments(text: string, parse: Parse): Query | undefined {
  const lastWord = lastWordIndex(parse.tokens);
  // Less is needed at the end of the text, where typing goes on, and least with no words at all.
  const isCoordinateLike = (angle: Angle) =>
    lastWord < 0
      ? cluesIn(angle) > 0 || isBareLatitude(angle)
      : cluesIn(angle) >= (angle.start > lastWord ? CONVINCING - 1 : CONVINCING);
  const isCoordinate =
    parse.angles.flat().some(isCoordinateLike) ||
    [LATITUDE_PREFIX, ...LONG_NUMBERS].some((pattern) => pattern.test(text));
  if (!isCoordinate) return undefined;
  return invalid(hasBothHalves(parse) ? 'unreadable' : 'incomplete');
}
