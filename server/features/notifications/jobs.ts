import { implementJob, type Job } from '../../jobs/job.ts';
import { mailNotification, mailNotificationJob } from './mail.ts';

export const notificationsJobs: Job[] = [
  implementJob(mailNotificationJob, (context, { notificationId }) =>
    mailNotification(context, notificationId),
  ),
];
