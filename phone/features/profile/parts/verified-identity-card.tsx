import type { Profile } from '@app/core/api/profile.ts';
import { formatDay } from '@app/core/text/format.ts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { ActionRow, Badge, Caption, Card, ValueRow } from '../../../ui/index.ts';

export function VerifiedIdentityCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const { language } = useLanguage();
  return (
    <Card>
      <Badge tone="good" icon={Lock} label={t('verifiedIdentity.badge')} />
      <ValueRow label={t('fullName')} value={profile.fullName} />
      <ValueRow label={t('birthDate')} value={formatDay(profile.birthDate, language)} />
      <ValueRow label={t('pan')} value={profile.maskedPan} />
      <Caption>{t('verifiedIdentity.reason')}</Caption>
      <ActionRow label={t('verifiedIdentity.action')} onPress={() => router.push('/help')} />
    </Card>
  );
}
