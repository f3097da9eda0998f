import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Stack } from '../layout.tsx';
import type { Spacing } from '../theme.ts';
import { Frame } from './frame.tsx';
import { getDisplayData, QueryContent } from './query-content.tsx';
import { getFrameProps, type QueryFrameProps } from './query-screen.tsx';
import { useScrollProps } from './use-scroll-props.tsx';

export interface ListScreenProps<Data, Item> extends QueryFrameProps<Data> {
  getItems: (data: Data) => readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  renderListHeader?: (data: Data) => ReactNode;
  renderListFooter?: (data: Data) => ReactNode;
  emptyState?: ReactElement;
  gap?: Spacing;
  onEndReached?: () => void;
}

/** A `QueryScreen` for long lists, which mounts only the rows near the viewport. */
export function ListScreen<Data, Item>({
  getItems,
  getKey,
  renderItem,
  renderListHeader,
  renderListFooter,
  emptyState,
  gap = 'md',
  onEndReached,
  ...props
}: ListScreenProps<Data, Item>): ReactNode {
  const data = getDisplayData(props.query);
  const scrollProps = useScrollProps(gap, props.query.refetch);
  const hasData = data !== undefined;
  const listHeader = (
    <Stack>
      <QueryContent query={props.query}>
        {(loadedData) => renderListHeader?.(loadedData)}
      </QueryContent>
    </Stack>
  );

  return (
    <Frame {...getFrameProps(props)}>
      <FlatList
        {...scrollProps}
        data={hasData ? getItems(data) : []}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={!hasData || renderListHeader ? listHeader : undefined}
        ListEmptyComponent={hasData ? emptyState : undefined}
        ListFooterComponent={hasData ? <Stack>{renderListFooter?.(data)}</Stack> : undefined}
        onEndReached={onEndReached}
      />
    </Frame>
  );
}
