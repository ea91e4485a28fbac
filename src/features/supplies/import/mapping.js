/** @typedef {import('../../../api/schema').components['schemas']['SheetLayout']} SheetLayout */

/** The `sheets` of a layout, as the member's `mapping` reads them before the server responds. */
export function applyMapping(sheets, mapping) {
  if (!mapping.sheets) return sheets;
  return sheets.map((sheet) => {
    const chosenSheet = mapping.sheets.find(({ index }) => index === sheet.index);
    if (!chosenSheet) return { ...sheet, isIncluded: false };
    const columns = sheet.columns.map((column, index) => ({
      ...column,
      meaning: chosenSheet.columns[index] ?? null,
    }));
    return { ...sheet, isIncluded: true, columns };
  });
}

/** The `sheets` field of a mapping. */
export function buildSheetMappings(sheets) {
  return sheets
    .filter(({ isIncluded }) => isIncluded)
    .map(({ index, columns }) => ({ index, columns: columns.map(({ meaning }) => meaning) }));
}

/** @returns {SheetLayout[][]} The included sheets, grouped by equal headings. */
export function groupSheets(sheets) {
  const groups = new Map();
  for (const sheet of sheets.filter(({ isIncluded }) => isIncluded)) {
    const key = JSON.stringify(sheet.columns.map(({ heading }) => heading));
    groups.set(key, [...(groups.get(key) ?? []), sheet]);
  }
  return [...groups.values()];
}

export function toggleSheet(sheets, sheetIndex) {
  return sheets.map((sheet) =>
    sheet.index === sheetIndex ? { ...sheet, isIncluded: !sheet.isIncluded } : sheet,
  );
}

/** Give `meaning` to a column of every sheet in `group`, and take it from any other column. */
export function assignMeaning(sheets, { group, columnIndex, meaning }) {
  const meanings = group[0].columns.map((column, index) => {
    if (index === columnIndex) return meaning;
    return column.meaning === meaning ? null : column.meaning;
  });
  return sheets.map((sheet) => {
    if (!group.some(({ index }) => index === sheet.index)) return sheet;
    const columns = sheet.columns.map((column, index) => ({ ...column, meaning: meanings[index] }));
    return { ...sheet, columns };
  });
}
