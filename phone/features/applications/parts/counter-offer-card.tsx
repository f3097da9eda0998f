import type { Application, OfferFigures } from '@app/core/api/applications.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Heading, Stack, ValueRow } from '../../../ui/index.ts';
import { FIGURE_ROWS } from './figure-rows.ts';

interface CounterOfferCardProps {
  offer: OfferFigures;
  counterOffer: NonNullable<Application['counterOffer']>;
}

export function CounterOfferCard({ offer, counterOffer }: CounterOfferCardProps): ReactNode {
  const { t } = useTranslation('applications');
  const { id, isExpired, validUntil: day } = counterOffer;
  const changedRows = FIGURE_ROWS.filter(({ name }) => offer[name] !== counterOffer[name]);

  return (
    <Card>
      <Heading>{t('tracker.counterOffer.title')}</Heading>
      <Stack gap="xs">
        {changedRows.map(({ name, format, term }) => (
          <ValueRow
            key={name}
            term={term}
            label={t(`tracker.figures.${name}`)}
            value={t('tracker.counterOffer.change', {
              before: format(offer[name]),
              after: format(counterOffer[name]),
            })}
          />
        ))}
      </Stack>
      <Caption>
        {t(isExpired ? 'tracker.counterOffer.expired' : 'tracker.counterOffer.detail', { day })}
      </Caption>
      {!isExpired && (
        <Button
          label={t('tracker.counterOffer.open')}
          onPress={() => router.push(`/offers/${id}`)}
        />
      )}
    </Card>
  );
}
