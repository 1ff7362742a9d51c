import { toLatLon } from 'utm';

import { wrapLongitude } from '../../geo/position';
import { combine, homeFirst, invalid, located } from '../outcomes';
import type { Query, QueryContext, Reading } from '../query';
import { beginsUtmReference, findUtmReferences, type UtmReference } from './utmReference';
import { isBand, isInBand, isOnGrid, isZone } from './zones';

const isEasting = (metres: number) => metres >= 100_000 && metres < 900_000;

function readReference(reference: UtmReference, context: QueryContext): Query | undefined {
  const { easting, northing, zone, letter } = reference;
  // A shorter northing lies within 9° of the equator or, far more often, is still being typed.
  const isFullLength = northing >= 1e6 && easting >= 10_000;
  if (!isFullLength && !isEasting(easting)) return undefined;
  if (zone === undefined) {
    return isFullLength && isEasting(easting) ? invalid('needs-zone') : undefined;
  }
  const refuse = (...refusal: Parameters<typeof invalid>) =>
    isFullLength ? invalid(...refusal) : undefined;
  if (!isZone(zone) || (letter?.length === 1 && !isBand(letter))) return refuse('zone-range');
  if (!isEasting(easting) || northing > 1e7) return refuse('grid-range');

  const inHemisphere = (isNorth: boolean): Reading[] => {
    const { latitude, longitude } = toLatLon(easting, northing, zone, undefined, isNorth);
    // Near the poles the projection's series diverge, and may land anywhere.
    const isPolar = isNorth ? northing > 9_400_000 : northing < 1e6;
    if (isPolar || !isOnGrid(latitude)) return [];
    return [{ lat: latitude, lon: wrapLongitude(longitude), format: 'utm' }];
  };
  // S is both the band at 32–40° N and the southern hemisphere.
  const isSouthern = letter === undefined || letter.startsWith('S') || letter < 'N';
  const isNorthern = letter === undefined || letter === 'S' || !isSouthern;
  const north = isNorthern
    ? inHemisphere(true).filter(({ lat }) => letter !== 'S' || isInBand(lat, 'S'))
    : [];
  const readings = [...north, ...(isSouthern ? inHemisphere(false) : [])];

  const [first, second] = readings;
  if (!first || (!letter && northing < 100_000)) return refuse('grid-range');
  if (second) {
    const choices: Reading[] = [
      { ...first, variant: 'north' },
      { ...second, variant: 'south' },
    ];
    return located(homeFirst(choices, context));
  }
  const missesBand = letter && !/^[NS]/.test(letter) && !isInBand(first.lat, letter);
  return missesBand ? refuse('grid-range', readings) : located(readings);
}

export function readUtm(text: string, context: QueryContext): Query | undefined {
  const outcomes = findUtmReferences(text).map((reference) => readReference(reference, context));
  return combine(outcomes) ?? (beginsUtmReference(text) ? invalid('incomplete') : undefined);
}
