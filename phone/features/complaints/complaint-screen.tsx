import type { Complaint } from '@app/core/api/complaints.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/use-is-online.ts';
import {
  Banner,
  Caption,
  Card,
  Figure,
  Heading,
  QueryScreen,
  Section,
  Text,
} from '../../ui/index.ts';
import { ComplaintHeader } from './parts/complaint-header.tsx';
import { OfficerContact } from './parts/officer-contact.tsx';
import { OmbudsmanCard } from './parts/ombudsman-card.tsx';
import { useComplaintQuery, usePartnersQuery } from './queries.ts';

function ReplyStatus({ complaint }: { complaint: Complaint }): ReactNode {
  const { t } = useTranslation('complaints');
  const isOnline = useIsOnline();
  const { status, reply, repliedOn, dueOn, daysLeft } = complaint;
  if (status === 'overdue') return <Banner tone="warning" title={t('detail.overdue', { dueOn })} />;
  if (repliedOn === null) {
    return (
      <Card>
        {/* A cached count of days goes stale, and the date does not. */}
        {isOnline ? (
          <Figure
            label={t('detail.due', { dueOn })}
            value={t('detail.daysLeft', { count: daysLeft })}
          />
        ) : (
          <Heading>{t('detail.due', { dueOn })}</Heading>
        )}
        <Caption>{t('detail.next')}</Caption>
      </Card>
    );
  }
  return (
    <Card tone="action">
      <Heading>{t('detail.replied', { repliedOn })}</Heading>
      <Text selectable>{reply}</Text>
    </Card>
  );
}

export function ComplaintScreen(): ReactNode {
  const { t } = useTranslation('complaints');
  const { complaintId } = useLocalSearchParams<{ complaintId: string }>();
  const query = useComplaintQuery(complaintId);
  const lender = usePartnersQuery().data?.lenders.find(({ id }) => id === query.data?.lenderId);
  return (
    <QueryScreen title={t('detail.title')} query={query}>
      {(complaint) => (
        <>
          <ReplyStatus complaint={complaint} />
          <OmbudsmanCard complaint={complaint} />
          <Section title={t('detail.yourWords')}>
            <Card>
              <ComplaintHeader complaint={complaint} />
              <Text selectable>{complaint.description}</Text>
            </Card>
          </Section>
          {lender && (
            <Section title={t('detail.lenderOfficer')}>
              <Card>
                <OfficerContact officer={lender.grievanceOfficer} />
              </Card>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
