import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, navigateBack } from '../../ui/index.ts';
import { FullScreenMessage } from './parts/full-screen-message.tsx';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('device');
  return (
    <FullScreenMessage icon={Unlink} title={t('notFound.title')} message={t('notFound.body')}>
      <Button label={t('notFound.action')} onPress={navigateBack} />
    </FullScreenMessage>
  );
}
