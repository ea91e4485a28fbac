import {
  applyMapping,
  assignMeaning,
  buildSheetMappings,
  groupSheets,
  toggleSheet,
} from './mapping';

function buildSheet(index, meaningsByHeading, isIncluded = true) {
  const columns = Object.entries(meaningsByHeading).map(([heading, meaning]) => ({
    heading,
    meaning,
  }));
  return { index, isIncluded, columns };
}

const FABRIC = buildSheet(0, { Item: 'name', Price: 'pricePaid', Total: null });
const TRIMS = buildSheet(1, { Item: 'name', Price: 'pricePaid', Total: null });
const ORDERS = buildSheet(2, { Client: 'name' }, false);

test('included sheets with equal headings form one group', () => {
  const beads = buildSheet(3, { Bead: 'name' });

  expect(groupSheets([FABRIC, TRIMS, ORDERS, beads])).toEqual([[FABRIC, TRIMS], [beads]]);
});

test('a meaning moves to its new column in every sheet of the group', () => {
  const choice = { group: [FABRIC, TRIMS], columnIndex: 2, meaning: 'pricePaid' };

  expect(buildSheetMappings(assignMeaning([FABRIC, TRIMS, ORDERS], choice))).toEqual([
    { index: 0, columns: ['name', null, 'pricePaid'] },
    { index: 1, columns: ['name', null, 'pricePaid'] },
  ]);
});

test('a sheet that is switched on keeps its guessed meanings', () => {
  expect(buildSheetMappings(toggleSheet([ORDERS], 2))).toEqual([{ index: 2, columns: ['name'] }]);
});

test('a mapping overrides the layout of the previous response', () => {
  const mapping = { sheets: [{ index: 1, columns: ['name', 'unitPrice', null] }] };

  expect(buildSheetMappings(applyMapping([FABRIC, TRIMS], mapping))).toEqual(mapping.sheets);
});
