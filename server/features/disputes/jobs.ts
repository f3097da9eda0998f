import { implementSweep, type Job } from '../../jobs/job.ts';
import { notifyOverdueDisputes } from './overdue.ts';
import { deleteExpiredDisputes } from './retention.ts';

export const disputesJobs: Job[] = [
  implementSweep('notify-overdue-disputes', notifyOverdueDisputes),
  implementSweep('delete-expired-disputes', deleteExpiredDisputes),
];
