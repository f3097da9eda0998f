import { privacyApi } from '@app/core/api/privacy.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Button, Caption, Card } from '../../../ui/index.ts';
import { useSharedDownload } from '../../disputes/parts/use-shared-download.ts';

export function ExportCard(): ReactNode {
  const { t } = useTranslation('privacy');
  const { language } = useLanguage();
  const download = useSharedDownload(privacyApi.exportData);
  return (
    <Card>
      <Button
        variant="secondary"
        icon={Download}
        label={t('export.title')}
        requiresNetwork
        isBusy={download.isPending}
        onPress={() => download.mutate({ body: { language } })}
      />
      <Caption>{t('export.description')}</Caption>
    </Card>
  );
}
