import type { Alternative } from '@app/core/offers/alternatives.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card } from '../../../ui/index.ts';
import { SearchButton } from './search-button.tsx';

export function AlternativeCard({ alternative }: { alternative: Alternative }): ReactNode {
  const { t } = useTranslation('offers');
  const { lenderNames, ...request } = alternative;
  return (
    <Card tone="good">
      <SearchButton variant="secondary" request={request} label={t('alternatives.try', request)} />
      <Caption color="text" align="center">
        {t('alternatives.lenders', { lenderNames: lenderNames.join(', ') })}
      </Caption>
    </Card>
  );
}
