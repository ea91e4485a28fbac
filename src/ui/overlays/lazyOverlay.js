import { useState } from 'react';

/** False until `isOpen` is first true. */
export function useHasOpened(isOpen) {
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  return hasOpened;
}

/** Wrap `Overlay` so that it mounts when `visible` is first true, and not with its screen. */
export function createLazyOverlay(Overlay) {
  return function LazyOverlay(props) {
    return useHasOpened(props.visible) ? <Overlay {...props} /> : null;
  };
}
