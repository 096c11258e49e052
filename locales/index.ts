import { createInstance } from 'i18next';

import auth from './en/auth.json';
import common from './en/common.json';

export const englishResources = { auth, common };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Shared by the app and the functions. Components read it through `useTranslation`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // The output is native text, never HTML.
  interpolation: { escapeValue: false },
});
