// iOS presents a modal only from the topmost one, and not while another is being dismissed.
// This store tracks the mounted modals, so that dialogs, toasts and pickers can respect that.
import { create } from 'zustand';

// iOS reports no dismissal for a modal that it failed to present.
export const DISMISSAL_TIMEOUT_MS = 1000;

const useModalStack = create(() => ({ layerIds: [], closingIds: [] }));

function addId(listName, id) {
  useModalStack.setState((state) => ({ [listName]: [...state[listName], id] }));
  return () =>
    useModalStack.setState((state) => ({
      [listName]: state[listName].filter((otherId) => otherId !== id),
    }));
}

/** Each of these returns a function that removes `id` again. */
export const addLayer = (id) => addId('layerIds', id);
export const markLayerClosing = (id) => addId('closingIds', id);

export function useIsTopLayer(id) {
  return useModalStack(({ layerIds }) => layerIds[layerIds.length - 1] === id);
}

/** Resolve once no modal is being dismissed. */
export async function waitUntilModalsClosed() {
  // The caller may just have hidden a modal, which React has yet to commit.
  await new Promise((resolve) => setTimeout(resolve));
  if (useModalStack.getState().closingIds.length === 0) return;
  await new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, DISMISSAL_TIMEOUT_MS);
    const unsubscribe = useModalStack.subscribe(
      ({ closingIds }) => closingIds.length === 0 && stopWaiting(),
    );
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
