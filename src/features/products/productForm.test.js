import { useSessionStore } from '../../session/store';
import {
  buildProductBody,
  buildProductValues,
  parseProductValues,
  listUnitChoices,
  scaleProductValues,
} from './productForm';

useSessionStore.setState({ member: { currency: 'USD', currencyDecimals: 2 } });

const linen = { id: 'linen', unit: 'm', purchaseQty: '2', purchasePrice: '30.00' };
const emptyValues = buildProductValues({});

test.each([
  [{ hours: '1', minutes: '30' }, 90],
  [{ hours: '1,25', minutes: '' }, 75],
  [{ hours: '', minutes: '150' }, 150],
])('parseProductValues reads %j as %d minutes', (time, expected) => {
  expect(parseProductValues({ ...emptyValues, ...time }).labourMinutes).toBe(expected);
});

test.each([{ feePct: '100' }, { batchSize: '0' }, { hourlyRate: '1.505' }, { minutes: '1.5' }])(
  'parseProductValues returns null for %j',
  (changes) => {
    expect(parseProductValues({ ...emptyValues, ...changes })).toBeNull();
  },
);

test('a stored product is saved unchanged', () => {
  const settings = {
    name: 'Apron',
    description: 'Washed linen',
    batchUnit: 'unit',
    wholesalePrice: '40.5',
    components: [],
    labourMinutes: 246,
    hourlyRate: '20.5',
    overheadPct: '0',
    marginPct: '50',
    batchSize: 6,
    wastePct: '5',
    feePct: '6.5',
    customPrice: '0',
  };
  const values = buildProductValues({
    ...settings,
    photos: [{ id: 'photo', url: '/uploads/photo' }],
    supplies: [{ supply: linen, qty: '1.125', unit: 'cm' }],
  });

  expect(buildProductBody(values)).toEqual({
    ...settings,
    photoIds: ['photo'],
    supplies: [{ supplyId: 'linen', qty: '1.125', unit: 'cm' }],
  });
});

test.each([
  ['1.5', 'm', '150', 'cm'],
  ['35', 'cm', '0.35', 'm'],
  ['', 'm', '', 'cm'],
])('listUnitChoices turns "%s" %s into "%s" %s', (qty, unit, expectedQty, expectedUnit) => {
  expect(listUnitChoices({ qty, unit })).toContainEqual({ qty: expectedQty, unit: expectedUnit });
});

test('listUnitChoices omits a unit in which the form would refuse the quantity', () => {
  expect(listUnitChoices({ qty: '0.01', unit: 'g' }).map(({ unit }) => unit)).toEqual(['oz']);
});

test('a batch takes decimals unless it is in pieces', () => {
  const values = { ...emptyValues, batchSize: '2.15', batchUnit: 'kg' };

  expect(parseProductValues(values).batchSize).toBe('2.15');
});

test('scaleProductValues scales the quantities and drops the own price', () => {
  const supplies = [{ supply: linen, qty: '1.5', unit: 'm' }];

  const scaled = scaleProductValues({ ...emptyValues, supplies, customPrice: '70' }, '125');

  expect(scaled).toMatchObject({ supplies: [{ qty: '1.875' }], customPrice: '' });
});

test.each([
  ['1', '40', '1'],
  ['1', '125', '1'],
  ['24', '125', '30'],
  ['0.5', '50', '0.25'],
])('scaleProductValues makes %s pieces at %s percent %s', (qty, percentage, expected) => {
  const supplies = [{ supply: { id: 'jar' }, qty, unit: 'unit' }];

  const scaled = scaleProductValues({ ...emptyValues, supplies }, percentage);

  expect(scaled.supplies[0].qty).toBe(expected);
});
