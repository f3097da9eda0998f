import type { OfferSearch } from '@app/core/api/offers.ts';
import { getSearchOutcome } from '@app/core/offers/search-outcome.ts';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  Heading,
  Note,
  Row,
  Sheet,
  Stack,
  Text,
  useOpenState,
} from '../../../ui/index.ts';
import { AlternativeCard } from './alternative-card.tsx';
import { DeclinesCard } from './declines-card.tsx';
import { OfferList } from './offer-list.tsx';
import { RequestForm } from './request-form.tsx';
import { SearchButton } from './search-button.tsx';

function RequestSummary({ search }: { search: OfferSearch }): ReactNode {
  const { t } = useTranslation(['offers', 'common']);
  const sheet = useOpenState();
  const { amount, tenureMonths } = search;
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Heading>{t('request.summary', { amount, tenureMonths })}</Heading>
        <Button variant="link" label={t('common:change')} onPress={sheet.open} />
      </Row>
      <Note icon={ShieldCheck} message={t('anonymous')} />
      <Sheet isOpen={sheet.isOpen} title={t('request.title')} onClose={sheet.close}>
        <RequestForm request={search} onSearched={sheet.close} />
      </Sheet>
    </Stack>
  );
}

export function SearchResults({ search }: { search: OfferSearch }): ReactNode {
  const { t } = useTranslation('offers');
  const outcome = getSearchOutcome(search);
  const isRepeatMainAction = outcome !== 'offers' && outcome !== 'no-match';
  return (
    <>
      <RequestSummary search={search} />
      {outcome !== 'offers' && (
        <Card tone="warning">
          <Heading>{t(`outcomes.${outcome}.title`)}</Heading>
          <Text>{t(`outcomes.${outcome}.body`)}</Text>
          {isRepeatMainAction ? (
            <SearchButton request={search} label={t('request.repeat')} />
          ) : (
            <Button label={t('outcomes.plan')} onPress={() => router.navigate('/plan')} />
          )}
        </Card>
      )}
      <OfferList search={search} />
      {search.isProfileCurrent &&
        search.alternatives.map((alternative) => (
          <AlternativeCard key={alternative.tenureMonths} alternative={alternative} />
        ))}
      {search.declines.length > 0 && <DeclinesCard declines={search.declines} />}
      {!isRepeatMainAction && (
        <SearchButton variant="secondary" request={search} label={t('request.repeat')} />
      )}
      <Stack gap="none" align="center">
        <Button
          variant="link"
          label={t('ranking.title')}
          onPress={() => router.navigate('/offers/ranking')}
        />
        <Caption align="center">{t('indicative')}</Caption>
      </Stack>
    </>
  );
}
