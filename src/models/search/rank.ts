import { fold } from './fold';
import { matchesText } from './match';
import { isStreetLevel, type Place } from './place';

/**
 * The chosen country counts for less than a kind or a typed region, so Paris in France comes above
 * a Paris Street at home, and "Jasper Indiana" is not answered with Alberta.
 */
const POINTS = { settlementOrOutdoors: 3, everyWord: 3, exactName: 2, home: 2 };

function score(place: Place, text: string, homeAlpha2: string | undefined): number {
  const hasEveryWord = matchesText([place.name, place.region, place.country].join(' '), text);
  // A region typed after the name leaves the name exact.
  const isExact = `${fold(text)} `.startsWith(`${fold(place.name)} `) && hasEveryWord;
  const isHome = homeAlpha2 !== undefined && place.countryAlpha2 === homeAlpha2;
  return (
    (isStreetLevel(place) ? 0 : POINTS.settlementOrOutdoors) +
    (hasEveryWord ? POINTS.everyWord : 0) +
    (isExact ? POINTS.exactName : 0) +
    (isHome ? POINTS.home : 0)
  );
}

/** Best first. Equals keep the geocoder's order, which reflects how well known they are. */
export function rankPlaces(
  places: readonly Place[],
  text: string,
  homeAlpha2: string | undefined,
): Place[] {
  return places
    .map((place, index) => ({ place, index, points: score(place, text, homeAlpha2) }))
    .sort((a, b) => b.points - a.points || a.index - b.index)
    .map(({ place }) => place);
}
