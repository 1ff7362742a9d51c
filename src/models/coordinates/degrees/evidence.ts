import { axisOf, degreesOf, type Angle } from './angle';

/** Enough clues to be a coordinate whatever words surround it. */
export const CONVINCING = 3;

function decimalClues({ parts }: Angle): number {
  const { decimals, wholeDigits, hasComma } = parts.at(-1)!;
  const clues = Math.min(decimals, 4);
  if (parts.length > 1) return clues;
  // "Avenida Paulista 1.578" is a house number, "Sites 12,14" a list, "10,000 Islands" a name.
  if (wholeDigits === 1 && decimals === 3) return 1;
  if (hasComma && (decimals === 2 || decimals === 3)) return decimals - 1;
  return clues;
}

/** Counts what sets the angle apart from the numbers in addresses, postcodes and road names. */
export function cluesIn(angle: Angle): number {
  const { parts, marks, label, hemisphere } = angle;
  const { value, sign, decimals } = degreesOf(angle);
  if (value > 360) return 0;
  const minus = sign === 'minus' ? 1 : 0;
  // "40 North", "12 Long Road" and "49 Degrees" are all names.
  if (parts.length === 1 && decimals === 0) return marks[0] === '°' ? 1 : minus;

  const notation = minus + marks.length + decimalClues(angle);
  // One stray digit, as in the postcode "N1 9GU", is no sign of minutes.
  const subdivisions = parts.length === 2 && parts[1]!.wholeDigits < 2 ? 0 : parts.length - 1;
  if (notation === 0 && (axisOf(angle) !== 'lat' || value > 90 || subdivisions === 0)) return 0;
  return notation + subdivisions + (label ? 1 : 0) + (hemisphere ? 1 : 0);
}

export const isMoreThanANumber = (angle: Angle) => angle.parts.length > 1 || cluesIn(angle) > 0;
