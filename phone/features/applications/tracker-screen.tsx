import { isLegalMove } from '@app/core/applications/status.ts';
import { SUCCESS_PATH } from '@app/core/applications/timeline.ts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryScreen } from '../../ui/index.ts';
import { AgreedTermsCard } from './parts/agreed-terms-card.tsx';
import { ApplicationLinks } from './parts/application-links.tsx';
import { CounterOfferCard } from './parts/counter-offer-card.tsx';
import { DisbursalCards } from './parts/disbursal-cards.tsx';
import { NextStepCard } from './parts/next-step-card.tsx';
import { StatusCard } from './parts/status-card.tsx';
import { StatusTimeline } from './parts/status-timeline.tsx';
import { WithdrawButton } from './parts/withdraw-button.tsx';
import { useApplicationQuery } from './queries.ts';

export function TrackerScreen(): ReactNode {
  const { t } = useTranslation('applications');
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const query = useApplicationQuery(applicationId);

  return (
    <QueryScreen title={query.data?.lenderName ?? t('tracker.title')} query={query}>
      {(application) => {
        const { status, disbursal, nextStep, offer, counterOffer } = application;
        return (
          <>
            <StatusCard application={application} />
            {disbursal && <DisbursalCards application={application} disbursal={disbursal} />}
            {nextStep && <NextStepCard nextStep={nextStep} />}
            {counterOffer && <CounterOfferCard offer={offer} counterOffer={counterOffer} />}
            <StatusTimeline application={application} />
            <ApplicationLinks application={application} />
            {!counterOffer && <AgreedTermsCard offer={offer} />}
            {isLegalMove(status, 'withdrawn') && <WithdrawButton application={application} />}
            {!SUCCESS_PATH.includes(status) && (
              <Button
                variant="secondary"
                label={t('tracker.seeOffers')}
                onPress={() => router.dismissTo('/offers')}
              />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
