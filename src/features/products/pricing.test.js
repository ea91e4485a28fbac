import cases from '../../../cases/pricing.json';
import { USD } from '../../testing/currencies';
import {
  calculateEarnings,
  calculateHourlyRate,
  calculatePricing,
  getPriceStatus,
} from './pricing';

function buildProduct({ supplies, ...settings }) {
  const lines = supplies.map(({ qty, unit, supplyUnit, ...purchase }) => ({
    qty,
    unit,
    supply: { ...purchase, unit: supplyUnit },
  }));
  return { ...settings, supplies: lines };
}

const apron = buildProduct(cases.products[0].input);

test.each(cases.products)('calculatePricing passes the case: $name', ({ input, expected }) => {
  expect(calculatePricing(buildProduct(input), USD)).toMatchObject(expected);
});

test.each([
  [{ customPrice: null }, 'healthy'],
  [{ customPrice: '70.13' }, 'healthy'],
  [{ customPrice: '70.12' }, 'belowMargin'],
  [{ customPrice: '46.75' }, 'belowMargin'],
  [{ customPrice: '46.74' }, 'belowCost'],
  [{ customPrice: '50', feePct: '10' }, 'belowCost'],
])('getPriceStatus of %j is %s', (changes, expected) => {
  const pricing = calculatePricing({ ...apron, ...changes }, USD);

  expect(getPriceStatus({ ...changes, pricing })).toBe(expected);
});

test('calculateEarnings spreads the profit of a batch over its hours', () => {
  const product = { ...apron, batchSize: 2, customPrice: '30' };

  expect(calculateEarnings(product, calculatePricing(product, USD), USD)).toEqual({
    shortfall: '5.06',
    profitSharePct: '22',
    hourlyEarnings: '33.24',
  });
});

test('calculateEarnings omits ratios whose divisor is zero', () => {
  const product = { ...apron, labourMinutes: 0, customPrice: '0' };

  expect(calculateEarnings(product, calculatePricing(product, USD), USD)).toMatchObject({
    profitSharePct: null,
    hourlyEarnings: null,
  });
});

test('calculateHourlyRate divides the monthly income by the hours', () => {
  expect(calculateHourlyRate('2500', '120', USD)).toBe('20.83');
});
