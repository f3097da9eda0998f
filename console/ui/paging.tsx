import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';

interface Paging {
  /** Undefined on the first page. */
  cursor: string | undefined;
  pageNumber: number;
  showNextPage: (cursor: string) => void;
  showPreviousPage: () => void;
}

/** Returns to the first page whenever `filterKey` changes. */
export function usePaging(filterKey: string): Paging {
  const [state, setState] = useState({ filterKey, cursors: [] as string[] });
  const cursors = state.filterKey === filterKey ? state.cursors : [];
  return {
    cursor: cursors.at(-1),
    pageNumber: cursors.length + 1,
    showNextPage: (cursor) => setState({ filterKey, cursors: [...cursors, cursor] }),
    showPreviousPage: () => setState({ filterKey, cursors: cursors.slice(0, -1) }),
  };
}

export function PagingButtons({
  paging,
  nextCursor,
}: {
  paging: Paging;
  nextCursor: string | null;
}): ReactNode {
  const isFirstPage = paging.pageNumber === 1;
  if (isFirstPage && nextCursor === null) return null;
  return (
    <Group justify="flex-end">
      <Button variant="default" disabled={isFirstPage} onClick={paging.showPreviousPage}>
        Previous
      </Button>
      <Text size="sm" c="dimmed">
        Page {paging.pageNumber}
      </Text>
      <Button
        variant="default"
        disabled={nextCursor === null}
        onClick={() => nextCursor && paging.showNextPage(nextCursor)}
      >
        Next
      </Button>
    </Group>
  );
}
