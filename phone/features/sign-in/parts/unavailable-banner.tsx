import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/use-is-online.ts';
import { Banner } from '../../../ui/index.ts';

/** Stands in for the offline banner before sign-in. */
export function UnavailableBanner(): ReactNode {
  const { t } = useTranslation('signIn');
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="bad"
      icon={WifiOff}
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    />
  );
}
