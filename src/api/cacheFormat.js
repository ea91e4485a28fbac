// The stored query cache: a header, then one query on each line, the most recently updated first.
import { MAX_CACHE_AGE_MS } from './queryClient';

export const MAX_CACHE_LENGTH = 2_000_000;
// A refresh requests each cached page of a list in turn.
const MAX_PAGE_COUNT = 4;

// Restored data is refetched on first use. No update has been counted until then.
const RESTORED_STATE = {
  status: 'success',
  error: null,
  isInvalidated: true,
  dataUpdateCount: 0,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
};

export function isExpired({ state }) {
  return state.data !== undefined && Date.now() - state.dataUpdatedAt > MAX_CACHE_AGE_MS;
}

function limitPages(data) {
  if (!data?.pageParams) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Queries that exceed `MAX_CACHE_LENGTH` are left out, the least recently updated first. */
export function serializeCache({ clientState, ...header }) {
  const lines = [JSON.stringify(header)];
  let remainingLength = MAX_CACHE_LENGTH - lines[0].length;
  const queries = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const { state, ...query } of queries) {
    const { data, dataUpdatedAt } = state;
    const line = JSON.stringify({ ...query, state: { data: limitPages(data), dataUpdatedAt } });
    if (line.length >= remainingLength) continue;
    lines.push(line);
    remainingLength -= line.length + 1;
  }
  return lines.join('\n');
}

/** @returns The persisted client, or undefined if `text` is corrupt or cut short. */
export function deserializeCache(text) {
  try {
    const [header, ...storedQueries] = text.split('\n').map((line) => JSON.parse(line));
    const queries = storedQueries
      .filter((query) => !isExpired(query))
      .map((query) => ({ ...query, state: { ...RESTORED_STATE, ...query.state } }));
    return { ...header, clientState: { queries } };
  } catch {
    return undefined;
  }
}
