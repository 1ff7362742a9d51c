import { axisOf, degreesOf, type Angle } from './angle';
import type { Numeral } from './tokenise';

/** Enough clues to be a coordinate whatever words surround it. */
export const CONVINCING = 3;

function decimalClues({ decimals, wholeDigits, hasComma }: Numeral): number {
  // "Sites 12,14" is a list, and "Avenida Paulista 1.578" a house number.
  const mayBeWhole = (hasComma && decimals === 2) || (wholeDigits === 1 && decimals === 3);
  return mayBeWhole ? 1 : Math.min(decimals, 4);
}

/** Counts what sets the angle apart from the numbers in addresses, postcodes and road names. */
export function cluesIn(angle: Angle): number {
  const { parts, marks, label, hemisphere } = angle;
  const { value, sign, decimals } = degreesOf(angle);
  if (value > 360) return 0;
  const minus = sign === 'minus' ? 1 : 0;
  // "40 North", "12 Long Road" and "49 Degrees" are all names.
  if (parts.length === 1 && decimals === 0) return marks[0] === '°' ? 1 : minus;

  const notation = minus + marks.length + decimalClues(parts.at(-1)!);
  const subdivisions = parts.filter((part, index) => index > 0 && part.wholeDigits === 2).length;
  if (notation === 0 && (axisOf(angle) !== 'lat' || value > 90 || subdivisions === 0)) return 0;
  return notation + subdivisions + (label ? 1 : 0) + (hemisphere ? 1 : 0);
}
