import { implementSweep, type Job } from '../../jobs/job.ts';
import { deleteOldQuoteStats } from '../lenders/service.ts';
import { deleteExpiredOffers } from './store.ts';

export const offersJobs: Job[] = [
  implementSweep('delete-expired-offers', deleteExpiredOffers),
  implementSweep('delete-old-quote-stats', deleteOldQuoteStats),
];
