import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button.tsx';
import { ListScreen, type ListScreenProps } from './list-screen.tsx';

interface PagedListScreenProps<Data, Item> extends Omit<
  ListScreenProps<Data, Item>,
  'renderListFooter' | 'onEndReached'
> {
  query: UseInfiniteQueryResult<Data>;
}

/** Loads the next page at the end of the list, or on a press of the button there. */
export function PagedListScreen<Data, Item>(props: PagedListScreenProps<Data, Item>): ReactNode {
  const { t } = useTranslation();
  const { query } = props;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <ListScreen
      {...props}
      renderListFooter={() =>
        query.hasNextPage && (
          <Button
            variant="link"
            label={t('showOlder')}
            isBusy={query.isFetchingNextPage}
            requiresNetwork
            onPress={loadNextPage}
          />
        )
      }
      onEndReached={loadNextPage}
    />
  );
}
