import type { OfferFigures } from '@app/core/api/applications.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Figure, Heading, Row, Stack, ValueRow } from '../../../ui/index.ts';
import { COST_FIGURES, LOAN_FIGURES } from './figure-rows.ts';

export function AgreedTermsCard({ offer }: { offer: OfferFigures }): ReactNode {
  const { t } = useTranslation('applications');
  return (
    <Card>
      <Heading>{t('tracker.appliedFor')}</Heading>
      <Stack gap="xs">
        {LOAN_FIGURES.map(({ name, format }) => (
          <ValueRow key={name} label={t(`tracker.figures.${name}`)} value={format(offer[name])} />
        ))}
      </Stack>
      <Divider />
      <Row justify="space-between" canWrap gap="sm">
        {COST_FIGURES.map(({ name, format, term }) => (
          <Figure
            key={name}
            term={term}
            label={t(`tracker.figures.${name}`)}
            value={format(offer[name])}
          />
        ))}
      </Row>
    </Card>
  );
}
