// Three-way merge of form values. `base` is what the form started from, `edited` what it holds now
// and `latest` what is stored. The fields of one of `fieldGroups` change together, as a quantity and
// its unit do.

export function isSameValue(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The fields of `edited` that differ from `base`, with the other fields of their groups. */
export function pickChanges(base, edited, fieldGroups = []) {
  const isChanged = (name) => !isSameValue(base[name], edited[name]);
  const getGroup = (name) => fieldGroups.find((group) => group.includes(name)) ?? [name];
  return Object.fromEntries(
    Object.entries(edited).filter(([name]) => getGroup(name).some(isChanged)),
  );
}

/** Whether `editedIds` differ from `baseIds` by more than removals and additions at the end. */
function isReordered(baseIds, editedIds) {
  const keptIds = baseIds.filter((id) => editedIds.includes(id));
  return keptIds.some((id, index) => id !== editedIds[index]);
}

/**
 * Lines keep the stored order, followed by the added ones, unless the edit moved a line.
 * An edit outranks a removal elsewhere.
 */
function mergeLines(base, edited, latest, options) {
  const { getLineId = (line) => line.id } = options;
  const [baseById, editedById, latestById] = [base, edited, latest].map(
    (lines) => new Map(lines.map((line) => [getLineId(line), line])),
  );
  const editedIds = [...editedById.keys()];
  const leadingIds = isReordered([...baseById.keys()], editedIds) ? editedIds : [];
  const ids = new Set([...leadingIds, ...latestById.keys(), ...editedIds]);
  return [...ids].flatMap((id) => {
    const [baseLine, editedLine, latestLine] = [baseById, editedById, latestById].map((lines) =>
      lines.get(id),
    );
    if (!editedLine) return baseLine ? [] : [latestLine];
    if (!latestLine) return isSameValue(baseLine, editedLine) ? [] : [editedLine];
    return [mergeEdits(baseLine ?? {}, editedLine, latestLine, options)];
  });
}

/**
 * `latest` with the changes from `base` to `edited` on top. An array holds lines.
 * @param {{fieldGroups?: string[][], getLineId?: (line: object) => string}} [options]
 */
export function mergeEdits(base, edited, latest, options = {}) {
  const merged = { ...latest };
  for (const [name, value] of Object.entries(pickChanges(base, edited, options.fieldGroups))) {
    merged[name] = Array.isArray(value)
      ? mergeLines(base[name], value, latest[name], options)
      : value;
  }
  return merged;
}

/** `latest`, followed by what `edited` adds to `base`, or by all of `edited` if it rewrites `base`. */
export function mergeText(base, edited, latest) {
  const addition = edited.startsWith(base) ? edited.slice(base.length).trim() : edited;
  return [latest, addition].filter(Boolean).join('\n');
}
