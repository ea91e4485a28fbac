import { useDeferredValue } from 'react';

/** Mounts `children` in a background render, after the rest of the screen. For content below the fold. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
