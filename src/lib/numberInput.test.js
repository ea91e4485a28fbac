import cases from '../../cases/number-input.json';
import { formatDecimalInput, parseDecimalInput, parseMoneyInput } from './numberInput';

function getSeparator(locale) {
  return (1.5).toLocaleString(locale)[1];
}

test.each(cases)('parses "$text" in $locale', ({ text, locale, expected, expectedError }) => {
  const { value, error } = parseDecimalInput(text, getSeparator(locale));

  expect({ value, error }).toEqual({ value: expected, error: expectedError });
});

test('gives both readings of an ambiguous entry', () => {
  expect(parseDecimalInput('1,500', '.').readings).toEqual(['1.5', '1500']);
});

test.each(['.', ','])('parses its own output with the separator "%s"', (separator) => {
  expect(parseDecimalInput(formatDecimalInput('1.125', separator), separator)).toEqual({
    value: '1.125',
  });
});

test.each([
  ['2,500', '.', '2500'],
  ['2.500', ',', '2500'],
  ['2,50', '.', '2.5'],
])('parses the amount "%s" with the separator "%s" as %s', (text, separator, expected) => {
  expect(parseMoneyInput(text, separator)).toEqual({ value: expected });
});
