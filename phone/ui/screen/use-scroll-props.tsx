import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useIsOnline } from '../../api/use-is-online.ts';
import { SPACING, useTheme, type Spacing } from '../theme.ts';

type ScrollProps = Pick<
  ScrollViewProps,
  'tabIndex' | 'keyboardShouldPersistTaps' | 'contentContainerStyle' | 'refreshControl'
>;

/** The padding, keyboard handling and pull to refresh that every scrolling screen shares. */
export function useScrollProps(gap: Spacing, onRefresh?: () => Promise<unknown>): ScrollProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  // Not the query's `isRefetching`, which would show the spinner on every background poll.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      gap: SPACING[gap],
      paddingTop: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.xl,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={startRefresh}
        colors={[colors.action]}
        tintColor={colors.action}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
