import type { Consent } from '@app/core/api/consents.ts';
import type { ConsentOverview } from '@app/core/api/privacy.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Caption,
  Card,
  Heading,
  Row,
  Stack,
  Text,
  type Tone,
} from '../../../ui/index.ts';
import { ConsentNoticeButton } from '../../sign-in/parts/consent-notice-button.tsx';
import { ConsentButtons, type ConsentButtonsProps } from './consent-buttons.tsx';

const STATUS_TONES: Record<Consent['status'], Tone> = {
  granted: 'good',
  withdrawn: 'neutral',
  lapsed: 'warning',
};

interface ConsentCardProps extends ConsentButtonsProps {
  purposeText: string;
  /** What the present state means for the borrower. */
  children?: ReactNode;
}

function ConsentCard({ purposeText, children, ...buttonsProps }: ConsentCardProps): ReactNode {
  const { t } = useTranslation('privacy');
  const { purpose, status, recordedAt, noticeVersion } = buttonsProps.consent;
  return (
    <Card testID={`consent-${purpose}`}>
      <Row justify="space-between" canWrap>
        <Heading level={3}>{buttonsProps.title}</Heading>
        <Badge label={t(`consent.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Row align="flex-start">
        <Stack flex={1}>
          <Text>{purposeText}</Text>
        </Stack>
        {purpose !== 'lender-sharing' && <ConsentNoticeButton purpose={purpose} />}
      </Row>
      <Caption>
        {t(status === 'withdrawn' ? 'consent.withdrawnOn' : 'consent.givenOn', {
          recordedAt,
          noticeVersion,
        })}
      </Caption>
      {children}
      <ConsentButtons {...buttonsProps} />
    </Card>
  );
}

interface AccountConsentProps {
  consent: Consent;
  overview: ConsentOverview;
}

function BureauConsentState({
  consent: { status, lapsesOn },
  overview: { isRenewalDue, reportsDeletedOn },
}: AccountConsentProps): ReactNode {
  const { t } = useTranslation('privacy');
  if (status !== 'granted' || lapsesOn === null) {
    const message =
      reportsDeletedOn === null ? undefined : t('consent.reportsDeletedOn', { reportsDeletedOn });
    return <Banner tone="warning" title={t('consent.checksStopped')} message={message} />;
  }
  if (isRenewalDue)
    return <Banner tone="warning" message={t('consent.renewalDue', { lapsesOn })} />;
  return <Caption>{t('consent.lapsesOn', { lapsesOn })}</Caption>;
}

export function BureauConsentCard({ consent, overview }: AccountConsentProps): ReactNode {
  const { t } = useTranslation('consents');
  return (
    <ConsentCard
      consent={consent}
      title={t('bureau.title')}
      purposeText={t('bureau.purpose')}
      isRenewalDue={overview.isRenewalDue}
    >
      <BureauConsentState consent={consent} overview={overview} />
    </ConsentCard>
  );
}

export function DataUseConsentCard({ consent, overview }: AccountConsentProps): ReactNode {
  const { t } = useTranslation(['consents', 'privacy']);
  return (
    <ConsentCard
      consent={consent}
      title={t('data-use.title')}
      purposeText={t('data-use.purpose')}
      dependentConsents={overview.consents}
    >
      {consent.status !== 'granted' && (
        <Banner tone="warning" message={t('privacy:consent.dataUseStopped')} />
      )}
    </ConsentCard>
  );
}

export function LenderConsentCard({ consent }: { consent: Consent }): ReactNode {
  const { t } = useTranslation('privacy');
  const { application, recipientName } = consent;
  if (application === null || recipientName === null) return null;
  return (
    <ConsentCard
      consent={consent}
      title={recipientName}
      purposeText={t('consent.lenderPurpose', { reference: application.reference })}
      dependentConsents={[consent]}
    />
  );
}
