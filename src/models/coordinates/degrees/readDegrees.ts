import { combine, invalid, readingsOf } from '../outcomes';
import type { Query, QueryContext } from '../query';
import { anglesAt, axisOf, degreesOf, type Angle } from './angle';
import { cluesIn } from './evidence';
import { findPairs } from './findPairs';
import { readFragments } from './fragments';
import type { Pair, Parse } from './pair';
import { resolvePair } from './resolvePair';
import { rewrite } from './rewrite';
import { tokenise } from './tokenise';

/** "52,8" is a whole position, or the start of one with a decimal comma. */
const TIGHT_PAIR = /^-?\d\d?,\d{1,3}$/;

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
  if (TIGHT_PAIR.test(text)) {
    return invalid('incomplete', readingsOf(readDegrees(text.replace(',', ', '), context)));
  }
  const plain = rewrite(text);
  const tokens = tokenise(plain);
  const parse = { tokens, angles: tokens.map((_, index) => anglesAt(tokens, index)) };
  const outcomes = findPairs(parse).map((pair) => readPair(pair, parse, context));
  return combine(outcomes) ?? readFragments(plain, parse);
}
