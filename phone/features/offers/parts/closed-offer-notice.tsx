import type { Offer } from '@app/core/api/offers.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Heading, Text } from '../../../ui/index.ts';
import { SearchButton } from './search-button.tsx';

/** Says why an offer cannot be applied for, and what to do. Renders nothing for an open offer. */
export function ClosedOfferNotice({ offer: { status, terms } }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  if (status === 'open') return null;
  return (
    <Card tone={status === 'applied' ? 'good' : 'warning'}>
      <Heading>{t(`status.${status}`)}</Heading>
      <Text>{t(`closed.${status}`, { validUntil: terms.validUntil })}</Text>
      {status === 'applied' ? (
        <Button label={t('closed.applications')} onPress={() => router.navigate('/applications')} />
      ) : (
        <SearchButton
          request={terms}
          label={t('request.repeat')}
          onSearched={() => router.dismissTo('/offers')}
        />
      )}
    </Card>
  );
}
