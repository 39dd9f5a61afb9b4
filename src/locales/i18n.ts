// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first supported language in the rider's order of preference. */
export function selectLanguage(locales: Pick<Locale, 'languageCode'>[]): 'en' | 'pt-PT' {
  const locale = locales.find(({ languageCode }) => languageCode === 'en' || languageCode === 'pt');
  return locale?.languageCode === 'pt' ? 'pt-PT' : 'en';
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, 'pt-PT': { translation: pt } },
  lng: selectLanguage(getLocales()),
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
