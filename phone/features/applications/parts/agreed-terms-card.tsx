import type { OfferFigures } from '@app/core/api/applications.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Heading, ValueRow } from '../../../ui/index.ts';
import { FIGURE_ROWS } from './figure-rows.ts';

export function AgreedTermsCard({ offer }: { offer: OfferFigures }): ReactNode {
  const { t } = useTranslation('applications');
  return (
    <Card gap="xs">
      <Heading>{t('tracker.appliedFor')}</Heading>
      {FIGURE_ROWS.map(({ name, format, term }) => (
        <ValueRow
          key={name}
          term={term}
          label={t(`tracker.figures.${name}`)}
          value={format(offer[name])}
        />
      ))}
    </Card>
  );
}
