import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; sentences: Record<string, string> };
  }
}

export const i18n = createInstance();

// The texts are bundled, so this has finished by the time it returns.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text as text; escaping would show "&amp;" in a name.
  interpolation: { escapeValue: false },
});

/**
 * Translates a whole English sentence from a schema or the server. The sentence is its own key in
 * the `sentences` namespace. It may quote a user, so nothing in it is read as a placeholder.
 */
export const translateMessage = (sentence: string): string =>
  i18n.t(sentence, {
    ns: 'sentences',
    defaultValue: sentence,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
