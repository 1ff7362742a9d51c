import type { Language } from '../language';
import { memoize } from '../memoize';
import { COUNTRIES, type Country } from './countries';
import { fold } from '../search/fold';

const sortedIn = memoize((language: Language) =>
  COUNTRIES.map((country) => ({ country, name: fold(country.names[language]) })).sort((a, b) =>
    a.name < b.name ? -1 : 1,
  ),
);

const namesOf = memoize(({ code, alpha2, names, aliases }: Country) =>
  [code, alpha2, ...Object.values(names), ...aliases].map(fold),
);

/** Matches codes and the names in every language. Exact matches lead, then those that begin so. */
export function searchCountries(text: string, language: Language): Country[] {
  const typed = fold(text);
  const wordStarts = typed.split(' ').map((word) => ` ${word}`);
  const ranks: Country[][] = [[], [], []];
  for (const { country, name } of sortedIn(language)) {
    const names = typed ? namesOf(country) : [''];
    if (!names.some((known) => wordStarts.every((start) => ` ${known}`.includes(start)))) continue;
    ranks[names.includes(typed) ? 0 : name.startsWith(typed) ? 1 : 2]!.push(country);
  }
  return ranks.flat();
}
