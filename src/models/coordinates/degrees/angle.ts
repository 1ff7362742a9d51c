import type { Numeral, Token } from './tokenise';
import type { Axis, Hemisphere, Unit } from './vocabulary';

/**
 * One half of a position:
 *
 *     angle  = marker* degrees [minutes [seconds]] marker*
 *     marker = label | hemisphere        (at most one of each)
 *
 * Each part may carry its unit. Only the first has a sign, and only the last has decimals.
 */
export interface Angle {
  /** The tokens that it covers, end excluded. */
  start: number;
  end: number;
  parts: Numeral[];
  /** The units as they were written. */
  marks: string[];
  label?: Axis;
  hemisphere?: Hemisphere;
}

const UNITS: Unit[] = ['degree', 'minute', 'second'];

export const degreesOf = ({ parts }: Angle) => parts[0]!;
export const decimalsOf = ({ parts }: Angle) => parts.at(-1)?.decimals ?? 0;

export function axisOf({ hemisphere, label }: Angle): Axis | undefined {
  if (!hemisphere) return label;
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
}

function withMarker(angle: Angle, tokens: Token[]): Angle | undefined {
  const token = tokens[angle.end];
  const end = angle.end + 1;
  if (token?.kind === 'label' && !angle.label) return { ...angle, end, label: token.axis };
  if (token?.kind !== 'hemisphere' || angle.hemisphere) return undefined;
  const otherSide = angle.parts.length === 0 ? 'previous' : 'next';
  return token.touches === otherSide ? undefined : { ...angle, end, hemisphere: token.hemisphere };
}

function withPart(angle: Angle, tokens: Token[]): Angle | undefined {
  const { parts, marks, end } = angle;
  const part = tokens[end];
  const unit = UNITS[parts.length];
  if (part?.kind !== 'number' || !unit || decimalsOf(angle) > 0) return undefined;
  const isSubdivision = parts.length > 0;
  if (isSubdivision && (part.sign === 'minus' || part.sign === 'plus')) return undefined;

  const mark = tokens[end + 1];
  if (mark?.kind !== 'unit') {
    if (isSubdivision && part.wholeDigits > 2) return undefined;
    return { ...angle, end: end + 1, parts: [...parts, part] };
  }
  // People with no degree or seconds key use an apostrophe for those too.
  if (mark.unit !== unit && mark.text !== "'") return undefined;
  return { ...angle, end: end + 2, parts: [...parts, part], marks: [...marks, mark.text] };
}

/** The angle, and each longer one that repeating the step makes of it. */
function repeat(step: typeof withPart, angle: Angle, tokens: Token[]): Angle[] {
  const longer = step(angle, tokens);
  return longer ? [angle, ...repeat(step, longer, tokens)] : [angle];
}

function hasDegrees({ parts, end }: Angle, tokens: Token[]): boolean {
  const last = tokens[end - 1];
  const endsInMinutes = last?.kind === 'unit' && last.unit === 'minute';
  return parts.length > (endsInMinutes ? 1 : 0);
}

/** Every way to read an angle from this token on, shortest first. */
export function anglesAt(tokens: Token[], start: number): Angle[] {
  const opened = repeat(withMarker, { start, end: start, parts: [], marks: [] }, tokens).at(-1)!;
  return repeat(withPart, opened, tokens)
    .filter((angle) => hasDegrees(angle, tokens))
    .flatMap((angle) => repeat(withMarker, angle, tokens));
}
