import { axisOf, decimalsOf, type Angle } from './angle';
import { cluesIn, CONVINCING, isMoreThanANumber } from './evidence';
import type { Pair, Parse } from './pair';

/** Both halves are written alike, or else it is clear where each begins and ends. */
function isBalanced({ first, second }: Pair, { tokens }: Parse): boolean {
  if (first.parts.length === second.parts.length) return true;
  const [longer, shorter] =
    first.parts.length > second.parts.length ? [first, second] : [second, first];
  if (longer.marks.length > 0) {
    return shorter.marks.length > 0 || decimalsOf(shorter) > 0 || axisOf(shorter) !== undefined;
  }
  if (!axisOf(first) || !axisOf(second)) return false;
  const hasClearStart =
    tokens[first.start]?.kind !== 'number' || (first.start === 0 && decimalsOf(second) === 0);
  return longer === second || hasClearStart;
}

/** Whether the pair is cut out of longer angles, as "48.862, -118" is from "52 48.862, -118". */
function isCutOut({ first, second }: Pair, { tokens, angles }: Parse): boolean {
  if (angles[first.start]!.some(({ end }) => end >= second.end)) return true;

  const isOpenEnded = decimalsOf(second) === 0 && second.parts.length < 3;
  const isClosed = ['hemisphere', 'label'].includes(tokens[second.end - 1]!.kind);
  if (isOpenEnded && !isClosed && tokens[second.end]?.kind === 'number') return true;

  // Matching precision shows that the number in front is unrelated: "Camp 2 52.814, -118.206".
  const precision = (angle: Angle) => Math.min(decimalsOf(angle), 4);
  const areAlike = precision(first) > 0 && precision(first) === precision(second);
  const earlier = angles.slice(Math.max(0, first.start - 2), first.start).flat();
  return earlier.some(
    ({ end, parts, marks }) =>
      end === first.end &&
      parts.length > first.parts.length &&
      (!areAlike || marks.length > first.marks.length),
  );
}

/** Almost any pair will do when it is the whole text. Among other things, it needs clues. */
function isCredible({ first, second, isAlone }: Pair, { tokens }: Parse): boolean {
  const clues = cluesIn(first) + cluesIn(second);
  const axes = [first, second].filter(axisOf).length;
  if (isAlone) {
    const isPlainPair = axes === 0 && (tokens[first.end]?.text === ',' || first.parts.length === 3);
    return clues > 0 || axes === 2 || isPlainPair;
  }
  if (first.label && second.label) return true;
  // Beside a decimal point, a comma between digits parts a list: "52,48,51.7,N".
  if (first.parts.at(-1)!.hasComma !== second.parts.at(-1)!.hasComma) return false;
  if (Math.min(decimalsOf(first), decimalsOf(second)) >= 3 && cluesIn(second) > 0) return true;
  return [first, second].every(isMoreThanANumber) && clues + (axes === 2 ? 1 : 0) >= CONVINCING;
}

/** The grammar pairs up any two numbers. Whether someone meant these two as a position. */
export function isPlausible(pair: Pair, parse: Parse): boolean {
  return isBalanced(pair, parse) && isCredible(pair, parse) && !isCutOut(pair, parse);
}
