import { applicationsJobs } from './features/applications/jobs.ts';
import { complaintsJobs } from './features/complaints/jobs.ts';
import { disputesJobs } from './features/disputes/jobs.ts';
import { documentsJobs } from './features/documents/jobs.ts';
import { notificationsJobs } from './features/notifications/jobs.ts';
import { offersJobs } from './features/offers/jobs.ts';
import { privacyJobs } from './features/privacy/jobs.ts';
import { reportJobs } from './features/report/jobs.ts';
import { signInJobs } from './features/sign-in/jobs.ts';
import type { Job } from './jobs/job.ts';

export const JOBS: Job[] = [
  ...notificationsJobs,
  ...signInJobs,
  ...documentsJobs,
  ...reportJobs,
  ...offersJobs,
  ...applicationsJobs,
  ...complaintsJobs,
  ...disputesJobs,
  ...privacyJobs,
];
