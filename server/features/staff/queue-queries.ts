import {
  MAX_QUEUE_COUNT,
  queueNameSchema,
  type Overview,
  type QueueItem,
  type QueueName,
  type QueueQuery,
} from '@app/core/api/staff-queues.ts';
import { STAFF_PAGE_SIZE } from '@app/core/api/staff.ts';
import { addDays, countDaysBetween, getStartOfDay, toDay } from '@app/core/calendar.ts';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { maskBorrower, type BorrowerIdentity } from './masking.ts';
import { splitPage, type Page } from './paging.ts';
import { QUEUES, type Queue, type QueueRow } from './queues.ts';

type PageColumns = Omit<BorrowerIdentity, 'id'> & { cursor: string };

/** A cursor is `queuedAt` in microseconds, which a Date would round, and the row's id. */
const CURSOR = sql`(extract(epoch from "queuedAt") * 1000000)::bigint || '_' || item.id`;

function selectIsAfterCursor(cursor: string): RawBuilder<boolean> {
  const [microseconds, id] = cursor.split('_');
  const queuedAt = sql`timestamptz 'epoch' + ${microseconds}::bigint * interval '1 microsecond'`;
  return sql`("queuedAt", id) > (${queuedAt}, ${id}::uuid)`;
}

export async function readQueuePage<Row extends QueueRow>(
  context: Context,
  queue: Queue<Row>,
  { cursor, borrowerId }: QueueQuery,
): Promise<Page<QueueItem & Omit<Row & PageColumns, keyof (QueueRow & PageColumns)>>> {
  const { rows } = await sql<Row & PageColumns>`
    select item.*, ${CURSOR} as cursor,
      (select mobile from users where users.id = item."userId"),
      (select "fullName" from profiles where profiles."userId" = item."userId")
    from ${queue.selectRows(context.db)} as item
    where ${cursor === undefined ? sql`true` : selectIsAfterCursor(cursor)}
      and ${borrowerId === undefined ? sql`true` : sql`"userId" = ${borrowerId}`}
    order by "queuedAt", id
    limit ${STAFF_PAGE_SIZE + 1}
  `.execute(context.db);

  const page = splitPage(rows, (row) => row.cursor);
  const items = page.items.map(({ id, userId, queuedAt, fullName, mobile, cursor, ...details }) => {
    const queuedOn = toDay(queuedAt);
    return {
      ...details,
      id,
      borrower: maskBorrower({ id: userId, fullName, mobile }),
      queuedOn,
      daysLeft: countDaysBetween(getToday(context), addDays(queuedOn, queue.deadlineDays)),
    };
  });
  return { ...page, items };
}

function selectQueueCounts(
  context: Context,
  name: QueueName,
): RawBuilder<Overview['queues'][number]> {
  const queue: Queue = QUEUES[name];
  const overdueBefore = getStartOfDay(addDays(getToday(context), -queue.deadlineDays));
  // The ordering keeps the planner on the queue's index.
  const selectCount = (condition: RawBuilder<unknown>): RawBuilder<number> => sql`(
    select count(*) from (
      select from ${queue.selectRows(context.db)} as item
      where ${condition} order by "queuedAt", id limit ${MAX_QUEUE_COUNT}
    ) as counted
  )`;
  return jsonBuildObject({
    name: sql.lit(name),
    waitingCount: selectCount(sql`true`),
    overdueCount: selectCount(sql`"queuedAt" < ${overdueBefore}::timestamptz`),
  });
}

export async function getOverview(context: Context): Promise<Overview> {
  const queueCounts = queueNameSchema.options.map((name) => selectQueueCounts(context, name));
  const counts = await context.db
    .selectFrom('lenders')
    .select((eb) => [
      eb.fn.countAll<number>().as('activeLenderCount'),
      eb.fn<Overview['queues']>('json_build_array', queueCounts).as('queues'),
    ])
    .where('isActive', 'is', true)
    .executeTakeFirstOrThrow();
  return { ...counts, today: getToday(context) };
}
