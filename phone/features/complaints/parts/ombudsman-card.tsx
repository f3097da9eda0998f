import type { Complaint } from '@app/core/api/complaints.ts';
import { RBI_OMBUDSMAN } from '@app/core/complaints.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Heading, Stack, Term, Text } from '../../../ui/index.ts';
import { ExternalLinkRow } from './external-link-row.tsx';

/** Renders nothing until the complaint can go to RBI. */
export function OmbudsmanCard({ complaint }: { complaint: Complaint }): ReactNode {
  const { t } = useTranslation('complaints');
  const { ombudsman, status, referenceNumber } = complaint;
  if (!ombudsman) return null;
  const { host, phone } = RBI_OMBUDSMAN;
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
      <Stack gap="none">
        <ExternalLinkRow
          icon={ExternalLink}
          label={t('ombudsman.open', { host })}
          url={`https://${host}`}
        />
        <ExternalLinkRow icon={Phone} label={t('ombudsman.call', { phone })} url={`tel:${phone}`} />
      </Stack>
    </Card>
  );
}
