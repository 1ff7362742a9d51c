import type { Position } from '../geo/position';

const THOUSANDTHS_PER_DEGREE = 60_000;

/** Rounding first drops the sign of a value that rounds to zero. */
const decimal = (degrees: number) => Number(degrees.toFixed(5)).toFixed(5);

function degreesMinutes(degrees: number, positive: string, negative: string): string {
  // Rounded as a whole, so that 59.9996′ carries into the degrees.
  const thousandths = Math.round(Math.abs(degrees) * THOUSANDTHS_PER_DEGREE);
  const whole = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3).padStart(6, '0');
  return `${whole}° ${minutes}′ ${degrees < 0 && thousandths > 0 ? negative : positive}`;
}

/** "51.23456, -116.98765", with a point in every language so that other apps can read it. */
export function formatDecimal({ lat, lon }: Position): string {
  return `${decimal(lat)}, ${decimal(lon)}`;
}

/** "51° 14.074′ N, 116° 59.259′ W" */
export function formatDegreesMinutes({ lat, lon }: Position): string {
  return `${degreesMinutes(lat, 'N', 'S')}, ${degreesMinutes(lon, 'E', 'W')}`;
}

export function mapLink({ lat, lon }: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${decimal(lat)}%2C${decimal(lon)}`;
}
