import {
  complaintReplyFormSchema,
  staffRecordsApi,
  type OpenedComplaint,
} from '@app/core/api/staff-records.ts';
import { commonText } from '@app/core/text/common.ts';
import { Button, Group, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { callApi } from '../../api/client.ts';
import { refetchLists, useApiQuery } from '../../api/queries.ts';
import { DiscardGuard } from '../../ui/discard-guard.tsx';
import { FactList, TYPED_TEXT_STYLE } from '../../ui/fact-list.tsx';
import { formatDate } from '../../ui/format.ts';
import { Card } from '../../ui/page.tsx';
import { ErrorAlert, QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { buildChangeInput } from '../queues/queues.ts';
import {
  BorrowerMessageField,
  RecordLayout,
  RecordPage,
  useRecordInput,
} from '../queues/record-page.tsx';

function ReplyForm({ complaint }: { complaint: OpenedComplaint }): ReactNode {
  const navigate = useNavigate();
  const { form, submission, handleSubmit } = useSchemaForm({
    schema: complaintReplyFormSchema,
    initialValues: { reply: '' },
    async onSubmit(body) {
      await callApi(staffRecordsApi.replyToComplaint, buildChangeInput(complaint, body));
      notifications.show({ message: 'Reply sent.' });
      await refetchLists();
      await navigate('/complaints');
    },
  });
  return (
    <form onSubmit={handleSubmit}>
      <Stack gap="sm">
        <BorrowerMessageField
          aria-label="Reply"
          rows={7}
          borrower={complaint.borrower}
          {...form.getInputProps('reply')}
        />
        <ErrorAlert error={submission.error} />
        <Group>
          <Button type="submit" loading={submission.isPending}>
            Send final reply
          </Button>
          <Text size="sm" c="dimmed">
            It cannot be changed once sent.
          </Text>
        </Group>
      </Stack>
      <DiscardGuard hasUnsavedInput={form.isDirty() && !submission.isPending} />
    </form>
  );
}

function ComplaintDetails({ complaint }: { complaint: OpenedComplaint }): ReactNode {
  const facts = {
    Number: complaint.referenceNumber,
    About: complaint.lenderName ?? commonText.en.appName,
    Filed: formatDate(complaint.filedOn),
    'Reply due by': formatDate(complaint.dueOn),
    Replied: formatDate(complaint.repliedOn),
  };
  return (
    <RecordLayout
      borrower={complaint.borrower}
      sideCard={
        <Card title="Progress" actions={<StatusBadge status={complaint.status} />}>
          <FactList facts={facts} />
        </Card>
      }
    >
      <Card title="What the borrower wrote">
        <Text style={TYPED_TEXT_STYLE}>{complaint.description}</Text>
      </Card>
      <Card title="Our reply">
        {complaint.reply === null ? (
          <ReplyForm complaint={complaint} />
        ) : (
          <Text style={TYPED_TEXT_STYLE}>{complaint.reply}</Text>
        )}
      </Card>
    </RecordLayout>
  );
}

export function ComplaintPage(): ReactNode {
  const complaintQuery = useApiQuery(staffRecordsApi.openComplaint, useRecordInput());
  return (
    <RecordPage title="Complaint" queueName="complaints">
      <QueryContent query={complaintQuery}>
        {(complaint) => <ComplaintDetails complaint={complaint} />}
      </QueryContent>
    </RecordPage>
  );
}
