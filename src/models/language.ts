export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

const languageOfTag = (tag: string) => LANGUAGES.find((language) => tag.split('-')[0] === language);

/** The first of the device's languages that the app speaks, or else English. */
export function systemLanguage(deviceTags: readonly string[]): Language {
  return deviceTags.map(languageOfTag).find(Boolean) ?? 'en';
}

/** Numbers and dates follow the device's variety of the language, such as fr-CA, if it has one. */
export function localeFor(language: Language, deviceTags: readonly string[]): string {
  return deviceTags.find((tag) => languageOfTag(tag) === language) ?? language;
}
