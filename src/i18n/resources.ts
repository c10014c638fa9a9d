import { cs } from './locales/cs';
import { en } from './locales/en';
import { sk } from './locales/sk';

export const resources = {
  sk: { translation: sk },
  cs: { translation: cs },
  en: { translation: en },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
