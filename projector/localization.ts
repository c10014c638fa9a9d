import {
  getLanguageForLocale,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../src/i18n/languages';
import { createTextElement, getElement } from './dom';
import { type StringKey, STRINGS } from './strings';

/** Fills every element that has a `data-string` attribute, in the language of the document. */
export function renderStrings(): void {
  const strings = STRINGS[getLanguageForLocale(document.documentElement.lang)];
  for (const element of document.querySelectorAll<HTMLElement>('[data-string]')) {
    element.textContent = strings[element.dataset.string as StringKey] ?? '';
  }
  getElement('id-input').ariaLabel = strings.inputLabel;
}

export function setLanguage(selectedLanguage: Language): void {
  document.documentElement.lang = selectedLanguage;
  renderStrings();

  const buttons = LANGUAGES.map(language => {
    const button = createTextElement('button', LANGUAGE_NAMES[language]);
    button.setAttribute('type', 'button');
    button.ariaPressed = String(language === selectedLanguage);
    button.addEventListener('click', () => setLanguage(language));
    return button;
  });
  getElement('languages').replaceChildren(...buttons);
  getElement('id-input').focus();
}
