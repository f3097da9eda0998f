import type { PlanDetails } from '@app/core/api/plan.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Figure, ListCard, Section, Text } from '../../ui/index.ts';
import { AffordabilityCard } from './parts/affordability-card.tsx';
import { FactorRow } from './parts/factor-row.tsx';
import { PlanFrame } from './parts/plan-frame.tsx';

function LenderMatchCard({ lenders }: Pick<PlanDetails, 'lenders'>): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <Card>
      {lenders ? (
        <>
          <Figure label={t('lenders.matched')} value={t('lenders.matchedCount', lenders)} />
          <Text>{t('lenders.loan', lenders.loan)}</Text>
          <Caption>{t('common:notALender')}</Caption>
        </>
      ) : (
        <Text>{t('lenders.ineligible')}</Text>
      )}
      <Button
        variant="secondary"
        label={t('lenders.seeOffers')}
        onPress={() => router.navigate('/offers')}
      />
    </Card>
  );
}

export function AssessmentScreen(): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'assessment' });
  return (
    <PlanFrame title={t('title')}>
      {({ assessment, lenders }) => (
        <>
          <AffordabilityCard affordability={assessment.affordability} />
          {assessment.uncontestedAffordability && (
            <Section
              title={t('affordability.uncontestedTitle')}
              description={t('affordability.uncontestedMessage')}
            >
              <AffordabilityCard affordability={assessment.uncontestedAffordability} />
            </Section>
          )}
          <Section title={t('factorsTitle')}>
            <ListCard>
              {assessment.factors.map((factor) => (
                <FactorRow key={factor.name} factor={factor} />
              ))}
            </ListCard>
            <Caption>{t('method')}</Caption>
          </Section>
          <LenderMatchCard lenders={lenders} />
        </>
      )}
    </PlanFrame>
  );
}
