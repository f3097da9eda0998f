import type { QueueName } from '@app/core/api/staff-queues.ts';
import type { BorrowerContact } from '@app/core/api/staff-records.ts';
import { Grid, Stack, Textarea, type TextareaProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { FactList } from '../../ui/fact-list.tsx';
import { LANGUAGE_NAMES } from '../../ui/labels.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { QUEUE_TEXT } from './queues.ts';

/** The input of an endpoint that opens the record in the page's address. */
export function useRecordInput(): { params: { recordId: string } } {
  const { recordId = '' } = useParams();
  return { params: { recordId } };
}

export function RecordPage({
  queueName,
  ...props
}: {
  queueName: QueueName;
  title: string;
  children: ReactNode;
}): ReactNode {
  return <Page {...props} parent={{ label: QUEUE_TEXT[queueName].title, path: `/${queueName}` }} />;
}

interface RecordLayoutProps {
  borrower: BorrowerContact;
  borrowerFacts?: Record<string, ReactNode>;
  sideCard: ReactNode;
  children: ReactNode;
}

export function RecordLayout({
  borrower,
  borrowerFacts,
  sideCard,
  children,
}: RecordLayoutProps): ReactNode {
  return (
    <Grid>
      <Grid.Col span={7}>
        <Stack>{children}</Stack>
      </Grid.Col>
      <Grid.Col span={5}>
        <Stack>
          {sideCard}
          <Card
            title="Borrower"
            actions={<TextLink to={`/borrowers/${borrower.id}`}>All their records</TextLink>}
          >
            <FactList
              facts={{
                Name: borrower.fullName,
                ...borrowerFacts,
                Mobile: borrower.mobile,
                Language: LANGUAGE_NAMES[borrower.language],
              }}
            />
          </Card>
        </Stack>
      </Grid.Col>
    </Grid>
  );
}

export function BorrowerMessageField({
  borrower,
  ...props
}: TextareaProps & { borrower: BorrowerContact }): ReactNode {
  return (
    <Textarea
      rows={4}
      description={`The borrower sees these exact words, and reads ${LANGUAGE_NAMES[borrower.language]}.`}
      data-autofocus
      {...props}
    />
  );
}
