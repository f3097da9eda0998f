import type { ReactNode } from 'react';
import type { FrameProps } from './frame.tsx';
import { getDisplayData, QueryContent, type ScreenQuery } from './query-content.tsx';
import { Screen } from './screen.tsx';

export interface QueryFrameProps<Data> extends Pick<FrameProps, 'title' | 'kind' | 'headerAction'> {
  query: ScreenQuery<Data>;
  renderFooter?: (data: Data) => ReactNode;
}

export function getFrameProps<Data>({
  query,
  renderFooter,
  ...headerProps
}: QueryFrameProps<Data>): Omit<FrameProps, 'children'> {
  const data = getDisplayData(query);
  // Without data, QueryContent fills the screen with the offline or error state.
  if (data === undefined) return { ...headerProps, hasOfflineBanner: false };
  return {
    ...headerProps,
    updatedAt: query.dataUpdatedAt || undefined,
    hasRefreshFailed: Boolean(query.error),
    footer: renderFooter?.(data),
  };
}

interface QueryScreenProps<Data> extends QueryFrameProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A screen with the loading, error and offline states and the pull to refresh of one query. */
export function QueryScreen<Data>({ children, ...props }: QueryScreenProps<Data>): ReactNode {
  return (
    <Screen {...getFrameProps(props)} onRefresh={props.query.refetch}>
      <QueryContent query={props.query}>{children}</QueryContent>
    </Screen>
  );
}
