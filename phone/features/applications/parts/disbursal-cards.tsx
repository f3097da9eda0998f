import type { Application, Disbursal } from '@app/core/api/applications.ts';
import { isAgreedDisbursal } from '@app/core/applications/disbursal.ts';
import { SUCCESS_PATH } from '@app/core/applications/timeline.ts';
import { formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, Card, Figure, Heading, Row, Term, Text } from '../../../ui/index.ts';
import { OfficerContact } from '../../complaints/parts/officer-contact.tsx';
import { StatusBadge } from './status-badge.tsx';

interface DisbursalProps {
  application: Application;
  disbursal: Disbursal;
}

function CoolingOffCard({ application, disbursal }: DisbursalProps): ReactNode {
  const { t } = useTranslation('applications', { keyPrefix: 'tracker.disbursal' });
  const { reference, lender, amount } = application;
  const { coolingOffDaysLeft, coolingOffEndsOn: day } = disbursal;
  return (
    <Card tone="action">
      <Term name="coolingOff" variant="caption" color="muted" />
      <Heading>
        {t(coolingOffDaysLeft === 0 ? 'coolingOffLastDay' : 'coolingOffOpen', { day })}
      </Heading>
      <Caption color="text">{t('coolingOffSteps', { reference, amount })}</Caption>
      <OfficerContact officer={lender.grievanceOfficer} />
    </Card>
  );
}

export function DisbursalCards({ application, disbursal }: DisbursalProps): ReactNode {
  const { t } = useTranslation('applications', { keyPrefix: 'tracker.disbursal' });
  const { status, offer, history } = application;
  const { disbursedAmount, disbursedOn, firstDueOn, coolingOffEndsOn } = disbursal;
  const wasClosedFirst = history.some((entry) => !SUCCESS_PATH.includes(entry.status));
  const isCoolingOff = disbursal.coolingOffDaysLeft >= 0;

  return (
    <>
      <Card>
        <Row canWrap gap="sm" align="flex-start" justify="space-between" aria-live="polite">
          <Figure
            variant="figure"
            label={t('paidOn', { day: disbursedOn })}
            value={formatRupees(disbursedAmount)}
          />
          <StatusBadge status={status} />
        </Row>
        <Text color="muted">{t('instalments', { ...offer, firstDueOn })}</Text>
        {wasClosedFirst && <Banner tone="warning" message={t('afterClose')} />}
        {!isAgreedDisbursal(disbursedAmount, offer) && (
          <Banner
            tone="warning"
            message={t('amountDiffers', { netDisbursed: offer.netDisbursed })}
          />
        )}
        {!isCoolingOff && <Caption>{t('coolingOffEnded', { day: coolingOffEndsOn })}</Caption>}
      </Card>
      {isCoolingOff && <CoolingOffCard application={application} disbursal={disbursal} />}
    </>
  );
}
