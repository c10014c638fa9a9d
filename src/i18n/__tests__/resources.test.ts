import { createI18n, getLanguageForLocale, translateErrorCode } from '..';
import { resources } from '../resources';

// Slovak and Czech use `many` only for fractions, which no count in the app can be.
const PLURAL_FORMS = {
  en: ['one', 'other'],
  sk: ['one', 'few', 'other'],
  cs: ['one', 'few', 'other'],
};
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

const getEntries = language => flattenEntries(resources[language].translation);

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    getEntries(language).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      new Set(text.match(/{{(?!count}})\w+}}/g)),
    ]),
  );
}

it.each(['sk', 'cs'])('%s has the keys and placeholders of English', language => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it.each(['en', 'sk', 'cs'])('%s has every plural form', language => {
  const keys = getEntries(language).map(([key]) => key);
  const expectedKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => PLURAL_FORMS[language].map(form => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

it.each([
  [1, '1 pieseň'],
  [3, '3 piesne'],
  [5, '5 piesní'],
])('selects the Slovak plural for %i', (count, expectedText) => {
  expect(createI18n('sk').t('songs.songCount', { count })).toBe(expectedText);
});

it.each([
  ['sk-SK', 'sk'],
  ['cs_CZ', 'cs'],
  ['de-DE', 'en'],
])('maps the locale %s to %s', (locale, expectedLanguage) => {
  expect(getLanguageForLocale(locale)).toBe(expectedLanguage);
});

it('translates an unknown error code as a generic failure', () => {
  const { t } = createI18n('en');

  expect(translateErrorCode(t, 'added_later')).toBe(t('errors.unknown'));
});
