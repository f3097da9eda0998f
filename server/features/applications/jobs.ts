import { implementJob, implementSweep, type Job } from '../../jobs/job.ts';
import { expireApplications } from './closure.ts';
import { deliverPendingItems } from './delivery.ts';
import { deliverToLenderJob } from './outbox.ts';

export const applicationsJobs: Job[] = [
  implementJob(
    deliverToLenderJob,
    (context, { applicationId }) => deliverPendingItems(context, applicationId),
    { poolName: 'deliveries' },
  ),
  implementSweep('expire-applications', expireApplications),
];
