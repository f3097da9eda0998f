// Reads what the database, the lenders and the bureau hold about each journey.
import type { DeliveryStatus } from '@app/core/api/applications.ts';
import type { ApplicationSubmission } from '@app/core/api/lender-protocol.ts';
import type { ApplicationStatus } from '@app/core/applications/status.ts';
import type { Database } from '@app/server/db/database.ts';
import type { ReceivedApplication } from '../stand-ins/lenders/state.ts';
import type { Cluster } from './cluster.ts';
import type { JourneyRecord } from './journey-context.ts';

interface StoredApplication {
  id: string;
  userId: string;
  lenderId: string;
  status: ApplicationStatus;
  deliveryStatus: DeliveryStatus;
  /** A disbursal can override a withdrawal, so `status` does not show this. */
  withdrawnAt: string | null;
}

interface StoredMessage {
  applicationId: string;
  sender: 'borrower' | 'lender';
  body: string;
  deliveryStatus: DeliveryStatus | null;
}

export interface JourneyEvidence {
  record: JourneyRecord;
  storedDocumentIds: string[];
  storedApplications: StoredApplication[];
  /** Oldest first. */
  storedMessages: StoredMessage[];
  /** Every submission of this borrower that any lender accepted, repeats included. */
  submissions: (ApplicationSubmission & { lenderId: string })[];
  lenderApplication: ReceivedApplication | undefined;
  bureauOrderCount: number;
}

function listApplications(db: Database): Promise<StoredApplication[]> {
  return db
    .selectFrom('applications')
    .innerJoin('lender_deliveries as delivery', 'delivery.applicationId', 'applications.id')
    .leftJoin('application_history as history', (join) =>
      join
        .onRef('history.applicationId', '=', 'applications.id')
        .on('history.status', '=', 'withdrawn'),
    )
    .select(['applications.id', 'userId', 'lenderId', 'applications.status'])
    .select(['delivery.status as deliveryStatus', 'history.recordedAt as withdrawnAt'])
    .where('delivery.kind', '=', 'application')
    .execute();
}

function listMessages(db: Database): Promise<StoredMessage[]> {
  return db
    .selectFrom('application_messages as message')
    .leftJoin('lender_deliveries as delivery', 'delivery.messageId', 'message.id')
    .select(['message.applicationId', 'sender', 'body', 'delivery.status as deliveryStatus'])
    .orderBy('message.id')
    .execute();
}

function listCurrentDocuments(db: Database): Promise<{ id: string; userId: string }[]> {
  return db
    .selectFrom('documents')
    .select(['id', 'userId'])
    .where('isCurrent', '=', true)
    .orderBy('kind')
    .execute();
}

export async function collectEvidence(
  { db, standIns: { bureau, lenders } }: Cluster,
  records: JourneyRecord[],
): Promise<JourneyEvidence[]> {
  const documents = Map.groupBy(await listCurrentDocuments(db), ({ userId }) => userId);
  const applications = Map.groupBy(await listApplications(db), ({ userId }) => userId);
  const messages = Map.groupBy(await listMessages(db), ({ applicationId }) => applicationId);
  const submissions = Map.groupBy(
    lenders.all.flatMap(({ id: lenderId, requests }) =>
      requests
        .filter((request) => request.type === 'application.submitted')
        .map(({ data }) => ({ ...data, lenderId })),
    ),
    ({ applicant }) => applicant.pan,
  );

  return records.map((record) => {
    const { userId = '', pan } = record;
    const storedApplications = applications.get(userId) ?? [];
    const applicationId = storedApplications[0]?.id ?? '';
    return {
      record,
      storedDocumentIds: (documents.get(userId) ?? []).map(({ id }) => id),
      storedApplications,
      storedMessages: messages.get(applicationId) ?? [],
      submissions: submissions.get(pan) ?? [],
      lenderApplication: lenders.all
        .map((lender) => lender.findApplication(applicationId))
        .find((application) => application !== undefined),
      bureauOrderCount: bureau.countOrders(pan),
    };
  });
}
