import { combine } from '../outcomes';
import type { Query, QueryContext } from '../query';
import { anglesAt, axisOf, degreesOf, type Angle } from './angle';
import { cluesIn } from './evidence';
import { readFragments } from './fragments';
import { findPairs, type Pair, type Parse } from './pairs';
import { resolvePair } from './resolvePair';
import { rewrite } from './rewrite';
import { LEXERS, tokenise } from './tokenise';

/** Plain numbers that fail as a position are a street grid's ("1200 N 400 W") or roads ("E6 E18"). */
function mayBeStreets({ first, second }: Pair): boolean {
  const isBlockNumber = (angle: Angle) => {
    const { value } = degreesOf(angle);
    return value >= 200 || value === 100 || value === 150;
  };
  const isPlain = (angle: Angle) =>
    cluesIn(angle) === 0 && !angle.label && degreesOf(angle).decimals === 0;
  const shareAxis = axisOf(first) !== undefined && axisOf(first) === axisOf(second);
  return [first, second].every(isPlain) && (shareAxis || [first, second].some(isBlockNumber));
}

/** A lone direction beside the pair may belong to the sentence: "43.3, 6.4 west of the pass". */
function withoutStrayDirection(pair: Pair, { tokens }: Parse): Pair[] {
  const { first, second, isAlone } = pair;
  if (isAlone || (first.hemisphere && second.hemisphere)) return [];
  const edges = [tokens[first.start], tokens[second.end - 1]];
  if (!edges.some((token) => token?.kind === 'hemisphere')) return [];
  const bare = (angle: Angle) => ({ ...angle, hemisphere: undefined });
  return [{ ...pair, first: bare(first), second: bare(second) }];
}

function readPair(pair: Pair, parse: Parse, context: QueryContext): Query | undefined {
  const versions = [pair, ...withoutStrayDirection(pair, parse)];
  const outcome = combine(versions.map((version) => resolvePair(version, context)));
  return outcome?.kind === 'invalid' && mayBeStreets(pair) ? undefined : outcome;
}

/** Latitude and longitude in degrees, with or without minutes and seconds, anywhere in the text. */
export function readDegrees(text: string, context: QueryContext): Query | undefined {
  const plain = rewrite(text);
  let fragment: Query | undefined;
  for (const lexer of LEXERS) {
    const tokens = tokenise(plain, lexer);
    const parse = { tokens, angles: tokens.map((_, index) => anglesAt(tokens, index)) };
    const outcome = combine(findPairs(parse).map((pair) => readPair(pair, parse, context)));
    if (outcome) return outcome;
    fragment ??= readFragments(plain, parse);
  }
  return fragment;
}
