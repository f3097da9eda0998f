import { NOTIFICATION_PAGE_SIZE, type Notification } from '@app/core/api/notifications.ts';
import type { NotificationTemplate } from '@app/core/text/resources.ts';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getNow, runInTransaction, type Context } from '../../context.ts';
import { prepareRead, requireRow } from '../../db/batched-read.ts';
import {
  prepareQuery,
  type Operand,
  type Placeholders,
  type QueryContext,
} from '../../db/prepared-query.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { mailNotificationJob } from './mail.ts';

const REPORT_SUBJECT_KINDS: Notification['subject']['kind'][] = [
  'alerts',
  'check-score',
  'closed-loans',
  'report',
];

interface NewNotification
  extends Pick<Notification, 'subject'>, Partial<Pick<Notification, 'params'>> {
  /** Its `title` has no placeholders, because the title is all that goes out by e-mail. */
  template: NotificationTemplate;
}

type NotificationRow = Record<'userId' | 'params' | 'subject' | 'createdAt', string> &
  Pick<NewNotification, 'template'>;

const insertNotification = prepareQuery(({ db }, row: Placeholders<NotificationRow>) =>
  db
    .insertInto('notifications')
    .values(row)
    .returning((eb) => [
      'id',
      eb.selectFrom('users').select('email').where('users.id', '=', row.userId).as('email'),
    ]),
);

/** Writes the in-app notification, and queues its e-mail, in the caller's transaction. */
export function sendNotification(
  context: Context,
  userId: string,
  { template, params = {}, subject }: NewNotification,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { id, email } = requireRow(
      await insertNotification(context, {
        userId,
        template,
        params: JSON.stringify(params),
        subject: JSON.stringify(subject),
        createdAt: getNow(context),
      }),
    );
    if (email !== null)
      await enqueueJob(
        context,
        mailNotificationJob,
        { notificationId: id },
        { jobKey: `${mailNotificationJob.name}:${id}` },
      );
  });
}

export function selectUnreadCount(
  { db }: QueryContext,
  userId: Operand<string>,
): RawBuilder<number> {
  const countQuery = db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('isRead', 'is', false);
  return sql<number>`${countQuery}`;
}

const queryNotificationPage = prepareRead(
  (context, { userId, beforeId }: Placeholders<{ userId: string; beforeId: number }>) => {
    const pageQuery = context.db
      .selectFrom('notifications')
      .select(['id', 'template', 'params', 'subject', 'createdAt', 'isRead'])
      .where('userId', '=', userId)
      .where('id', '<', beforeId)
      .orderBy('id', 'desc')
      .limit(NOTIFICATION_PAGE_SIZE);
    return context.db.selectNoFrom([
      jsonArrayFrom(pageQuery).as('notifications'),
      selectUnreadCount(context, userId).as('unreadCount'),
    ]);
  },
);

export async function listNotifications(
  context: Context,
  userId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<{ notifications: Notification[]; unreadCount: number }> {
  return requireRow(await queryNotificationPage(context, { userId, beforeId }));
}

export async function markNotificationsRead(
  { db }: Context,
  userId: string,
  { fromId, toId }: { fromId: number; toId: number },
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', 'is', false)
    .where((eb) => eb.between('id', fromId, toId))
    .execute();
}

export async function deleteReportNotifications({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where(sql`subject ->> 'kind'`, 'in', REPORT_SUBJECT_KINDS)
    .execute();
}

/** For a record that is being deleted, because its notifications can quote it. */
export async function deleteSubjectNotifications(
  { db }: Context,
  userId: string,
  subject: Notification['subject'],
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where(sql<boolean>`subject = ${JSON.stringify(subject)}::jsonb`)
    .execute();
}
