import { mergeEdits, mergeText, pickChanges } from './mergeEdits';

const veil = { id: 'veil', qty: '1', price: '350' };
const comb = { id: 'comb', qty: '1', price: '20' };
const bow = { id: 'bow', qty: '2', price: '5' };

test('keeps changes to different fields', () => {
  const base = { name: 'Veil', notes: '' };

  const merged = mergeEdits(base, { ...base, name: 'Long veil' }, { ...base, notes: 'Ivory' });

  expect(merged).toEqual({ name: 'Long veil', notes: 'Ivory' });
});

test('prefers the edit when both changed a field', () => {
  expect(mergeEdits({ name: 'A' }, { name: 'B' }, { name: 'C' })).toEqual({ name: 'B' });
});

test('takes the fields of a group from one side', () => {
  const edited = { qty: '3', unit: 'm' };
  const options = { fieldGroups: [['qty', 'unit']] };

  const merged = mergeEdits({ qty: '2', unit: 'm' }, edited, { qty: '200', unit: 'cm' }, options);

  expect(merged).toEqual(edited);
});

test.each([
  ['added on both sides', [veil, bow], [veil, comb], [veil, comb, bow]],
  ['removed in the form', [], [veil, comb], [comb]],
  ['removed elsewhere', [veil, bow], [], [bow]],
  ['edited and removed elsewhere', [{ ...veil, qty: '2' }], [], [{ ...veil, qty: '2' }]],
  ['already stored by a lost save', [veil, bow], [veil, bow], [veil, bow]],
  [
    'edited on both sides',
    [{ ...veil, qty: '2' }],
    [{ ...veil, price: '360' }],
    [{ ...veil, qty: '2', price: '360' }],
  ],
])('merges lines that were %s', (_, edited, latest, expectedLines) => {
  const merged = mergeEdits({ lines: [veil] }, { lines: edited }, { lines: latest });

  expect(merged.lines).toEqual(expectedLines);
});

test('pickChanges omits unchanged fields', () => {
  expect(pickChanges(veil, { ...veil, qty: '2' })).toEqual({ qty: '2' });
});

test('a moved line keeps its index when another is added elsewhere', () => {
  const [first, second, added] = [{ id: 1 }, { id: 2 }, { id: 3 }];

  const merged = mergeEdits(
    { photos: [first, second] },
    { photos: [second, first] },
    { photos: [first, second, added] },
  );

  expect(merged.photos).toEqual([second, first, added]);
});

test.each([
  ['Ivory. No comb.', 'Ivory. Long.\nNo comb.'],
  ['White.', 'Ivory. Long.\nWhite.'],
  ['Ivory.', 'Ivory. Long.'],
])('mergeText keeps the latest text and the edit %j', (edited, expected) => {
  expect(mergeText('Ivory.', edited, 'Ivory. Long.')).toBe(expected);
});
