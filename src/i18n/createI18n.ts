// Hermes has no Intl.PluralRules, without which Slovak and Czech plurals are silently wrong.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import { resources } from './resources';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
