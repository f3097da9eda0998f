import type { Application } from '@app/core/api/applications.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Collapsible, LinkRow, ListCard } from '../../../ui/index.ts';
import { OfficerContact } from '../../complaints/parts/officer-contact.tsx';

export function ApplicationLinks({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation('applications');
  const { id, lenderId, lender, offer, unreadCount, disbursal, submittedAt } = application;
  const asAgreed = t('tracker.links.asAgreed', { day: submittedAt });

  return (
    <ListCard>
      {disbursal && (
        <LinkRow title={t('tracker.disbursal.schedule')} href={`/applications/${id}/schedule`} />
      )}
      <LinkRow
        title={t('messages.title')}
        trailing={
          unreadCount > 0 && <Badge tone="action" label={t('unread', { count: unreadCount })} />
        }
        href={`/applications/${id}/messages`}
      />
      <LinkRow
        title={t('tracker.links.kfs')}
        subtitle={asAgreed}
        href={`/offers/${offer.id}/kfs`}
      />
      <LinkRow title={t('tracker.links.agreement')} href={`/offers/${offer.id}/agreement`} />
      <Collapsible title={t('tracker.contact.title')} subtitle={t('tracker.contact.officer')}>
        <OfficerContact officer={lender.grievanceOfficer} />
        <Button
          variant="secondary"
          label={t('tracker.links.complain')}
          onPress={() => router.navigate({ pathname: '/complaints/new', params: { lenderId } })}
        />
      </Collapsible>
    </ListCard>
  );
}
