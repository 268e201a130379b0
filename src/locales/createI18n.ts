// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from './languages';
import {TRANSLATIONS} from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof TRANSLATIONS.en};
  }
}

/** Returns an instance that is ready to translate. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: {translation: TRANSLATIONS.en},
      ko: {translation: TRANSLATIONS.ko},
    },
    initAsync: false,
    // React Native renders plain text. A caller that writes HTML escapes it.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
