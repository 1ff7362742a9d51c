// Hermes has no Intl.PluralRules, without which French plurals come out wrong.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import en from './en.json';
import fr from './fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslations(): i18n {
  const translations = createInstance();
  void translations.init({
    resources: { en: { translation: en }, fr: { translation: fr } },
    fallbackLng: 'en',
    initAsync: false,
    // React shows text as text, so escaping would only garble names such as L'Anse-Saint-Jean.
    interpolation: { escapeValue: false },
  });
  return translations;
}
