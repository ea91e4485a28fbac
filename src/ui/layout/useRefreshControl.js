import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { useColors } from '../theme';

/** The `refreshControl` of a scroll view. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.secondary}
      colors={[colors['accent-text']]}
      progressBackgroundColor={colors.surface}
    />
  );
}
