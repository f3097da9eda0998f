import { implementSweep, type Job } from '../../jobs/job.ts';
import { notifyOverdueDisputes } from './overdue.ts';

export const disputesJobs: Job[] = [
  implementSweep('notify-overdue-disputes', notifyOverdueDisputes),
];
