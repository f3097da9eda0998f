import type { Dispute } from '@app/core/api/disputes.ts';
import { CYBERCRIME_HELPLINE } from '@app/core/complaints.ts';
import { findDefraudedLender } from '@app/core/credit/monitoring/dispute-reasons.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ExternalLinkRow, Heading, Stack } from '../../../ui/index.ts';
import { OmbudsmanLinks } from '../../complaints/parts/ombudsman-links.tsx';
import { LetterButton } from './letter-button.tsx';

export function FraudCard({ dispute: { id, reason, item } }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  if (reason !== 'not-mine') return null;
  return (
    <Card>
      <Heading>{t('fraud.title')}</Heading>
      <Caption>{t('fraud.description')}</Caption>
      <Stack gap="none">
        <ExternalLinkRow
          icon={Phone}
          label={t('fraud.helpline')}
          url={`tel:${CYBERCRIME_HELPLINE.phone}`}
        />
        <ExternalLinkRow
          icon={ExternalLink}
          label={t('fraud.website')}
          url={CYBERCRIME_HELPLINE.url}
        />
      </Stack>
      {findDefraudedLender(reason, item) !== null && (
        <LetterButton disputeId={id} recipient="lender" label={t('fraud.letter')} />
      )}
    </Card>
  );
}

export function OmbudsmanCard({ dispute: { ombudsman } }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation('disputes');
  if (ombudsman === null) return null;
  const day = ombudsman.deadlineOn;
  if (ombudsman.isExpired) return <Caption>{t('ombudsman.expired', { day })}</Caption>;
  return (
    <Card>
      <Heading>{t('ombudsman.title')}</Heading>
      <Caption>{t('ombudsman.description', { day })}</Caption>
      <OmbudsmanLinks />
    </Card>
  );
}
