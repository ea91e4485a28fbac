import { getCalendars, getLocales } from 'expo-localization';

/** Android appends regional preferences, as in `es-MX-u-fw-mon`, which Hermes resolves to `es`. */
function removeExtensions(languageTag) {
  return languageTag.replace(/-[a-z]-.*$/i, '');
}

/** The device's number format, currency and time zone. */
export function getDeviceRegion() {
  const [locale] = getLocales();
  return {
    locale: removeExtensions(locale.languageTag),
    currency: locale.currencyCode,
    timeZone: getCalendars()[0].timeZone,
  };
}

export const DEVICE_LOCALE = removeExtensions(getLocales()[0].languageTag);

/** The separator on the keypad. It follows the device's region, which can differ from its language's. */
export const DEVICE_DECIMAL_SEPARATOR = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** Whether yards, pounds and gallons are the everyday units of the device's region. */
export const HAS_US_UNITS = ['US', 'LR', 'MM'].includes(getLocales()[0].regionCode);
