import { useState } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

/** On Android, a scroll view passes itself and its style to its `refreshControl`. */
interface PullToRefreshProps extends Pick<
  RefreshControlProps,
  'children' | 'style' | 'progressViewOffset'
> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` whose spinner follows a pull, and never a background refetch. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
    />
  );
}
