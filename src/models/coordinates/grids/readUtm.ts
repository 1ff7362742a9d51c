import { toLatLon } from 'utm';

import { wrapLongitude } from '../../geo/position';
import { combine, homeFirst, invalid, located } from '../outcomes';
import type { Query, QueryContext, Reading } from '../query';
import { beginsUtmReference } from './utmBeginnings';
import { findUtmReferences, type UtmReference } from './utmReference';
import { isBand, isInBand, isZone } from './zones';

const isEasting = (metres: number) => metres >= 100_000 && metres < 900_000;
/** The grid ends at 84° N and 80° S. */
const NORTHINGS = { north: [0, 9_340_000], south: [1_100_000, 10_000_000] } as const;
type Hemisphere = keyof typeof NORTHINGS;

function hemispheresOf(letter: string | undefined): Hemisphere[] {
  // S is both the band at 32–40° N and the southern hemisphere.
  if (letter === undefined || letter === 'S') return ['north', 'south'];
  return letter < 'N' || letter.startsWith('S') ? ['south'] : ['north'];
}

function project(reference: UtmReference, context: QueryContext): Query {
  const { easting, northing, zone, letter } = reference;
  if (zone === undefined) return invalid('needs-zone');
  if (!isZone(zone) || (letter?.length === 1 && !isBand(letter))) return invalid('zone-range');
  if (!isEasting(easting)) return invalid('grid-range');

  const choices = hemispheresOf(letter).flatMap((variant): Reading[] => {
    const [least, most] = NORTHINGS[variant];
    if (northing < least || northing > most) return [];
    const isNorth = variant === 'north';
    const { latitude, longitude } = toLatLon(easting, northing, zone, undefined, isNorth);
    if (isNorth && letter === 'S' && !isInBand(latitude, letter)) return [];
    return [{ lat: latitude, lon: wrapLongitude(longitude), format: 'utm', variant }];
  });
  if (choices.length > 1) return located(homeFirst(choices, context));
  if (!choices[0]) return invalid('grid-range');

  const { lat, lon, format } = choices[0];
  const missesBand = letter && !/^[NS]/.test(letter) && !isInBand(lat, letter);
  const readings = [{ lat, lon, format }];
  return missesBand ? invalid('grid-range', readings) : located(readings);
}

function readReference(reference: UtmReference, context: QueryContext): Query | undefined {
  const { easting, northing, letter } = reference;
  const outcome = project(reference, context);
  if (northing >= 1e6 && (letter || isEasting(easting))) return outcome;
  // A short northing lies within 9° of the equator or, far more often, is still being typed.
  const isEquatorial = outcome.kind === 'position' && (letter || northing >= 100_000);
  return isEquatorial ? outcome : undefined;
}

export function readUtm(text: string, context: QueryContext): Query | undefined {
  const outcomes = findUtmReferences(text).map((reference) => readReference(reference, context));
  return combine(outcomes) ?? (beginsUtmReference(text) ? invalid('incomplete') : undefined);
}
