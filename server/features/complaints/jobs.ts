import { implementSweep, type Job } from '../../jobs/job.ts';
import { notifyOverdueComplaints } from './service.ts';

export const complaintsJobs: Job[] = [
  implementSweep('notify-overdue-complaints', notifyOverdueComplaints),
];
