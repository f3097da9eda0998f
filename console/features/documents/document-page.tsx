import {
  documentRejectionSchema,
  staffRecordsApi,
  type OpenedDocument,
} from '@app/core/api/staff-records.ts';
import { Alert, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client.ts';
import { useApiQuery } from '../../api/queries.ts';
import { ConfirmButton, FormButton } from '../../ui/action-button.tsx';
import { FactList } from '../../ui/fact-list.tsx';
import { FileViewer } from '../../ui/file-viewer.tsx';
import { formatDate } from '../../ui/format.ts';
import { DOCUMENT_NAMES } from '../../ui/labels.ts';
import { Card } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { buildChangeInput } from '../queues/queues.ts';
import {
  BorrowerMessageField,
  RecordLayout,
  RecordPage,
  useRecordInput,
} from '../queues/record-page.tsx';

function ReviewButtons({ document }: { document: OpenedDocument }): ReactNode {
  if (!document.isCurrent)
    return <Alert color="yellow">The borrower has replaced this document.</Alert>;
  return (
    <Group gap="xs">
      {document.status !== 'verified' && (
        <ConfirmButton
          label="Verify document"
          variant="filled"
          consequence="The borrower is told that this document is verified."
          successMessage="Document verified."
          nextPath="/documents"
          onConfirm={() => callApi(staffRecordsApi.verifyDocument, buildChangeInput(document, {}))}
        />
      )}
      {document.status !== 'rejected' && (
        <FormButton
          label="Reject document"
          color="red"
          consequence="The borrower is asked to upload it again. Say what to change."
          successMessage="Document rejected."
          nextPath="/documents"
          schema={documentRejectionSchema}
          initialValues={{ reason: '' }}
          onSubmit={(body) =>
            callApi(staffRecordsApi.rejectDocument, buildChangeInput(document, body))
          }
        >
          {(form) => (
            <BorrowerMessageField
              label="Reason"
              borrower={document.borrower}
              {...form.getInputProps('reason')}
            />
          )}
        </FormButton>
      )}
    </Group>
  );
}

function DocumentDetails({ document }: { document: OpenedDocument }): ReactNode {
  const fileQuery = useApiQuery(staffRecordsApi.viewDocumentFile, useRecordInput());
  const { profile, kind } = document;
  return (
    <RecordLayout
      borrower={document.borrower}
      borrowerFacts={{
        'Date of birth': profile && formatDate(profile.birthDate),
        PAN: profile?.maskedPan,
        'PIN code': profile?.pincode,
        'Employer or business': profile?.employerName,
      }}
      sideCard={
        <Card title="Review" actions={<StatusBadge status={document.status} />}>
          <FactList
            facts={{
              Uploaded: formatDate(document.uploadedAt),
              'Rejected because': document.rejectReason,
            }}
          />
          <Text size="sm">
            Check that it is readable and agrees with the details below.
            {kind === 'address' && ' Reject an Aadhaar that shows more than its last four digits.'}
          </Text>
          <ReviewButtons document={document} />
        </Card>
      }
    >
      <Card title={DOCUMENT_NAMES[kind]}>
        <QueryContent query={fileQuery}>
          {(file) => <FileViewer file={file} title={DOCUMENT_NAMES[kind]} />}
        </QueryContent>
      </Card>
    </RecordLayout>
  );
}

export function DocumentPage(): ReactNode {
  const documentQuery = useApiQuery(staffRecordsApi.openDocument, useRecordInput());
  return (
    <RecordPage title="Document" queueName="documents">
      <QueryContent query={documentQuery}>
        {(document) => <DocumentDetails document={document} />}
      </QueryContent>
    </RecordPage>
  );
}
