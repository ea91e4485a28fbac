// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEVICE_LOCALE } from '../lib/region';
import { CATALOGS } from './catalogs';

const SOURCE_LANGUAGE = 'en';

export const LANGUAGES = Object.keys(CATALOGS);

function getPrimarySubtag(languageTag) {
  return languageTag.split('-')[0];
}

function isSameLanguage(firstTag, secondTag) {
  return getPrimarySubtag(firstTag) === getPrimarySubtag(secondTag);
}

/** The language before sign-in. */
export const DEVICE_LANGUAGE =
  LANGUAGES.find((language) => language === DEVICE_LOCALE) ??
  LANGUAGES.find((language) => isSameLanguage(language, DEVICE_LOCALE)) ??
  SOURCE_LANGUAGE;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEVICE_LANGUAGE,
  fallbackLng: SOURCE_LANGUAGE,
  defaultNS: 'common',
  fallbackNS: 'common',
  resources: CATALOGS,
  initAsync: false,
  // React renders values as text, and a member's text must not be read as `$t(key)`.
  interpolation: { escapeValue: false, skipOnVariables: true },
  saveMissing: __DEV__,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation: namespace=${namespace} key=${key}`),
});

/** The device's locale, unless it would spell months and weekdays in another language. */
export function getDateLocale() {
  return isSameLanguage(DEVICE_LOCALE, i18n.language) ? DEVICE_LOCALE : i18n.language;
}
