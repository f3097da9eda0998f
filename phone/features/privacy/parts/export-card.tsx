import { privacyApi } from '@app/core/api/privacy.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, DownloadButton } from '../../../ui/index.ts';

export function ExportCard(): ReactNode {
  const { t } = useTranslation('privacy');
  const { language } = useLanguage();
  return (
    <Card>
      <DownloadButton
        label={t('export.title')}
        endpoint={privacyApi.exportData}
        input={{ body: { language } }}
      />
      <Caption>{t('export.description')}</Caption>
    </Card>
  );
}
