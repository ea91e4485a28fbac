function loadWithLocale(modulePath, locale) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [locale],
    getCalendars: () => [{ timeZone: 'UTC' }],
  }));
  return jest.requireActual(modulePath);
}

test.each([
  ['es-MX-u-fw-mon-mu-celsius-ms-metric', 'es-MX'],
  ['zh-Hant-TW', 'zh-Hant-TW'],
])('the language tag %s gives the locale %s', (languageTag, expected) => {
  const { DEVICE_LOCALE } = loadWithLocale('./region', { languageTag });

  expect(DEVICE_LOCALE).toBe(expected);
});

test('a comma is decimal on an English phone whose region uses one', () => {
  const locale = { languageTag: 'en-US', decimalSeparator: ',' };
  const { parseDecimalInput } = loadWithLocale('./numberInput', locale);

  expect(parseDecimalInput('1,255')).toEqual({ value: '1.255' });
});
