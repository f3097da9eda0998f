import type { NotificationSubject } from '@app/core/api/notifications.ts';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { defineJobType } from '../../jobs/job.ts';
import { getTranslator, translateKey } from '../../translator.ts';

export const mailNotificationJob = defineJobType({
  name: 'mail-notification',
  payloadSchema: z.object({ notificationId: z.number() }),
  maxAttempts: 4,
});

type EmailToggle = 'emailCreditAlerts' | 'emailApplicationUpdates';

/** Mail about the account's security or consent has no toggle. */
const TOGGLE_BY_SUBJECT: Record<NotificationSubject['kind'], EmailToggle | null> = {
  alerts: 'emailCreditAlerts',
  report: 'emailCreditAlerts',
  'check-score': 'emailCreditAlerts',
  'closed-loans': 'emailCreditAlerts',
  dispute: 'emailCreditAlerts',
  application: 'emailApplicationUpdates',
  documents: 'emailApplicationUpdates',
  complaint: 'emailApplicationUpdates',
  profile: null,
  privacy: null,
};

/** Reads the address and toggles on each attempt, so a change also stops queued mail. */
export async function mailNotification(
  { db, ports }: Context,
  notificationId: number,
): Promise<void> {
  const notification = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select([
      'template',
      'subject',
      'email',
      'language',
      'emailCreditAlerts',
      'emailApplicationUpdates',
    ])
    .where('notifications.id', '=', notificationId)
    .where('isMailed', 'is', false)
    .where('purgeOn', 'is', null)
    .executeTakeFirst();
  if (!notification?.email) return;
  const toggle = TOGGLE_BY_SUBJECT[notification.subject.kind];
  if (toggle !== null && !notification[toggle]) return;

  const title = translateKey(notification.language, `${notification.template}.title`);
  const text = getTranslator(notification.language, 'mail')('notificationBody', { title });
  await ports.mailer.send({ to: notification.email, subject: title, text });
  await db
    .updateTable('notifications')
    .set({ isMailed: true })
    .where('id', '=', notificationId)
    .execute();
}
