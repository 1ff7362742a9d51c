import en from './en.json';
import fr from './fr.json';
import { createTranslations } from './translations';

const flattenTranslations = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = (language) =>
  Object.fromEntries(
    flattenTranslations(language).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );

test('French has the keys and placeholders of English, and a plural for millions', () => {
  const english = getPlaceholdersByKey(en);
  const millions = Object.entries(english)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, placeholders]) => [key.replace(/_other$/, '_many'), placeholders]);
  expect(getPlaceholdersByKey(fr)).toEqual({ ...english, ...Object.fromEntries(millions) });
});

test('no string is blank, or calls anything safe', () => {
  const forbiddenPattern = /^\s*$|\bsafe|all.clear|sans danger|en sécurité|sécuritaire/i;
  expect(
    [...flattenTranslations(en), ...flattenTranslations(fr)].filter(([, text]) =>
      forbiddenPattern.test(text),
    ),
  ).toEqual([]);
});

test('French punctuation uses no-break spaces', () => {
  expect(flattenTranslations(fr).filter(([, text]) => / [:»%]|« /.test(text))).toEqual([]);
});

test('French counts zero as singular', () => {
  const t = createTranslations().getFixedT('fr-CA');
  expect([0, 1, 2, 1e6].map((count) => t('map.detectionsUnit', { count }))).toEqual([
    'détection',
    'détection',
    'détections',
    'détections',
  ]);
});
