import type { Angle } from './angle';
import { cluesIn, isMoreThanANumber } from './evidence';
import { isLongitudeFirst, type Pair, type Parse } from './pair';
import { isPlausible } from './plausibility';

function allPairs({ tokens, angles }: Parse): Pair[] {
  const content = tokens.flatMap(({ kind }, index) => (kind === 'separator' ? [] : index));
  const labels = content.filter((index) => tokens[index]!.kind === 'label');
  // Most numbers in a long text are ruled out here, before any pair is built.
  const mayLead = (angle: Angle) =>
    angle.start === content[0] || angle.label !== undefined || isMoreThanANumber(angle);
  const leaders = angles.flat().filter(mayLead);
  return leaders.flatMap((first) => {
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

/** The pairs of angles in the text, in its order. Of those that overlap, the fullest is kept. */
export function findPairs(parse: Parse): Pair[] {
  const opensWithLabel = ({ first }: Pair) => parse.tokens[first.start]!.kind === 'label';
  const candidates = allPairs(parse)
    .filter((pair) => isPlausible(pair, parse))
    .sort(
      (a, b) =>
        tokenCount(b) - tokenCount(a) ||
        Number(isLongitudeFirst(a)) - Number(isLongitudeFirst(b)) ||
        weakerHalf(b) - weakerHalf(a) ||
        Number(opensWithLabel(b)) - Number(opensWithLabel(a)) ||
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
