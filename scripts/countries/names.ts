import english from 'cldr-localenames-full/main/en/territories.json';
import french from 'cldr-localenames-full/main/fr/territories.json';
import { getName } from 'i18n-iso-countries';

import type { Country } from '@/models/countries/countries';
import { type Language, LANGUAGES } from '@/models/language';
import { fold } from '@/models/search/fold';

/** Unicode CLDR's names, under keys such as `TR` and `TR-alt-variant`. */
const EVERYDAY_NAMES: Record<Language, Record<string, string>> = {
  en: english.main.en.localeDisplayNames.territories,
  fr: french.main.fr.localeDisplayNames.territories,
};

/** "Hong Kong" rather than "Hong Kong SAR China". */
const KNOWN_BY_SHORT_NAME = ['HK', 'MO'];

function otherNames(alpha2: string, language: Language): string[] {
  const variants = Object.entries(EVERYDAY_NAMES[language])
    .filter(([key]) => key.startsWith(`${alpha2}-alt-`))
    .map(([, name]) => name);
  return [...variants, ...(getName(alpha2, language, { select: 'all' }) ?? [])];
}

export function namesOf(alpha2: string): Pick<Country, 'names' | 'aliases'> {
  const key = KNOWN_BY_SHORT_NAME.includes(alpha2) ? `${alpha2}-alt-short` : alpha2;
  const names = { en: EVERYDAY_NAMES.en[key]!, fr: EVERYDAY_NAMES.fr[key]! };
  const searchable = new Set(Object.values(names).map(fold));
  const aliases: string[] = [];
  for (const alias of LANGUAGES.flatMap((language) => otherNames(alpha2, language))) {
    if (!searchable.has(fold(alias))) aliases.push(alias);
    searchable.add(fold(alias));
  }
  return { names, aliases };
}
