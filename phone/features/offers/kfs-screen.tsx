import { offersApi } from '@app/core/api/offers.ts';
import { buildKfs } from '@app/core/offers/kfs.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../api/use-language.ts';
import { DownloadButton, QueryScreen } from '../../ui/index.ts';
import { DocumentBlockView } from './parts/document-block-view.tsx';
import { useOfferQuery } from './queries.ts';

export function KfsScreen(): ReactNode {
  const { t } = useTranslation('kfs');
  const { language } = useLanguage();
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  return (
    <QueryScreen
      title={t('title')}
      query={useOfferQuery(offerId)}
      renderFooter={() => (
        <DownloadButton
          label={t('save')}
          endpoint={offersApi.downloadKfs}
          input={{ params: { offerId }, query: { language } }}
        />
      )}
    >
      {(offer) =>
        buildKfs({ ...offer, t, language }).blocks.map((block, index) => (
          <DocumentBlockView key={index} block={block} />
        ))
      }
    </QueryScreen>
  );
}
