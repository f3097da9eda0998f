import { offersApi } from '@app/core/api/offers.ts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useLanguage } from '../../api/use-language.ts';
import { usePorts } from '../../ports.ts';
import {
  Banner,
  Card,
  DownloadButton,
  Frame,
  getFrameProps,
  QueryContent,
  SPACING,
  Stack,
} from '../../ui/index.ts';

export function AgreementScreen(): ReactNode {
  const { t } = useTranslation('offers');
  const { DocumentView } = usePorts();
  const { language } = useLanguage();
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  const query = useApiQuery(
    offersApi.getAgreement,
    { params: { offerId }, query: { language } },
    { staleTime: Infinity },
  );
  const frameProps = getFrameProps({
    title: t('agreement.title'),
    query,
    renderFooter: () => (
      <DownloadButton
        label={t('agreement.save')}
        endpoint={offersApi.downloadAgreement}
        input={{ params: { offerId }, query: { language } }}
      />
    ),
  });
  // The web view scrolls by itself, so it is not inside a scrolling `Screen`.
  return (
    <Frame {...frameProps}>
      <Stack flex={1} style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <QueryContent query={query}>
          {(agreement) => (
            <>
              {agreement.language !== language && <Banner message={t('agreement.englishOnly')} />}
              <Card style={{ flex: 1, padding: 0, overflow: 'hidden' }}>
                <DocumentView html={agreement.html} accessibilityLabel={t('agreement.title')} />
              </Card>
            </>
          )}
        </QueryContent>
      </Stack>
    </Frame>
  );
}
