import type { Place } from './place';
import { formatDecimal } from '../coordinates/format';
import type { Position } from '../geo/position';

/** A spot that no geocoder named: typed coordinates, a long press or a saved place. */
export function placeAt({ lat, lon }: Position, name = formatDecimal({ lat, lon })): Place {
  return { name, kind: 'coordinates', lat, lon };
}
