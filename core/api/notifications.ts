import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from './endpoint.ts';
import { idSchema, timestampSchema } from './fields.ts';

export const NOTIFICATION_PAGE_SIZE = 50;

/** What a notification opens. */
const notificationSubjectSchema = z.union([
  z.object({ kind: z.enum(['application', 'dispute', 'complaint']), id: idSchema }),
  z.object({
    kind: z.enum([
      'alerts',
      'report',
      'check-score',
      'closed-loans',
      'documents',
      'profile',
      'privacy',
    ]),
  }),
]);
export type NotificationSubject = z.infer<typeof notificationSubjectSchema>;

const notificationSchema = z.object({
  /** Increases with each notification. */
  id: z.number(),
  /** The text key that holds `title` and `body`, such as `alerts:notifications.raised`. */
  template: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  subject: notificationSubjectSchema,
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

const notificationIdField = z.coerce.number<number>().int().positive();

export const notificationsApi = {
  listNotifications: defineEndpoint({
    method: 'get',
    path: '/v1/notifications',
    summary: 'List a page of the inbox, newest first',
    access: 'borrower',
    query: z.object({ beforeId: notificationIdField.optional() }),
    response: z.object({ notifications: z.array(notificationSchema), unreadCount: z.number() }),
  }),
  markNotificationsRead: defineEndpoint({
    method: 'post',
    path: '/v1/notifications/read',
    summary: 'Mark the notifications in an inclusive range of ids as read',
    access: 'borrower',
    body: z.object({ fromId: z.int().positive(), toId: z.int().positive() }),
    response: emptyResponseSchema,
  }),
};
