export const LANGUAGES = ['sk', 'cs', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, whatever the language of the interface. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  sk: 'Slovenčina',
  cs: 'Čeština',
  en: 'English',
};

export function getLanguageForLocale(locale: string): Language {
  const [languageCode] = locale.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}
