import { wrapLongitude } from '../../geo/position';
import { homeFirst, invalid, located } from '../outcomes';
import type { Query, QueryContext, QueryProblem, Reading, ReadingVariant } from '../query';
import { axisOf, type Angle } from './angle';
import { directionOf, type Direction } from './direction';
import { isLongitudeFirst, type Pair } from './pair';

const sizeOf = ({ parts }: Angle) =>
  parts.reduce((sum, { value }, index) => sum + value / 60 ** index, 0);

const isOnEarth = ({ lat, lon }: Reading) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

function reading(lat: number, lon: number, variant?: ReadingVariant): Reading {
  // Adding zero turns -0 into 0.
  return { lat: lat + 0, lon: lon + 0, format: 'degrees', ...(variant && { variant }) };
}

function flawOf({ first, second }: Pair): QueryProblem | undefined {
  const overflows = (index: number) =>
    [first, second].some(({ parts }) => (parts[index]?.value ?? 0) >= 60);
  if (Number.isNaN(sizeOf(first) + sizeOf(second))) return 'unreadable';
  if (overflows(1)) return 'minutes-range';
  if (overflows(2)) return 'seconds-range';
  const axis = axisOf(first);
  if (!axis || axis !== axisOf(second)) return undefined;
  return axis === 'lat' ? 'two-latitudes' : 'two-longitudes';
}

/** One reading for each direction that the text leaves open, named for the choice that it makes. */
function signedReadings(lat: number, lon: number, north: Direction, east: Direction): Reading[] {
  return north.signs.flatMap((latSign) =>
    east.signs.map((lonSign) => {
      const northSouth = north.signs.length > 1 && (latSign < 0 ? 'south' : 'north');
      const eastWest = east.signs.length > 1 && (lonSign < 0 ? 'west' : 'east');
      const southern = northSouth === 'south' && (eastWest === 'west' ? 'southWest' : 'south');
      return reading(lat * latSign, lon * lonSign, southern || eastWest || northSouth || undefined);
    }),
  );
}

/** What was meant if a minus was left out. */
function withLostSigns({ lat, lon }: Reading, north: Direction, east: Direction): Reading[] {
  return [
    east.isAssumed ? [reading(lat, -lon, 'west')] : [],
    north.isAssumed ? [reading(-lat, lon, 'south')] : [],
    north.isAssumed && east.isAssumed ? [reading(-lat, -lon, 'southWest')] : [],
  ].flat();
}

export function resolvePair(pair: Pair, context: QueryContext): Query {
  const flaw = flawOf(pair);
  if (flaw) return invalid(flaw);

  const { first, second } = pair;
  const [latitude, longitude] = isLongitudeFirst(pair) ? [second, first] : [first, second];
  const north = directionOf(latitude, longitude, context.language);
  const east = directionOf(longitude, latitude, context.language);
  const readings = signedReadings(sizeOf(latitude), sizeOf(longitude), north, east);
  const typed = readings[0]!;
  const isOrderAssumed = !axisOf(first) && !axisOf(second);
  const hasLetters = Boolean(first.hemisphere ?? second.hemisphere);
  const swapped = hasLetters ? [] : [reading(typed.lon, typed.lat, 'swapped')].filter(isOnEarth);

  if (Math.abs(typed.lat) > 90) {
    return invalid(isOrderAssumed && swapped.length > 0 ? 'swapped' : 'latitude-range', swapped);
  }
  if (Math.abs(typed.lon) > 180) {
    // Weather and ocean data count longitude eastward, from 0 to 360.
    const wrapped = reading(typed.lat, wrapLongitude(typed.lon), 'wrapped');
    return invalid('longitude-range', typed.lon > 0 && typed.lon <= 360 ? [wrapped] : []);
  }

  const choices = homeFirst(readings, context);
  const hasCrossedLabels = latitude.label === 'lon' || longitude.label === 'lat';
  const problem = hasCrossedLabels ? 'swapped' : (north.problem ?? east.problem);
  if (problem) return invalid(problem, choices);
  if (context.isNearHome(choices[0]!)) return located(choices);
  const slips = [...withLostSigns(typed, north, east), ...(isOrderAssumed ? swapped : [])];
  return located([...choices, ...slips.filter((slip) => context.isNearHome(slip))]);
}
