import type { Offer } from '@app/core/api/offers.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { EmiShare } from '@app/core/offers/emi-share.ts';
import { describeLatePayment } from '@app/core/offers/kfs.ts';
import { selectDisplayedAprs } from '@app/core/offers/pricing.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Badge,
  Banner,
  Caption,
  Card,
  Figure,
  Heading,
  Row,
  SPACING,
  Stack,
  TermLabel,
} from '../../../ui/index.ts';
import { usePayoutPeriod } from './use-payout-period.ts';

interface OfferCardProps {
  offer: Offer;
  emiShare: EmiShare;
  /** What the offer costs over a cheaper one with a higher rate. */
  lowerRateExtraCost: number | null;
}

function OfferHeader({ offer: { lender, terms, status } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation(['offers', 'lenders']);
  const { amount, tenureMonths, validUntil } = terms;
  const summaryParts = [
    t('request.summary', { amount, tenureMonths }),
    t('card.validUntil', { validUntil }),
  ];
  return (
    <>
      <Stack gap="none">
        <Row justify="space-between" align="flex-start">
          <Heading level={3} style={{ flex: 1 }}>
            {lender.name}
          </Heading>
          <TermLabel
            term={lender.type === 'nbfc' ? 'nbfc' : undefined}
            label={t(`lenders:type.${lender.type}`)}
            variant="caption"
            color="muted"
          />
        </Row>
        <Caption>{summaryParts.join(' · ')}</Caption>
      </Stack>
      {status !== 'open' && (
        <Badge label={t(`status.${status}`)} tone={status === 'applied' ? 'good' : 'bad'} />
      )}
    </>
  );
}

function TermsSummary({ offer: { lender, terms, price } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const { t: translateKfs } = useTranslation('kfs');
  const period = usePayoutPeriod(lender);
  const { lowerQuotedApr } = selectDisplayedAprs(price);
  const charges = [
    price.processingFee > 0 && t('card.fee', price),
    price.otherCharges > 0 && t('card.otherCharges', price),
    price.gst > 0 && t('detail.gst'),
  ].filter(Boolean);
  const priceParts = [
    t(terms.floatingRate ? 'card.floatingRate' : 'card.fixedRate', { ratePa: terms.ratePa }),
    charges.join(' + ') || t('card.noFee'),
    lowerQuotedApr !== null && t('card.quotedApr', { quotedApr: lowerQuotedApr }),
  ].filter(Boolean);
  return (
    <Stack gap="xs">
      <Caption color="text" isBold>
        {t('card.payout', { netDisbursed: price.netDisbursed, period })}
      </Caption>
      <Caption>{priceParts.join(' · ')}</Caption>
      <Caption>
        {t('card.latePayment', { charge: describeLatePayment(terms, translateKfs) })}
      </Caption>
    </Stack>
  );
}

export function OfferCard({ offer, emiShare, lowerRateExtraCost }: OfferCardProps): ReactNode {
  const { t } = useTranslation('offers');
  const { lender, price, status } = offer;
  const actionLabel = t(status === 'open' ? 'card.open' : 'card.view');
  return (
    <Card testID="offer" style={{ paddingBottom: SPACING.xs }}>
      <OfferHeader offer={offer} />
      <Row justify="space-between" canWrap gap="sm">
        <Figure label={t('sort.emi')} value={formatRupees(price.emi)} />
        <Figure
          term="apr"
          label={t('sort.allInApr')}
          value={formatPercent(selectDisplayedAprs(price).apr)}
        />
        <Figure
          term="totalCost"
          label={t('sort.totalCost')}
          value={formatRupees(price.totalCost)}
        />
      </Row>
      <TermsSummary offer={offer} />
      {lowerRateExtraCost !== null && (
        <Banner tone="warning" message={t('card.extraCost', { extraCost: lowerRateExtraCost })} />
      )}
      {emiShare.isAboveHalf && (
        <Banner tone="warning" message={t('card.aboveHalf', { sharePct: emiShare.sharePct })} />
      )}
      <ActionRow
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${lender.name}`}
        onPress={() => router.navigate(`/offers/${offer.id}`)}
      />
    </Card>
  );
}
