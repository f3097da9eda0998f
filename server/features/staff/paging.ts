import { STAFF_PAGE_SIZE } from '@app/core/api/staff.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` is read with a limit of one more than a page, which shows whether another page follows. */
export function splitPage<Row>(rows: Row[], getCursor: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, STAFF_PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > items.length ? getCursor(lastItem) : null };
}
