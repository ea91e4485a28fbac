import { useEffect, useState } from 'react';

/** True until `timestamp`, when the component renders again. */
export function useIsFuture(timestamp) {
  const [passedTimestamp, setPassedTimestamp] = useState(null);
  useEffect(() => {
    if (!timestamp) return undefined;
    const timer = setTimeout(
      () => setPassedTimestamp(timestamp),
      Date.parse(timestamp) - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [timestamp]);
  return Boolean(timestamp) && timestamp !== passedTimestamp;
}
