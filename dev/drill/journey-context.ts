import type { DocumentKind } from '@app/core/api/documents.ts';
import type { ApiClient } from '../borrowers/api-client.ts';
import type { Cluster } from './cluster.ts';
import type { Random } from './random.ts';

/** What the server acknowledged to one borrower. The checks hold the system to it. */
export interface JourneyRecord {
  mobile: string;
  pan: string;
  userId?: string;
  documents: { id: string; kind: DocumentKind; contentBase64: string }[];
  applicationId?: string;
  messages: string[];
  isWithdrawn: boolean;
  /** The bureau's count of orders when this borrower's second month began, if it did. */
  firstMonthOrderCount?: number;
  /** Why the journey ended early. */
  failure?: string;
}

export interface JourneyContext {
  cluster: Cluster;
  client: ApiClient;
  random: Random;
  record: JourneyRecord;
  /** Aborts at the drill's deadline. */
  signal: AbortSignal;
}
