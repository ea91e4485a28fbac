import cases from '../../cases/number-input.json';
import { formatDecimalInput, parseDecimalInput } from './numberInput';

test.each(cases)('parses "$text" in $locale', ({ text, locale, expected, expectedError }) => {
  const { value, error } = parseDecimalInput(text, locale);

  expect({ value, error }).toEqual({ value: expected, error: expectedError });
});

test('gives both readings of an ambiguous entry', () => {
  expect(parseDecimalInput('1,500', 'en-US').readings).toEqual(['1.5', '1500']);
});

test.each(['en-US', 'pt-BR'])('parses a value that it filled in, in %s', (locale) => {
  expect(parseDecimalInput(formatDecimalInput('1.125', locale), locale)).toEqual({
    value: '1.125',
  });
});
