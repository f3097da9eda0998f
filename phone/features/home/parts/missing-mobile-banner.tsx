import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../ui/index.ts';

/** For an account whose number has passed to a new owner: this device is its only way in. */
export function MissingMobileBanner(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Banner tone="warning" message={t('missingMobile.message')}>
      <Button
        variant="link"
        label={t('missingMobile.action')}
        onPress={() => router.navigate('/change-mobile')}
      />
    </Banner>
  );
}
