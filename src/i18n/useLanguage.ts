import { useTranslation } from 'react-i18next';

import { getLanguageForLocale, type Language } from './languages';

export function useLanguage(): Language {
  return getLanguageForLocale(useTranslation().i18n.language);
}
