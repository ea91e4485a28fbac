import businessCases from '../../../cases/business.json';
import cases from '../../../cases/pricing.json';
import { JPY, USD } from '../../testing/currencies';
import {
  calculateEarnings,
  calculateDirectCost,
  calculateRates,
  hasUnpaidTime,
  roundUpPrice,
  calculatePricing,
  getPriceStatus,
} from './pricing';

function buildProduct({ supplies, components = [], ...settings }) {
  const lines = supplies.map(({ qty, unit, supplyUnit, ...purchase }) => ({
    qty,
    unit,
    supply: { ...purchase, unit: supplyUnit },
  }));
  return { ...settings, supplies: lines, components: components.map(buildComponent) };
}

function buildComponent({ product, ...line }) {
  const { batchUnit = 'unit' } = product;
  return { ...line, product: { batchUnit, ...calculateDirectCost(buildProduct(product)) } };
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

test.each(businessCases.pricing)(
  'calculatePricing passes the case: $name',
  ({ product, currency, expected }) => {
    const pricing = calculatePricing(buildProduct(product), currency === 'JPY' ? JPY : USD);

    expect(pricing).toMatchObject(expected);
  },
);

test.each([
  ['600', '15.00'],
  ['9000', '100.00'],
  [null, '0.00'],
])('calculateRates turns bills of %s into %s percent', (monthlyBills, overheadPct) => {
  const month = { monthlyPay: '3000', monthlyHours: '140', monthlySupplySpending: '1000' };

  expect(calculateRates({ ...month, monthlyBills }, USD)).toEqual({
    hourlyRate: '21.43',
    overheadPct,
  });
});

test.each([
  ['4.12', USD, '4.50'],
  ['70.13', USD, '71.00'],
  ['71.00', USD, '71.00'],
  ['341.20', USD, '345.00'],
  ['2714', JPY, '2750'],
])('roundUpPrice rounds %s up', (price, currency, expected) => {
  expect(roundUpPrice(price, currency)).toBe(expected);
});

test('hasUnpaidTime finds the unpaid time of a component', () => {
  const components = [{ product: { minutes: '4/215', labour: '0' } }];

  expect(hasUnpaidTime({ ...apron, components })).toBe(true);
});
