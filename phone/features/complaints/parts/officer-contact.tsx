import type { GrievanceOfficer } from '@app/core/offers/catalogue.ts';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExternalLinkRow, Stack, Text } from '../../../ui/index.ts';

export function OfficerContact({
  officer: { name, phone, email },
}: {
  officer: GrievanceOfficer;
}): ReactNode {
  const { t } = useTranslation('lenders');
  return (
    <Stack gap="none">
      <Text>{name}</Text>
      <ExternalLinkRow
        icon={Phone}
        label={phone}
        accessibilityLabel={t('call', { phone })}
        url={`tel:${phone.replace(/[^+\d]/g, '')}`}
      />
      <ExternalLinkRow
        icon={Mail}
        label={email}
        accessibilityLabel={t('email', { email })}
        url={`mailto:${email}`}
      />
    </Stack>
  );
}
