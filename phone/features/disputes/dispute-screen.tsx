import type { Dispute } from '@app/core/api/disputes.ts';
import type { Day } from '@app/core/calendar.ts';
import { isDisputeOpen } from '@app/core/credit/monitoring/dispute-clock.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Heading, navigateBack, QueryScreen, Text } from '../../ui/index.ts';
import { CancelDisputeButton } from './parts/cancel-dispute-button.tsx';
import { DisputeTimeline } from './parts/dispute-timeline.tsx';
import { DisputedItemCard } from './parts/disputed-item-card.tsx';
import { FraudCard, OmbudsmanCard } from './parts/escalation.tsx';
import { LetterButton } from './parts/letter-button.tsx';
import { openNewDispute } from './parts/navigation.ts';
import { ProofCard } from './parts/proof-card.tsx';
import { FilingAction, SelfFilingCard } from './parts/self-filing.tsx';
import { useStatusMessages } from './parts/use-status-messages.ts';
import { useDisputeQuery } from './queries.ts';

function DisputeContent({ dispute, today }: { dispute: Dispute; today: Day }): ReactNode {
  const { t } = useTranslation('disputes');
  const statusMessages = useStatusMessages(dispute);
  const isOpen = isDisputeOpen(dispute);
  const isUnfiled = dispute.status === 'raised';

  return (
    <>
      {statusMessages.map(({ tone, title, message }) => (
        <Card key={title} tone={tone} gap="xs">
          <Heading variant="title">{title}</Heading>
          <Text>{message}</Text>
        </Card>
      ))}
      {!isOpen && dispute.correction !== 'corrected' && (
        <Button
          variant="secondary"
          label={t('disputeAgain')}
          onPress={() => openNewDispute(dispute.item, dispute.reason)}
        />
      )}
      <OmbudsmanCard dispute={dispute} />
      <DisputedItemCard dispute={dispute} />
      <Card>
        <DisputeTimeline dispute={dispute} />
        {isOpen && dispute.filedBy === 'borrower' && (
          <>
            <FilingAction dispute={dispute} today={today} />
            <LetterButton
              disputeId={dispute.id}
              recipient="bureau"
              label={t('selfFiling.letter')}
            />
          </>
        )}
      </Card>
      <FraudCard dispute={dispute} />
      {isUnfiled && <SelfFilingCard dispute={dispute} today={today} />}
      {isOpen && <ProofCard dispute={dispute} />}
      {isUnfiled && (
        <CancelDisputeButton
          disputeId={dispute.id}
          label={t('cancel.action')}
          onCancelled={navigateBack}
        />
      )}
    </>
  );
}

export function DisputeScreen(): ReactNode {
  const { t } = useTranslation('disputes');
  const { disputeId } = useLocalSearchParams<{ disputeId: string }>();
  const query = useDisputeQuery(disputeId);
  return (
    <QueryScreen title={t('detailTitle')} query={query}>
      {(data) => <DisputeContent {...data} />}
    </QueryScreen>
  );
}
