import type { GrievanceOfficer } from '@app/core/offers/catalogue.ts';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Stack, useErrorToast } from '../../../ui/index.ts';

export function LenderContact({ officer }: { officer: GrievanceOfficer }): ReactNode {
  const { t } = useTranslation('applications');
  const showError = useErrorToast();
  const openLink = (url: string): void => void openURL(url).catch(showError);
  const { name, phone, email } = officer;
  return (
    <Stack gap="none" align="flex-start">
      <Caption>{t('tracker.contact.officer', { name })}</Caption>
      <Button
        variant="link"
        icon={Phone}
        label={phone}
        onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
      />
      <Button
        variant="link"
        icon={Mail}
        label={email}
        onPress={() => openLink(`mailto:${email}`)}
      />
    </Stack>
  );
}
