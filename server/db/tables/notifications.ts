import type { Notification } from '@app/core/api/notifications.ts';
import type { NotificationTemplate } from '@app/core/text/resources.ts';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../columns.ts';

export interface NotificationsTables {
  notifications: {
    id: Generated<number>;
    userId: string;
    template: NotificationTemplate;
    params: Json<Notification['params']>;
    subject: Json<Notification['subject']>;
    isRead: Generated<boolean>;
    isMailed: Generated<boolean>;
    createdAt: Timestamp;
  };
}
