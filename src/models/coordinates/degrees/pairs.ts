import { axisOf, decimalsOf, type Angle } from './angle';
import { cluesIn, CONVINCING } from './evidence';
import type { Token } from './tokenise';

/** position = angle separator* angle. Labelled angles may have anything between them. */
export interface Pair {
  first: Angle;
  second: Angle;
  /** Whether the text holds nothing else. */
  isAlone: boolean;
}

export interface Parse {
  tokens: Token[];
  /** By the index of their first token. */
  angles: Angle[][];
}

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

function isCredible({ first, second, isAlone }: Pair, { tokens }: Parse): boolean {
  const clues = cluesIn(first) + cluesIn(second);
  const axes = [first, second].filter(axisOf).length;
  if (isAlone) {
    const isPlainPair = axes === 0 && (tokens[first.end]?.text === ',' || first.parts.length === 3);
    return clues > 0 || axes === 2 || isPlainPair;
  }
  if (first.label && second.label) return true;
  const isMoreThanANumber = (angle: Angle) => angle.parts.length > 1 || cluesIn(angle) > 0;
  return [first, second].every(isMoreThanANumber) && clues + (axes === 2 ? 1 : 0) >= CONVINCING;
}

function allPairs({ tokens, angles }: Parse): Pair[] {
  const content = tokens.flatMap(({ kind }, index) => (kind === 'separator' ? [] : index));
  const labels = content.filter((index) => tokens[index]!.kind === 'label');
  return angles.flat().flatMap((first) => {
    // Most numbers in a long text are ruled out here, before any pair is built.
    if (
      first.start !== content[0] &&
      !axisOf(first) &&
      first.parts.length === 1 &&
      cluesIn(first) === 0
    )
      return [];
    let next = first.end;
    while (tokens[next]?.kind === 'separator') next++;
    const nextLabel = first.label && labels.find((index) => index >= next);
    const starts = nextLabel && nextLabel > next ? [next, nextLabel] : [next];
    return starts
      .flatMap((start) => angles[start] ?? [])
      .map((second) => ({
        first,
        second,
        isAlone: first.start === content[0] && second.end > content.at(-1)!,
      }));
  });
}

const tokenCount = ({ first, second }: Pair) => first.end - first.start + second.end - second.start;
const weakerHalf = ({ first, second }: Pair) => Math.min(cluesIn(first), cluesIn(second));

export const isLongitudeFirst = ({ first, second }: Pair) =>
  axisOf(first) === 'lon' || axisOf(second) === 'lat';

/** The pairs of angles in the text, in its order. Of those that overlap, the fullest is kept. */
export function findPairs(parse: Parse): Pair[] {
  const candidates = allPairs(parse)
    .filter((pair) => isBalanced(pair, parse) && isCredible(pair, parse) && !isCutOut(pair, parse))
    .sort(
      (a, b) =>
        tokenCount(b) - tokenCount(a) ||
        Number(isLongitudeFirst(a)) - Number(isLongitudeFirst(b)) ||
        weakerHalf(b) - weakerHalf(a) ||
        a.first.start - b.first.start,
    );

  const isTaken = parse.tokens.map(() => false);
  const pairs: Pair[] = [];
  for (const pair of candidates) {
    if (isTaken.slice(pair.first.start, pair.second.end).includes(true)) continue;
    isTaken.fill(true, pair.first.start, pair.second.end);
    pairs.push(pair);
  }
  return pairs.sort((a, b) => a.first.start - b.first.start);
}
