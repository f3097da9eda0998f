import { implementSweep, type Job } from '../../jobs/job.ts';
import { deleteUnusedFiles } from './files.ts';
import { deleteExpiredDocuments } from './retention.ts';

export const documentsJobs: Job[] = [
  implementSweep('delete-expired-documents', deleteExpiredDocuments),
  implementSweep('delete-unused-files', deleteUnusedFiles),
];
