import { useCallback, useEffect, useRef } from 'react';

/** A function with a constant identity that calls the latest `callback`. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
