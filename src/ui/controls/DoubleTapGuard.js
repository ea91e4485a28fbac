import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './useAction';

/**
 * For controls that take the position of the one just tapped. They ignore touches for a moment after
 * they appear, and after each change of the string `stateKey`.
 */
export function DoubleTapGuard({ stateKey, children }) {
  const [settledKey, setSettledKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stateKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [stateKey]);
  return (
    <View className={settledKey === stateKey ? 'pointer-events-auto' : 'pointer-events-none'}>
      {children}
    </View>
  );
}
