import { RBI_OMBUDSMAN } from '@app/core/complaints.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExternalLinkRow, Stack } from '../../../ui/index.ts';

export function OmbudsmanLinks(): ReactNode {
  const { t } = useTranslation('complaints', { keyPrefix: 'ombudsman' });
  const { host, phone } = RBI_OMBUDSMAN;
  return (
    <Stack gap="none">
      <ExternalLinkRow icon={ExternalLink} label={t('open', { host })} url={`https://${host}`} />
      <ExternalLinkRow icon={Phone} label={t('call', { phone })} url={`tel:${phone}`} />
    </Stack>
  );
}
