import { implementSweep, type Job } from '../../jobs/job.ts';
import { deleteExpiredCodes } from './one-time-codes.ts';
import { deleteIdleSessions } from './sessions.ts';

export const signInJobs: Job[] = [
  implementSweep('delete-expired-codes', deleteExpiredCodes),
  implementSweep('delete-idle-sessions', deleteIdleSessions),
];
