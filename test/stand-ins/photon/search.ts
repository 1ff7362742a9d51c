import { memoize } from '@/models/memoize';
import { fold } from '@/models/search/fold';

import abbreviations from './abbreviations.json';
import { type OsmPlace, readPlaces } from './places';
import { lazy } from '../lazy';

const ABBREVIATIONS: Partial<Record<string, string>> = abbreviations;

// In the units of prominence: 1 outweighs a population ten times as large.
const WHOLE_NAME_BONUS = 0.6;
const WHOLE_WORDS_BONUS = 1;
const SAME_START_BONUS = 1.5;

const regionNamesIn = memoize(
  (locale: string) => new Intl.DisplayNames(locale, { type: 'region' }),
);
export const countryName = (code: string, locale: string) => regionNamesIn(locale).of(code);

/** With a space on both sides of every word, `includes` finds a word or its start. */
const spaced = (text: string) => ` ${fold(text)} `;

const index = lazy(() => {
  const places = readPlaces();
  // Folding 200,000 names as one text is much quicker than folding each.
  const names = spaced(places.map(({ name }) => name).join(' \0 ')).split('\0');
  return places.map((place, position) => ({ place, name: names[position]! }));
});

const stateWords = memoize((state: string) => spaced(`${state} ${ABBREVIATIONS[state] ?? ''}`));
const countryWords = memoize((code: string) =>
  spaced([countryName(code, 'en'), countryName(code, 'fr'), code, ABBREVIATIONS[code]].join(' ')),
);

/** Best first. Each typed word must start a word of the name, state or country; one, of the name. */
export function search(text: string): OsmPlace[] {
  const typed = spaced(text);
  const starts = Array.from(new Set(typed.match(/ \S+/g)));
  return index()
    .filter(({ name }) => starts.some((start) => name.includes(start)))
    .flatMap(({ place, name }) => {
      const address = name + stateWords(place.state ?? '') + countryWords(place.countryCode);
      if (!starts.every((start) => address.includes(start))) return [];
      const score =
        place.prominence +
        (typed.includes(name) ? WHOLE_NAME_BONUS : 0) +
        (starts.every((start) => address.includes(`${start} `)) ? WHOLE_WORDS_BONUS : 0) +
        (name.startsWith(typed.trimEnd()) || typed.startsWith(name) ? SAME_START_BONUS : 0);
      return { place, score };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);
}
