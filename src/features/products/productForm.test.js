import { useSessionStore } from '../../session/store';
import {
  buildProductBody,
  buildProductValues,
  parseProductValues,
  switchLineUnit,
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
    photoId: 'photo',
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
    supplies: [{ supply: linen, qty: '1.125', unit: 'cm' }],
  });

  expect(buildProductBody(values)).toEqual({
    ...settings,
    supplies: [{ supplyId: 'linen', qty: '1.125', unit: 'cm' }],
  });
});

test.each([
  ['1.5', 'm', '150', 'cm'],
  ['35', 'cm', '0.35', 'm'],
  ['', 'm', '', 'cm'],
])('switchLineUnit turns "%s" %s into "%s" %s', (qty, unit, expectedQty, expectedUnit) => {
  expect(switchLineUnit({ supply: linen, qty, unit })).toMatchObject({
    qty: expectedQty,
    unit: expectedUnit,
  });
});
