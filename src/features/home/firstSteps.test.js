import { isStarting } from './firstSteps';

test.each([
  [true, { hasSentQuote: false, hasSales: false }],
  [false, { hasSentQuote: true, hasSales: false }],
  [false, { hasSentQuote: false, hasSales: true }],
])('isStarting is %s with %j', (expected, { hasSentQuote, hasSales }) => {
  expect(isStarting({ quotes: { hasSentQuote }, money: { hasSales } })).toBe(expected);
});
