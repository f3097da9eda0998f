import type { Complaint } from '@app/core/api/complaints.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Heading, Term, Text } from '../../../ui/index.ts';
import { OmbudsmanLinks } from './ombudsman-links.tsx';

/** Renders nothing until the complaint can go to RBI. */
export function OmbudsmanCard({ complaint }: { complaint: Complaint }): ReactNode {
  const { t } = useTranslation('complaints');
  const { ombudsman, status, referenceNumber } = complaint;
  if (!ombudsman) return null;
  const { lastDay, isExpired } = ombudsman;
  return (
    <Card>
      <Heading>{t(status === 'answered' ? 'ombudsman.answered' : 'ombudsman.overdue')}</Heading>
      <Text>
        {isExpired
          ? t('ombudsman.expired', { lastDay })
          : t('ombudsman.deadline', { lastDay, referenceNumber })}
      </Text>
      <Term name="ombudsman" variant="caption" color="muted" />
      <OmbudsmanLinks />
    </Card>
  );
}
