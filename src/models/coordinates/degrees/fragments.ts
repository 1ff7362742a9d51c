import { invalid } from '../outcomes';
import type { Query } from '../query';
import { axisOf, degreesOf, type Angle } from './angle';
import { cluesIn, CONVINCING } from './evidence';
import type { Parse } from './pairs';
import type { Token } from './tokenise';
import { beginsTerm } from './vocabulary';

/** Parts run together, or projected metres: "524851N", "5248.8", "5281437, -11820561". */
const LONG_NUMBERS =
  /^\d{4}(?:\.\d|\d\d(?:\.\d| ?[NS]\b|[NS]\d)|[NS] ?\d{4,5}$)|\d{6}(?:\.\d{1,9})?[ ,;]+-?\d{7}/i;

/** "52 48" has no clue but its shape. */
function isBareLatitude(angle: Angle): boolean {
  const minutes = angle.parts[1];
  const isInRange =
    degreesOf(angle).value <= 90 && minutes?.wholeDigits === 2 && minutes.value < 60;
  return angle.start === 0 && isInRange && axisOf(angle) !== 'lon';
}

/** The index of the last word, or -1. One that may yet become "North" or "minutes" doesn't count. */
function lastWordIndex(tokens: Token[]): number {
  const isWord = ({ kind, text }: Token, index: number) =>
    kind === 'word' && !(index === tokens.length - 1 && beginsTerm(text));
  return tokens.map(isWord).lastIndexOf(true);
}

/** For text with no readable pair: does it give a position away all the same? */
export function readFragments(text: string, { tokens, angles }: Parse): Query | undefined {
  const all = angles.flat();
  const convincing = all.filter((angle) => cluesIn(angle) >= CONVINCING);
  const lastWord = lastWordIndex(tokens);
  const firstEnd = angles[convincing[0]?.start ?? 0]?.at(-1)?.end ?? 0;
  if (convincing.some(({ start }) => start >= firstEnd)) return invalid('unreadable');

  // Less is needed at the end of the text, where typing goes on, and least with no words at all.
  const isBegun = (angle: Angle) =>
    lastWord < 0
      ? cluesIn(angle) > 0 || isBareLatitude(angle)
      : angle.start > lastWord && cluesIn(angle) >= CONVINCING - 1;
  return convincing.length > 0 || all.some(isBegun) || LONG_NUMBERS.test(text)
    ? invalid('incomplete')
    : undefined;
}
