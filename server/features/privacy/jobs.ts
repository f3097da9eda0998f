import { implementSweep, type Job } from '../../jobs/job.ts';
import { sendRenewalReminders } from '../consents/service.ts';
import { deleteExpiredProofs } from './consent-proofs.ts';
import { purgeDueAccounts } from './purge.ts';
import { deleteExpiredReports } from './report-retention.ts';

export const privacyJobs: Job[] = [
  implementSweep('purge-accounts', purgeDueAccounts),
  implementSweep('delete-expired-consent-proofs', deleteExpiredProofs),
  implementSweep('delete-expired-reports', deleteExpiredReports),
  implementSweep('send-consent-reminders', sendRenewalReminders),
];
