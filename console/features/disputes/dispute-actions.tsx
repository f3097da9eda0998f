import { filingSchema } from '@app/core/api/disputes.ts';
import type { QueueName } from '@app/core/api/staff-queues.ts';
import {
  disputeRejectionSchema,
  disputeResolutionSchema,
  staffRecordsApi,
  type OpenedDispute,
} from '@app/core/api/staff-records.ts';
import { RESOLUTION_DAYS } from '@app/core/credit/monitoring/dispute-clock.ts';
import { formatDateInput } from '@app/core/typed-input.ts';
import { Group, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client.ts';
import { FormButton } from '../../ui/action-button.tsx';
import { buildChangeInput } from '../queues/queues.ts';
import { BorrowerMessageField } from '../queues/record-page.tsx';

/** A native date field would follow the browser's locale, which often puts the month first. */
function DateInput(props: TextInputProps): ReactNode {
  return <TextInput description="Day/month/year" {...props} />;
}

export function DisputeActions({
  dispute,
  queueName,
}: {
  dispute: OpenedDispute;
  queueName: QueueName;
}): ReactNode {
  const isFiled = dispute.receivedOn !== null;
  const closedOn = formatDateInput(dispute.today);
  const nextPath = `/${queueName}`;
  return (
    <Group gap="xs">
      {isFiled && (
        <FormButton
          label="Resolve"
          variant="filled"
          consequence="The borrower is told that the bureau accepted the dispute, and their proofs are deleted. This cannot be undone."
          successMessage="Dispute resolved."
          nextPath={nextPath}
          schema={disputeResolutionSchema}
          initialValues={{ closedOn }}
          onSubmit={(body) =>
            callApi(staffRecordsApi.resolveDispute, buildChangeInput(dispute, body))
          }
        >
          {(form) => (
            <DateInput label="Answered by the bureau on" {...form.getInputProps('closedOn')} />
          )}
        </FormButton>
      )}
      <FormButton
        label={isFiled ? 'Correct filing' : 'Record filing'}
        variant={isFiled ? 'default' : 'filled'}
        consequence={`The bureau has ${RESOLUTION_DAYS} days from the day it received the dispute. The borrower is told the deadline.`}
        successMessage="Filing recorded."
        nextPath={nextPath}
        schema={filingSchema}
        initialValues={{
          receivedOn: formatDateInput(dispute.receivedOn ?? dispute.today),
          bureauReference: dispute.bureauReference ?? '',
        }}
        onSubmit={(body) =>
          callApi(staffRecordsApi.recordDisputeFiling, buildChangeInput(dispute, body))
        }
      >
        {(form) => (
          <>
            <DateInput label="Received by the bureau on" {...form.getInputProps('receivedOn')} />
            <TextInput
              label="Bureau's dispute ID (optional)"
              {...form.getInputProps('bureauReference')}
            />
          </>
        )}
      </FormButton>
      <FormButton
        label="Reject"
        color="red"
        consequence="The dispute closes, the borrower is told why, and their proofs are deleted. This cannot be undone."
        successMessage="Dispute rejected."
        nextPath={nextPath}
        schema={disputeRejectionSchema}
        initialValues={{ closedOn, rejectReason: '' }}
        onSubmit={(body) => callApi(staffRecordsApi.rejectDispute, buildChangeInput(dispute, body))}
      >
        {(form) => (
          <>
            <BorrowerMessageField
              label="Reason"
              borrower={dispute.borrower}
              {...form.getInputProps('rejectReason')}
            />
            <DateInput label="Rejected on" {...form.getInputProps('closedOn')} />
          </>
        )}
      </FormButton>
    </Group>
  );
}
