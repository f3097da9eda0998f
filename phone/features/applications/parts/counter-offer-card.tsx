import type { Application, OfferFigures } from '@app/core/api/applications.ts';
import { describeForeclosure, describeLatePayment } from '@app/core/offers/kfs.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Caption,
  Card,
  Heading,
  Stack,
  ValueRow,
  type TermName,
} from '../../../ui/index.ts';
import { COST_FIGURES, LOAN_FIGURES } from './figure-rows.ts';

interface CounterOfferCardProps {
  offer: OfferFigures;
  counterOffer: NonNullable<Application['counterOffer']>;
}

interface ChangeRowProps extends CounterOfferCardProps {
  label: string;
  term?: TermName;
  formatValue: (offer: OfferFigures) => string;
}

/** Renders nothing for a value that is the same in both offers. */
function ChangeRow({ offer, counterOffer, formatValue, ...rowProps }: ChangeRowProps): ReactNode {
  const { t } = useTranslation('applications');
  const before = formatValue(offer);
  const after = formatValue(counterOffer);
  if (before === after) return null;
  return (
    <ValueRow
      {...rowProps}
      value={after}
      note={t('tracker.counterOffer.previousValue', { before })}
    />
  );
}

export function CounterOfferCard(props: CounterOfferCardProps): ReactNode {
  const { t } = useTranslation('applications', { keyPrefix: 'tracker' });
  const { t: translateKfs } = useTranslation('kfs');
  const { id, apr, isApplied, isExpired, validUntil: day } = props.counterOffer;

  return (
    <Card gap="md">
      <Heading>{t('counterOffer.title')}</Heading>
      <Stack>
        {[...LOAN_FIGURES, ...COST_FIGURES].map(({ name, format, term }) => (
          <ChangeRow
            key={name}
            {...props}
            term={term}
            label={t(`figures.${name}`)}
            formatValue={(offer) => format(offer[name])}
          />
        ))}
        <ChangeRow
          {...props}
          label={t('figures.latePayment')}
          formatValue={(offer) => describeLatePayment(offer, translateKfs)}
        />
        <ChangeRow
          {...props}
          term="foreclosure"
          label={t('figures.foreclosure')}
          formatValue={(offer) => describeForeclosure(offer, translateKfs)}
        />
      </Stack>
      {apr > props.offer.apr && <Banner tone="warning" message={t('counterOffer.higherApr')} />}
      <Caption>
        {isApplied
          ? t('counterOffer.applied')
          : t(isExpired ? 'counterOffer.expired' : 'counterOffer.detail', { day })}
      </Caption>
      {!isExpired && (
        <Button
          variant="secondary"
          label={t('counterOffer.open')}
          onPress={() => router.navigate(`/offers/${id}`)}
        />
      )}
    </Card>
  );
}
