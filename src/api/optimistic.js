// Values that show at once and are saved behind. The query cache holds only what the server
// returned, so a failure rolls back by dropping the pending value.
import { noop, notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

const NO_CHANGES = {};

/** For each kind, such as `favourite`, the pending `{value}` of each record id. */
const usePendingStore = create(() => ({}));
const queues = new Map();

function getChange(kind, id) {
  return usePendingStore.getState()[kind]?.[id];
}

function setChange(kind, id, change) {
  usePendingStore.setState((state) => {
    const { [id]: previous, ...others } = state[kind] ?? NO_CHANGES;
    return { [kind]: change ? { ...others, [id]: change } : others };
  });
}

/**
 * Show `value` until `save()` settles, which must leave its result in the cache. The saves of one
 * `kind` run in turn, and one that a later value replaced before its turn is skipped.
 */
export function saveOptimistically({ kind, id, value }, save) {
  const change = { value };
  const isLatest = () => getChange(kind, id) === change;
  setChange(kind, id, change);
  const saving = Promise.resolve(queues.get(kind)).then(() => (isLatest() ? save() : undefined));
  queues.set(kind, saving.catch(noop));
  // Scheduled behind the cache's own notifications, so that the old value never shows in between.
  return saving.finally(() => notifyManager.schedule(() => isLatest() && setChange(kind, id)));
}

/** The pending value of a record, or else `storedValue`. */
export function useOptimisticValue(kind, id, storedValue) {
  const change = usePendingStore((state) => state[kind]?.[id]);
  return change ? change.value : storedValue;
}

/** @returns {(id: string, storedValue: any) => any} `useOptimisticValue` for the rows of a list. */
export function useOptimisticValues(kind) {
  const changes = usePendingStore((state) => state[kind] ?? NO_CHANGES);
  return (id, storedValue) => (changes[id] ? changes[id].value : storedValue);
}

/** Saves that have not started are dropped. */
export function clearPendingValues() {
  usePendingStore.setState({}, true);
  queues.clear();
}
