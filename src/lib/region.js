import { getCalendars, getLocales } from 'expo-localization';

/** The device's number format, currency and time zone. */
export function getDeviceRegion() {
  const [locale] = getLocales();
  return {
    locale: locale.languageTag,
    currency: locale.currencyCode,
    timeZone: getCalendars()[0].timeZone,
  };
}

export const DEVICE_LOCALE = getLocales()[0].languageTag;
